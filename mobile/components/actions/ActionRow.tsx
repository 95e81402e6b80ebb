import { formatDay, isEditable, PRIORITY_LABELS, type AuditStatus } from '@site-audit/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { ActionDraft } from '@/services/store/actionDrafts';
import type { ActionKey, LocalAction } from '@/services/store/actions';

import { PRIORITY_TONES } from './priority';
import { useOpenAction } from './useActionCommands';
import { draftTitle, UNSAVED_CHANGES } from './wording';

export function ActionRow({ action, status }: { action: LocalAction; status: AuditStatus }) {
  const priority = PRIORITY_LABELS[action.priority];
  const due = formatDay(action.dueDate, 'short');
  const note = action.hasDraft ? UNSAVED_CHANGES : undefined;
  return (
    <Row
      target={action}
      status={status}
      label={[`Action: ${action.title}`, `${priority} priority`, `due ${due}`, note].filter(Boolean).join(', ')}
      badge={<Badge label={priority} tone={PRIORITY_TONES[action.priority]} />}
      title={action.title}
      note={note}
      trailing={due}
    />
  );
}

export function DraftRow({ draft, status }: { draft: ActionDraft; status: AuditStatus }) {
  const title = draftTitle(draft);
  return (
    <Row
      target={draft}
      status={status}
      label={`Draft action: ${title}`}
      badge={<Badge label="Draft" icon={Pencil} />}
      title={title}
      trailing="Finish"
    />
  );
}

interface RowProps {
  target: ActionKey;
  status: AuditStatus;
  label: string;
  badge: ReactNode;
  title: string;
  note?: string;
  trailing: string;
}

function Row({ target, status, label, badge, title, note, trailing }: RowProps) {
  const open = useOpenAction();
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={`action-${target.id}`}
      disabled={!isEditable(status)}
      onPress={() => open(target)}
      className="min-h-11 flex-row flex-wrap items-center gap-2 rounded-xl border border-line bg-page px-2 py-1.5 active:bg-pressed"
    >
      {badge}
      <View className="shrink grow basis-20">
        <Text variant="small" numberOfLines={2}>
          {title}
        </Text>
        {note ? (
          <Text variant="caption" weight="semibold" tone="warning">
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="small" tone="muted" className="pr-1">
        {trailing}
      </Text>
    </Pressable>
  );
}
