import type { Locator } from '@playwright/test';

import { Questionnaire } from './pages/questionnaire';
import { ReviewPage } from './pages/review';
import { expect, SAMPLE_SIGN_IN, test } from './support/fixtures';
import { auditId, organisationWith, template, yesNo } from './support/organisation';

const WALK = template(['a', 'b', 'c', 'd'].map((id) => yesNo(id)));

test('the second half of a double tap presses nothing on the next screen or sheet', async ({ page, start, tabs }) => {
  const [questions, review] = [new Questionnaire(page), new ReviewPage(page)];
  await page.addInitScript(() => {
    // However slow the machine, the second tap then comes in time: short timers wait while `holding` is set.
    const schedule = window.setTimeout;
    const held = (run: () => void, wait: number) => {
      const timer = setInterval(() => !window['holding'] && (clearInterval(timer), run()), wait);
      return timer;
    };
    Object.assign(window, {
      setTimeout: (run, wait, ...rest) => (wait === 300 ? held(run, wait) : schedule(run, wait, ...rest)),
    });
  });
  async function doubleTap(target: Locator, next: Locator) {
    await target.tap({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.evaluate('window.holding = true');
    await tap();
    await expect(next).toBeVisible();
    await tap();
    await page.evaluate('window.holding = false');
  }

  await start(organisationWith(WALK));
  await doubleTap(tabs.audit(), questions.card('a'));
  await questions.choose('b', 'No');
  await expect(questions.progress).toContainText('1 of 4');
  const photos = page.getByRole('dialog', { name: 'Photos' });
  await doubleTap(questions.card('a').getByRole('button', { name: 'Photo' }), photos);
  await photos.getByRole('button', { name: 'Close' }).tap();
  await doubleTap(questions.button('Complete'), review.button('Mark ready'));
  await doubleTap(review.button('Back'), questions.card('a'));
  await questions.back();
  await expect(tabs.audit()).toContainText('In progress');

  await tabs.button('New report').tap();
  await doubleTap(page.getByRole('radio', { name: 'Fire safety walk' }), page.getByRole('radio', { name: 'North' }));
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Pick a template' })).toBeVisible();
  await page.getByRole('radio', { name: 'Fire safety walk' }).tap();
  await page.getByRole('radio', { name: 'North' }).tap();
  await questions.choose('a', 'Yes');
  await page.goBack();
  await expect(page.getByTestId(/^audit-/)).toHaveCount(2);
  await expect(page.getByRole('heading', { name: 'In progress · 2' })).toBeVisible();
});

test('the audit last worked on, and how its sync went, are in sight at the top of a long list', async ({
  page,
  start,
  tabs,
}) => {
  const [questions, review] = [new Questionnaire(page), new ReviewPage(page)];
  const server = await start(organisationWith(WALK, { audits: 6 }));
  await tabs.openAudit(auditId(6));
  await questions.choose('a', 'No');
  await questions.saved();
  await page.reload();
  await expect(tabs.button('Continue')).toBeInViewport();
  await tabs.button('Continue').tap();
  await expect(questions.option('a', 'No')).toBeChecked();

  await server.setFault({ fault: 500, path: '/audits/' });
  await questions.complete();
  await review.markReady();
  await review.back();
  await expect(page.getByText('1 audit failed to sync.')).toBeInViewport();
  await expect(tabs.button('Continue')).toHaveCount(0);
  await tabs.button('See why').tap();
  await expect(tabs.queued(auditId(6))).toContainText('The server had a problem (500).');

  await server.setFault({ fault: null });
  await tabs.button('Retry').tap();
  await tabs.tab('Audits').tap();
  await expect(page.getByTestId('latest-audit')).toContainText(/North warehouse.*Synced/);
  await expect(tabs.button('See why')).toHaveCount(0);
});

test('a logo that failed to download is named until a refresh brings it', async ({ page, serve, tabs }) => {
  const server = await serve();
  await server.setFault({ fault: 500, path: '/organisation/logo' });
  await tabs.signIn(server.url, SAMPLE_SIGN_IN);
  const readiness = page.getByTestId('offline-readiness');
  await expect(page.getByText('The refresh didn’t finish.')).toBeVisible();
  await expect(readiness).toContainText('without the PDF’s logo');
  await server.setFault({ fault: null });
  await tabs.button('Refresh').click();
  await expect(readiness).not.toContainText('logo');
});
