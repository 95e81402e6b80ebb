import { randomUUID } from 'node:crypto';

import type { Organisation } from '@site-audit/core';

import type { Database, OrganisationRow } from '../db/tables';

const organisation = (db: Database, id: string) => db.selectFrom('organisations').where('id', '=', id);

export async function readOrganisation(db: Database, id: string): Promise<Organisation> {
  const { name, logoHash, showScores, ...style } = await organisation(db, id)
    .select(['name', 'logoHash', 'showScores', 'primaryColor', 'headerText', 'footerText'])
    .executeTakeFirstOrThrow();
  const logoUrl = logoHash && `/organisation/logo?v=${logoHash.slice(0, 16)}`;
  return { id, name, pdfStyle: { logoUrl, ...style, showScores: showScores === 1 } };
}

export async function readLogo(db: Database, id: string): Promise<Buffer | null> {
  return (await organisation(db, id).select('logo').executeTakeFirstOrThrow()).logo;
}

/** Undefined when there is no such organisation. */
export async function readListStamp(db: Database, id: string): Promise<string | undefined> {
  return (await organisation(db, id).select('listStamp').executeTakeFirst())?.listStamp;
}

/** Marks the lists as changed, and makes other operators' transactions wait. False when there is no such row. */
export async function beginListChange(db: Database, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('organisations')
    .set({ listStamp: randomUUID() })
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function addOrganisation(db: Database, row: Omit<OrganisationRow, 'listStamp'>): Promise<void> {
  await db
    .insertInto('organisations')
    .values({ ...row, listStamp: randomUUID() })
    .execute();
}

/** Columns that are undefined keep their values. */
export async function updateOrganisation(db: Database, id: string, changes: Partial<OrganisationRow>): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}

export async function hasOrganisations(db: Database): Promise<boolean> {
  return (await db.selectFrom('organisations').select('id').limit(1).execute()).length > 0;
}
