import type { Photo } from '@site-audit/core';

import { advanceSequence, readDeletableAudit, recordEdit } from './auditChanges';
import { dequeue, enqueue } from './queue';
import { sql } from './sql';
import type { Scope } from './store';

export interface LocalPhoto extends Required<Photo> {
  thumbnailUri: string;
  bytes: number;
}

export interface PhotoTarget {
  auditId: string;
  questionId: string;
}

export type NewPhoto = Omit<LocalPhoto, 'remoteKey' | 'uploadState'>;
export type PhotoFiles = Pick<LocalPhoto, 'localUri' | 'thumbnailUri'>;

/** In the order that they were added. */
export function listPhotos({ all, account }: Scope, auditId: string): Promise<LocalPhoto[]> {
  return all(sql`SELECT * FROM photos WHERE account = ${account} AND auditId = ${auditId} ORDER BY rowid`);
}

export function listPhotoFiles({ all, account }: Scope): Promise<PhotoFiles[]> {
  return all(sql`SELECT localUri, thumbnailUri FROM photos WHERE account = ${account}`);
}

/** Its files must be in place first. */
export async function addPhoto(scope: Scope, photo: NewPhoto): Promise<void> {
  await recordEdit(scope, photo.auditId);
  await scope.run(sql`
    INSERT INTO photos (id, account, auditId, questionId, localUri, thumbnailUri, bytes, caption, takenAt)
    VALUES (${photo.id}, ${scope.account}, ${photo.auditId}, ${photo.questionId}, ${photo.localUri},
      ${photo.thumbnailUri}, ${photo.bytes}, ${photo.caption}, ${photo.takenAt})`);
  await enqueue(scope, photo.auditId, 'photo', photo.id);
}

export async function saveCaption(scope: Scope, photo: Pick<Photo, 'id' | 'auditId'>, caption: string): Promise<void> {
  await recordEdit(scope, photo.auditId);
  await scope.run(sql`UPDATE photos SET caption = ${caption} WHERE account = ${scope.account} AND id = ${photo.id}`);
}

export async function deletePhotoRow(scope: Scope, { id, auditId }: Pick<Photo, 'id' | 'auditId'>): Promise<void> {
  await readDeletableAudit(scope, auditId);
  await scope.run(sql`DELETE FROM photos WHERE account = ${scope.account} AND id = ${id}`);
  await dequeue(scope, auditId, id);
  await advanceSequence(scope, auditId);
}

export async function setUpload({ run, account }: Scope, id: string, upload: Pick<Photo, 'uploadState' | 'remoteKey'>) {
  await run(sql`
    UPDATE photos SET uploadState = ${upload.uploadState}, remoteKey = ${upload.remoteKey}
    WHERE account = ${account} AND id = ${id}`);
}
