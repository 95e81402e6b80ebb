import type { PhotoFields } from '@site-audit/core';

import { checkAccess } from '../audits/access';
import type { PhotoRow } from '../db/tables';
import { refusals } from '../errors';
import { sha256 } from '../hash';
import { canonicalId } from '../ids';
import type { Services } from '../services';
import { addPhoto, findPhoto } from '../store/photos';
import type { Caller } from '../store/sessions';
import { isWholeJpeg } from './jpeg';

export const remoteKeyOf = ({ id }: Pick<PhotoRow, 'id'>) => `photos/${id}.jpg`;

/** The file is durable before its row exists, so a row always has its file. The first upload of an id stands. */
export async function receivePhoto(
  { db, photoFiles, now }: Services,
  caller: Caller,
  fields: PhotoFields,
  bytes: Buffer,
): Promise<string> {
  const { orgId, userId } = caller;
  const [id, auditId] = [canonicalId(fields.id), canonicalId(fields.auditId)];
  const writers = await checkAccess(db, caller, auditId, 'audit');
  if (!(await isWholeJpeg(bytes))) throw refusals.notAJpeg();

  const digest = sha256(bytes);
  const earlier = await findPhoto(db, orgId, id);
  // The same bytes are written again, which mends a lost file. No row would ever name other bytes.
  if (!earlier || earlier.sha256 === digest) await photoFiles.write(digest, bytes);
  const stored = await addPhoto(db, {
    orgId,
    id,
    auditId,
    uploaderId: userId,
    caption: fields.caption ?? '',
    sha256: digest,
    uploadedAt: now().toISOString(),
  });
  if (!writers.includes(stored.uploaderId)) throw refusals.notYours('photo');
  if (stored.auditId !== auditId) throw refusals.idInUse('photo');
  return remoteKeyOf(stored);
}
