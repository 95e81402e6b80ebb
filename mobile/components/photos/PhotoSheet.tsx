import { LIMITS, type Question } from '@site-audit/core';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAttachments } from '@/hooks/useAttachments';
import { useIncomingPhotos } from '@/hooks/useIncomingPhotos';
import { pickPhotos } from '@/services/device/photoLibrary';
import { addFromLibrary } from '@/services/photos/photoCommands';
import { attachmentsOf } from '@/services/store/attachments';

import { PhotoRow } from './PhotoRow';
import { PhotoViewer } from './PhotoViewer';
import { StorageWarning } from './StorageWarning';
import { useAddPhotos } from './useAddPhotos';
import { countOfLimit } from './wording';

interface PhotoSheetProps {
  auditId: string;
  /** Null while the sheet is closed. */
  question: Question | null;
  onClose: () => void;
}

export function PhotoSheet({ question, ...sheet }: PhotoSheetProps) {
  return question && <OpenSheet key={question.id} question={question} {...sheet} />;
}

function OpenSheet({ auditId, question, onClose }: PhotoSheetProps & { question: Question }) {
  const target = { auditId, questionId: question.id };
  const { photos } = attachmentsOf(useAttachments(auditId).data, question.id);
  const incoming = useIncomingPhotos(target, photos);
  const addPhotos = useAddPhotos();
  const [viewedId, view] = useState<string | null>(null);
  const count = photos.length + incoming.length;
  const room = LIMITS.photosPerQuestion - count;
  const pick = () => void addPhotos((workspace) => addFromLibrary(workspace, target, () => pickPhotos(room)));
  return (
    <>
      <Sheet
        visible
        title="Photos"
        titleDetail={countOfLimit(count)}
        subtitle={question.label}
        onClose={onClose}
        footer={
          <Button
            variant="secondary"
            icon={Images}
            label="Library"
            disabled={room < 1}
            onPress={pick}
            className="grow"
          />
        }
      >
        <StorageWarning boxed />
        {photos.map((photo, index) => (
          <PhotoRow key={photo.id} photo={photo} index={index} onView={() => view(photo.id)} />
        ))}
      </Sheet>
      <PhotoViewer photos={photos} photoId={viewedId} onView={view} />
    </>
  );
}
