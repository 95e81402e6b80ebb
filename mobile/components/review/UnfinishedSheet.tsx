import { countOf } from '@site-audit/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useOpenAction } from '@/components/actions/useActionCommands';
import { draftTitle, UNSAVED_CHANGES } from '@/components/actions/wording';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { UnfinishedAction } from '@/services/editing/unfinishedActions';

const NOT_SENT = 'What has not been saved is not sent, and nobody is e-mailed about it.';

const REASONS: Record<UnfinishedAction['reason'], { badge: string; explanation: string }> = {
  draft: { badge: 'Draft', explanation: NOT_SENT },
  unsavedChanges: { badge: UNSAVED_CHANGES, explanation: NOT_SENT },
  assigneeLeft: {
    badge: 'Needs a new assignee',
    explanation: 'Someone who is no longer in the user list can’t be e-mailed.',
  },
};

interface UnfinishedSheetProps {
  actions: UnfinishedAction[];
  onGoOn: () => unknown;
  onClose: () => void;
}

export function UnfinishedSheet({ actions, onGoOn, onClose }: UnfinishedSheetProps) {
  const openAction = useOpenAction();
  const finish = (action: UnfinishedAction) => {
    onClose();
    openAction(action);
  };
  const count = new Set(actions.map(({ id }) => id)).size;
  const explanations = new Set(actions.map(({ reason }) => REASONS[reason].explanation));
  return (
    <Sheet
      visible={count > 0}
      title={`${countOf(count, 'action is', 'actions are')} not finished`}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label="Mark ready anyway" onPress={onGoOn} className="shrink grow" />
          <Button label="Finish action" onPress={() => actions[0] && finish(actions[0])} className="shrink grow" />
        </>
      }
    >
      <Text tone="muted">{[...explanations].join(' ')}</Text>
      {actions.map((action) => (
        <Card
          key={action.id + action.reason}
          onPress={() => finish(action)}
          className="flex-row flex-wrap items-center gap-2"
        >
          <Badge tone="warning" label={REASONS[action.reason].badge} />
          <Text variant="label" className="shrink grow basis-24">
            {draftTitle(action)}
          </Text>
          <Icon icon={ChevronRight} />
        </Card>
      ))}
    </Sheet>
  );
}
