import { LIMITS } from '@site-audit/core';
import { useState } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useFileUri } from '@/hooks/useFileUri';
import { useWorkspace } from '@/hooks/useSession';
import { latestCaption, typeCaption } from '@/services/photos/photoCommands';
import type { LocalPhoto } from '@/services/store/photos';

import { BinButton } from './BinButton';
import { Thumbnail } from './Thumbnail';
import { useDeletePhoto } from './useDeletePhoto';
import { MISSING_FILE } from './wording';

export const ROW_THUMBNAIL = 80;

export function PhotoRow({ photo, index, onView }: { photo: LocalPhoto; index: number; onView: () => void }) {
  const workspace = useWorkspace();
  const deletePhoto = useDeletePhoto();
  const [caption, setCaption] = useState(() => latestCaption(workspace, photo));
  const missing = useFileUri(photo.localUri) === null;
  return (
    <View className="flex-row flex-wrap items-center gap-[12px]">
      <Thumbnail photo={photo} index={index} size={ROW_THUMBNAIL} onPress={onView} />
      <View className="shrink grow basis-44 flex-row items-center">
        <TextField
          label={`Caption for photo ${index + 1}`}
          hideLabel
          wraps
          error={missing ? `${MISSING_FILE} Delete it and add it again.` : undefined}
          placeholder="Add a caption"
          limit={LIMITS.captionLength}
          returnKeyType="done"
          value={caption}
          onChangeText={(text) => {
            setCaption(text);
            typeCaption(workspace, photo, text);
          }}
          className="flex-1"
        />
        <BinButton label={`Delete photo ${index + 1}`} onPress={() => deletePhoto(photo)} />
      </View>
    </View>
  );
}
