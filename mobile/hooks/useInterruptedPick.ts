import { useEffect } from 'react';

import { useAddPhotos } from '@/components/photos/useAddPhotos';
import { takeInterruptedPick } from '@/services/device/photoLibrary';
import { resumePick } from '@/services/photos/photoCommands';

/** Android can end the app while its photo picker is open. This takes that selection to its question. */
export function useInterruptedPick(): void {
  const addPhotos = useAddPhotos();
  useEffect(() => {
    void addPhotos((workspace) => resumePick(workspace, takeInterruptedPick));
  }, [addPhotos]);
}
