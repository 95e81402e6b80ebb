import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { foldIdentifier } from '@site-audit/core';

import { createChecklistCache } from '../audits/checklistCache';
import { OperatorError } from '../errors';
import type { PhotoFiles } from '../photos/photoFiles';
import type { Services } from '../services';
import { readListStamp } from '../store/organisations';
import { findSubject } from '../store/subjects';
import { listAllUsers } from '../store/users';
import { actionsSheet, answersSheet } from './sheets';
import { submittedAudits, type ExportedAudit } from './submittedAudits';
import { writeWholeFile, type Append } from './wholeFile';

/** Returns how many it copied, and names those whose files are gone, which must not cost the rest of the export. */
async function copyPhotos(photoFiles: PhotoFiles, audit: ExportedAudit, photoDir: string) {
  const photos = [audit, ...audit.otherRevisions].flatMap((revision) => revision.photos);
  const hashes = new Map(photos.map((photo) => [photo.id, photo.sha256]));
  const missing: string[] = [];
  await Promise.all(
    [...hashes].map(async ([id, sha256]) => {
      if (!sha256) throw new Error(`Photo ${id} has no upload.`);
      // A photo's id was proved to be a UUID when it arrived, so it is safe as a file name.
      await photoFiles.copy(sha256, path.join(photoDir, `${id}.jpg`)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        missing.push(`${id} of audit ${audit.id}`);
      });
    }),
  );
  return { copied: hashes.size - missing.length, missing };
}

async function writeAudits(
  { db, photoFiles }: Services,
  orgId: string,
  photoDir: string,
  files: Record<'audits' | 'answers' | 'actions', Append>,
) {
  const checklists = createChecklistCache(db);
  const users = new Map((await listAllUsers(db, orgId)).map((user) => [user.id, user]));
  const written = { audits: 0, photos: 0, missing: [] as string[] };
  await Promise.all([files.audits('['), files.answers(answersSheet.header), files.actions(actionsSheet.header)]);

  for await (const audit of submittedAudits(db, orgId)) {
    const checklist = await checklists({ orgId, id: audit.templateId, version: audit.templateVersion });
    if (!checklist) throw new Error(`The template of audit ${audit.id} is missing.`);
    const source = { audit, checklist, users, subject: await findSubject(db, orgId, audit.subjectId) };
    const [{ copied, missing }] = await Promise.all([
      copyPhotos(photoFiles, audit, photoDir),
      files.audits(`${written.audits++ === 0 ? '' : ','}\n${JSON.stringify(audit)}`),
      files.answers(answersSheet.rowsOf(source)),
      files.actions(actionsSheet.rowsOf(source)),
    ]);
    written.photos += copied;
    written.missing.push(...missing);
  }
  await files.audits('\n]\n');
  return written;
}

export async function exportOrganisation(services: Services, orgCode: string, folder: string) {
  const orgId = foldIdentifier(orgCode);
  if (!(await readListStamp(services.db, orgId))) throw new OperatorError(`There is no organisation ${orgCode}.`);
  const photoDir = path.join(folder, 'photos');
  await mkdir(photoDir, { recursive: true });
  const { missing, ...written } = await writeWholeFile(path.join(folder, 'audits.json'), (audits) =>
    writeWholeFile(path.join(folder, 'answers.csv'), (answers) =>
      writeWholeFile(path.join(folder, 'actions.csv'), (actions) =>
        writeAudits(services, orgId, photoDir, { audits, answers, actions }),
      ),
    ),
  );
  if (missing.length > 0)
    throw OperatorError.listing('The export is written, but these photos are missing from DATA_DIR:', missing);
  return written;
}
