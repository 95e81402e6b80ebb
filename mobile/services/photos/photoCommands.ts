import type { Workspace } from '../account/workspace';
import { readPendingPick, savePendingPick } from '../store/pendingPick';
import { deletePhotoRow, saveCaption, type LocalPhoto, type PhotoTarget } from '../store/photos';
import { removePhotoFiles } from './photoFiles';
import type { IntakeResult } from './photoIntake';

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

type Picker = () => Promise<string[]>;

/** On a full disk the picker must still open: the note only matters if the system also ends the app. */
function notePick({ store }: Workspace, target: PhotoTarget | null): Promise<void> {
  return store.write((scope) => savePendingPick(scope, target), []).catch(() => undefined);
}

export async function addFromLibrary(workspace: Workspace, target: PhotoTarget, pick: Picker): Promise<IntakeResult> {
  await notePick(workspace, target);
  const sourceUris = await pick().finally(() => notePick(workspace, null));
  return workspace.photos.add(target, sourceUris);
}

/** Adds the selection that was being made when the system ended the app. */
export async function resumePick(workspace: Workspace, takeInterrupted: Picker): Promise<IntakeResult> {
  const target = await workspace.store.read(readPendingPick);
  return target ? addFromLibrary(workspace, target, takeInterrupted) : { added: 0, leftOut: 0, notImages: 0 };
}
