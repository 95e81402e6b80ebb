import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AnswerSheet, compileChecklist, type ChecklistItem } from '../../core/src';
import type { Questionnaire } from '../pages/questionnaire';

export const SAMPLES_DIR = process.env.SAMPLES_DIR;
const TYPED = { text: 'باب الطوارئ', textarea: 'Checked on site', number: '12', date: '2027-03-14' };

export function readSampleChecklist(name: string) {
  return JSON.parse(readFileSync(path.join(SAMPLES_DIR, 'templates', `${name}.json`), 'utf8'));
}

/** Prefers an answer that shows further questions. */
function answerFor({ question, dependants }: ChecklistItem) {
  const wanted = dependants[0]?.question.showIf.equals;
  const option = question.options.find(({ value }) => value === wanted) ?? question.options[0];
  return option ?? { value: wanted ?? TYPED[question.type], label: undefined };
}

/** Answers every visible question through the screen, and returns what the answers should now be. */
export async function answerEverything(form: Questionnaire, template) {
  const sheet = new AnswerSheet(compileChecklist(template));
  const nextBlank = () => sheet.visibleItems().find((item) => sheet.entry(item).value === null);
  for (let item = nextBlank(); item; item = nextBlank()) {
    const { id, type } = item.question;
    const { value, label } = answerFor(item);
    if (label === undefined) await form.fill(id, value);
    else if (type === 'dropdown' || item.question.options.length > 24) await form.pick(id, label);
    else await form.choose(id, label);
    sheet.set(item, { value: type === 'checkbox' ? [value] : value });
  }
  return sheet;
}
