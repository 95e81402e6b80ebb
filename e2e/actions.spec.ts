import type { Page } from '@playwright/test';

import { ActionFormPage } from './pages/actionForm';
import { Questionnaire } from './pages/questionnaire';
import { ReviewPage } from './pages/review';
import { readPdf } from './pdf';
import { expect, test } from './support/fixtures';
import { organisationWith, question, template, yesNo } from './support/organisation';

const PAST = 'The due date can’t be in the past.';
const organisation = () => organisationWith(template([yesNo('a'), yesNo('b', { label: 'Are the signs lit?' })]));

const screens = (page: Page) => ({
  questions: new Questionnaire(page),
  action: new ActionFormPage(page),
  review: new ReviewPage(page),
});

test('three taps make one action, whose failed e-mail warns until Resend gets through', async ({
  page,
  start,
  tabs,
}) => {
  const { questions, action, review } = screens(page);
  const server = await start(organisation());
  await server.setFault({ fault: 'smtp' });
  await tabs.openAudit();
  await questions.choose('a', 'No');
  await questions.addAction('a');
  await expect(action.linkedQuestion).toContainText('Question a No');
  await action.suggestions.first().click();
  await action.button('Save').dblclick({ delay: 30 });
  await expect(questions.card('a').getByRole('button', { name: /^Action: Follow up: Question a/ })).toHaveCount(1);

  await questions.complete();
  await expect(review.answer('a')).toContainText('E-mail waiting for sync');
  await review.markReady();
  await review.button('Sync now').click();
  await expect(review.answer('a')).toContainText('E-mail to Warehouse lead failed');
  await page.reload();
  await expect(tabs.audit()).toContainText(/e-mail/i);
  await tabs.tab('Sync').click();
  await expect(page.getByText('E-mail to Warehouse lead failed')).toBeVisible();
  await server.setFault({ fault: null });
  await tabs.button('Resend').click();
  await expect(page.getByText('E-mail to Warehouse lead failed')).toBeHidden();
  expect(await server.emails()).toMatchObject([{ title: 'Follow up: Question a' }]);
});

test('a draft survives a reload, and can be relinked, assigned among 5,000, edited and deleted', async ({
  page,
  start,
  tabs,
}) => {
  const { questions, action } = screens(page);
  const file = organisation();
  for (let number = 0; number < 5000; number++) {
    const displayName = number === 4321 ? 'Vedoucí údržby' : `Fitter ${number}`;
    file.users.push({ id: `u${number}`, email: `u${number}@example.com`, displayName, role: 'auditor' });
  }
  await start(file);
  await tabs.openAudit();
  await questions.addAction('a');
  await action.button('Back').click();
  await expect(questions.card('a')).toBeVisible();
  await expect(questions.card('a')).not.toContainText('Draft');

  await questions.addAction('a');
  await action.description.pressSequentially('Two tubes are out');
  await expect(action.saveState).toHaveText('Saved');
  await page.reload();
  await tabs.openAudit();
  await questions.addAction('a');
  await expect(action.description).toHaveValue('Two tubes are out');
  await action.linkTo('signs');
  await expect(action.title).toHaveValue('Follow up: Are the signs lit?');

  await page.setViewportSize({ width: 390, height: 480 });
  await action.button('Save').click();
  await expect(action.form.getByText('Choose who should do this.')).toBeInViewport();
  await action.fill({ assignee: 'UDRZBY', title: ' ', dueDate: '' });
  await expect(action.assignee).toContainText('Vedoucí údržby');
  await action.button('Save').click();
  await expect(action.form.getByRole('alert')).toHaveText(['Give the action a title.', 'Choose a due date.']);
  await expect(action.form.getByText('Give the action a title.')).toBeInViewport();
  await action.fill({ title: 'Replace the tubes' });
  await action.button('Save').click();
  await expect(action.form.getByText('Choose a due date.')).toBeInViewport();
  await action.button('Tomorrow').click();
  await action.save();

  const row = (await questions.scrollTo('b')).getByRole('button', { name: /^Action: Replace the tubes/ });
  await row.click();
  await action.fill({ priority: 'High' });
  await action.button('Back').click();
  await expect(row).toContainText('Unsaved changes');
  await row.click();
  await action.button('Delete action').click();
  await tabs.button('Delete').click();
  await expect(questions.card('b')).toBeVisible();
  await expect(row).toHaveCount(0);
});

