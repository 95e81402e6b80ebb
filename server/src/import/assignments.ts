import { newestVersions, versionName } from '../audits/templateVersions';
import { flag, type AuditRow, type Database, type PastAssigneeRow } from '../db/tables';
import { canonicalId } from '../ids';
import { addPastAssignees, findAudits, saveAssignments } from '../store/audits';
import { listTemplateVersions } from '../store/templates';
import { differs } from './differs';
import type { FileAudit } from './fileSchema';
import type { Problems } from './problems';

interface Known {
  orgId: string;
  userIds: Set<string>;
  subjectIds: Set<string>;
}

export async function importAssignments(
  db: Database,
  known: Known,
  audits: FileAudit[],
  now: Date,
  problems: Problems,
) {
  const { orgId } = known;
  const ids = audits.map((audit) => canonicalId(audit.id));
  const stored = new Map((await findAudits(db, orgId, ids)).map((audit) => [audit.id, audit]));
  const versions = await listTemplateVersions(db, orgId);
  const versionNames = new Set(versions.map(({ id, version }) => versionName(id, version)));
  const newest = newestVersions(versions);

  const updatedAt = now.toISOString();
  const changed: AuditRow[] = [];
  const replaced: PastAssigneeRow[] = [];
  audits.forEach((audit, index) => {
    const place = `audits[${index}]`;
    const id = canonicalId(audit.id);
    const old = stored.get(id);
    const templateId = problems.need(audit.templateId ?? old?.templateId, `${place}.templateId`);
    const templateVersion =
      audit.templateVersion ?? (old?.templateId === templateId ? old.templateVersion : newest.get(templateId));
    const subjectId = problems.need(audit.subjectId ?? old?.subjectId, `${place}.subjectId`);
    const assignedTo = problems.need(audit.assignedTo ?? old?.assignedTo, `${place}.assignedTo`);

    if (!known.subjectIds.has(subjectId)) problems.add(`${place}.subjectId: there is no subject "${subjectId}".`);
    if (!known.userIds.has(assignedTo)) problems.add(`${place}.assignedTo: there is no user "${assignedTo}".`);
    if (templateVersion === undefined || !versionNames.has(versionName(templateId, templateVersion))) {
      const version = templateVersion === undefined ? 'usable version' : `version ${templateVersion}`;
      return problems.add(`${place}: there is no ${version} of the template "${templateId}".`);
    }

    const dueDate = audit.dueDate === undefined ? (old?.dueDate ?? null) : audit.dueDate;
    const cancelled = flag(audit.cancelled ?? old?.cancelled === 1);
    const plan = { templateId, templateVersion, subjectId, assignedTo, dueDate, cancelled };
    if (!differs(old, plan)) return;
    changed.push({ orgId, id, ...plan, closed: 0, updatedAt });
    if (old && old.assignedTo !== assignedTo) replaced.push({ orgId, auditId: id, userId: old.assignedTo });
  });
  await addPastAssignees(db, replaced);
  await saveAssignments(db, changed);
}
