import { useEffect, type PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MILLISECONDS = 300;
/** How far from its first tap a gloved finger's second may land. */
const REACH = 32;

type Spot = { left: number; top: number };

let lastTouch: Spot | null = null;
const useShieldedSpot = create<Spot | null>(() => null);

/** Call it when what lies under the finger is replaced, so that a double tap doesn't press whatever is there now. */
export function raiseTapShield(): void {
  useShieldedSpot.setState(lastTouch && { ...lastTouch }, true);
}

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  lastTouch = { left: pageX - REACH, top: pageY - REACH };
  return false;
}

/** Fills the window. Only the spot last touched is ever covered, so a quick auditor's next tap elsewhere counts. */
export function TapShield({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 overflow-hidden" onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Cover />
    </View>
  );
}

function Cover() {
  const spot = useShieldedSpot();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useShieldedSpot.setState(null, true), DOUBLE_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute select-none"
      style={{ ...spot, width: 2 * REACH, height: 2 * REACH }}
    />
  );
}
