import { formatDayBriefly, isEditable, PRIORITY_LABELS, type AuditStatus } from '@site-audit/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/elements';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import type { ActionDraft } from '@/services/store/actionDrafts';
import type { ActionKey, LocalAction } from '@/services/store/actions';

import { PRIORITY_TONES } from './priority';
import { useOpenAction } from './useActionCommands';
import { draftTitle, UNSAVED_CHANGES } from './wording';

export function ActionRow({ action, status }: { action: LocalAction; status: AuditStatus }) {
  const priority = PRIORITY_LABELS[action.priority];
  const due = formatDayBriefly(action.dueDate, useToday());
  const plan = `${action.assigneeName} · due ${due}`;
  const note = action.hasDraft ? UNSAVED_CHANGES : undefined;
  return (
    <Row
      target={action}
      status={status}
      label={[`Action: ${action.title}`, `${priority} priority`, plan, note].filter(Boolean).join(', ')}
    >
      <Text variant="small" numberOfLines={2} className="w-full">
        {action.title}
      </Text>
      <Badge label={`${priority} priority`} tone={PRIORITY_TONES[action.priority]} />
      <Text variant="small" tone="muted" className="shrink">
        {plan}
      </Text>
      {note ? (
        <Text variant="caption" weight="semibold" tone="warning">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}

export function DraftRow({ draft, status }: { draft: ActionDraft; status: AuditStatus }) {
  const title = draftTitle(draft.fields);
  return (
    <Row target={draft} status={status} label={`Draft action: ${title}`}>
      <Badge label="Draft action" icon={Pencil} />
      <Text variant="small" numberOfLines={2} className="shrink grow basis-20">
        {title}
      </Text>
    </Row>
  );
}

interface RowProps {
  target: ActionKey;
  status: AuditStatus;
  label: string;
  /** In the words and order of `label`, so that voice control finds the row by what it shows. */
  children: ReactNode;
}

function Row({ target, status, label, children }: RowProps) {
  const open = useOpenAction();
  return (
    <Touchable
      role="button"
      aria-label={label}
      testID={`action-${target.id}`}
      disabled={!isEditable(status)}
      onPress={() => open(target)}
      className="min-h-11 flex-row flex-wrap items-center gap-x-2 gap-y-1 rounded-xl border border-line bg-page px-3 py-2 active:bg-pressed"
    >
      {children}
    </Touchable>
  );
}
