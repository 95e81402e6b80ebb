import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { useConfirm } from '@/components/context/ConfirmContext';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/hooks/useSession';
import type { IncomingPhoto } from '@/services/photos/photoIntake';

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
      {photo.failed && (
        <IconButton
          icon={Trash}
          tone="danger"
          size={20}
          label={`Discard photo ${index + 1}`}
          onPress={discard}
          className="-mr-[12px]"
        />
      )}
    </View>
  );
}
