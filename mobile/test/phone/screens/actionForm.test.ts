import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatDay, localDay } from '@site-audit/core';
import { addDays } from 'date-fns/addDays';

import { auditId, organisationWith, SIGN_IN, template, yesNo } from '../../../../e2e/support/organisation';
import { launchApp, startServer } from '../launch';
import { phone, platform } from '../phone';

let app: Awaited<ReturnType<typeof launchApp>>;
let server: Awaited<ReturnType<typeof startServer>>;

function loadApp() {
  jest.requireActual('@/index');
  return jest.requireActual('@/app/App').App;
}

const button = (name: string | RegExp) => app.screen.findByRole('button', { name });
const press = async (name: string | RegExp) => app.user.press(await button(name));
const openAudit = async () => app.user.press(await app.screen.findByTestId(`audit-${auditId()}`));
const formClosed = () => app.waitFor(() => expect(app.screen.queryByTestId('action-form')).toBeNull());

async function pickDueDate(date: Date) {
  await press(/^Due date:/);
  if (platform === 'android') return app.act(async () => phone.dateDialog.choose(date));
  app.fireEvent(await app.screen.findByTestId('date-time-picker'), 'valueChange', {}, date);
  await press('Done');
}

beforeEach(async () => {
  const file = path.join(phone.root, 'organisation.json');
  writeFileSync(file, JSON.stringify(organisationWith(template([yesNo('a')]))));
  server = await startServer(file);
  app = await launchApp(loadApp);
  app.fireEvent.changeText(await app.screen.findByLabelText('Organisation code'), SIGN_IN.orgCode);
  app.fireEvent.changeText(app.screen.getByLabelText('E-mail'), SIGN_IN.email);
  app.fireEvent.changeText(app.screen.getByLabelText('Password'), SIGN_IN.password);
  await press('Sign in');
  await openAudit();
  await press('Action');
});

test('errors buzz and stand by their fields, and a picked date survives a kill', async () => {
  await press('Save');
  await app.screen.findByText('Choose who should do this.');
  await pickDueDate(addDays(new Date(), -2));
  await app.screen.findByText('The due date can’t be in the past.');
  expect(phone.haptics).toEqual(['error', 'error']);

  const due = addDays(new Date(), 3);
  await pickDueDate(due);
  app.fireEvent.changeText(app.screen.getByLabelText('Title'), 'Move the pallets');
  await app.waitFor(() => expect(app.screen.getByTestId('save-state')).toHaveTextContent('Saved'));

  app = await launchApp(loadApp);
  await openAudit();
  await press('Draft action: Move the pallets');
  await button(`Due date: ${formatDay(localDay(due), 'weekday')}`);
  await press('Warehouse lead');
  const save = await button('Save');
  app.fireEvent.press(save);
  app.fireEvent.press(save);
  await formClosed();
  await button('Action · 1');
  await button(`Action: Move the pallets, Medium priority, due ${formatDay(localDay(due), 'short')}`);
});

test('a refused action is corrected from Review, which asks before losing the correction', async () => {
  await press('Warehouse lead');
  await press('Save');
  await formClosed();
  await server.setFault({ fault: 409, path: '/actions', times: 1 });
  await press('Complete');
  await press('Mark ready');
  await press('Sync now');
  await press(/^Correct action:/);
  app.fireEvent.changeText(await app.screen.findByLabelText('Title'), 'Corrected');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await formClosed();
  await app.screen.findByText('E-mail sent');
  expect(await server.emails()).toMatchObject([{ title: 'Corrected' }]);
});
