import { useEffect } from 'react';

import { takeInterruptedPick } from '@/services/device/photoLibrary';
import { resumePick } from '@/services/photos/photoCommands';

import { useWorkspace } from './useSession';

/** Android can end the app while its photo picker is open. This takes that selection to its question. */
export function useInterruptedPick(): void {
  const workspace = useWorkspace();
  useEffect(() => {
    // A selection that can't be recovered is still in the library.
    resumePick(workspace, takeInterruptedPick).catch(() => undefined);
  }, [workspace]);
}
