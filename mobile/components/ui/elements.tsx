import type { JSXElementConstructor, ReactNode, Ref } from 'react';
import { Pressable, Text, View, type PressableProps, type TextProps, type ViewProps } from 'react-native';

type AriaName = Extract<keyof ViewProps, `aria-${string}`>;

/** The props that mean the same to a phone's views and to the plain elements of the web twin. */
interface ElementProps extends Pick<ViewProps, AriaName | 'role' | 'className' | 'testID' | 'accessibilityHint'> {
  children?: ReactNode;
}

export interface BoxProps extends ElementProps {
  accessible?: boolean;
  style?: {
    width?: number | `${number}%`;
    paddingTop?: number;
    paddingRight?: number;
    paddingBottom?: number;
    paddingLeft?: number;
    boxShadow?: string;
  };
  /** On the web it is given a DOM element, which lacks `measure` and its kin. */
  ref?: Ref<View>;
}

export interface TouchableProps extends BoxProps, Pick<PressableProps, 'accessibilityState'> {
  onPress: () => void;
  disabled?: boolean;
  'aria-haspopup'?: 'dialog';
}

export interface WordsProps
  extends ElementProps, Pick<TextProps, 'numberOfLines' | 'maxFontSizeMultiplier' | 'allowFontScaling'> {
  'aria-level'?: 1 | 2 | 3;
  style?: { fontSize?: number; lineHeight?: number; textAlign?: 'right'; writingDirection?: 'rtl' };
}

/** A `View` without layout events or gestures. Give it the class `relative` if a child is `absolute`. */
export const Box: JSXElementConstructor<BoxProps> = View;
export const Touchable: JSXElementConstructor<TouchableProps> = Pressable;
export const Words: JSXElementConstructor<WordsProps> = Text;
