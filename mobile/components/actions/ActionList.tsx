import type { AuditStatus } from '@site-audit/core';
import { View } from 'react-native';

import type { StoredDraft } from '@/services/store/actionDrafts';
import type { LocalAction } from '@/services/store/actions';

import { ActionDetails, DraftDetails } from './ActionDetails';
import { ActionRow, DraftRow } from './ActionRow';

interface ActionListProps {
  actions: LocalAction[];
  drafts: StoredDraft[];
  status: AuditStatus;
  /** For Review: each action in full, with its e-mail and all that can still be done to it. */
  detailed?: boolean;
}

export function ActionList({ actions, drafts, status, detailed }: ActionListProps) {
  // A draft of an edit shows on its action.
  const unsaved = drafts.filter((draft) => !draft.isEdit);
  if (actions.length + unsaved.length === 0) return null;
  const [Action, Draft] = detailed ? [ActionDetails, DraftDetails] : [ActionRow, DraftRow];
  return (
    <View className="gap-2">
      {actions.map((action) => (
        <Action key={action.id} action={action} status={status} />
      ))}
      {unsaved.map((draft) => (
        <Draft key={draft.id} draft={draft} status={status} />
      ))}
    </View>
  );
}
