import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Many tablets have no motor, and nothing depends on the buzz.
const ignore = () => {};

export function signalError(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignore);
}

export function signalSelection(): void {
  selectionAsync().catch(ignore);
}
