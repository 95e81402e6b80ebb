import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { phone, platform } from '../phone';
import { currentRun, nativeCall, nativeCalls } from './appProcess';
import { writeToCache } from './fileSystem';

function permission() {
  const { permission: status, canAskAgain } = phone.camera;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' || canAskAgain, expires: 'never' };
}

export function createCameraManager() {
  return nativeCalls({
    getCameraPermissionsAsync: permission,
    requestCameraPermissionsAsync() {
      const { camera } = phone;
      const { granted, canAskAgain } = permission();
      if (!granted && canAskAgain) {
        camera.prompts += 1;
        camera.canAskAgain = platform === 'android' && camera.permission === 'undetermined';
        camera.permission = camera.answer;
      }
      return permission();
    },
  });
}

const plainPicture = () =>
  sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

/** The native preview under expo-camera's own CameraView. Its test id is `camera-preview` unless the app gives one. */
export function createCameraPreview() {
  const React = jest.requireActual('react');
  const run = currentRun();
  return class CameraPreview extends React.Component {
    ready = false;

    componentDidMount = nativeCall(() => {
      const { mountError, permission } = phone.camera;
      this.ready = !mountError && permission === 'granted';
      if (mountError) this.props.onMountError?.({ nativeEvent: { message: mountError } });
      if (this.ready || platform === 'ios') this.props.onCameraReady?.();
    }, run);

    componentWillUnmount() {
      this.ready = false;
    }

    takePicture = nativeCall(async () => {
      if (!this.ready) throw new Error('Camera is not ready yet. Wait for onCameraReady.');
      if (phone.disk.full && platform === 'ios') return { format: 'jpg' };
      const { scene } = phone.camera;
      return { uri: writeToCache('Camera', '.jpg', scene ? readFileSync(scene) : await plainPicture()), format: 'jpg' };
    }, run);

    render() {
      return React.createElement('CameraPreview', { testID: 'camera-preview', ...this.props });
    }
  };
}
