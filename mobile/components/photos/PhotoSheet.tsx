import { LIMITS, type Question } from '@site-audit/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';

import { useCommand } from '@/components/context/useCommand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAttachments } from '@/hooks/useAttachments';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIncomingPhotos } from '@/hooks/useIncomingPhotos';
import { useSaveState } from '@/hooks/useSaveState';
import { pickPhotos } from '@/services/device/photoLibrary';
import { pickFor } from '@/services/photos/photoCommands';
import { attachmentsOf } from '@/services/store/attachments';

import { CameraDenied } from './CameraDenied';
import { CameraScreen } from './CameraScreen';
import { IncomingRow } from './IncomingRow';
import { PhotoRow } from './PhotoRow';
import { PhotoViewer } from './PhotoViewer';
import { StorageWarning } from './StorageWarning';
import { countOfLimit, LIMIT_NOTE } from './wording';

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
  const attachments = useAttachments(auditId).data;
  const { photos } = attachmentsOf(attachments, question.id);
  const incoming = useIncomingPhotos(target, photos);
  const permission = useCameraPermission();
  const run = useCommand();
  const [cameraOpen, setCameraOpen] = useState(false);
  const [viewedId, view] = useState<string | null>(null);
  const count = photos.length + incoming.length;
  const room = LIMITS.photosPerQuestion - count;

  const openCamera = () => run(async () => setCameraOpen(await permission.ask()));
  const openLibrary = () =>
    run(async (workspace) => {
      const uris = await pickFor(workspace, target, () => pickPhotos(room));
      // Not awaited: the button is free again while the selection is resized.
      void run(() => workspace.photos.add(target, uris));
    });

  return (
    <>
      <Sheet
        visible
        title="Photos"
        titleDetail={attachments && countOfLimit(count)}
        subtitle={question.label}
        onClose={onClose}
        footer={
          <>
            <Button
              variant={permission.denied ? 'secondary' : 'primary'}
              icon={Camera}
              label="Camera"
              disabled={room < 1}
              onPress={openCamera}
              className="grow"
            />
            <Button
              variant={permission.denied ? 'primary' : 'secondary'}
              icon={Images}
              label="Library"
              disabled={room < 1}
              onPress={openLibrary}
              className="grow"
            />
          </>
        }
      >
        {permission.denied && <CameraDenied />}
        <NotSavedNotice auditId={auditId} />
        <StorageWarning boxed />
        {room < 1 && <Banner message={`${LIMIT_NOTE} Delete one to add another.`} />}
        {attachments && count === 0 && !permission.denied && (
          <Text variant="small" tone="muted" centred className="rounded-xl border border-dashed border-control p-5">
            No photos yet. Take some, or choose from the library, then give each a caption.
          </Text>
        )}
        {photos.map((photo, index) => (
          <PhotoRow key={photo.id} photo={photo} index={index} onView={() => view(photo.id)} />
        ))}
        {incoming.map((photo, index) => (
          <IncomingRow key={photo.id} photo={photo} index={photos.length + index} />
        ))}
      </Sheet>
      {cameraOpen && (
        <CameraScreen
          target={target}
          questionLabel={question.label}
          photos={photos}
          incoming={incoming}
          onClose={() => setCameraOpen(false)}
        />
      )}
      <PhotoViewer photos={photos} photoId={viewedId} onView={view} />
    </>
  );
}

/** The sheet dims the questionnaire's own indicator. */
function NotSavedNotice({ auditId }: { auditId: string }) {
  const run = useCommand();
  if (useSaveState(auditId) !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      title="Not saved"
      message="Free some space on this device and keep the app open. It keeps trying."
      action={{
        label: 'Try again',
        onPress: () => run(({ autosave, photos }) => Promise.all([autosave.flush(auditId), photos.flush(auditId)])),
      }}
    />
  );
}
