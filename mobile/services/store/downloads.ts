import type { Audit, Organisation, Subject, User } from '@site-audit/core';

import { sql } from './sql';
import type { Scope } from './store';

/** What the server last sent. Each is replaced whole and read whole, so each is one row. */
interface Downloads {
  audits: Audit[];
  subjects: Subject[];
  users: User[];
  organisation: Organisation;
  /** The `logoUrl` whose image is in the account's folder. */
  logo: string | null;
  /** Only the tag is kept here: templates outlive the list, in their own table. */
  templates: null;
}

type DownloadName = keyof Downloads;

export async function readDownload<Name extends DownloadName>(
  { first, account }: Scope,
  name: Name,
): Promise<Downloads[Name] | null> {
  const row = await first<{ body: string }>(
    sql`SELECT body FROM downloads WHERE account = ${account} AND name = ${name}`,
  );
  return row && (JSON.parse(row.body) as Downloads[Name]);
}

export async function readEtags({ all, account }: Scope): Promise<Map<DownloadName, string | null>> {
  const rows = await all<{ name: DownloadName; etag: string | null }>(
    sql`SELECT name, etag FROM downloads WHERE account = ${account}`,
  );
  return new Map(rows.map(({ name, etag }) => [name, etag]));
}

export async function saveDownload<Name extends DownloadName>(
  { run, account }: Scope,
  name: Name,
  body: Downloads[Name],
  etag: string | null = null,
): Promise<void> {
  await run(sql`REPLACE INTO downloads VALUES (${account}, ${name}, ${etag}, ${JSON.stringify(body)})`);
}

/** `isHeld` is false from when the organisation's logo changes until the new one is downloaded. */
export async function readLogoState(scope: Scope): Promise<{ wanted: string | null; isHeld: boolean }> {
  const wanted = (await readDownload(scope, 'organisation'))?.pdfStyle.logoUrl ?? null;
  return { wanted, isHeld: wanted === (await readDownload(scope, 'logo')) };
}

export async function listSubjects(scope: Scope): Promise<Subject[]> {
  return (await readDownload(scope, 'subjects')) ?? [];
}

export async function listUsers(scope: Scope): Promise<User[]> {
  return (await readDownload(scope, 'users')) ?? [];
}
