import { countOf, type Subject } from '@site-audit/core';

import type { Workspace } from '../account/workspace';
import { AppError } from '../errors';
import { removePhotoFiles } from '../photos/photoFiles';
import { listDrafts } from '../store/actionDrafts';
import { listActions } from '../store/actions';
import { deleteAuditRows, lockAudit, planAudits, readDeletableAudit, unlockAudit } from '../store/auditChanges';
import { listAudits, readAudit, type LocalAudit } from '../store/auditQueries';
import { listPhotos, type LocalPhoto } from '../store/photos';
import { restoreOriginal } from '../store/replacement';
import type { Scope } from '../store/store';
import type { TemplateVersion } from '../store/templates';
import { readCurrentDrafts } from './actionDrafting';
import { readAnswerSheet } from './openAudits';

/** Resolves to the new audit's id. */
export function createReport({ store }: Workspace, template: TemplateVersion, subject: Subject): Promise<string> {
  return store.write(async (scope) => {
    const id = scope.newId();
    await planAudits(scope, [{ ...template, id, origin: 'device', subject }]);
    return id;
  });
}

/** Judges what is on disk, not what is on screen, because the disk is what gets sent. */
export async function markReady({ store, autosave, photos }: Workspace, auditId: string): Promise<void> {
  if (!(await photos.flush(auditId)) || !(await autosave.flush(auditId))) {
    throw new AppError('Some changes are not saved yet. Free some space on this device, then try again.');
  }
  await store.write(async (scope) => {
    const sheet = await readAnswerSheet(scope, await readAudit(scope, auditId));
    const { length } = sheet.problems();
    if (length > 0)
      throw new AppError(`Go back to the questions: ${countOf(length, 'answer')} still to give or correct.`);
    await lockAudit(scope, auditId, sheet.tally());
  });
}

export async function reopen({ store }: Workspace, auditId: string): Promise<void> {
  const reopened = await store.write((scope) => unlockAudit(scope, auditId));
  if (!reopened) throw new AppError('This report has started to sync, so it can’t be reopened.');
}

/** Stops at a half-made correction, because the old wording would be e-mailed and can't be recalled. */
export async function retrySending(workspace: Workspace, auditId: string): Promise<void> {
  const drafted = new Set((await readCurrentDrafts(workspace, auditId)).map((draft) => draft.id));
  const actions = await workspace.store.read((scope) => listActions(scope, auditId));
  const underCorrection = actions.find(({ id, refused }) => refused && drafted.has(id));
  if (underCorrection) throw new AppError(`Save or discard your changes to “${underCorrection.title}” first.`);
  await workspace.sync.retry(auditId);
}

async function deleteWithPhotos(
  { store, device, openAudits }: Workspace,
  choose: (scope: Scope) => Promise<LocalAudit[]>,
) {
  const photos: LocalPhoto[] = [];
  const auditIds = await store.write(async (scope) => {
    const chosen = (await choose(scope)).map((audit) => audit.id);
    for (const auditId of chosen) photos.push(...(await listPhotos(scope, auditId)));
    await deleteAuditRows(scope, chosen);
    return chosen;
  });
  for (const auditId of auditIds) openAudits.forget(auditId);
  await removePhotoFiles(device.files, photos);
  return auditIds.length;
}

export async function deleteAudit(workspace: Workspace, auditId: string): Promise<void> {
  await workspace.photos.flush(auditId);
  await deleteWithPhotos(workspace, async (scope) => {
    const audit = await readDeletableAudit(scope, auditId);
    await restoreOriginal(scope, audit);
    return [audit];
  });
}

/** Nothing of them is queued, and no e-mail warning would vanish with them. */
export async function listFullySynced(scope: Scope): Promise<LocalAudit[]> {
  return (await listAudits(scope)).filter(
    (audit) => audit.status === 'synced' && audit.unsentActions === 0 && audit.failedEmails === 0,
  );
}

/** Drafts are never sent, so they are all that `removeSyncedAudits` deletes for good. */
export async function countSyncedDrafts(scope: Scope): Promise<number> {
  let count = 0;
  for (const { id } of await listFullySynced(scope)) count += (await listDrafts(scope, id)).length;
  return count;
}

/** Resolves to how many audits left the device. */
export function removeSyncedAudits(workspace: Workspace): Promise<number> {
  return deleteWithPhotos(workspace, listFullySynced);
}
