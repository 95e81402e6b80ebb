import { ActionFormPage } from './pages/actionForm';
import { PhotoSheet } from './pages/photoSheet';
import { Questionnaire } from './pages/questionnaire';
import { ReviewPage } from './pages/review';
import { expectAccessible, LAYOUTS, setLayout } from './support/access';
import { expect, SAMPLE_SIGN_IN, test } from './support/fixtures';
import { options, organisationWith, question, template, yesNo } from './support/organisation';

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

test('pickers, dialogs and a full Review are accessible in every layout', async ({ page, start, tabs }) => {
  const [questions, photos] = [new Questionnaire(page), new PhotoSheet(page)];
  const [action, review] = [new ActionFormPage(page), new ReviewPage(page)];
  const panel = question('panel', 'dropdown', { options: options({ Normal: 5, 'A zone is isolated': 2, Fault: 0 }) });
  const server = await start(organisationWith(template([yesNo('exits'), panel])));
  async function checkDialog(name: string | RegExp, picture: string) {
    const dialog = page.getByRole('dialog', { name });
    await expect(dialog).toBeVisible();
    await expectAccessible(page, picture);
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  await tabs.openAudit();
  await questions.card('panel').locator('[aria-haspopup]').click();
  await checkDialog(/Question panel/, 'drop-down');
  await questions.button('Find a question').click();
  await checkDialog('Find a question', 'find');
  await questions.choose('exits', 'No');
  await questions.openPhotos('exits');
  await photos.addFromLibrary(2);
  await photos.caption(1).fill('Pallets against exit B');
  await photos.dialog.getByRole('button', { name: 'Delete photo 1' }).click();
  await checkDialog('Delete this photo?', 'delete-photo');
  await photos.close();
  await questions.addAction('exits');
  await action.linkedQuestion.click();
  await checkDialog('Linked question', 'linked-question');
  await action.save({ description: 'Four pallets block the escape route.', assignee: 'Warehouse lead' });
  await questions.addAction('panel');
  await action.fill({ title: 'Call the alarm company' });
  await action.button('Discard draft').click();
  await checkDialog('Discard this draft?', 'discard-draft');
  await action.button('Back').click();

  await questions.complete();
  await review.answer('exits').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'review-evidence');
  await review.button('Mark ready').click();
  await checkDialog('1 action is not finished', 'drafts');
  await server.setFault({ fault: 401 });
  await review.button('Mark ready').click();
  await review.button('Mark ready anyway').click();
  await review.button('Sync now').click();
  await checkDialog('Sign in again to sync', 'sign-in-prompt');
  await review.back();
  await tabs.button(/^Delete audit of/).click();
  await checkDialog(/^Delete the audit of/, 'delete-audit');
  await tabs.tab('Settings').click();
  await tabs.button('Sign out').click();
  await checkDialog('Sign out?', 'sign-out');
});
