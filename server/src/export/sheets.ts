import { describeAnswer, isStoredNumber, questionScore, type Subject, type User } from '@site-audit/core';
import { stringify } from 'csv-stringify/sync';

import type { NamedChecklist } from '../audits/checklistCache';
import type { ExportedAudit } from './submittedAudits';

type Cell = string | number | null | undefined;

export interface SheetSource {
  audit: ExportedAudit;
  checklist: NamedChecklist;
  subject?: Subject;
  users: Map<string, User>;
}

export interface Sheet {
  header: string;
  rowsOf(source: SheetSource): string;
}

/** A spreadsheet runs a cell that begins like a formula. An apostrophe keeps it text; `-18` needs none. */
function asText(cell: string): string {
  return /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/.test(cell) && !isStoredNumber(cell) ? `'${cell}` : cell;
}

// Text is quoted when it holds anything that some spreadsheet takes for the end of a cell.
const CSV = { record_delimiter: 'windows', quoted_match: /[\r\n\t;]/, cast: { string: asText } } as const;

function sheet<Item>(
  itemsOf: (source: SheetSource) => Item[],
  columns: Record<string, (item: Item, source: SheetSource) => Cell>,
): Sheet {
  const cells = Object.values(columns);
  return {
    // Without a byte-order mark, Excel reads UTF-8 as a legacy code page.
    header: stringify([Object.keys(columns)], { ...CSV, bom: true }),
    rowsOf: (source) =>
      stringify(
        itemsOf(source).map((item) => cells.map((cell) => cell(item, source))),
        CSV,
      ),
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
