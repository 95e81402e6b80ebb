import Copy from 'lucide-react-native/icons/copy';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Signal from 'lucide-react-native/icons/signal';
import { View } from 'react-native';

import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useWorkspace } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';
import { retrySending } from '@/services/editing/auditCommands';
import { isCopyable } from '@/services/editing/copyReport';
import type { QueuedAudit } from '@/services/store/queuedAudits';
import type { Wait } from '@/services/sync/waiting';

import { useCopyReport } from './useCopyReport';
import { failureOf, TAPPED_OFFLINE } from './wording';

function useRemedies(queued: QueuedAudit, wait: Wait | null): ButtonProps[] {
  const { sync } = useWorkspace();
  const run = useCommand();
  const toast = useToast();
  const offline = useIsOffline();
  const copy = useCopyReport();
  if (!wait) return [];
  const { id } = queued.audit;
  const failed = failureOf(queued) !== null || wait.reason === 'storage';
  const send = () => {
    if (offline) toast({ message: TAPPED_OFFLINE });
    return run((workspace) => retrySending(workspace, id));
  };
  const choices: (ButtonProps | false)[] = [
    wait.reason === 'signIn' && { label: 'Sign in', icon: LogIn, onPress: () => sync.promptSignIn() },
    wait.reason === 'wifi' && {
      label: 'Send once on mobile data',
      icon: Signal,
      onPress: () => run(() => sync.sendOnceOnMobileData(id)),
    },
    isCopyable(queued.audit) && { label: 'Copy to a new report', icon: Copy, onPress: () => copy(id) },
    wait.reason === 'onScreen' && !failed && { label: 'Sync now', icon: RefreshCw, onPress: send },
    failed && { label: 'Retry', icon: RotateCw, onPress: send },
  ];
  return choices.filter((choice) => choice !== false);
}

interface RemediesProps {
  queued: QueuedAudit;
  wait: Wait | null;
  /** One more button for the same row. */
  also?: ButtonProps;
}

/** What the auditor can do about an audit that hasn't gone. */
export function Remedies({ queued, wait, also }: RemediesProps) {
  const remedies = useRemedies(queued, wait);
  const buttons = also ? [...remedies, also] : remedies;
  if (buttons.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button key={button.label} compact variant="secondary" className="grow md:min-w-40 md:grow-0" {...button} />
      ))}
    </View>
  );
}
