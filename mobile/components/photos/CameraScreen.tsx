import { LIMITS } from '@site-audit/core';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Spinner } from '@/components/ui/Spinner';
import { useSinglePress } from '@/components/ui/useSinglePress';
import type { IncomingPhoto } from '@/services/photos/photoIntake';
import type { LocalPhoto, PhotoTarget } from '@/services/store/photos';

import { DarkScreen } from './DarkScreen';
import { StorageWarning } from './StorageWarning';
import { IncomingThumbnail, Thumbnail } from './Thumbnail';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { countOfLimit, LIMIT_NOTE } from './wording';

const LAST_SHOT_SIZE = 64;
/** A camera that hangs must not trap the auditor. */
const LONGEST_CLOSE_MILLISECONDS = 8000;

const LAYOUTS = {
  portrait: { frame: '', controls: 'w-full max-w-sheet flex-row self-center', first: '', last: 'items-end' },
  landscape: { frame: 'flex-row', controls: 'flex-col-reverse', first: 'justify-end', last: '' },
};

interface CameraScreenProps {
  target: PhotoTarget;
  questionLabel: string;
  photos: LocalPhoto[];
  incoming: IncomingPhoto[];
  onClose: () => void;
}

/** Stays open for as many shots as the question has room for. */
export function CameraScreen({ target, questionLabel, photos, incoming, onClose }: CameraScreenProps) {
  const { lens, taking, shoot } = useShutter(target);
  const [status, setStatus] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [torch, setTorch] = useState(false);
  const [closing, setClosing] = useState(false);
  const close = () => setClosing(true);
  const { width, height } = useWindowDimensions();
  const layout = width > height ? LAYOUTS.landscape : LAYOUTS.portrait;

  // Taking the preview away cancels a shot.
  useEffect(() => {
    if (!closing) return;
    const timer = setTimeout(onClose, taking ? LONGEST_CLOSE_MILLISECONDS : 0);
    return () => clearTimeout(timer);
  }, [closing, taking, onClose]);

  const count = photos.length + incoming.length;
  const full = count >= LIMITS.photosPerQuestion;
  const lastIncoming = incoming.find((photo) => photo.failed) ?? incoming.at(-1);
  const lastStored = photos.at(-1);
  return (
    <Overlay label="Camera" onClose={close}>
      <DarkScreen
        title={countOfLimit(count)}
        subtitle={questionLabel}
        closeLabel="Close camera"
        onClose={close}
        trailing={
          <IconButton
            icon={torch ? Flashlight : FlashlightOff}
            tone={torch ? 'default' : 'inverse'}
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            disabled={status !== 'ready'}
            onPress={() => setTorch(!torch)}
            className={torch ? 'bg-warning-line' : ''}
          />
        }
      >
        <View className={`flex-1 ${layout.frame}`}>
          <View className="flex-1 overflow-hidden">
            <Viewfinder
              ref={lens}
              torch={torch}
              // iOS reports ready after a failure too.
              onReady={() => setStatus((before) => (before === 'broken' ? before : 'ready'))}
              onFailure={() => setStatus('broken')}
            />
            <View className="gap-2 p-[12px]">
              {status === 'broken' && (
                <Banner
                  tone="danger"
                  message="The camera didn’t start. Close any other app that uses it and try again, or add photos from the library."
                />
              )}
              {full && <Banner message={LIMIT_NOTE} />}
              <StorageWarning boxed />
            </View>
          </View>
          <View className={`items-center gap-[8px] p-[16px] ${layout.controls}`}>
            <View className={`flex-1 ${layout.first}`}>
              {lastIncoming ? (
                <IncomingThumbnail photo={lastIncoming} size={LAST_SHOT_SIZE} onPress={close} />
              ) : (
                lastStored && (
                  <Thumbnail photo={lastStored} index={photos.length - 1} size={LAST_SHOT_SIZE} onPress={close} />
                )
              )}
            </View>
            <Shutter disabled={status !== 'ready' || full || closing} onPress={shoot} />
            <View className={`flex-1 ${layout.last}`}>
              <Button variant="onPrimary" compact label="Done" busy={closing && taking} onPress={close} />
            </View>
          </View>
        </View>
      </DarkScreen>
    </Overlay>
  );
}

function Shutter({ disabled, onPress }: { disabled: boolean; onPress: () => Promise<unknown> }) {
  const { press, running } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={disabled || running}
      onPress={press}
      className={`h-[76px] w-[76px] rounded-full border-4 border-white p-[4px] active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-white">{running && <Spinner />}</View>
    </Pressable>
  );
}
