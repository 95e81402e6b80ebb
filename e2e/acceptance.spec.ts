import { mkdir } from 'node:fs/promises';

import { ActionFormPage } from './pages/actionForm';
import { PhotoSheet } from './pages/photoSheet';
import { Questionnaire } from './pages/questionnaire';
import { ReviewPage } from './pages/review';
import { readPdf } from './pdf';
import { expect, test as base } from './support/fixtures';
import { options, organisationWith, question, SIGN_IN, template, yesNo } from './support/organisation';
import { plainImage } from './testImages';

const CHECKLIST = template([yesNo('exits', { mandatory: true }), question('notes', 'text')]);
const ACTION = { title: 'Move pallets from exit B', dueDate: '2099-01-15', assignee: 'Warehouse lead' };

const test = base.extend({
  form: ({ page }, provide) => provide(new Questionnaire(page)),
  review: ({ page }, provide) => provide(new ReviewPage(page)),
  /** Answers every question of CHECKLIST, and adds two photos and an action. */
  collect: ({ page, tabs, form }, provide) =>
    provide(async () => {
      const photos = new PhotoSheet(page);
      await tabs.openAudit();
      await form.choose('exits', 'No');
      await form.fill('notes', 'Pallets at exit B');
      await form.openPhotos('exits');
      await photos.addFromLibrary(2);
      await photos.close();
      await form.addAction('exits');
      await new ActionFormPage(page).save(ACTION);
      await form.saved();
    }),
  /** Leaves that audit ready, with the app offline on the Audits tab. */
  prepareOffline: ({ context, collect, form, review, tabs }, provide) =>
    provide(async () => {
      await context.setOffline(true);
      await collect();
      await form.complete();
      await review.markReady();
      await review.back();
      await expect(tabs.audit()).toContainText('Ready to sync');
    }),
});

test('1. New report from empty', async ({ page, start, tabs, form }) => {
  await start(organisationWith(CHECKLIST, { audits: 0 }));
  await expect(page.getByText('No audits yet — pull to refresh or start a new report.')).toBeVisible();
  await tabs.newReport('Fire safety walk', 'North warehouse');
  await form.choose('exits', 'Yes');
  await form.back();
  await expect(page.getByRole('heading', { name: 'In progress · 1' })).toBeVisible();
  await expect(page.getByTestId(/^audit-/)).toContainText('North warehouse');
});

test('2. Offline capture', async ({ page, context, start, tabs, form, collect }) => {
  await start(organisationWith(CHECKLIST));
  await context.setOffline(true);
  await collect();
  await page.reload();
  await expect(page.getByText('Offline. Your work is saved on this device.')).toBeVisible();
  await tabs.openAudit();
  await expect(form.option('exits', 'No')).toBeChecked();
  await expect(form.field('notes')).toHaveValue('Pallets at exit B');
  await form.back();
  await expect(tabs.tab('Sync')).toHaveAccessibleDescription('4 pending items');
  await tabs.tab('Sync').click();
  await expect(tabs.pending()).toHaveText('4 pending items');
  await expect(page.getByTestId('queue-item')).toHaveText(['Photo', 'Photo', 'Report', `Action: ${ACTION.title}`]);
});

test('3. Mandatory block', async ({ start, tabs, form }) => {
  const optional = Array.from({ length: 30 }, (_, index) => yesNo(`q${index}`));
  await start(organisationWith(template([...optional, yesNo('needed', { mandatory: true })])));
  await tabs.openAudit();
  await form.choose('q0', 'Yes');
  await form.complete();
  await expect(form.card('needed').getByText('This question needs an answer.')).toBeInViewport();
  await form.back();
  await expect(tabs.audit()).toContainText('In progress');
});

test('4. Conditional hiding', async ({ start, tabs, form }) => {
  await start(organisationWith(template([yesNo('q1'), yesNo('q2', { showIf: { questionId: 'q1', equals: 'Yes' } })])));
  await tabs.openAudit();
  await form.choose('q1', 'Yes');
  await form.choose('q2', 'Yes');
  await expect(form.score).toHaveText('10/10 (100%)');
  await form.choose('q1', 'No');
  await expect(form.card('q2')).toBeHidden();
  await expect(form.score).toHaveText('0/5 (0%)');
  await form.choose('q1', 'Yes');
  await expect(form.option('q2', 'Yes')).not.toBeChecked();
  await expect(form.score).toHaveText('5/10 (50%)');
});

test('5. Scoring', async ({ start, tabs, form }) => {
  const scored = (id) => question(id, 'radio', { maxScore: 5, options: options({ Good: 5, Fair: 3, Poor: 0 }) });
  await start(organisationWith(template(['a', 'b', 'c'].map(scored))));
  await tabs.openAudit();
  await form.choose('a', 'Good');
  await form.choose('b', 'Fair');
  await form.choose('c', 'Poor');
  await expect(form.score).toHaveText('8/15 (53%)');
});