test('Mark ready leads to an action whose assignee has left, and freeing space owns up to a draft', async ({
  page,
  start,
  tabs,
}) => {
  const { questions, action, review } = screens(page);
  const server = await start(organisation());
  await tabs.openAudit();
  await questions.addAction('a');
  await action.save({ dueDate: '2099-01-14', assignee: 'Warehouse lead' });
  await expect(questions.card('a')).toContainText('due 14 January 2099');
  await questions.addAction('b');
  await action.fill({ title: 'Half a thought' });
  await action.button('Back').click();
  await questions.back();

  await page.context().route('**/users', async (route) => {
    const { authorization } = route.request().headers();
    const users = await (await route.fetch({ headers: { authorization } })).json();
    await route.fulfill({ json: users.filter(({ displayName }) => displayName !== 'Warehouse lead') });
  });
  await Promise.all([page.waitForResponse('**/users'), tabs.button('Refresh').click()]);
  await tabs.openAudit();
  await questions.complete();
  await review.button('Mark ready').click();
  const sheet = page.getByRole('dialog', { name: '2 actions are not finished' });
  await sheet.getByRole('button', { name: /Needs a new assignee/ }).click();
  await action.save({ assignee: 'Site auditor' });
  await review.button('Mark ready').click();
  await expect(page.getByRole('dialog', { name: '1 action is not finished' })).toContainText('Half a thought');
  await review.button('Mark ready anyway').click();
  await review.button('Sync now').click();
  await expect.poll(server.emails).toMatchObject([{ to: 'auditor@example.com' }]);

  await review.back();
  await tabs.tab('Settings').click();
  await tabs.button('Remove 1 synced audit').click();
  await expect(page.getByText('This also deletes 1 draft action that the server never got.')).toBeVisible();
});

for (const [timezoneId, offset] of [
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Kiritimati', '+14:00'],
]) {
  test.describe(`at UTC${offset}`, () => {
    test.use({ timezoneId });

    test('today is a valid due date and yesterday is not, at 00:05 and 23:55', async ({ page, start, tabs }) => {
      const { questions, action, review } = screens(page);
      const server = await start(organisation());
      await tabs.openAudit();
      for (const time of ['00:05', '23:55']) {
        await page.clock.setFixedTime(`2025-03-14T${time}:00${offset}`);
        await questions.addAction('a');
        await action.fill({ title: `Raised at ${time}`, dueDate: '2025-03-13' });
        await action.button('Warehouse lead').click();
        await action.button('Save').click();
        await expect(action.form.getByRole('alert')).toHaveText(PAST);
        await action.button('Today').click();
        await expect(action.dueDate).toHaveValue('2025-03-14');
        await action.save();
      }
      await questions.complete();
      await review.markReady();
      await review.button('Sync now').click();
      await expect.poll(server.emails).toMatchObject([{ dueDate: '2025-03-14' }, { dueDate: '2025-03-14' }]);
    });
  });
}

test('14 March picked in Denver is 14 March when synced in Auckland', async ({ page, context, start, tabs }) => {
  const { questions, action, review } = screens(page);
  const browser = await context.newCDPSession(page);
  const travelTo = (timezoneId: string) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
  const server = await start(organisationWith(template([question('a', 'date', { label: 'Last inspected' })])));
  await travelTo('America/Denver');
  await page.clock.setFixedTime('2025-03-14T20:00:00-06:00');
  await tabs.openAudit();
  await questions.fill('a', '2024-03-14');
  await questions.addAction('a');
  await action.save({ dueDate: '2025-03-14', assignee: 'lead@' });

  await travelTo('Pacific/Auckland');
  await page.reload();
  expect(await page.evaluate(() => new Date().getDate())).toBe(15);
  await tabs.openAudit();
  await questions
    .card('a')
    .getByRole('button', { name: /due 14 Mar$/ })
    .click();
  await action.save({ priority: 'High' });
  await questions.complete();
  await expect(review.answer('a')).toContainText(/14 March 2024.*Due 14 March 2025/);
  const preview = await review.previewPdf();
  expect((await readPdf(await preview.pdf())).text).toMatch(/Last inspected 14 March 2024.*Due date 14 March 2025/i);
  await preview.back();
  await review.markReady();
  await review.button('Sync now').click();
  // The e-mail is written from what the server stored.
  await expect.poll(server.emails).toHaveLength(1);
  const [{ text, dueDate }] = await server.emails();
  expect(dueDate).toBe('2025-03-14');
  expect(text).toContain('14 March 2025');
  expect(text).toContain('14 March 2024');
});
