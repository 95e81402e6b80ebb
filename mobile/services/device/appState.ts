import { AppState } from 'react-native';

import type { Watched } from '../ports';

// iOS is merely "inactive" under a permission prompt or the control centre, with the app still on screen.
const current = () => AppState.currentState !== 'background';

export const inFront: Watched<boolean> = {
  current,
  subscribe(listener) {
    let reported = current();
    const subscription = AppState.addEventListener('change', () => {
      if (reported === current()) return;
      reported = current();
      listener();
    });
    return () => subscription.remove();
  },
};
