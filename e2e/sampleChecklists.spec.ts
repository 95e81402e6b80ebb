import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AnswerSheet, compileChecklist, formatScore, type ChecklistItem } from '../core/src';
import { Questionnaire } from './pages/questionnaire';
import { expect, test } from './support/fixtures';
import { organisationWith } from './support/organisation';

const SAMPLES_DIR = process.env.SAMPLES_DIR;
const TYPED = { text: 'باب الطوارئ', textarea: 'Checked on site', number: '12', date: '2027-03-14' };

/** Prefers an answer that shows further questions. */
function answerFor({ question, dependants }: ChecklistItem) {
  const wanted = dependants[0]?.question.showIf.equals;
  const option = question.options.find(({ value }) => value === wanted) ?? question.options[0];
  return option ?? { value: wanted ?? TYPED[question.type], label: undefined };
}

for (const name of ['property-inspection', 'school-facility', 'subdistrict-profile-ar']) {
  test(`the ${name} checklist is completed through the screens`, async ({ page, start, tabs }) => {
    test.skip(!SAMPLES_DIR, 'SAMPLES_DIR is not set.');
    test.slow();
    const template = JSON.parse(readFileSync(path.join(SAMPLES_DIR, 'templates', `${name}.json`), 'utf8'));
    const sheet = new AnswerSheet(compileChecklist(template));
    const form = new Questionnaire(page);
    await start(organisationWith(template));
    await tabs.openAudit();
    await form.saved();

    const nextBlank = () => sheet.visibleItems().find((item) => sheet.entry(item).value === null);
    for (let item = nextBlank(); item; item = nextBlank()) {
      const { id, type } = item.question;
      const { value, label } = answerFor(item);
      if (label === undefined) await form.fill(id, value);
      else if (type === 'dropdown' || item.question.options.length > 24) await form.pick(id, label);
      else await form.choose(id, label);
      sheet.set(item, { value: type === 'checkbox' ? [value] : value });
    }

    const tally = sheet.tally();
    await expect(form.progress).toHaveText(`${tally.visible} of ${tally.visible}`);
    await expect(form.score).toHaveText(formatScore(tally));
    await form.complete();
    await form.button('Mark ready').click();
    await form.button('Sync now').click();
    await expect(page.getByText('Synced', { exact: true }).filter({ visible: true }).first()).toBeVisible();
  });
}
