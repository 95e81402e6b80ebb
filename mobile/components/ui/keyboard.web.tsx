// A browser keeps the focused field in view by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardFreeArea, Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView, ScrollView as ShrinkingScrollView } from 'react-native';

export const useIsCrowdedByKeyboard = () => false;
