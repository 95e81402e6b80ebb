import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

export interface Lens {
  /** Resolves to a temporary image file, or to nothing when none was made. */
  capture(): Promise<string | undefined>;
}

export interface ViewfinderProps {
  ref: Ref<Lens>;
  torch: boolean;
  onReady: () => void;
  onFailure: () => void;
}

/** iOS crops each shot to the shape of its preview, so the preview takes the sensor's own. */
function sensorShapedWithin(room: LayoutRectangle, isLandscape: boolean) {
  const ratio = isLandscape ? 4 / 3 : 3 / 4;
  const width = Math.min(room.width, room.height * ratio);
  return { width, height: width / ratio };
}

/** Lies behind its siblings and fills its parent. */
export function Viewfinder({ ref, torch, onReady, onFailure }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const { width, height } = useWindowDimensions();
  const [room, setRoom] = useState<LayoutRectangle>();
  // On a full disk iOS resolves with no `uri`, whatever the type says.
  useImperativeHandle(ref, () => ({
    capture: async () => (await camera.current?.takePictureAsync({ quality: 0.92 }))?.uri,
  }));
  return (
    <View
      testID="viewfinder"
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <CameraView
        ref={camera}
        facing="back"
        ratio="4:3"
        enableTorch={torch}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={onReady}
        onMountError={onFailure}
        style={room ? sensorShapedWithin(room, width > height) : StyleSheet.absoluteFill}
      />
    </View>
  );
}
