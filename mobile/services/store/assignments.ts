import type { Audit, Subject } from '@site-audit/core';

import { deleteAuditRows, planAudits, type NewAudit } from './auditChanges';
import { listAudits, type LocalAudit } from './auditQueries';
import { listSubjects, readDownload } from './downloads';
import { anyOf, sql } from './sql';
import type { Scope } from './store';

type AuditSubject = NewAudit['subject'];

export function subjectOf(audit: LocalAudit): AuditSubject {
  return { id: audit.subjectId, name: audit.subjectName, type: audit.subjectType, reference: audit.subjectReference };
}

function follows(local: LocalAudit, assignment: Audit): boolean {
  return (
    local.origin === 'assigned' &&
    local.templateId === assignment.templateId &&
    local.templateVersion === assignment.templateVersion &&
    local.subjectId === assignment.subjectId &&
    local.dueDate === (assignment.dueDate ?? null)
  );
}

function showsSubject(local: LocalAudit, subject: Subject | undefined): boolean {
  if (!subject) return true;
  const { name, type, reference } = subjectOf(local);
  return name === subject.name && type === subject.type && reference === subject.reference;
}

async function setOrigin({ run, account }: Scope, audits: LocalAudit[], origin: LocalAudit['origin']) {
  const ids = audits.filter((audit) => audit.origin !== origin).map((audit) => audit.id);
  if (ids.length === 0) return;
  await run(sql`UPDATE audits SET origin = ${origin} WHERE account = ${account} AND id IN ${anyOf(ids)}`);
}

/**
 * Brings untouched assignments in line with the downloaded list. An audit that is started or open only gains or loses
 * its "no longer assigned" label. This runs after every refresh, changed list or not, because the device's side moves
 * too: an audit gets closed or deleted.
 */
export async function reconcileAssignments(scope: Scope, isOpen: (auditId: string) => boolean): Promise<void> {
  const assignments = new Map((await readDownload(scope, 'audits'))?.map((audit) => [audit.id, audit]));
  const locals = new Map((await listAudits(scope)).map((audit) => [audit.id, audit]));
  const replaced = new Set([...locals.values()].map((audit) => audit.copyOf));
  const isUntouched = (audit: LocalAudit) => audit.status === 'not_started' && !isOpen(audit.id);
  const subjects = new Map((await listSubjects(scope)).map((subject) => [subject.id, subject]));

  const plans = [...assignments.values()].flatMap((assignment): NewAudit[] => {
    const local = locals.get(assignment.id);
    const subject = subjects.get(assignment.subjectId);
    const isDue = local
      ? isUntouched(local) && !(follows(local, assignment) && showsSubject(local, subject))
      : !replaced.has(assignment.id);
    // The lists are separate requests, so a brand-new subject may only come with the next refresh.
    return isDue && subject ? [{ ...assignment, origin: 'assigned', subject }] : [];
  });
  if (plans.length > 0) await planAudits(scope, plans);

  // A report that may have reached the server leaves the list for that very reason.
  const unsent = [...locals.values()].filter((audit) => audit.origin !== 'device' && !audit.maybeOnServer);
  const unlisted = unsent.filter((audit) => !assignments.has(audit.id));
  const listed = unsent.filter((audit) => assignments.has(audit.id));
  await setOrigin(scope, listed, 'assigned');
  await setOrigin(scope, unlisted, 'withdrawn');
  const removed = unlisted.filter(isUntouched).map((audit) => audit.id);
  if (removed.length > 0) await deleteAuditRows(scope, removed);
}
