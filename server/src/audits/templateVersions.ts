import type { ListedTemplate } from '@site-audit/core';

import type { Database } from '../db/tables';
import { listOpenAssignments, moveOpenAssignments } from '../store/audits';
import type { Caller } from '../store/sessions';
import { findTemplate, listTemplateVersions, type TemplateVersion } from '../store/templates';

export const versionName = (id: string, version: number) => `${version}:${id}`;

/** The newest unretired version of each template that has one. `versions` are oldest first. */
export function newestVersions(versions: TemplateVersion[]): Map<string, number> {
  return new Map(versions.filter((each) => each.retiredReason === null).map((each) => [each.id, each.version]));
}

/** What a device needs offline: the versions for new reports, and those of the caller's assignments. */
export async function listTemplatesFor(db: Database, caller: Caller): Promise<ListedTemplate[]> {
  const assignments = await listOpenAssignments(db, caller);
  const assigned = new Set(assignments.map((audit) => versionName(audit.templateId, audit.templateVersion)));
  const versions = await listTemplateVersions(db, caller.orgId);
  const newest = newestVersions(versions);
  const listed: ListedTemplate[] = [];
  for (const { id, version, retiredReason } of versions) {
    if (newest.get(id) !== version && !assigned.has(versionName(id, version))) continue;
    const template = await findTemplate(db, { orgId: caller.orgId, id, version });
    if (template) listed.push({ ...template, retired: retiredReason !== null });
  }
  return listed;
}

/** Moves open assignments from retired versions to the newest that is not, where there is one. Returns how many. */
export async function moveOffRetiredVersions(db: Database, orgId: string, now: Date): Promise<number> {
  const versions = await listTemplateVersions(db, orgId);
  const newest = newestVersions(versions);
  let moved = 0;
  for (const { id, version, retiredReason } of versions) {
    const successor = newest.get(id);
    if (retiredReason === null || successor === undefined) continue;
    moved += await moveOpenAssignments(db, { orgId, id, version }, successor, now);
  }
  return moved;
}
