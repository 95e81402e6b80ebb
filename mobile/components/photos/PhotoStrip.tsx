import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIncomingPhotos } from '@/hooks/useIncomingPhotos';
import type { LocalPhoto, PhotoTarget } from '@/services/store/photos';

import { IncomingThumbnail, Thumbnail, Tile } from './Thumbnail';

const SIZE = 64;
/** Two rows on a phone, so that a much-photographed question doesn't push the next one far away. */
const MOST_TILES = 8;

interface PhotoStripProps extends PhotoTarget {
  photos: LocalPhoto[];
  /** Without a photo for a tile that stands for others, or for one still on its way in. */
  onPress: (photo?: LocalPhoto) => void;
}

export function PhotoStrip({ auditId, questionId, photos, onPress }: PhotoStripProps) {
  const incoming = useIncomingPhotos({ auditId, questionId }, photos);
  const total = photos.length + incoming.length;
  if (total === 0) return null;
  const room = total > MOST_TILES ? MOST_TILES - 1 : total;
  // Those on their way in keep their place, since one of them may be "Not saved".
  const shownIncoming = incoming.slice(0, room);
  const shownStored = photos.slice(0, room - shownIncoming.length);
  return (
    <View className="flex-row flex-wrap gap-[8px]">
      {shownStored.map((photo, index) => (
        <Thumbnail key={photo.id} photo={photo} index={index} size={SIZE} onPress={() => onPress(photo)} />
      ))}
      {shownIncoming.map((photo) => (
        <IncomingThumbnail key={photo.id} photo={photo} size={SIZE} onPress={() => onPress()} />
      ))}
      {total > room && (
        <Tile label={`${total - room} more photos`} size={SIZE} onPress={() => onPress()}>
          <Text variant="subtitle" tone="neutral" maxFontSizeMultiplier={1.5}>{`+${total - room}`}</Text>
        </Tile>
      )}
    </View>
  );
}
