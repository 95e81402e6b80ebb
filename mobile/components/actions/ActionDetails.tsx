import { formatDay, isDeletable, isEditable, PRIORITY_LABELS, type AuditStatus } from '@site-audit/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { StoredDraft } from '@/services/store/actionDrafts';
import type { LocalAction } from '@/services/store/actions';

import { EmailState } from './EmailState';
import { IconLine } from './IconLine';
import { PRIORITY_TONES } from './priority';
import { Refusal } from './Refusal';
import { useDeleteAction, useDiscardDraft, useOpenAction } from './useActionCommands';
import { draftTitle, UNSAVED_CHANGES } from './wording';

export function ActionDetails({ action, status }: { action: LocalAction; status: AuditStatus }) {
  const open = useOpenAction();
  const remove = useDeleteAction();
  const discard = useDiscardDraft();
  const { title, description, priority, refused } = action;
  const canEdit = refused || isEditable(status);
  return (
    <Frame id={action.id}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={PRIORITY_LABELS[priority]} tone={PRIORITY_TONES[priority]} />
        <Badge label={`Due ${formatDay(action.dueDate)}`} icon={Calendar} className="bg-surface" />
      </View>
      <Wording title={title} description={description} />
      <IconLine icon={User} text={action.assigneeName} />
      {refused ? <Refusal action={action} /> : <EmailState action={action} />}
      {action.hasDraft && (
        <Banner
          tone="warning"
          icon={Pencil}
          title={UNSAVED_CHANGES}
          message="They are not part of the report."
          action={{ label: 'Discard changes', onPress: () => discard({ ...action, isEdit: true }) }}
        />
      )}
      {(canEdit || isDeletable(status)) && (
        <View className="flex-row flex-wrap gap-2">
          {canEdit && <Command label={refused ? 'Correct' : 'Edit'} of={title} onPress={() => open(action)} />}
          <Command destructive label={refused ? 'Discard' : 'Delete'} of={title} onPress={() => remove(action)} />
        </View>
      )}
    </Frame>
  );
}

export function DraftDetails({ draft, status }: { draft: StoredDraft; status: AuditStatus }) {
  const open = useOpenAction();
  const discard = useDiscardDraft();
  const title = draftTitle(draft.fields);
  return (
    <Frame id={draft.id}>
      <Badge label="Draft" tone="warning" icon={Pencil} className="self-start" />
      <Wording title={title} description={draft.fields.description} />
      <Text variant="small" tone="muted">
        A draft is not sent, and nobody is e-mailed.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {isEditable(status) && <Command label="Finish" of={title} onPress={() => open(draft)} />}
        <Command destructive label="Discard" of={title} onPress={() => discard(draft)} />
      </View>
    </Frame>
  );
}

function Frame({ id, children }: PropsWithChildren<{ id: string }>) {
  return (
    <View testID={`action-${id}`} className="gap-2 rounded-xl border border-line bg-page p-3">
      {children}
    </View>
  );
}

function Wording({ title, description }: { title: string; description: string }) {
  return (
    <View className="gap-0.5">
      <Text variant="subtitle">{title}</Text>
      {description.trim() ? (
        <Text variant="small" tone="muted">
          {description.trim()}
        </Text>
      ) : null}
    </View>
  );
}

type CommandProps = Pick<ButtonProps, 'label' | 'onPress'> & { of: string; destructive?: boolean };

function Command({ label, of, destructive, onPress }: CommandProps) {
  return (
    <Button
      compact
      variant={destructive ? 'dangerSoft' : 'secondary'}
      icon={destructive ? Trash : Pencil}
      label={label}
      aria-label={`${label} action: ${of}`}
      onPress={onPress}
    />
  );
}
