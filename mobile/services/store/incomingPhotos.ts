import type { PhotoTarget } from './photos';
import { sql } from './sql';
import type { Scope } from './store';

export type PhotoSource = 'camera' | 'library';

/** A shot or a pick that is not yet a photo of its audit. Its row lets the work go on after the app is killed. */
export interface IncomingRow extends PhotoTarget {
  id: string;
  source: PhotoSource;
  takenAt: string;
}

export function listIncoming({ all, account }: Scope): Promise<IncomingRow[]> {
  return all(sql`
    SELECT id, auditId, questionId, source, takenAt FROM incomingPhotos WHERE account = ${account} ORDER BY rowid`);
}

export async function saveIncoming({ run, account }: Scope, photos: IncomingRow[]): Promise<void> {
  for (const { id, auditId, questionId, source, takenAt } of photos) {
    await run(sql`
      INSERT OR IGNORE INTO incomingPhotos (id, account, auditId, questionId, source, takenAt)
      VALUES (${id}, ${account}, ${auditId}, ${questionId}, ${source}, ${takenAt})`);
  }
}

export async function deleteIncoming({ run, account }: Scope, id: string): Promise<void> {
  await run(sql`DELETE FROM incomingPhotos WHERE account = ${account} AND id = ${id}`);
}
