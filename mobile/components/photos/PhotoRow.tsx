import { LIMITS } from '@site-audit/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useWorkspace } from '@/hooks/useSession';
import { typeCaption } from '@/services/photos/photoCommands';
import type { LocalPhoto } from '@/services/store/photos';

import { Thumbnail } from './Thumbnail';
import { useDeletePhoto } from './useDeletePhoto';

export const ROW_THUMBNAIL = 80;

export function PhotoRow({ photo, index, onView }: { photo: LocalPhoto; index: number; onView: () => void }) {
  const workspace = useWorkspace();
  const deletePhoto = useDeletePhoto();
  const [caption, setCaption] = useState(photo.caption);
  return (
    <View className="flex-row items-center">
      <Thumbnail photo={photo} index={index} size={ROW_THUMBNAIL} onPress={onView} />
      <TextField
        label={`Caption for photo ${index + 1}`}
        hideLabel
        placeholder="Add a caption"
        limit={LIMITS.captionLength}
        returnKeyType="done"
        value={caption}
        onChangeText={(text) => {
          setCaption(text);
          typeCaption(workspace, photo, text);
        }}
        className="ml-[12px] flex-1"
      />
      <IconButton
        icon={Trash}
        tone="danger"
        size={20}
        label={`Delete photo ${index + 1}`}
        onPress={() => deletePhoto(photo)}
        className="-mr-[12px]"
      />
    </View>
  );
}
