import { useEffect } from 'react';

import { warnBeforeClosing } from '@/services/device/closeWarning';

import { useWorkspace } from './useSession';

/** In a browser, asks before the tab closes on something that is not yet saved. */
export function useCloseWarning(): void {
  const { autosave, photos } = useWorkspace();
  useEffect(() => {
    warnBeforeClosing(
      () => Object.keys(autosave.states.getState()).length > 0 || photos.state.getState().incoming.length > 0,
    );
  }, [autosave, photos]);
}
