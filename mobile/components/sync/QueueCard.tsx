import { countOf, isEditable, type SyncItemKind } from '@site-audit/core';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import ImageIcon from 'lucide-react-native/icons/image';
import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';

import { StatusBadge } from '@/components/audits/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useSyncState } from '@/hooks/useSync';
import type { LocalAudit } from '@/services/store/auditQueries';
import type { QueueItem } from '@/services/store/queue';
import type { QueuedAudit } from '@/services/store/queuedAudits';
import type { Wait } from '@/services/sync/waiting';

import { Remedies } from './Remedies';
import { Standing } from './Standing';

const KINDS: Record<SyncItemKind, { name: string; icon: Glyph }> = {
  photo: { name: 'Photo', icon: ImageIcon },
  audit: { name: 'Report', icon: FileText },
  action: { name: 'Action', icon: Flag },
};

/** Items leave from the top, so these are always the ones that are going, or that have failed. */
const SHOWN_OF_A_KIND = 5;

function ItemRow({ item }: { item: QueueItem }) {
  const sending = useSyncState((state) => state.sending.includes(item.refId));
  const { name, icon } = KINDS[item.kind];
  return (
    <View className="flex-row items-center gap-2" testID="queue-item">
      <Icon icon={icon} size={16} />
      <Text variant="small" numberOfLines={1} className="flex-1">
        {item.label ? `${name}: ${item.label}` : name}
      </Text>
      {(sending || item.lastError) && (
        <Text variant="label" tone={sending ? 'info' : 'danger'}>
          {sending ? 'Sending' : 'Failed'}
        </Text>
      )}
    </View>
  );
}

function ItemsOfKind({ kind, items }: { kind: SyncItemKind; items: QueueItem[] }) {
  const ofKind = items.filter((item) => item.kind === kind);
  const more = ofKind.length - SHOWN_OF_A_KIND;
  return (
    <>
      {ofKind.slice(0, SHOWN_OF_A_KIND).map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
      {more > 0 && <Text variant="small" tone="muted" className="pl-6">{`and ${countOf(more, `more ${kind}`)}`}</Text>}
    </>
  );
}

function QueueBadge({ audit: { status, unsentActions } }: { audit: LocalAudit }) {
  if (isEditable(status)) return <Badge icon={Pause} label="Until marked ready" />;
  // "Synced" in green would say that nothing here is left to do.
  if (status === 'synced')
    return <Badge icon={Flag} tone="warning" label={`${countOf(unsentActions, 'action')} to send`} />;
  return <StatusBadge status={status} />;
}

export function QueueCard({ queued, wait }: { queued: QueuedAudit; wait: Wait | null }) {
  const open = useOpenScreen();
  const { audit, items } = queued;
  const unready = isEditable(audit.status);
  const label = unready ? 'Continue' : 'Open report';
  return (
    <Card className="gap-2.5" testID={`queue-${audit.id}`}>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="shrink">
          <Text variant="subtitle" weight="bold" heading={2}>
            {audit.subjectName}
          </Text>
          <Text variant="caption" tone="muted">
            {audit.templateName}
          </Text>
        </View>
        <QueueBadge audit={audit} />
      </View>
      {wait && !unready && <Standing queued={queued} wait={wait} />}
      <ItemsOfKind kind="photo" items={items} />
      <ItemsOfKind kind="audit" items={items} />
      <ItemsOfKind kind="action" items={items} />
      <Remedies
        queued={queued}
        wait={wait}
        also={{ label, 'aria-label': `${label}: ${audit.subjectName}`, onPress: () => open(audit) }}
      />
    </Card>
  );
}
