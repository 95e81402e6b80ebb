import MailWarning from 'lucide-react-native/icons/mail-warning';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { dismissEmailWarning, resendEmail } from '@/services/editing/actionCommands';
import type { LocalAction } from '@/services/store/actions';

function nextStep({ queued, permanent }: LocalAction): string {
  if (queued) return 'Resend is waiting for sync.';
  return permanent ? 'The server has stopped trying, so tell them another way.' : 'The server will keep trying.';
}

export function EmailFailure({ action }: { action: LocalAction }) {
  const run = useCommand();
  const toast = useToast();
  const { title, assigneeName } = action;

  const resend = () =>
    run(async (workspace) => {
      const after = await resendEmail(workspace, action);
      if (after?.notifyState === 'sent') toast({ tone: 'success', message: `E-mail sent to ${assigneeName}.` });
      else if (!after?.queued) toast({ tone: 'warning', message: 'The e-mail still couldn’t be sent.' });
    });

  return (
    <View className="gap-2" testID={`email-failure-${action.id}`}>
      <Banner
        tone="warning"
        icon={MailWarning}
        title={`E-mail to ${assigneeName} failed`}
        message={[`“${title}” is saved.`, action.notifyReason, nextStep(action)].filter(Boolean).join('\n')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button compact variant="secondary" icon={Send} label="Resend" onPress={resend} />
        {action.permanent && (
          <Button
            compact
            variant="ghost"
            label="Dismiss"
            onPress={() => run((workspace) => dismissEmailWarning(workspace, action))}
          />
        )}
      </View>
    </View>
  );
}
