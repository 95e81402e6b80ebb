// Swaps each library's native half for a fake and keeps its JavaScript, so that the libraries' own checks still run.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import appConfig from '../../app.json';
import { killApp, trackTimers } from './fakes/appProcess';
import { createCameraManager, createCameraPreview } from './fakes/camera';
import { createFileSystem } from './fakes/fileSystem';
import { createImageManipulator } from './fakes/imageManipulator';
import { createImagePicker } from './fakes/imagePicker';
import { createAsyncStorage, createSecureStore } from './fakes/keyValueStores';
import { createNetInfo, installFetch } from './fakes/network';
import { createPrint, createSharing } from './fakes/printing';
import { createSqlite } from './fakes/sqlite';
import { createAppState, createBackgroundTask, createHaptics, createLinking, createTaskManager } from './fakes/system';
import { createDateTimePicker, createListMeasurements, createWebView } from './fakes/views';
import { discardPhone, takeNewPhone } from './phone';

/** A file beside a package's entry point, which its `exports` may hide. */
const inside = (name: string, file: string) => path.join(path.dirname(require.resolve(name)), file);
const fakeDefault = (file: string, create) => jest.doMock(file, () => ({ __esModule: true, default: create() }));

fakeDefault(inside('expo-sqlite', 'ExpoSQLite'), createSqlite);
fakeDefault(inside('expo-file-system', 'ExpoFileSystem'), createFileSystem);
fakeDefault(inside('expo-image-manipulator', 'NativeImageManipulatorModule'), createImageManipulator);
fakeDefault(inside('expo-image-picker', 'ExponentImagePicker'), createImagePicker);
fakeDefault(inside('expo-camera', 'ExpoCameraManager'), createCameraManager);
fakeDefault(inside('expo-camera', 'ExpoCamera'), createCameraPreview);
fakeDefault(inside('expo-secure-store', 'ExpoSecureStore'), createSecureStore);
fakeDefault(inside('expo-print', 'ExponentPrint'), createPrint);
fakeDefault(inside('expo-sharing', 'SharingNativeModule'), createSharing);
fakeDefault(inside('expo-haptics', 'ExpoHaptics'), createHaptics);
fakeDefault(inside('expo-background-task', 'ExpoBackgroundTaskModule'), createBackgroundTask);
fakeDefault(inside('expo-task-manager', 'ExpoTaskManager'), createTaskManager);
fakeDefault(inside('@react-native-community/netinfo', 'internal/nativeInterface'), createNetInfo);
fakeDefault('@react-native-async-storage/async-storage', createAsyncStorage);
fakeDefault('react-native/Libraries/AppState/AppState', createAppState);
fakeDefault('expo-constants', () => ({ expoConfig: appConfig.expo }));

jest.doMock(inside('expo', 'environment/ExpoGo'), () => ({ isRunningInExpoGo: () => false }));
jest.doMock('expo-linking', createLinking);
jest.doMock('expo-crypto', () => ({ randomUUID }));
jest.doMock(inside('expo-sqlite', 'SQLiteDevToolsClient'), () => ({}));
jest.doMock('react-native-webview', createWebView);
jest.doMock('@react-native-community/datetimepicker', createDateTimePicker);
jest.doMock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.doMock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
const measurements = inside('@shopify/flash-list', 'recyclerview/utils/measureLayout');
jest.doMock(measurements, () => createListMeasurements(measurements));

// Expo's globals are in place by now. Installing them at each launch would replace this fetch.
jest.doMock(inside('expo', 'winter/runtime.native'), () => ({}));
installFetch();
trackTimers();

// For modules that a test file imports at its top.
takeNewPhone();

beforeEach(() => {
  discardPhone();
  takeNewPhone();
  process.env.EXPO_PUBLIC_API_URL = 'https://audits.example.com';
});

afterAll(() => {
  killApp();
  discardPhone();
});
