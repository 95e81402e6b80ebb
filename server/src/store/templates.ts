import type { Template } from '@site-audit/core';

import type { Database, TemplateRow } from '../db/tables';

export type TemplateKey = Pick<TemplateRow, 'orgId' | 'id' | 'version'>;
export type TemplateVersion = Pick<TemplateRow, 'id' | 'version' | 'retiredReason'>;

const template = (db: Database, { orgId, id, version }: TemplateKey) =>
  db.selectFrom('templates').where('orgId', '=', orgId).where('id', '=', id).where('version', '=', version);

/** With its sections still as JSON. */
export function findStoredTemplate(db: Database, key: TemplateKey) {
  return template(db, key).select(['id', 'orgId', 'name', 'version', 'publishedAt', 'sections']).executeTakeFirst();
}

export async function findTemplate(db: Database, key: TemplateKey): Promise<Template | undefined> {
  const row = await findStoredTemplate(db, key);
  return row && { ...row, sections: JSON.parse(row.sections) as Template['sections'] };
}

export async function findRetiredReason(db: Database, key: TemplateKey): Promise<string | null> {
  return (await template(db, key).select('retiredReason').executeTakeFirst())?.retiredReason ?? null;
}

/** Oldest first within each template. */
export function listTemplateVersions(db: Database, orgId: string): Promise<TemplateVersion[]> {
  return db
    .selectFrom('templates')
    .select(['id', 'version', 'retiredReason'])
    .where('orgId', '=', orgId)
    .orderBy('id')
    .orderBy('version')
    .execute();
}

export async function addTemplate(db: Database, { sections, ...rest }: Template): Promise<void> {
  await db
    .insertInto('templates')
    .values({ ...rest, sections: JSON.stringify(sections), retiredReason: null })
    .execute();
}

/** False when there is no such version. */
export async function markRetired(db: Database, key: TemplateKey, retiredReason: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('templates')
    .set({ retiredReason })
    .where((row) => row.and(key))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
