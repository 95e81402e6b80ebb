import { cutToLength, fitsLength, LIMITS, localDay, type ActionFields, type Question } from '@site-audit/core';
import { add } from 'date-fns/add';

export const DUE_SHORTCUTS = {
  Today: {},
  Tomorrow: { days: 1 },
  '1 week': { weeks: 1 },
  '1 month': { months: 1 },
};

export type DueShortcut = keyof typeof DUE_SHORTCUTS;

export function shortcutDay(shortcut: DueShortcut, now: Date): string {
  return localDay(add(now, DUE_SHORTCUTS[shortcut]));
}

export function suggestTitle(question: Pick<Question, 'label'> | undefined): string {
  if (!question) return '';
  const title = `Follow up: ${question.label.trim().replace(/\s+/g, ' ')}`;
  return fitsLength(title, LIMITS.actionTitleLength) ? title : `${cutToLength(title, LIMITS.actionTitleLength - 1)}…`;
}

/** Given a question, it lacks only an assignee. */
export function newActionFields(question: Pick<Question, 'id' | 'label'> | undefined, now: Date): ActionFields {
  return {
    questionId: question?.id ?? null,
    title: suggestTitle(question),
    description: '',
    priority: 'medium',
    dueDate: shortcutDay('1 week', now),
    assigneeId: '',
  };
}
