import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { startServerProcess } from '../scripts/serverProcess.cjs';
import { ActionFormPage } from './pages/actionForm';
import { PhotoSheet } from './pages/photoSheet';
import { Questionnaire } from './pages/questionnaire';
import { ReviewPage } from './pages/review';
import { answerEverything, readSampleChecklist, SAMPLES_DIR } from './support/samples';
import { CLI, expect, SAMPLE_SIGN_IN, test } from './support/fixtures';

test('a real checklist goes from import, through a day offline, to export and e-mail', async ({
  page,
  context,
  tabs,
}, info) => {
  test.skip(!SAMPLES_DIR, 'SAMPLES_DIR is not set.');
  test.slow();
  const env = { DATA_DIR: info.outputPath('data') };
  const command = (...args) => execFileSync(process.execPath, [CLI, ...args], { env: { ...process.env, ...env } });
  const demo = await startServerProcess([CLI, 'demo'], { env });
  try {
    const template = readSampleChecklist('property-inspection');
    command('import', path.join(SAMPLES_DIR, 'templates/property-inspection.json'), '--org', 'DEMO');
    await tabs.signIn(demo.url, SAMPLE_SIGN_IN);
    await context.setOffline(true);

    const form = new Questionnaire(page);
    const photos = new PhotoSheet(page);
    await tabs.newReport('Property inspection', 'Cold store');
    await form.openPhotos('inspectionAddress');
    await photos.addFromLibrary(
      ['Landscape_6.jpg', 'HMD_Nokia_8.3_5G.jpg'].map((name) => path.join(SAMPLES_DIR, 'photos', name)),
    );
    await photos.close();
    await form.addAction('inspectionAddress');
    await new ActionFormPage(page).save({ title: 'Replace the door seal', assignee: 'Facilities manager' });
    const sheet = await answerEverything(form, template);
    await form.saved();

    await page.reload();
    const row = page.getByTestId(/^audit-/).filter({ hasText: 'Property inspection' });
    await page.getByRole('searchbox').fill('Property');
    await row.click();
    await form.complete();
    const review = new ReviewPage(page);
    await review.markReady();
    await review.back();
    await context.setOffline(false);
    await expect(row).toContainText('Synced');
    await expect.poll(async () => (await fetch(`${demo.url}/inbox`)).text()).toContain('Replace the door seal');

    command('export', 'DEMO', info.outputPath('export'));
    const [audit] = JSON.parse(readFileSync(info.outputPath('export/audits.json'), 'utf8'));
    expect(Object.fromEntries(audit.answers.map(({ questionId, value }) => [questionId, value]))).toEqual(
      Object.fromEntries(sheet.visibleItems().map((item) => [item.question.id, sheet.entry(item).value])),
    );
    expect(readdirSync(info.outputPath('export/photos')).sort()).toEqual(
      audit.photos.map(({ id }) => `${id}.jpg`).sort(),
    );
    expect(audit.photos).toHaveLength(2);
  } finally {
    await demo.stop();
  }
});
