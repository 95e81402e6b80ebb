import { useEffect, useImperativeHandle, useRef, type ComponentProps, type PropsWithChildren } from 'react';
import { ScrollView, TextInput, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBarClearance } from './useBarClearance';

export { KeyboardProvider } from 'react-native-keyboard-controller';

const FILL = { flex: 1 };
const ROOM_UNDER_FIELD = 32;
const SHORT_WINDOW = 480;

/** On a phone on its side, a bar of buttons above the keyboard would leave no room for the field. */
const useIsShort = () => useWindowDimensions().height < SHORT_WINDOW;

export function useIsCrowdedByKeyboard(): boolean {
  const isShort = useIsShort();
  return useKeyboardState(({ isVisible }) => isVisible) && isShort;
}

/** Keeps the focused field above the keyboard and the bottom bar. Also fits FlashList's `renderScrollComponent`. */
export function FormScrollView({ ref, ...props }: ComponentProps<typeof KeyboardAwareScrollView>) {
  const clearance = useBarClearance();
  const isShort = useIsShort();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useImperativeHandle<typeof scroller.current, typeof scroller.current>(ref, () => scroller.current, []);

  // The library aims once, as the keyboard starts to rise, and a list may still be jumping or measuring its rows then.
  useEffect(() => {
    const shown = KeyboardEvents.addListener('keyboardDidShow', () => scroller.current?.assureFocusedInputVisible());
    return () => shown.remove();
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={isShort ? ROOM_UNDER_FIELD / 2 : clearance + ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Lifts children that end in the bottom safe area, which the keyboard then covers. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsShort();
  return (
    <KeyboardStickyView enabled={!isShort} offset={{ opened: bottom }} pointerEvents="box-none">
      {children}
    </KeyboardStickyView>
  );
}

/** Fills the part of the window that the keyboard leaves. */
export function KeyboardFreeArea({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} pointerEvents="box-none" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** For use inside a `KeyboardFreeArea`: as that shrinks, it scrolls the focused field back into view. */
export function ShrinkingScrollView({ children }: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);

  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_UNDER_FIELD - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onScroll={(event) => {
        scrolled.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
