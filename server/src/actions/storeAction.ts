import type { ActionSubmission } from '@site-audit/core';

import { checkAccess } from '../audits/access';
import type { ChecklistCache } from '../audits/checklistCache';
import { refusals } from '../errors';
import { canonicalId } from '../ids';
import type { Services } from '../services';
import { actionUpdate, addAction, readAction, type ActionKey } from '../store/actions';
import { queueEmail, requeueEmail } from '../store/outbox';
import type { Caller } from '../store/sessions';
import { findUser } from '../store/users';
import { raisedIn } from './raisedIn';

/** A new action and its outbox row commit together. A repeat may correct the action, and queues nothing more. */
export async function storeAction(
  { db, now }: Services,
  checklists: ChecklistCache,
  caller: Caller,
  key: ActionKey,
  sent: ActionSubmission,
): Promise<void> {
  const { title, description, priority, dueDate, assigneeId, status } = sent;
  const fields = { title, description, priority, dueDate, assigneeId, status, questionId: sent.questionId || null };
  const origin = { ...key, auditId: canonicalId(sent.auditId), authorId: caller.userId };

  await checkAccess(db, caller, origin.auditId, 'action');
  const audit = await raisedIn(db, checklists, origin);
  if (!audit) throw refusals.auditNotStored();
  if (fields.questionId && !audit.checklist.byId.has(fields.questionId)) throw refusals.unknownQuestion();
  if (!(await findUser(db, key.orgId, assigneeId))) throw refusals.unknownAssignee();

  await db.transaction().execute(async (transaction) => {
    const unsent = { notifyState: 'pending', notifyReason: null, permanent: 0 } as const;
    if (await addAction(transaction, { ...origin, ...fields, ...unsent, createdAt: now().toISOString() })) {
      return queueEmail(transaction, key, now());
    }
    const stored = await readAction(transaction, key);
    await checkAccess(transaction, caller, stored.auditId, 'action');
    if (stored.auditId !== origin.auditId) throw refusals.idInUse('action');
    // An action has one e-mail, so a new assignee would be shown as told and never be.
    const isReassigned = stored.assigneeId !== assigneeId;
    if (isReassigned && !(await requeueEmail(transaction, key, now()))) throw refusals.alreadyEmailed();
    await actionUpdate(transaction, key, { ...fields, ...(isReassigned && unsent) }).execute();
  });
}
