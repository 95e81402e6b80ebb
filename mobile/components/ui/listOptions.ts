import { useIsDrawn } from './useIsDrawn';

const DRAW_DISTANCE = 250;

/** For `maintainVisibleContentPosition`, on a list that should show its new top when it is filtered or reordered. */
export const NO_POSITION_KEEPING = { disabled: true };

/** For `drawDistance`. The rows beyond the screen's edge wait until the first ones have been drawn. */
export function useDrawDistance(): number {
  return useIsDrawn() ? DRAW_DISTANCE : 0;
}
