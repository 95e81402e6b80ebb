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
import type { StoredDraft } from '@/services/store/actionDrafts';

interface DraftsSheetProps {
  drafts: StoredDraft[];
  onGoOn: () => unknown;
  onClose: () => void;
}

export function DraftsSheet({ drafts, onGoOn, onClose }: DraftsSheetProps) {
  const openAction = useOpenAction();
  const finish = (draft: StoredDraft) => {
    onClose();
    openAction(draft);
  };
  return (
    <Sheet
      visible={drafts.length > 0}
      title={`${countOf(drafts.length, 'action is', 'actions are')} not finished`}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label="Mark ready anyway" onPress={onGoOn} className="shrink grow" />
          <Button label="Finish action" onPress={() => drafts[0] && finish(drafts[0])} className="shrink grow" />
        </>
      }
    >
      <Text tone="muted">What has not been saved is not sent, and nobody is e-mailed about it.</Text>
      {drafts.map((draft) => (
        <Card key={draft.id} onPress={() => finish(draft)} className="flex-row flex-wrap items-center gap-2">
          <Badge tone="warning" label={draft.isEdit ? UNSAVED_CHANGES : 'Draft'} />
          <Text variant="label" className="shrink grow basis-24">
            {draftTitle(draft)}
          </Text>
          <Icon icon={ChevronRight} />
        </Card>
      ))}
    </Sheet>
  );
}
