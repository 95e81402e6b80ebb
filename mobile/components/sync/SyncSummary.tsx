import { countOf, isEditable } from '@site-audit/core';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { describeMoment } from '@/components/audits/wording';
import { useToast } from '@/components/context/ToastContext';
import { useCommand } from '@/components/context/useCommand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useWorkspace } from '@/hooks/useSession';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useIsOffline, useSyncState } from '@/hooks/useSync';
import { useWait } from '@/hooks/useWait';
import { readAccountTimes } from '@/services/store/accounts';
import type { QueuedAudit } from '@/services/store/queuedAudits';

import { formatBytes, TAPPED_OFFLINE } from './wording';

function Progress({ queue }: { queue: QueuedAudit[] }) {
  const waitOf = useWait();
  const { running, sent } = useSyncState((state) => state);
  const toGo = queue.filter((queued) => !waitOf(queued)).flatMap((queued) => queued.items);
  if (!running || toGo.length === 0) return null;
  const items = sent.items + toGo.length;
  const bytes = toGo.reduce((sum, item) => sum + item.bytes, sent.bytes);
  return (
    <View className="gap-1.5">
      <ProgressBar value={sent.items} max={items} label="Sync progress" />
      <Text variant="caption" tone="muted">
        {`${sent.items} of ${items} sent`}
        {sent.bytes > 0 && ` · ${formatBytes(sent.bytes)} of ${formatBytes(bytes)}`}
      </Text>
    </View>
  );
}

function LastSync({ refreshing }: { refreshing: boolean }) {
  const { clock } = useWorkspace().device;
  const lastSyncAt = useStoreQuery(['times'], readAccountTimes).data?.lastSyncAt;
  const last = lastSyncAt ? `Last sync ${describeMoment(lastSyncAt, clock.now())}` : 'Not synced yet';
  return (
    <Text variant="small" tone="muted">
      {refreshing ? 'Checking for changes…' : last}
    </Text>
  );
}

export function SyncSummary({ queue }: { queue: QueuedAudit[] }) {
  const { sync } = useWorkspace();
  const { refresh, refreshing } = useRefresh();
  const run = useCommand();
  const toast = useToast();
  const open = useOpenScreen();
  const offline = useIsOffline();
  const pending = queue.reduce((count, { items }) => count + items.length, 0);

  const syncNow = () => {
    const [first] = queue;
    if (first && queue.every(({ audit }) => isEditable(audit.status))) {
      toast({
        message: `Nothing is ready to send. Complete ${first.audit.subjectName} and mark it ready first.`,
        action: { label: 'Open', onPress: () => open(first.audit) },
      });
    } else if (offline) {
      toast({ message: TAPPED_OFFLINE });
    }
    // Not awaited: the button stays usable, and the engine joins a second tap to the run in progress.
    void run(() => sync.syncNow(refresh));
  };

  return (
    <Card className="gap-3 md:flex-row md:items-center md:gap-6">
      <View className="gap-3 md:flex-1">
        <View className="flex-row items-center gap-[12px]">
          <View className="rounded-xl bg-tint p-[12px]">
            <Icon icon={pending > 0 ? CloudUpload : CloudCheck} tone="primary" size={22} />
          </View>
          <View className="flex-1">
            <Text variant="subtitle" weight="bold" role="status" testID="pending-count">
              {pending > 0 ? countOf(pending, 'pending item') : 'No pending items'}
            </Text>
            <LastSync refreshing={refreshing} />
          </View>
        </View>
        <Progress queue={queue} />
      </View>
      <Button label="Sync now" icon={RefreshCw} onPress={syncNow} className="md:min-w-48" />
    </Card>
  );
}
