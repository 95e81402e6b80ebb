import { useEffect } from 'react';

import { warnBeforeClosing } from '@/services/device/closeWarning';

import { useWorkspace } from './useSession';

/** The warning outlasts the calling screen, as a failed write does. */
export function useCloseWarning(): void {
  const { autosave, photos } = useWorkspace();
  useEffect(() => {
    warnBeforeClosing(
      () => Object.keys(autosave.states.getState()).length > 0 || photos.state.getState().incoming.length > 0,
    );
  }, [autosave, photos]);
}
