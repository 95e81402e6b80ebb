import type { AuditSubmission } from '@site-audit/core';

import type { ChecklistCache, NamedChecklist } from '../audits/checklistCache';
import { currentRevision } from '../audits/currentRevision';
import type { ActionRow, Database } from '../db/tables';
import { listRevisions } from '../store/revisions';

/** The audit as the action's author submitted it. Undefined until the audit has been submitted. */
export async function raisedIn(
  db: Database,
  checklists: ChecklistCache,
  { orgId, auditId, authorId }: Pick<ActionRow, 'orgId' | 'auditId' | 'authorId'>,
): Promise<{ submission: AuditSubmission; checklist: NamedChecklist } | undefined> {
  const submission = currentRevision(await listRevisions(db, orgId, auditId), authorId)?.submission;
  if (!submission) return undefined;
  const checklist = await checklists({ orgId, id: submission.templateId, version: submission.templateVersion });
  return checklist && { submission, checklist };
}