test('6. Sync success', async ({ page, context, start, tabs, review, prepareOffline }) => {
  await start(organisationWith(CHECKLIST));
  await prepareOffline();
  const submitted = page.waitForRequest((request) => request.method() === 'PUT' && request.url().includes('/audits/'));
  await context.setOffline(false);
  await tabs.syncNow();
  await expect(tabs.pending()).toHaveText('No pending items');
  const keys = (await submitted).postDataJSON().photos.map((photo) => photo.remoteKey);
  expect(new Set(keys.filter(Boolean)).size).toBe(2);

  await tabs.tab('Audits').click();
  await expect(tabs.audit()).toContainText('Synced');
  await tabs.openAudit();
  await expect(review.list).toContainText('read-only');
  await expect(page.getByRole('button', { name: /^(Reopen|Mark ready|Delete)/ })).toHaveCount(0);
});

test('7. Sync failure', async ({ page, context, start, tabs, prepareOffline }) => {
  const server = await start(organisationWith(CHECKLIST));
  await prepareOffline();
  await server.setFault({ fault: 500 });
  await context.setOffline(false);
  await tabs.syncNow();
  // Sync now ends by refreshing the lists, so once that has failed too, nothing is still being tried.
  await expect(page.getByRole('alert')).toContainText('The server had a problem (500).');
  await expect(tabs.queued()).toContainText(/Sync failed.*The server had a problem \(500\)\. Next try at \d\d:\d\d/);

  await server.setFault({ fault: null });
  await tabs.button('Retry').click();
  await expect(tabs.pending()).toHaveText('No pending items');
  await tabs.tab('Audits').click();
  await expect(tabs.audit()).toContainText('Synced');
});

test('8. Assignment e-mail', async ({ context, start, tabs, prepareOffline }) => {
  const server = await start(organisationWith(CHECKLIST));
  await prepareOffline();
  await context.setOffline(false);
  await tabs.syncNow();
  await expect(tabs.pending()).toHaveText('No pending items');
  const emails = await server.emails();
  expect(emails).toMatchObject([{ to: 'lead@example.com', title: ACTION.title, dueDate: ACTION.dueDate }]);
  expect(emails[0].text).toContain('15 January 2099');
});

test('9. Camera denied', async ({ page, context, start, tabs, form }) => {
  // Granting a list of permissions refuses all that are not on it.
  await context.grantPermissions([]);
  await start(organisationWith(CHECKLIST));
  const photos = new PhotoSheet(page);
  await tabs.openAudit();
  await form.openPhotos('exits');
  await expect(photos.deniedExplanation).toBeVisible();
  await expect(photos.settingsLink).toBeVisible();
  await photos.addFromLibrary(1);
  await expect(photos.thumbnails).toHaveCount(1);
});

test('10. PDF style', async ({ start, tabs, form, review }, testInfo) => {
  await mkdir(testInfo.outputDir, { recursive: true });
  await plainImage(240, 80, '#ff8800').png().toFile(testInfo.outputPath('logo.png'));
  const file = organisationWith(CHECKLIST);
  await start({ ...file, organisation: { ...file.organisation, logo: 'logo.png' } });
  await tabs.openAudit();
  await form.choose('exits', 'Yes');
  await form.complete();
  const pdf = await readPdf(await (await review.previewPdf()).pdf());
  expect(pdf.images).toMatchObject([{ page: 1, colour: '#ff8800' }]);
  expect(pdf.colours).toContain('#0a6e4f');
  expect(pdf.text).toMatch(/Score by section.*Section 1.*5\/5/i);
});

test('11. Sign-out guard', async ({ page, start, tabs, form }) => {
  await start(organisationWith(CHECKLIST, { audits: 3 }));
  for (const id of ['1', '2']) {
    await page.getByTestId(new RegExp(`^audit-.*${id}$`)).click();
    await form.choose('exits', 'Yes');
    await form.back();
  }
  await tabs.tab('Settings').click();
  await tabs.button('Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 unsynced audits');

  await tabs.button('Sign out anyway').click();
  await tabs.submitSignIn({ ...SIGN_IN, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await tabs.submitSignIn();
  await expect(page.getByRole('heading', { name: 'In progress · 2' })).toBeVisible();
});

test('an ended session prompts at sync, and the queue resumes', async ({
  page,
  context,
  start,
  tabs,
  prepareOffline,
}) => {
  const server = await start(organisationWith(CHECKLIST));
  await prepareOffline();
  await server.setFault({ fault: 401 });
  await context.setOffline(false);
  const prompt = page.getByRole('dialog', { name: 'Sign in again to sync' });
  await prompt.getByLabel('Password', { exact: true }).fill(SIGN_IN.password);
  await server.setFault({ fault: null });
  await prompt.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(tabs.audit()).toContainText('Synced');
  await expect(page.getByText('Your session has ended')).toHaveCount(0);
});

test('a refused report is copied to a new one', async ({ page, context, start, tabs, form, prepareOffline }) => {
  const server = await start(organisationWith(CHECKLIST));
  await prepareOffline();
  await server.setFault({ fault: 409, path: '/audits/' });
  await context.setOffline(false);
  await tabs.tab('Sync').click();
  await tabs.button('Copy to a new report').click();
  await expect(form.field('notes')).toHaveValue('Pallets at exit B');
  await form.back();
  await tabs.tab('Audits').click();
  await expect(tabs.audit()).toContainText('Copied to a new report');
  await tabs.audit().click();
  await expect(page.getByText('No e-mail is sent from this report')).toBeAttached();
});
