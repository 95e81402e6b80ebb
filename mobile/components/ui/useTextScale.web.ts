import { useSyncExternalStore } from 'react';

const NORMAL_FONT_SIZE = 16;

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_SIZE;

function subscribe(onChange: () => void) {
  window.addEventListener('resize', onChange);
  return () => window.removeEventListener('resize', onChange);
}

/** On the web `fontScale` is always 1, and the browser's setting shows in the root font size. */
export function useTextScale(): number {
  return useSyncExternalStore(subscribe, readScale);
}
