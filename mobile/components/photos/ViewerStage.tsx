import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useLayoutEffect, useState } from 'react';
import { Animated, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFileUri } from '@/hooks/useFileUri';
import type { LocalPhoto } from '@/services/store/photos';

import type { ViewerGestures } from './viewerGestures';
import { MISSING_FILE, photoName } from './wording';

const SETTLE = { duration: 160, useNativeDriver: false };

interface ViewerStageProps {
  photos: LocalPhoto[];
  photo: LocalPhoto;
  gestures: ViewerGestures;
  onStep: (by: number) => void;
}

/** The photo with its neighbours on either side. Its parent must fill the window, as touches are measured from there. */
export function ViewerStage({ photos, photo, gestures, onStep }: ViewerStageProps) {
  const index = photos.indexOf(photo);
  const [width, setWidth] = useState(0);
  const [position] = useState(() => new Animated.Value(index));
  useLayoutEffect(() => {
    gestures.show(photo.id);
    Animated.timing(position, { toValue: index, ...SETTLE }).start();
  }, [gestures, position, index, photo.id]);

  const layOut = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setWidth(layout.width);
    gestures.layOut(layout);
  };
  const release = (step: number) => {
    Animated.timing(gestures.pull, { toValue: 0, ...SETTLE }).start();
    if (step !== 0) onStep(step);
  };
  const row = { transform: [{ translateX: Animated.subtract(gestures.pull, Animated.multiply(position, width)) }] };
  const zoom = {
    transform: [{ translateX: gestures.shift.x }, { translateY: gestures.shift.y }, { scale: gestures.scale }],
  };

  return (
    <View
      testID="photo-stage"
      className="flex-1 overflow-hidden web:touch-none web:select-none"
      onLayout={layOut}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => gestures.begin(event)}
      onResponderStart={(event) => gestures.move(event)}
      onResponderMove={(event) => gestures.move(event)}
      onResponderEnd={(event) => gestures.move(event)}
      onResponderRelease={({ nativeEvent }) => release(gestures.end(nativeEvent.timestamp))}
      onResponderTerminate={() => release(0)}
    >
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, row]}>
        {photos.map(
          (each, at) =>
            (each === photo || (width > 0 && Math.abs(at - index) === 1)) && (
              <Animated.View
                key={each.id}
                aria-hidden={each !== photo}
                style={[
                  { position: 'absolute', left: at * width, width: '100%', height: '100%' },
                  each === photo && zoom,
                ]}
              >
                <FullPhoto photo={each} index={at} gestures={gestures} />
              </Animated.View>
            ),
        )}
      </Animated.View>
    </View>
  );
}

function FullPhoto({ photo, index, gestures }: { photo: LocalPhoto; index: number; gestures: ViewerGestures }) {
  const uri = useFileUri(photo.localUri);
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View className="flex-1 items-center justify-center gap-3 p-8">
        <Icon icon={ImageOff} tone="inverse" size={40} />
        <Text tone="inverse" centred>
          {MISSING_FILE}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={`Full-size ${photoName(index, photo.caption)}`}
      contentFit="contain"
      // Otherwise it is decoded at the screen's size, and zooming shows no more detail.
      allowDownscaling={false}
      cachePolicy="none"
      onLoad={({ source }) => gestures.measured(photo.id, source)}
      style={StyleSheet.absoluteFill}
    />
  );
}
