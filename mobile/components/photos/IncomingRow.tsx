import { View } from 'react-native';

import { useConfirm } from '@/components/context/ConfirmContext';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useSession';
import type { IncomingPhoto } from '@/services/photos/photoIntake';

import { BinButton } from './BinButton';
import { ROW_THUMBNAIL } from './PhotoRow';
import { IncomingThumbnail } from './Thumbnail';

export function IncomingRow({ photo, index }: { photo: IncomingPhoto; index: number }) {
  const { photos } = useWorkspace();
  const confirm = useConfirm();
  const discard = async () => {
    const confirmed = await confirm({
      title: 'Discard this photo?',
      message: 'It has not been saved, and will not be in the report. This can’t be undone.',
      confirmLabel: 'Discard photo',
      destructive: true,
    });
    if (confirmed) await photos.discard(photo.id);
  };
  return (
    <View className="flex-row items-center">
      <IncomingThumbnail photo={photo} size={ROW_THUMBNAIL} />
      <Text variant="small" tone={photo.failed ? 'danger' : 'muted'} className="ml-[12px] flex-1">
        {photo.failed ? 'This photo is waiting to be saved.' : 'Adding photo…'}
      </Text>
      {photo.failed && <BinButton label={`Discard photo ${index + 1}`} onPress={discard} />}
    </View>
  );
}
