import type { KeyboardEvent } from 'react';

/** react-native-web answers the space bar on buttons only, not on radios, check boxes, tabs or switches. */
export const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
