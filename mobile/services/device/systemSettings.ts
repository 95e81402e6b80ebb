import { openSettings } from 'expo-linking';

/** Opens the app's page in the system's settings. False when it can't, so that the caller gives directions instead. */
export function openSystemSettings(): Promise<boolean> {
  return openSettings().then(
    () => true,
    () => false,
  );
}
