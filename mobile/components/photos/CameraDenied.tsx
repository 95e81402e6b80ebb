import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { openSystemSettings } from '@/services/device/systemSettings';

const DIRECTIONS =
  Platform.OS === 'web'
    ? 'Select the icon to the left of the address in your browser, open the site’s settings and set Camera to Allow.'
    : 'Open this device’s Settings, find Site Audit among the apps and turn on Camera.';

export function CameraDenied() {
  const [needsDirections, setNeedsDirections] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        icon={CameraOff}
        title="Camera access is off"
        message="Site Audit is not allowed to use the camera. Allow it in Settings, or add photos from the library."
        action={{
          label: 'Open Settings',
          icon: Settings,
          onPress: async () => setNeedsDirections(!(await openSystemSettings())),
        }}
      />
      {needsDirections && <Banner title="How to allow the camera" message={DIRECTIONS} />}
    </>
  );
}
