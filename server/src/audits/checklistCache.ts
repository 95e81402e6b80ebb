import { compileChecklist, type Checklist } from '@site-audit/core';

import type { Database } from '../db/tables';
import { findTemplate, type TemplateKey } from '../store/templates';

const MOST_CHECKLISTS = 200;

export type NamedChecklist = Checklist & { name: string };
export type ChecklistCache = (key: TemplateKey) => Promise<NamedChecklist | undefined>;

/** A template version never changes, so an entry can't go stale. */
export function createChecklistCache(db: Database): ChecklistCache {
  const checklists = new Map<string, NamedChecklist>();
  return async (key) => {
    const name = JSON.stringify([key.orgId, key.id, key.version]);
    if (!checklists.has(name)) {
      const template = await findTemplate(db, key);
      if (!template) return undefined;
      if (checklists.size >= MOST_CHECKLISTS) checklists.clear();
      checklists.set(name, { ...compileChecklist(template), name: template.name });
    }
    return checklists.get(name);
  };
}
