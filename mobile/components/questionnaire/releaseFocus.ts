import type { View } from 'react-native';

/** On a phone only fields hold the focus, and a recycled row replaces those. */
export function releaseFocus(_container: View | null): void {}
