import type { Workspace } from '../account/workspace';
import type { Autosave } from '../editing/autosave';
import { readPendingPick, savePendingPick } from '../store/pendingPick';
import { deletePhotoRow, saveCaption, type LocalPhoto, type PhotoTarget } from '../store/photos';
import { removePhotoFiles } from './photoFiles';

const captionKey = (photo: LocalPhoto) => `caption:${photo.id}`;

/** By photo id. A sheet that is reopened while a write keeps failing must still show what was typed. */
const typedCaptions = new WeakMap<Autosave, Map<string, string>>();

export function latestCaption({ autosave }: Workspace, photo: LocalPhoto): string {
  return typedCaptions.get(autosave)?.get(photo.id) ?? photo.caption;
}

export function typeCaption({ autosave }: Workspace, photo: LocalPhoto, caption: string): void {
  typedCaptions.set(autosave, (typedCaptions.get(autosave) ?? new Map<string, string>()).set(photo.id, caption));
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

/** Opens the picker, having noted which question it is for. */
export async function pickFor(workspace: Workspace, target: PhotoTarget, pick: Picker): Promise<string[]> {
  await notePick(workspace, target);
  return pick().finally(() => void notePick(workspace, null));
}

/** Adds the selection that was being made when the system ended the app. */
export async function resumePick(workspace: Workspace, takeInterrupted: Picker): Promise<void> {
  const target = await workspace.store.read(readPendingPick);
  if (target) await workspace.photos.add(target, await pickFor(workspace, target, takeInterrupted));
}
