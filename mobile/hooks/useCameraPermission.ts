import { useEffect, useState } from 'react';

import { askCameraPermission, readCameraPermission } from '@/services/device/cameraPermission';

import { useWorkspace } from './useSession';

const RECHECK_MILLISECONDS = 2000;

/** Follows changes made in the system's settings. `ask` prompts if it may, and resolves to whether the camera is open to us. */
export function useCameraPermission(): { denied: boolean; ask: () => Promise<boolean> } {
  const { inFront } = useWorkspace().device;
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    const check = () =>
      readCameraPermission().then(
        // Some browsers go on saying "undetermined" after a refusal, which must not take the explanation away.
        (permission) => permission !== 'undetermined' && setDenied(permission === 'denied'),
        // A browser that can't say finds out when it is asked.
        () => undefined,
      );
    void check();
    const unsubscribe = inFront.subscribe(check);
    // In a browser or a split screen, the setting changes with the app still in front.
    const timer = denied ? setInterval(check, RECHECK_MILLISECONDS) : undefined;
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [inFront, denied]);

  const ask = async () => {
    const permission = await askCameraPermission();
    setDenied(permission === 'denied');
    return permission === 'granted';
  };
  return { denied, ask };
}
