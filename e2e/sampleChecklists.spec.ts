import { formatScore } from '../core/src';
import { Questionnaire } from './pages/questionnaire';
import { expect, test } from './support/fixtures';
import { organisationWith } from './support/organisation';
import { answerEverything, readSampleChecklist, SAMPLES_DIR } from './support/samples';

for (const name of ['property-inspection', 'school-facility', 'subdistrict-profile-ar']) {
  test(`the ${name} checklist is completed through the screens`, async ({ page, start, tabs }) => {
    test.skip(!SAMPLES_DIR, 'SAMPLES_DIR is not set.');
    test.slow();
    const template = readSampleChecklist(name);
    const form = new Questionnaire(page);
    await start(organisationWith(template));
    await tabs.openAudit();
    await form.saved();

    const tally = (await answerEverything(form, template)).tally();
    await expect(form.progress).toHaveText(`${tally.visible} of ${tally.visible}`);
    await expect(form.score).toHaveText(formatScore(tally));
    await form.complete();
    await form.button('Mark ready').click();
    await form.button('Sync now').click();
    await expect(page.getByText('Synced', { exact: true }).filter({ visible: true }).first()).toBeVisible();
  });
}
