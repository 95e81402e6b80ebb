import { readAudit } from './auditQueries';
import { listPhotos } from './photos';
import type { QueueItem } from './queue';
import type { Scope } from './store';
import { readChecklist } from './templates';

/** Such as `photo 2 of “Are the exits clear?”`, counted as Review counts it, since most photos have no caption. */
export async function nameQueuedPhoto(scope: Scope, { auditId, refId }: QueueItem): Promise<string> {
  const photos = await listPhotos(scope, auditId);
  const questionId = photos.find(({ id }) => id === refId)?.questionId;
  const number = photos.filter((photo) => photo.questionId === questionId).findIndex(({ id }) => id === refId) + 1;
  const checklist = await readChecklist(scope, await readAudit(scope, auditId));
  const label = questionId && checklist.byId.get(questionId)?.question.label;
  return label ? `photo ${number} of “${label}”` : `unlinked photo ${number}`;
}
