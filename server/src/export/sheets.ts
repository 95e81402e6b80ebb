import { describeAnswer, questionScore, type Subject, type User } from '@site-audit/core';

import type { NamedChecklist } from '../audits/checklistCache';
import { BYTE_ORDER_MARK, csvRow, type Cell } from './csv';
import type { ExportedAudit } from './submittedAudits';

interface SheetSource {
  audit: ExportedAudit;
  checklist: NamedChecklist;
  subject?: Subject;
  users: Map<string, User>;
}

function sheet<Item>(
  itemsOf: (source: SheetSource) => Item[],
  columns: Record<string, (item: Item, source: SheetSource) => Cell>,
) {
  const cells = Object.values(columns);
  return {
    header: BYTE_ORDER_MARK + csvRow(Object.keys(columns)),
    rowsOf: (source: SheetSource) =>
      itemsOf(source)
        .map((item) => csvRow(cells.map((cell) => cell(item, source))))
        .join(''),
  };
}

const auditColumns: Record<string, (item: unknown, source: SheetSource) => Cell> = {
  auditId: (_, { audit }) => audit.id,
  subjectId: (_, { audit }) => audit.subjectId,
  subject: (_, { subject }) => subject?.name,
  templateId: (_, { audit }) => audit.templateId,
  templateVersion: (_, { audit }) => audit.templateVersion,
};

function answersInOrder({ audit, checklist }: SheetSource) {
  const values = new Map(audit.answers.map((answer) => [answer.questionId, answer.value]));
  return checklist.items.flatMap(({ question, sectionIndex }) => {
    const value = values.get(question.id);
    return value === undefined ? [] : [{ question, value, section: checklist.sections[sectionIndex]?.title }];
  });
}

export const answersSheet = sheet(answersInOrder, {
  ...auditColumns,
  auditor: (_, { audit, users }) => users.get(audit.authorId)?.email,
  syncedAt: (_, { audit }) => audit.syncedAt,
  section: ({ section }) => section,
  questionId: ({ question }) => question.id,
  question: ({ question }) => question.label,
  value: ({ value }) => (Array.isArray(value) ? JSON.stringify(value) : value),
  answer: ({ question, value }) => describeAnswer(question, value),
  score: ({ question, value }) => questionScore(question, value).score,
  maxScore: ({ question }) => question.maxScore ?? 0,
});

export const actionsSheet = sheet(({ audit }) => audit.actions, {
  id: (action) => action.id,
  ...auditColumns,
  questionId: (action) => action.questionId,
  title: (action) => action.title,
  description: (action) => action.description,
  priority: (action) => action.priority,
  dueDate: (action) => action.dueDate,
  assigneeId: (action) => action.assigneeId,
  assignee: (action, { users }) => users.get(action.assigneeId)?.email,
  raisedBy: (action, { users }) => users.get(action.authorId)?.email,
  status: (action) => action.status,
  notifyState: (action) => action.notifyState,
  notifyReason: (action) => action.notifyReason,
});
