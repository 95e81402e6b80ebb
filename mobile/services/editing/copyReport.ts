import {
  AnswerSheet,
  describeAnswer,
  isAnswered,
  valueProblem,
  type Checklist,
  type ChecklistItem,
} from '@site-audit/core';

import type { Workspace } from '../account/workspace';
import { AppError, StorageError } from '../errors';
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
import { readAnswerSheet } from './openAudits';

export interface Copy {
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

function carryAnswers(from: AnswerSheet, checklist: Checklist) {
  const sheet = new AnswerSheet(checklist);
  const answered = from.visibleItems().filter((item) => isAnswered(from.entry(item).value));
  const counterpart = (item: ChecklistItem) => checklist.byId.get(item.question.id);
  for (const item of answered) {
    const target = counterpart(item);
    if (target && valueProblem(target.question, from.entry(item).value) === null) {
      const { value, typed } = from.entry(item);
      sheet.set(target, { value, typed: target.question.type === 'number' ? typed : null });
    }
  }
  const hidden = sheet.clearHidden();
  const leftBehind = answered.flatMap((item) => {
    const target = counterpart(item);
    if (target && isAnswered(sheet.entry(target).value)) return [];
    const answer = `“${describeAnswer(item.question, from.entry(item).value)}” to “${item.question.label}”`;
    if (!target) return `Your answer ${answer} was left out, because that question was removed.`;
    if (hidden.has(target)) return `Your answer ${answer} was left out, because that question is now hidden.`;
    return `Your answer ${answer} was left out, because it doesn’t fit the changed question.`;
  });
  return { sheet, leftBehind };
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
  for (const { id, fields } of drafts) {
    const questionId = relink('A draft action', fields.questionId);
    await putDraft(scope, { id: actionIds.get(id) ?? scope.newId(), auditId, fields: { ...fields, questionId } });
  }
  await replaceAudit(scope, originalId, auditId);
  return { auditId, leftBehind };
}

/** All or nothing: the files are copied first, and one transaction then makes the copy and retires the original. */
export async function copyToNewReport(workspace: Workspace, auditId: string): Promise<Copy> {
  const { store, device, photos } = workspace;
  // The refusal may be the first that this device has heard of a new version. Offline, it goes by what it has.
  if (device.connection.current() !== 'offline') await workspace.refresh().catch(() => undefined);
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
