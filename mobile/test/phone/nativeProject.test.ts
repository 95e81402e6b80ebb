import { execFileSync } from 'node:child_process';
import path from 'node:path';

import lockfile from '../../../package-lock.json';
import rootPackage from '../../../package.json';
import { platform } from './phone';

/** What Expo would write into the native projects. */
function introspect() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

const config = introspect();

if (platform === 'ios') {
  const { infoPlist } = config._internal.modResults.ios;

  test('iOS asks for the camera and photos only, and says why', () => {
    expect(Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Site Audit .* evidence/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Site Audit .* evidence/),
    });
  });

  test('iOS has the scene life cycle, without which a build from Xcode 27 crashes at launch', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toEqual({
      UIWindowSceneSessionRoleApplication: [
        expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
      ],
    });
  });

  test('iOS allows background sync and landscape iPads, and plain HTTP only locally', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  });
} else {
  const {
    manifest: { manifest },
    gradleProperties,
  } = config._internal.modResults.android;
  const permissions = (removed: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('Android asks for the camera only, and strips what libraries would add', () => {
    expect(permissions(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
    expect(permissions(true)).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'USE_BIOMETRIC']),
    );
  });

  test('Android turns freely, makes no partial backup and carries no barcode scanner', () => {
    const [application] = manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.camera.barcode-scanner-enabled',
      value: 'false',
    });
  });
}

test("the app has the package's version", () => {
  expect(config.version).toBe(rootPackage.version);
});

test.each([
  ['expo-modules-core', '57.0.25', 'it frees objects mid-call, or crashes under Xcode 27 or in a minified task'],
  ['expo-sqlite', '57.0.5', 'one lock error breaks later commits'],
  ['expo-task-manager', '57.0.23', "Android's background timers hang"],
  ['expo-image-manipulator', '57.0.21', 'HDR HEIC photos fail'],
])('%s is at least %s, before which %s', (name, minimum) => {
  const { version } = lockfile.packages[`node_modules/${name}`];
  expect(version.localeCompare(minimum, 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
