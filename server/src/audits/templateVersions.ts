import type { Database } from '../db/tables';
import { listVersionsAssignedTo, listVersionsInOpenAudits, moveOpenAssignments } from '../store/audits';
import type { Caller } from '../store/sessions';
import { findStoredTemplate, listTemplateVersions, type TemplateVersion } from '../store/templates';

export const versionName = (id: string, version: number) => `${version}:${id}`;

/** The newest unretired version of each template that has one. `versions` are oldest first. */
export function newestVersions(versions: TemplateVersion[]): Map<string, number> {
  return new Map(versions.filter((each) => each.retiredReason === null).map((each) => [each.id, each.version]));
}

const namesOf = (audits: { templateId: string; templateVersion: number }[]) =>
  new Set(audits.map((audit) => versionName(audit.templateId, audit.templateVersion)));

/**
 * What a device needs offline: the versions for new reports, and those of the caller's assignments. The sections go
 * into the list as they are stored, since parsing and writing them again would be most of the work.
 */
export async function templateListJson(db: Database, caller: Caller): Promise<string> {
  const assigned = namesOf(await listVersionsAssignedTo(db, caller));
  const versions = await listTemplateVersions(db, caller.orgId);
  const newest = newestVersions(versions);
  const listed: string[] = [];
  for (const { id, version, retiredReason } of versions) {
    if (newest.get(id) !== version && !assigned.has(versionName(id, version))) continue;
    const template = await findStoredTemplate(db, { orgId: caller.orgId, id, version });
    if (!template) continue;
    const { sections, ...fields } = template;
    listed.push(`${JSON.stringify(fields).slice(0, -1)},"sections":${sections},"retired":${retiredReason !== null}}`);
  }
  return `[${listed.join(',')}]`;
}

/** Moves open assignments from retired versions to the newest that is not, where there is one. Returns how many. */
export async function moveOffRetiredVersions(db: Database, orgId: string, now: Date): Promise<number> {
  const versions = await listTemplateVersions(db, orgId);
  const retired = versions.filter((each) => each.retiredReason !== null);
  if (retired.length === 0) return 0;
  const inUse = namesOf(await listVersionsInOpenAudits(db, orgId));
  const newest = newestVersions(versions);
  let moved = 0;
  for (const { id, version } of retired) {
    const successor = newest.get(id);
    if (successor === undefined || !inUse.has(versionName(id, version))) continue;
    moved += await moveOpenAssignments(db, { orgId, id, version }, successor, now);
  }
  return moved;
}
