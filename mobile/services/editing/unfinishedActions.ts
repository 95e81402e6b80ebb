import { listDrafts } from '../store/actionDrafts';
import { listActions, type ActionKey } from '../store/actions';
import { listUsers } from '../store/downloads';
import type { Scope } from '../store/store';

export interface UnfinishedAction extends ActionKey {
  title: string;
  reason: 'draft' | 'unsavedChanges' | 'assigneeLeft';
}

/** The actions that would not reach anyone as the auditor last wrote them. After the sync it is too late to mend them. */
export async function listUnfinishedActions(scope: Scope, auditId: string): Promise<UnfinishedAction[]> {
  const drafts = await listDrafts(scope, auditId);
  const listed = new Set((await listUsers(scope)).map((user) => user.id));
  const unassigned = (await listActions(scope, auditId)).filter(({ assigneeId }) => !listed.has(assigneeId));
  return [
    ...drafts.map(
      ({ id, fields, isEdit }) =>
        ({ id, auditId, title: fields.title, reason: isEdit ? 'unsavedChanges' : 'draft' }) as const,
    ),
    ...unassigned.map(({ id, title }) => ({ id, auditId, title, reason: 'assigneeLeft' }) as const),
  ];
}
