import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { LocalPhoto } from '@/services/store/photos';

import { BinButton } from './BinButton';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';
import { useDeletePhoto } from './useDeletePhoto';

/** Photos to look through, with their captions. */
export function PhotoGallery({ photos, deletable }: { photos: LocalPhoto[]; deletable: boolean }) {
  const [viewedId, view] = useState<string | null>(null);
  const deletePhoto = useDeletePhoto();
  if (photos.length === 0) return null;
  return (
    <View className="gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id} className="flex-row items-center gap-[12px]">
          <Thumbnail photo={photo} index={index} size={72} onPress={() => view(photo.id)} />
          <Text variant="small" tone={photo.caption.trim() ? 'default' : 'faint'} className="flex-1">
            {photo.caption.trim() || 'No caption'}
          </Text>
          {deletable && <BinButton label={`Delete photo ${index + 1}`} onPress={() => deletePhoto(photo)} />}
        </View>
      ))}
      <PhotoViewer photos={photos} photoId={viewedId} onView={view} />
    </View>
  );
}
