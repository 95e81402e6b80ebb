import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { describeMoment } from '@/components/audits/wording';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useSession';
import type { LocalPhoto } from '@/services/store/photos';

import { DarkScreen } from './DarkScreen';
import { MOST_ZOOM, ViewerGestures } from './viewerGestures';
import { ViewerStage } from './ViewerStage';

const ZOOM_STEP = 2;
/** Larger than other buttons, for gloves. */
const CONTROL = { tone: 'inverse', size: 26, className: 'min-h-[56px] min-w-[56px] bg-white/15' } as const;

interface PhotoViewerProps {
  photos: LocalPhoto[];
  /** Null while it is closed. */
  photoId: string | null;
  onView: (photoId: string | null) => void;
}

export function PhotoViewer({ photos, photoId, onView }: PhotoViewerProps) {
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  return (
    <Overlay label="Photo viewer" onClose={() => onView(null)}>
      <OpenViewer photos={photos} photo={photo} onView={onView} />
    </Overlay>
  );
}

function OpenViewer({ photos, photo, onView }: Omit<PhotoViewerProps, 'photoId'> & { photo: LocalPhoto }) {
  const [scale, setScale] = useState(1);
  const [gestures] = useState(() => new ViewerGestures(setScale));
  const index = photos.indexOf(photo);
  const { clock } = useWorkspace().device;
  const step = (by: number) => onView((photos[index + by] ?? photo).id);
  return (
    <DarkScreen
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={`Added ${describeMoment(photo.takenAt, clock.now())}`}
      closeLabel="Close photo"
      onClose={() => onView(null)}
    >
      <ViewerStage photos={photos} photo={photo} gestures={gestures} onStep={step} />
      <View className="w-full max-w-sheet gap-[12px] self-center p-[16px]">
        {photo.caption.trim() ? (
          <ScrollView className="max-h-[96px]">
            <Text tone="inverse" centred>
              {photo.caption.trim()}
            </Text>
          </ScrollView>
        ) : null}
        <View className="flex-row justify-between">
          <IconButton
            {...CONTROL}
            icon={ChevronLeft}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <View className="flex-row gap-[12px]">
            <IconButton
              {...CONTROL}
              icon={ZoomOut}
              label="Zoom out"
              disabled={scale <= 1}
              onPress={() => gestures.zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton
              {...CONTROL}
              icon={ZoomIn}
              label="Zoom in"
              disabled={scale >= MOST_ZOOM}
              onPress={() => gestures.zoomBy(ZOOM_STEP)}
            />
          </View>
          <IconButton
            {...CONTROL}
            icon={ChevronRight}
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => step(1)}
          />
        </View>
      </View>
    </DarkScreen>
  );
}
