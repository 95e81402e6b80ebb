import type { ChecklistItem } from '@site-audit/core';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import { Fragment } from 'react';

import { ActionList } from '@/components/actions/ActionList';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import type { Attachments } from '@/services/store/attachments';

import { useQuestionnaire } from './QuestionnaireContext';

const counted = (label: string, count: number) => (count > 0 ? `${label} · ${count}` : label);

/** A question's photos and actions, and the buttons that add them. */
export function Evidence({ item, attachments }: { item: ChecklistItem; attachments: Attachments }) {
  const { editor, guide, openPhotos, addAction } = useQuestionnaire();
  const { auditId } = editor;
  const { question } = item;
  const { photos, actions, drafts } = attachments;
  const showPhotos = () => {
    guide.visit(item);
    openPhotos(question);
  };
  return (
    <>
      <Fragment key={question.id}>
        <PhotoStrip auditId={auditId} questionId={question.id} photos={photos} onPress={showPhotos} />
        {actions.length + drafts.length > 0 && <ActionList actions={actions} drafts={drafts} status="in_progress" />}
      </Fragment>
      <Box className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={counted('Photo', photos.length)}
          className="grow basis-28"
          onPress={showPhotos}
        />
        <Button
          compact
          variant="secondary"
          icon={Flag}
          label={counted('Action', actions.length)}
          className="grow basis-28"
          onPress={() => {
            guide.visit(item);
            addAction(item);
          }}
        />
      </Box>
    </>
  );
}
