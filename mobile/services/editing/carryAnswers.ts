import {
  AnswerSheet,
  describeAnswer,
  isAnswered,
  valueProblem,
  type Checklist,
  type ChecklistItem,
} from '@site-audit/core';

/** Moves answers to another version of their checklist, with a sentence for each that doesn't fit. */
export function carryAnswers(from: AnswerSheet, checklist: Checklist) {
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
