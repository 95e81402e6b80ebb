import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

// Enough for the tab bar, which doesn't report its height.
const LEAST_HEIGHT = 72;
const GAP = 12;

const useBarHeights = create<Record<string, number>>(() => ({}));

/** An `onLayout` for a bar of buttons at the foot of a screen or a sheet. */
export function useReportedBarHeight(): (event: LayoutChangeEvent) => void {
  const id = useId();
  useEffect(() => () => useBarHeights.setState(({ [id]: _gone, ...others }) => others, true), [id]);
  return (event) => useBarHeights.setState({ [id]: event.nativeEvent.layout.height });
}

/** How far above the safe area or the keyboard something must be to stay clear of those bars. */
export function useBarClearance(): number {
  return useBarHeights((heights) => Math.max(LEAST_HEIGHT, ...Object.values(heights)) + GAP);
}
