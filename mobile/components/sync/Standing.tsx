import Copy from 'lucide-react-native/icons/copy';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Signal from 'lucide-react-native/icons/signal';
import { View } from 'react-native';

import { useCommand } from '@/components/context/useCommand';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useSession';
import { isCopyable } from '@/services/editing/copyReport';
import type { QueuedAudit } from '@/services/store/queuedAudits';
import type { Wait } from '@/services/sync/waiting';

import { useCopyReport } from './useCopyReport';
import { describeStanding, failureOf } from './wording';

/** Why a locked audit hasn't gone, and what the auditor can do about it. */
export function Standing({ queued, wait }: { queued: QueuedAudit; wait: Wait }) {
  const { sync } = useWorkspace();
  const run = useCommand();
  const copy = useCopyReport();
  const { id } = queued.audit;
  const failed = failureOf(queued) !== null;
  const retry = () => run(() => sync.retry(id));
  const choices: (ButtonProps | false)[] = [
    wait.reason === 'signIn' && { label: 'Sign in', icon: LogIn, onPress: () => sync.promptSignIn() },
    wait.reason === 'wifi' && {
      label: 'Send once on mobile data',
      icon: Signal,
      onPress: () => sync.sendOnceOnMobileData(id),
    },
    wait.reason === 'onScreen' && !failed && { label: 'Sync now', icon: RefreshCw, onPress: retry },
    failed && { label: 'Retry', icon: RotateCw, onPress: retry },
    isCopyable(queued.audit) && { label: 'Copy to a new report', icon: Copy, onPress: () => copy(id) },
  ];
  const buttons = choices.filter((choice) => choice !== false);
  return (
    <View className="gap-2">
      <Text role="status" variant="small" tone={failed ? 'danger' : 'muted'}>
        {describeStanding(queued, wait)}
      </Text>
      {buttons.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {buttons.map((button) => (
            <Button key={button.label} compact variant="secondary" className="grow" {...button} />
          ))}
        </View>
      )}
    </View>
  );
}
