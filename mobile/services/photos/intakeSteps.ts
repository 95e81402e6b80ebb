import { isEditable, LIMITS } from '@site-audit/core';

import type { Device } from '../ports';
import { findAudit } from '../store/auditQueries';
import { deleteIncoming, saveIncoming, type IncomingRow } from '../store/incomingPhotos';
import { addPhoto } from '../store/photos';
import type { Store } from '../store/store';
import { originalPath, photoPaths, removePhotoFiles } from './photoFiles';

/** Why a shot or a pick will never be a photo. `lost` is an original that the app's end or the system took away. */
export type Refusal = 'notImage' | 'locked' | 'lost' | 'auditDeleted';

const SIZES = [
  { longEdge: LIMITS.photoLongEdge, quality: LIMITS.photoJpegQuality },
  // Sharp on a card, and the size that the PDF embeds.
  { longEdge: 600, quality: 0.6 },
];

/** More than both copies of the most detailed photo need. */
const ROOM_BYTES = 4 * 1024 * 1024;

/** The work on disk that turns one original into a stored photo. Any step can throw, and can then be run again. */
export class IntakeSteps {
  /** By photo id: originals that are still where the camera or the picker left them. */
  private readonly temporary = new Map<string, string>();

  constructor(
    private readonly store: Store,
    private readonly device: Pick<Device, 'files' | 'images'>,
  ) {}

  expect(photoId: string, temporaryUri: string): void {
    this.temporary.set(photoId, temporaryUri);
  }

  /**
   * Puts originals beyond the reach of a kill and of a cache purge. They move even when the rows can't be written,
   * because a move needs no space and a full disk is when the system empties the cache.
   */
  async secure(photos: IncomingRow[]): Promise<void> {
    try {
      await this.store.write((scope) => saveIncoming(scope, photos), []);
    } finally {
      for (const { id } of photos) {
        const uri = this.temporary.get(id);
        if (uri) await this.device.files.adopt(uri, originalPath(this.store, id));
        this.temporary.delete(id);
      }
    }
  }

  async auditRefusal({ auditId }: IncomingRow): Promise<Refusal | null> {
    const audit = await this.store.read((scope) => findAudit(scope, auditId));
    if (!audit) return 'auditDeleted';
    return isEditable(audit.status) ? null : 'locked';
  }

  /** Resolves to null once the photo has its files and its row. */
  async convert(photo: IncomingRow, failedBefore: boolean): Promise<Refusal | null> {
    const { files } = this.device;
    if (failedBefore || this.temporary.has(photo.id)) await this.secure([photo]);
    const original = await files.uri(originalPath(this.store, photo.id));
    if (!original) return 'lost';
    const [full, small] = await this.resize(photo, original, failedBefore);
    if (!full || !small) return 'notImage';
    const paths = photoPaths(this.store, photo.id);
    const { bytes } = await files.adopt(full, paths.localUri);
    await files.adopt(small, paths.thumbnailUri);
    await this.store.write(async (scope) => {
      await addPhoto(scope, { ...photo, ...paths, bytes, caption: '' });
      await deleteIncoming(scope, photo.id);
    });
    return null;
  }

  /** An original that won't go is only an orphan, which the next start sweeps up. */
  async removeOriginal({ id }: IncomingRow): Promise<void> {
    this.temporary.delete(id);
    await this.device.files.remove(originalPath(this.store, id)).catch(() => undefined);
  }

  /** Files first, since on a full disk that makes the room to delete the row. */
  async abandon(photo: IncomingRow): Promise<void> {
    await this.removeOriginal(photo);
    await removePhotoFiles(this.device.files, [photoPaths(this.store, photo.id)]);
    await this.store.write((scope) => deleteIncoming(scope, photo.id), []).catch(() => undefined);
  }

  /**
   * None for a file that is no image. A resize fails alike for that and for a full disk, and the free space that a
   * device reports can't be trusted, so a file is blamed only when it fails just after a write has proved the room.
   */
  private async resize(photo: IncomingRow, original: string, failedBefore: boolean): Promise<string[]> {
    const { files, images } = this.device;
    const copies = failedBefore ? null : await images.resize(original, SIZES).catch(() => null);
    if (copies) return copies;
    const probe = originalPath(this.store, 'room');
    await files.write(probe, new Uint8Array(ROOM_BYTES));
    await files.remove(probe);
    return images.resize(original, SIZES).catch((error: unknown) => {
      // A shot is an image whatever went wrong, and there is no other copy of it.
      if (photo.source === 'camera') throw error;
      return [];
    });
  }
}
