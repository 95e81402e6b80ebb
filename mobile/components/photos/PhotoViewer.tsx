import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { useFileUri } from '@/hooks/useFileUri';
import type { LocalPhoto } from '@/services/store/photos';

interface PhotoViewerProps {
  photos: LocalPhoto[];
  /** Null while it is closed. */
  photoId: string | null;
  onView: (photoId: string | null) => void;
}

export function PhotoViewer({ photos, photoId, onView }: PhotoViewerProps) {
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  return (
    <Overlay label="Photo viewer" onClose={() => onView(null)}>
      <View className="flex-1 bg-black">
        <FullPhoto photo={photo} />
        <IconButton icon={X} tone="inverse" label="Close" onPress={() => onView(null)} />
      </View>
    </Overlay>
  );
}

function FullPhoto({ photo }: { photo: LocalPhoto }) {
  const uri = useFileUri(photo.localUri);
  return uri ? <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} /> : null;
}
