import { describeAnswer, isEditable, type ActionFields, type AnswerSheet } from '@site-audit/core';

import type { Workspace } from '../account/workspace';
import { AppError } from '../errors';
import { findAction, type LocalAction } from '../store/actions';
import { newActionFields } from './actionDefaults';
import { readCurrentDrafts } from './actionDrafting';
import { ActionEditor, type ActionSource } from './actionEditor';

export interface ActionRequest {
  auditId: string;
  questionId?: string;
  actionId?: string;
}

export interface LinkableQuestion {
  id: string;
  number: number;
  label: string;
  /** In words; empty when there is none. */
  answer: string;
  visible: boolean;
}

export interface OpenAction extends ActionSource {
  editor: ActionEditor;
  subjectName: string;
  questions: LinkableQuestion[];
}

function listQuestions(sheet: AnswerSheet): LinkableQuestion[] {
  return sheet.checklist.items.map((item) => {
    const { question, number } = item;
    const visible = sheet.isVisible(item);
    const answer = visible ? describeAnswer(question, sheet.entry(item).value) : '';
    return { id: question.id, number, label: question.label, answer, visible };
  });
}

function fieldsOf({ questionId, title, description, priority, dueDate, assigneeId }: LocalAction): ActionFields {
  return { questionId, title, description, priority, dueDate, assigneeId };
}

/** Writes nothing. Asked for a new action where a half-written one waits, it goes on with that one. */
export async function openAction(workspace: Workspace, request: ActionRequest): Promise<OpenAction> {
  const { store, openAudits, device } = workspace;
  const { auditId, actionId, questionId = null } = request;
  const lease = openAudits.lease(auditId);
  const { audit, editor } = await lease.opened.finally(lease.release);
  const drafts = await readCurrentDrafts(workspace, auditId);
  const saved = actionId ? await store.read((scope) => findAction(scope, actionId)) : null;
  const draft =
    drafts.find((each) =>
      actionId ? each.id === actionId : !each.isEdit && (each.fields.questionId ?? null) === questionId,
    ) ?? null;

  if (actionId && !saved && !draft) throw new AppError('This action has been deleted.');
  if (!isEditable(audit.status) && !saved?.refused) {
    throw new AppError('This report is locked, so its actions can’t be changed.');
  }

  const questions = listQuestions(editor.sheet);
  const linked = questions.find((question) => question.id === questionId);
  const source = {
    key: { id: actionId ?? draft?.id ?? device.newId(), auditId },
    saved,
    draft,
    unchanged: saved ? fieldsOf(saved) : newActionFields(linked, device.clock.now()),
  };
  return { ...source, editor: new ActionEditor(workspace, source), subjectName: audit.subjectName, questions };
}
