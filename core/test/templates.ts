import { AnswerSheet, compileChecklist } from '../src';

export const option = (value, score = 0) => ({ value, label: value.toUpperCase(), score });

export const question = (id, type = 'text', rest = {}) => ({
  id,
  label: `Label of ${id}`,
  type,
  options: [],
  mandatory: false,
  order: 0,
  ...rest,
});

export const yesNo = (id, rest = {}) =>
  question(id, 'radio', { options: [option('yes', 5), option('no')], maxScore: 5, ...rest });

export const when = (questionId, equals) => ({ showIf: { questionId, equals } });

/** One section for each list of questions. */
export const template = (...sections) => ({
  sections: sections.map((questions, order) => ({ id: `s${order}`, title: `Section ${order}`, order, questions })),
});

export const checklistOf = (...sections) => compileChecklist(template(...sections));

export const idsOf = (items) => [...items].map((item) => item.question.id);

/** A sheet that is addressed by question id. */
export function fillIn(checklist, saved = {}) {
  const entries = Object.entries(saved).map(([questionId, value]) => ({ questionId, value }));
  const sheet = new AnswerSheet(checklist, entries);
  return {
    sheet,
    answer: (id, value) => idsOf(sheet.set(checklist.byId.get(id), { value })),
    valueOf: (id) => sheet.entry(checklist.byId.get(id)).value,
    visible: () => idsOf(sheet.visibleItems()),
  };
}
