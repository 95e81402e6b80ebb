import type { Workspace } from '../account/workspace';
import { deletePhotoRow, saveCaption, type LocalPhoto } from '../store/photos';
import { removePhotoFiles } from './photoFiles';

const captionKey = (photo: LocalPhoto) => `caption:${photo.id}`;

export function typeCaption({ autosave }: Workspace, photo: LocalPhoto, caption: string): void {
  autosave.save(photo.auditId, {
    key: captionKey(photo),
    topic: 'work',
    write: (scope) => saveCaption(scope, photo, caption),
  });
}

export async function deletePhoto({ store, autosave, device }: Workspace, photo: LocalPhoto): Promise<void> {
  await store.write((scope) => deletePhotoRow(scope, photo));
  autosave.discard(photo.auditId, captionKey(photo));
  await removePhotoFiles(device.files, [photo]);
}
