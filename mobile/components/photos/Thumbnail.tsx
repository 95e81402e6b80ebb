import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useFileUri } from '@/hooks/useFileUri';
import type { IncomingPhoto } from '@/services/photos/photoIntake';
import type { LocalPhoto } from '@/services/store/photos';

import { photoName } from './wording';

interface TileProps {
  size: number;
  onPress?: () => void;
}

/** Named for what it shows. Without `onPress` it is only a picture. */
export function Tile({ label, size, onPress, children }: TileProps & { label: string; children: ReactNode }) {
  const frame = 'items-center justify-center gap-0.5 overflow-hidden rounded-xl bg-line';
  const style = { width: size, height: size };
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${frame} active:opacity-70`}
      style={style}
    >
      {children}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} className={frame} style={style}>
      {children}
    </View>
  );
}

export function Thumbnail({ photo, index, ...tile }: TileProps & { photo: LocalPhoto; index: number }) {
  const small = useFileUri(photo.thumbnailUri);
  const full = useFileUri(photo.localUri);
  const missing = full === null;
  const uri = small === null ? full : small;
  return (
    <Tile label={`View ${photoName(index, photo.caption)}${missing ? ', file missing' : ''}`} {...tile}>
      {missing ? (
        <>
          <Icon icon={ImageOff} tone="danger" />
          <TileNote text="Missing" />
        </>
      ) : (
        uri && (
          <Image
            source={{ uri }}
            recyclingKey={photo.id}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )
      )}
      {/* A photo of paper would otherwise have no edge on a white card. */}
      <View pointerEvents="none" className="absolute inset-0 rounded-xl border border-black/10" />
    </Tile>
  );
}

export function IncomingThumbnail({ photo, ...tile }: TileProps & { photo: IncomingPhoto }) {
  return (
    <Tile label={photo.failed ? 'Photo not saved' : 'Photo being added'} {...tile}>
      {photo.failed ? (
        <View className="h-full w-full items-center justify-center gap-0.5 rounded-xl border border-danger-solid bg-danger-soft">
          <Icon icon={TriangleAlert} tone="danger" />
          <TileNote text="Not saved" />
        </View>
      ) : (
        <Spinner />
      )}
    </Tile>
  );
}

/** The tile can't grow with the text, and its name says the same in full. */
function TileNote({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      weight="medium"
      tone="danger"
      centred
      allowFontScaling={false}
      style={{ fontSize: 11, lineHeight: 14 }}
    >
      {text}
    </Text>
  );
}
