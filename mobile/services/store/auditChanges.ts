import { isDeletable, STATUS_CHANGES, type StatusChange, type Subject, type Tally } from '@site-audit/core';

import { AppError } from '../errors';
import { readAudit, type AuditOrigin, type LocalAudit } from './auditQueries';
import { enqueue } from './queue';
import { anyOf, sql, type Sql } from './sql';
import type { Scope } from './store';
import type { TemplateVersion } from './templates';

export interface NewAudit extends TemplateVersion {
  id: string;
  origin: AuditOrigin;
  subject: Pick<Subject, 'id' | 'name' | 'type' | 'reference'>;
  dueDate?: string | null;
  copyOf?: string | null;
}

/** Adds audits, or moves those that exist to the given plan. One statement, however many there are. */
export async function planAudits({ run, account, now }: Scope, audits: NewAudit[]): Promise<void> {
  await run(sql`
    INSERT INTO audits (account, updatedAt, id, origin, templateId, templateVersion, dueDate, copyOf,
      subjectId, subjectName, subjectType, subjectReference)
    SELECT ${account}, ${now.toISOString()}, value ->> 'id', value ->> 'origin', value ->> 'templateId',
      value ->> 'templateVersion', value ->> 'dueDate', value ->> 'copyOf', value ->> '$.subject.id',
      value ->> '$.subject.name', value ->> '$.subject.type', value ->> '$.subject.reference'
    FROM json_each(${JSON.stringify(audits)}) WHERE TRUE
    ON CONFLICT DO UPDATE SET origin = excluded.origin, templateId = excluded.templateId,
      templateVersion = excluded.templateVersion, dueDate = excluded.dueDate, subjectId = excluded.subjectId,
      subjectName = excluded.subjectName, subjectType = excluded.subjectType,
      subjectReference = excluded.subjectReference`);
}

export async function updateAudit({ run, account }: Scope, auditId: string, columns: Sql, only = sql`TRUE`) {
  return (await run(sql`UPDATE audits SET ${columns} WHERE account = ${account} AND id = ${auditId} AND ${only}`)) > 0;
}

/** A compare-and-set: false, with nothing changed, when the audit isn't in a status that allows the change. */
export function changeStatus(scope: Scope, auditId: string, change: StatusChange, columns: Sql): Promise<boolean> {
  const { from, to } = STATUS_CHANGES[change];
  return updateAudit(scope, auditId, sql`status = ${to}, ${columns}`, sql`status IN ${anyOf(from)}`);
}

/** Does nothing to an audit that has started. */
export async function startAudit(scope: Scope, auditId: string): Promise<void> {
  const started = await changeStatus(scope, auditId, 'start', sql`startedAt = ${scope.now.toISOString()}`);
  if (started) await enqueue(scope, auditId, 'audit', auditId);
}

/** Part of every edit's transaction: it starts the audit if need be, and throws if the audit is locked. */
export async function recordEdit(scope: Scope, auditId: string, tally?: Tally): Promise<void> {
  const stamp = sql`updatedAt = ${scope.now.toISOString()}`;
  const columns = tally
    ? sql`${stamp}, score = ${tally.score}, maxScore = ${tally.maxScore},
        answered = ${tally.answered}, visible = ${tally.visible}`
    : stamp;
  const record = () => updateAudit(scope, auditId, columns, sql`status = 'in_progress'`);
  if (await record()) return;
  await startAudit(scope, auditId);
  if (!(await record())) throw new AppError('This report is locked, so it can’t be changed.');
}

/** Numbers the audit's content above all that this account sent before, even under an id it has since deleted. */
export async function advanceSequence(scope: Scope, auditId: string): Promise<void> {
  await scope.run(sql`UPDATE accounts SET sequence = sequence + 1 WHERE account = ${scope.account}`);
  await updateAudit(scope, auditId, sql`sequence = (SELECT sequence FROM accounts WHERE account = ${scope.account})`);
}

export async function lockAudit(scope: Scope, auditId: string, tally: Tally): Promise<void> {
  await recordEdit(scope, auditId, tally);
  await changeStatus(scope, auditId, 'markReady', sql`readyAt = ${scope.now.toISOString()}`);
  await advanceSequence(scope, auditId);
}

export function unlockAudit(scope: Scope, auditId: string): Promise<boolean> {
  return changeStatus(scope, auditId, 'reopen', sql`readyAt = NULL`);
}

export async function saveLastQuestion(scope: Scope, auditId: string, questionId: string): Promise<void> {
  await updateAudit(scope, auditId, sql`lastQuestionId = ${questionId}`);
}

export async function readDeletableAudit(scope: Scope, auditId: string): Promise<LocalAudit> {
  const audit = await readAudit(scope, auditId);
  if (isDeletable(audit.status)) return audit;
  const state = audit.status === 'synced' ? 'has synced' : 'is being sent';
  throw new AppError(`This report ${state}, so nothing in it can be deleted.`);
}

/** Their answers, photo rows, actions, drafts and queue rows go with them. */
export async function deleteAuditRows({ run, account }: Scope, auditIds: string[]): Promise<void> {
  await run(sql`DELETE FROM audits WHERE account = ${account} AND id IN ${anyOf(auditIds)}`);
}
