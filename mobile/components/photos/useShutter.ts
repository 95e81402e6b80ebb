import { useRef, useState } from 'react';

import { useCommand } from '@/components/context/useCommand';
import { signalSelection } from '@/services/device/haptics';
import { AppError } from '@/services/errors';
import type { PhotoTarget } from '@/services/store/photos';

import type { Lens } from './Viewfinder';

/** A shot belongs to the question that it was started for, whatever is on screen when it arrives. */
export function useShutter(target: PhotoTarget) {
  const lens = useRef<Lens>(null);
  const [taking, setTaking] = useState(false);
  const run = useCommand();
  const shoot = () => {
    setTaking(true);
    signalSelection();
    return run(async () => {
      const uri = await lens.current?.capture().catch(() => undefined);
      if (!uri) throw new AppError('The photo was not taken. Check that this device has free space, then try again.');
      // Not awaited: the next shot doesn't wait for this one to be resized.
      void run(({ photos }) => photos.add(target, [uri], 'camera'));
    }).finally(() => setTaking(false));
  };
  return { lens, taking, shoot };
}
