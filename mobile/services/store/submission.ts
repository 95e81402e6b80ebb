import { isAnswered, type AuditSubmission } from '@site-audit/core';

import { listAnswers } from './answers';
import { readAudit } from './auditQueries';
import { listPhotos } from './photos';
import type { Scope } from './store';

/** An audit as the server takes it. Its photos must have been uploaded. */
export async function readSubmission(scope: Scope, auditId: string): Promise<AuditSubmission> {
  const { templateId, templateVersion, subjectId, updatedAt, sequence, copyOf } = await readAudit(scope, auditId);
  const answers = (await listAnswers(scope, auditId))
    .filter((answer) => isAnswered(answer.value))
    .map((answer) => ({
      id: answer.id,
      questionId: answer.questionId,
      value: answer.value,
      updatedAt: answer.updatedAt,
    }));
  const photos = (await listPhotos(scope, auditId)).map(({ id, questionId, remoteKey, caption, takenAt }) => {
    if (!remoteKey) throw new Error(`Photo ${id} left the queue without a key.`);
    return { id, questionId, remoteKey, caption, takenAt };
  });
  return { templateId, templateVersion, subjectId, updatedAt, sequence, copyOf, answers, photos };
}
