import { ActionFormPage } from './pages/actionForm';
import { PhotoSheet } from './pages/photoSheet';
import { Questionnaire } from './pages/questionnaire';
import { ReviewPage } from './pages/review';
import { expectAccessible, LAYOUTS, setLayout } from './support/access';
import { expect, SAMPLE_SIGN_IN, test } from './support/fixtures';

const FIRE_WALK = '5a3d17e0-6c1b-4f52-9d84-000000000002';
const PERMIT = '5a3d17e0-6c1b-4f52-9d84-000000000003';

test.slow();

test('sign-in, Audits, New report and Settings are accessible in every layout', async ({ page, serve, tabs }) => {
  const server = await serve();
  await page.goto(server.url);
  await tabs.button('Sign in').click();
  await expectAccessible(page, 'sign-in');
  await tabs.signIn(server.url, SAMPLE_SIGN_IN);
  await expectAccessible(page, 'audits');
  await tabs.tab('Settings').click();
  await expect(tabs.button('Sign out')).toBeVisible();
  await expectAccessible(page, 'settings');
  await tabs.tab('Audits').click();
  await tabs.button('New report').click();
  await expect(page.getByRole('radio', { name: 'Forklift check' })).toBeVisible();
  await expectAccessible(page, 'new-report');
  await page.getByRole('radio', { name: 'Forklift check' }).click();
  await expect(page.getByRole('radio', { name: 'Forklift 7' })).toBeVisible();
  await expectAccessible(page, 'new-report-subject');
});

test('the questionnaire, its sheets and the action form are accessible in every layout', async ({
  page,
  start,
  tabs,
}) => {
  const [questions, photos, action] = [new Questionnaire(page), new PhotoSheet(page), new ActionFormPage(page)];
  await start();
  await tabs.openAudit(FIRE_WALK);
  await questions.choose('exits-signed', 'Yes');
  await questions.choose('fire-doors', 'Partly');
  await questions.choose('exits-clear', 'No');
  await questions.saved();
  await expectAccessible(page, 'questionnaire');

  await questions.openPhotos('exits-clear');
  await photos.addFromLibrary(2);
  await photos.caption(1).fill('Pallets against exit B');
  await expectAccessible(page, 'photos');
  await photos.thumbnails.first().click();
  await expect(photos.viewer).toBeVisible();
  await expectAccessible(page, 'photo-viewer');
  await page.keyboard.press('Escape');
  await expect(photos.viewer).toBeHidden();
  await photos.close();

  await questions.addAction('exits-clear');
  await action.fill({
    title: 'Move pallets from exit B',
    description: 'Four pallets block the escape route from the loading bay.',
    priority: 'High',
    assignee: 'Warehouse lead',
  });
  await action.button('1 week').click();
  await expectAccessible(page, 'action-form');
  await action.assignee.click();
  await expect(page.getByRole('dialog', { name: 'Assignee' })).toBeVisible();
  await expectAccessible(page, 'picker');
  await page.keyboard.press('Escape');
  await action.save();
  await questions
    .card('exits-clear')
    .getByRole('button', { name: /^Action: Move/ })
    .scrollIntoViewIfNeeded();
  await expectAccessible(page, 'evidence');

  await questions.complete();
  await expect(page.getByText(/still to give or correct/)).toBeVisible();
  await expectAccessible(page, 'refused');
  await setLayout(page, LAYOUTS.largeText);
  await expect.poll(async () => (await questions.list.boundingBox()).height).toBeGreaterThan(200);
});

test('Review, the PDF preview and Sync are accessible in every layout', async ({ page, start, tabs }) => {
  const [questions, review] = [new Questionnaire(page), new ReviewPage(page)];
  const server = await start();
  await tabs.openAudit(FIRE_WALK);
  await questions.choose('exits-clear', 'No');
  await questions.addAction('exits-clear');
  await new ActionFormPage(page).save({
    title: 'Move pallets from exit B',
    dueDate: '2099-01-15',
    assignee: 'Warehouse lead',
  });
  await questions.back();

  await tabs.openAudit(PERMIT);
  await (await questions.scrollTo('weather')).locator('[aria-haspopup]').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Dry' }).click();
  await questions.choose('outfall-access', 'Partly');
  await questions.choose('discharging', 'No');
  await questions.choose('interceptor', 'Yes');
  await questions.fill('meter', '1204');
  await questions.fill('meter-calibrated', '2026-11-02');
  await questions.choose('records', 'Drainage plan');
  await questions.choose('within-limits', 'Yes');
  await questions.choose('spill-kits', 'No');
  await questions.complete();
  await expect(review.list).toContainText('In progress');
  await expectAccessible(page, 'review');
  const preview = await review.previewPdf();
  await expectAccessible(page, 'pdf');
  await preview.back();

  await server.setFault({ fault: 500, path: '/audits' });
  await review.markReady();
  await review.back();
  await tabs.tab('Sync').click();
  await expect(tabs.queued(PERMIT)).toContainText('Sync failed');
  await expect(tabs.queued(FIRE_WALK)).toContainText('Until marked ready');
  await expectAccessible(page, 'sync');
  await tabs.tab('Audits').click();
  await expectAccessible(page, 'audits-under-way');
});
