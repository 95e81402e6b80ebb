import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';

import { useCommand } from '@/components/context/useCommand';
import { signalSelection } from '@/services/device/haptics';
import { AppError } from '@/services/errors';
import type { PhotoTarget } from '@/services/store/photos';

const WARM_UP_TRIES = 50;
const WARM_UP_MILLISECONDS = 100;

const isWarmingUp = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';

/** A browser's camera reports that it is ready before it has a frame. */
async function capture(camera: CameraView | null, triesLeft = WARM_UP_TRIES): Promise<string> {
  try {
    // The browser's default is PNG, which takes far longer to encode. The intake compresses it for good.
    const picture = await camera?.takePictureAsync({ imageType: 'jpg', quality: 0.92 });
    if (picture) return picture.uri;
  } catch (error) {
    if (isWarmingUp(error) && triesLeft > 0) {
      await new Promise((resolve) => setTimeout(resolve, WARM_UP_MILLISECONDS));
      return capture(camera, triesLeft - 1);
    }
  }
  throw new AppError('The photo was not taken. Check that this device has free space, then try again.');
}

/** A shot belongs to the question that it was started for, whatever is on screen when it arrives. */
export function useShutter(target: PhotoTarget) {
  const camera = useRef<CameraView>(null);
  const [taking, setTaking] = useState(false);
  const run = useCommand();
  const shoot = () => {
    setTaking(true);
    signalSelection();
    return run(async () => {
      const uri = await capture(camera.current);
      // Not awaited: the next shot doesn't wait for this one to be resized.
      void run(({ photos }) => photos.add(target, [uri], 'camera'));
    }).finally(() => setTaking(false));
  };
  return { camera, taking, shoot };
}
