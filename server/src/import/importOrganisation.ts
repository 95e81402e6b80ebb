import path from 'node:path';

import { foldIdentifier } from '@site-audit/core';

import { moveOffRetiredVersions } from '../audits/templateVersions';
import { canonicalId } from '../ids';
import type { Services } from '../services';
import { importAssignments } from './assignments';
import { checkImportFile } from './checkFile';
import type { ImportFile } from './fileSchema';
import { importOrganisationRow } from './organisation';
import { Problems } from './problems';
import { readJsonFile } from './readFile';
import { importSubjects } from './subjects';
import { importTemplates, prepareTemplates } from './templates';
import { importUsers, prepareUsers } from './users';

interface ImportOptions {
  /** The organisation of a bare template. */
  orgCode?: string;
  /** Where `organisation.logo` is looked for. */
  folder?: string;
}

type Imported = ImportFile & { isNew: boolean };

/** All or nothing. The slow work comes before the transaction, so that a running server waits only briefly. */
export async function importOrganisation(
  services: Services,
  content: unknown,
  { orgCode, folder = '.' }: ImportOptions = {},
): Promise<Imported> {
  const file = checkImportFile(content, orgCode);
  const { organisation } = file;
  const orgId = foldIdentifier(organisation.code);
  const subjects = file.subjects ?? [];
  const audits = file.audits ?? [];

  const problems = new Problems();
  const idsOf = (records: { id: string }[]) => records.map((record) => record.id);
  problems.checkUnique('users', idsOf(file.users ?? []));
  problems.checkUnique('subjects', idsOf(subjects));
  problems.checkUnique('audits', idsOf(audits).map(canonicalId));
  const templates = prepareTemplates(file.templates ?? [], problems);
  // Imported on demand, because the image library is slow to load.
  const logo = organisation.logo
    ? await (await import('./logo')).readLogoFile(organisation.logo, folder, problems)
    : undefined;
  problems.throwIfAny();
  const users = await prepareUsers(services, orgId, file.users ?? []);

  return services.db.transaction().execute(async (db) => {
    const now = services.now();
    const isNew = await importOrganisationRow(db, orgId, organisation, logo);
    const userIds = await importUsers(db, orgId, users, problems);
    const subjectIds = await importSubjects(db, orgId, subjects, problems);
    await importTemplates(db, orgId, templates, now, problems);
    await importAssignments(db, { orgId, userIds, subjectIds }, audits, now, problems);
    problems.throwIfAny();
    await moveOffRetiredVersions(db, orgId, now);
    return { ...file, isNew };
  });
}

export async function importFromFile(services: Services, file: string, orgCode?: string): Promise<Imported> {
  return importOrganisation(services, await readJsonFile(file), { orgCode, folder: path.dirname(file) });
}
