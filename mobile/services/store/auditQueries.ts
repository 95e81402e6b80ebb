import type { Audit, SubjectType, Tally } from '@site-audit/core';

import { AppError } from '../errors';
import { sql, type Row, type Sql } from './sql';
import type { Scope } from './store';
import { MISSING_TEMPLATE } from './templates';

/** `withdrawn` is an assignment that was started here and that the server no longer lists. */
export type AuditOrigin = 'assigned' | 'withdrawn' | 'device';

export interface LocalAudit extends Required<Omit<Audit, 'assignedTo'>>, Tally {
  origin: AuditOrigin;
  templateName: string;
  subjectName: string;
  subjectType: SubjectType;
  subjectReference: string;
  lastQuestionId: string | null;
  sequence: number;
  /** The assignment that this audit stands in for. */
  copyOf: string | null;
  /** The copy that took this audit's place in the queue. */
  replacedBy: string | null;
  maybeOnServer: boolean;
  /** The server gave a definite no, so the work can be copied to a new report. */
  refused: boolean;
  /** The server stored it, but another submission stands as the current one. */
  outranked: boolean;
  startedAt: string | null;
  readyAt: string | null;
  /** Why it can't be opened, if it can't. */
  problem: string | null;
  unsentActions: number;
  /** Of the unsent ones. */
  refusedActions: number;
  failedEmails: number;
}

const RETIRED_TEMPLATE = 'Its checklist was retired and has no newer version. Ask your administrator for one.';

async function selectAudits({ all, account }: Scope, filter: Sql): Promise<LocalAudit[]> {
  const rows = await all<Row<LocalAudit>>(sql`
    SELECT audits.*, IFNULL(templates.name, 'Unknown checklist') AS templateName,
      CASE WHEN templates.id IS NULL THEN ${MISSING_TEMPLATE}
        WHEN templates.retired AND status = 'not_started' AND origin <> 'device' THEN ${RETIRED_TEMPLATE}
        ELSE templates.problem END AS problem,
      (SELECT COUNT(*) FROM syncItems WHERE account = audits.account AND auditId = audits.id
        AND kind = 'action') AS unsentActions,
      (SELECT COUNT(*) FROM actions WHERE account = audits.account AND auditId = audits.id
        AND actions.refused) AS refusedActions,
      (SELECT COUNT(*) FROM actions WHERE account = audits.account AND auditId = audits.id
        AND notifyState = 'failed' AND NOT dismissed) AS failedEmails
    FROM audits LEFT JOIN templates
      ON templates.account = audits.account AND templates.id = templateId AND version = templateVersion
    WHERE audits.account = ${account} AND ${filter}
    ORDER BY dueDate IS NULL, dueDate, audits.rowid DESC`);
  return rows.map((row) => ({
    ...row,
    maybeOnServer: Boolean(row.maybeOnServer),
    refused: Boolean(row.refused),
    outranked: Boolean(row.outranked),
  }));
}

/** Soonest due first. */
export function listAudits(scope: Scope): Promise<LocalAudit[]> {
  return selectAudits(scope, sql`TRUE`);
}

/** Audits with anything in the queue: unsynced work, or unsent actions. */
export function listQueuedAudits(scope: Scope): Promise<LocalAudit[]> {
  return selectAudits(scope, sql`audits.id IN (SELECT auditId FROM syncItems WHERE account = ${scope.account})`);
}

export async function findAudit(scope: Scope, auditId: string): Promise<LocalAudit | null> {
  return (await selectAudits(scope, sql`audits.id = ${auditId}`))[0] ?? null;
}

export async function readAudit(scope: Scope, auditId: string): Promise<LocalAudit> {
  const audit = await findAudit(scope, auditId);
  if (!audit) throw new AppError('This audit is no longer on this device.');
  return audit;
}
