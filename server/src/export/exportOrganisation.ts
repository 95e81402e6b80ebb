import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { foldIdentifier } from '@site-audit/core';

import { createChecklistCache } from '../audits/checklistCache';
import { OperatorError } from '../errors';
import type { Services } from '../services';
import { readListStamp } from '../store/organisations';
import { findSubject } from '../store/subjects';
import { listAllUsers } from '../store/users';
import { actionsSheet, answersSheet } from './sheets';
import { submittedAudits } from './submittedAudits';

type Append = (text: string) => Promise<void>;

/** A file takes its name only once it is whole, so a failed export doesn't spoil an earlier one. */
async function writingTo<Result>(file: string, write: (append: Append) => Promise<Result>): Promise<Result> {
  const handle = await open(`${file}.partial`, 'w');
  const result = await write((text) => handle.appendFile(text)).finally(() => handle.close());
  await rename(`${file}.partial`, file);
  return result;
}

async function writeAudits(
  { db, photoFiles }: Services,
  orgId: string,
  photoDir: string,
  files: Record<'audits' | 'answers' | 'actions', Append>,
) {
  const checklists = createChecklistCache(db);
  const users = new Map((await listAllUsers(db, orgId)).map((user) => [user.id, user]));
  const written = { audits: 0, photos: 0 };
  await Promise.all([files.audits('['), files.answers(answersSheet.header), files.actions(actionsSheet.header)]);

  for await (const audit of submittedAudits(db, orgId)) {
    const checklist = await checklists({ orgId, id: audit.templateId, version: audit.templateVersion });
    if (!checklist) throw new Error(`The template of audit ${audit.id} is missing.`);
    const source = { audit, checklist, users, subject: await findSubject(db, orgId, audit.subjectId) };
    await Promise.all([
      files.audits(`${written.audits++ === 0 ? '' : ','}\n${JSON.stringify(audit)}`),
      files.answers(answersSheet.rowsOf(source)),
      files.actions(actionsSheet.rowsOf(source)),
    ]);
    // A photo's id was proved to be a UUID when it arrived, so it is safe as a file name.
    const photos = [audit, ...audit.otherRevisions].flatMap((revision) => revision.photos);
    for (const [id, sha256] of new Map(photos.map((photo) => [photo.id, photo.sha256]))) {
      if (!sha256) throw new Error(`Photo ${id} has no upload.`);
      await writeFile(path.join(photoDir, `${id}.jpg`), await photoFiles.read(sha256));
      written.photos += 1;
    }
  }
  await files.audits('\n]\n');
  return written;
}

export async function exportOrganisation(services: Services, orgCode: string, folder: string) {
  const orgId = foldIdentifier(orgCode);
  if (!(await readListStamp(services.db, orgId))) throw new OperatorError(`There is no organisation ${orgCode}.`);
  const photoDir = path.join(folder, 'photos');
  await mkdir(photoDir, { recursive: true });
  return writingTo(path.join(folder, 'audits.json'), (audits) =>
    writingTo(path.join(folder, 'answers.csv'), (answers) =>
      writingTo(path.join(folder, 'actions.csv'), (actions) =>
        writeAudits(services, orgId, photoDir, { audits, answers, actions }),
      ),
    ),
  );
}
