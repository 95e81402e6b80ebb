import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Many tablets have no motor, and nothing depends on the buzz.
const ignore = () => {};

export function signalError(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignore);
}

/** Off iOS, `selectionAsync` is a long buzz that ignores the user's setting for touch feedback. */
export function signalSelection(): void {
  if (Platform.OS === 'ios') selectionAsync().catch(ignore);
  if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(ignore);
}
