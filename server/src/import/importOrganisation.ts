import path from 'node:path';

import { foldIdentifier } from '@site-audit/core';

import { moveOffRetiredVersions } from '../audits/templateVersions';
import type { Database } from '../db/tables';
import { canonicalId } from '../ids';
import type { Services } from '../services';
import { listSubjects, saveSubjects } from '../store/subjects';
import { importAssignments } from './assignments';
import { checkImportFile } from './checkFile';
import type { FileSubject, ImportFile } from './fileSchema';
import { importOrganisationRow, readLogoFile } from './organisation';
import { Problems } from './problems';
import { readJsonFile } from './readFile';
import { importTemplates, prepareTemplates } from './templates';
import { importUsers, prepareUsers } from './users';

export interface ImportOptions {
  /** The organisation of a bare template. */
  orgCode?: string;
  /** Where `organisation.logo` is looked for. */
  folder?: string;
}

type Imported = ImportFile & { isNew: boolean };

/** Returns the ids of all the organisation's subjects. */
async function importSubjects(db: Database, orgId: string, subjects: FileSubject[], problems: Problems) {
  const stored = new Map((await listSubjects(db, orgId)).map((subject) => [subject.id, subject]));
  const rows = subjects.map(({ id, type, name, reference }, index) => {
    const old = stored.get(id);
    return {
      orgId,
      id,
      type: problems.need(type ?? old?.type, `subjects[${index}].type`),
      name: problems.need(name ?? old?.name, `subjects[${index}].name`),
      reference: reference ?? old?.reference ?? '',
    };
  });
  await saveSubjects(db, rows);
  return new Set([...stored.keys(), ...rows.map((subject) => subject.id)]);
}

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
  const logo = organisation.logo ? await readLogoFile(organisation.logo, folder, problems) : undefined;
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
