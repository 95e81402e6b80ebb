import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

import { preferences } from './preferences';

type CameraPermission = 'granted' | 'undetermined' | 'denied';

const LAST_ANSWER = 'cameraPermission.lastAnswer';

/** Never prompts. */
export async function readCameraPermission(): Promise<CameraPermission> {
  const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
  // Android reports a lapsed "Only this time" just as it reports a first refusal, though the auditor refused nothing.
  const mayHaveLapsed = Platform.OS === 'android' && status === 'denied' && canAskAgain;
  return mayHaveLapsed && (await preferences.get(LAST_ANSWER)) === 'granted' ? 'undetermined' : status;
}

/** Prompts when the system allows it, as Android still does after a first refusal. Otherwise it answers at once. */
export async function askCameraPermission(): Promise<CameraPermission> {
  const { status } = await Camera.requestCameraPermissionsAsync();
  // A full disk must not keep the camera shut; the note only chooses between a prompt and an explanation later.
  await preferences.set(LAST_ANSWER, status).catch(() => {});
  return status;
}
