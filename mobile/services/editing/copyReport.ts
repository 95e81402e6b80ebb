import type { Workspace } from '../account/workspace';
import { AppError, describeError, StorageError } from '../errors';
import { photoPaths, removePhotoFiles } from '../photos/photoFiles';
import { putDraft } from '../store/actionDrafts';
import { putAction } from '../store/actions';
import { saveAnswer } from '../store/answers';
import { subjectOf } from '../store/assignments';
import { readAttachments } from '../store/attachments';
import { planAudits, recordEdit } from '../store/auditChanges';
import { readAudit, type LocalAudit } from '../store/auditQueries';
import { addPhoto, listPhotos, type NewPhoto } from '../store/photos';
import { replaceAudit } from '../store/replacement';
import type { Scope } from '../store/store';
import { listTemplateChoices, readChecklist } from '../store/templates';
import { carryAnswers } from './carryAnswers';
import { readAnswerSheet } from './openAudits';

interface Copy {
  auditId: string;
  /** A sentence for each thing that didn't come across as it was. */
  leftBehind: string[];
}

export function isCopyable(audit: LocalAudit): boolean {
  return audit.status === 'failed' && audit.refused && audit.replacedBy === null;
}

async function readOriginal(scope: Scope, auditId: string) {
  const original = await readAudit(scope, auditId);
  if (original.replacedBy) throw new AppError('This report has been copied already. Carry on in the copy.');
  if (!isCopyable(original)) throw new AppError('Only a report that the server has refused can be copied.');
  const current = (await listTemplateChoices(scope)).find(({ templateId }) => templateId === original.templateId);
  if (!current) {
    throw new AppError(
      `“${original.templateName}” has no current version to copy to. Ask your administrator for one, then tap Sync now.`,
    );
  }
  return { original, current, checklist: await readChecklist(scope, current) };
}

/** `files` holds the copy of each photo's files, by the original's id. A photo whose file was lost has none. */
async function writeCopy(scope: Scope, originalId: string, files: Map<string, NewPhoto>): Promise<Copy> {
  const { original, current, checklist } = await readOriginal(scope, originalId);
  const auditId = scope.newId();
  // A copy of a copy still stands in for the first assignment.
  const copyOf = original.copyOf ?? original.id;
  const { dueDate } = original;
  await planAudits(scope, [
    { ...current, id: auditId, origin: 'device', subject: subjectOf(original), dueDate, copyOf },
  ]);

  const { sheet, leftBehind } = carryAnswers(await readAnswerSheet(scope, original), checklist);
  for (const item of sheet.visibleItems()) await saveAnswer(scope, auditId, item.question.id, sheet.entry(item));
  await recordEdit(scope, auditId, sheet.tally());

  const relink = (name: string, questionId?: string | null) => {
    if (!questionId || checklist.byId.has(questionId)) return questionId ?? null;
    leftBehind.push(`${name} was copied without its question, which was removed.`);
    return null;
  };
  const { photos, actions, drafts } = await readAttachments(scope, originalId);
  for (const [index, { id, caption, questionId }] of photos.entries()) {
    const name = caption ? `The photo “${caption}”` : `Photo ${index + 1}`;
    const copy = files.get(id);
    if (copy) await addPhoto(scope, { ...copy, auditId, questionId: relink(name, questionId) });
    else leftBehind.push(`${name} was left out, because its file is missing from this device.`);
  }
  const actionIds = new Map<string, string>();
  for (const action of actions) {
    const id = scope.newId();
    actionIds.set(action.id, id);
    const questionId = relink(`The action “${action.title}”`, action.questionId);
    await putAction(scope, { ...action, id, auditId, questionId });
  }
  for (const draft of drafts) {
    const fields = { ...draft.fields, questionId: relink('A draft action', draft.fields.questionId) };
    await putDraft(scope, { ...draft, id: actionIds.get(draft.id) ?? scope.newId(), auditId, fields });
  }
  await replaceAudit(scope, originalId, auditId);
  return { auditId, leftBehind };
}

/**
 * The refusal may be the first that this device has heard of a new version. A copy on the version that was just refused
 * would be checked, marked ready and refused again, so only fresh lists can vouch for that one.
 */
async function learnCurrentVersion({ store, refresh }: Workspace, auditId: string): Promise<void> {
  try {
    await refresh();
  } catch (error) {
    const { original, current } = await store.read((scope) => readOriginal(scope, auditId));
    if (current.templateVersion !== original.templateVersion) return;
    throw new AppError(`The copy needs the current checklist, which couldn’t be downloaded. ${describeError(error)}`);
  }
}

/** All or nothing: the files are copied first, and one transaction then makes the copy and retires the original. */
export async function copyToNewReport(workspace: Workspace, auditId: string): Promise<Copy> {
  const { store, device, photos } = workspace;
  await learnCurrentVersion(workspace, auditId);
  return photos.exclusively(async () => {
    const originals = await store.read((scope) => readOriginal(scope, auditId).then(() => listPhotos(scope, auditId)));
    const copies = new Map<string, NewPhoto>();
    try {
      for (const photo of originals) {
        if (!(await device.files.uri(photo.localUri))) continue;
        const id = device.newId();
        const copy = { ...photo, id, ...photoPaths(store, id) };
        copies.set(photo.id, copy);
        const small = (await device.files.uri(photo.thumbnailUri)) ? photo.thumbnailUri : photo.localUri;
        await device.files.copy(photo.localUri, copy.localUri);
        await device.files.copy(small, copy.thumbnailUri);
      }
      return await store.write((scope) => writeCopy(scope, auditId, copies));
    } catch (error) {
      await removePhotoFiles(device.files, [...copies.values()]);
      throw error instanceof AppError ? error : new StorageError(error);
    }
  });
}
