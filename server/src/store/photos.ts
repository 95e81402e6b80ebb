import type { Database, PhotoRow } from '../db/tables';

const photosOf = (db: Database, orgId: string) => db.selectFrom('photos').selectAll().where('orgId', '=', orgId);

export function findPhoto(db: Database, orgId: string, id: string): Promise<PhotoRow | undefined> {
  return photosOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

/** Returns the row that stands, which is an earlier one when the id is known. */
export async function addPhoto(db: Database, photo: PhotoRow): Promise<PhotoRow> {
  await db
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return photosOf(db, photo.orgId).where('id', '=', photo.id).executeTakeFirstOrThrow();
}

export async function photosOfAudit(db: Database, orgId: string, auditId: string): Promise<Map<string, PhotoRow>> {
  const rows = await photosOf(db, orgId).where('auditId', '=', auditId).execute();
  return new Map(rows.map((photo) => [photo.id, photo]));
}

export async function listPhotoHashes(db: Database): Promise<string[]> {
  return (await db.selectFrom('photos').select('sha256').distinct().execute()).map((photo) => photo.sha256);
}
