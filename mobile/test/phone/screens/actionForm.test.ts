import { formatDay, formatDayBriefly, localDay } from '@site-audit/core';
import { addDays } from 'date-fns/addDays';

import { template, yesNo } from '../../../../e2e/support/organisation';
import { phone, platform } from '../phone';
import { app, button, expectText, fill, openAudit, press, relaunch, see, startAudit } from './auditor';

let server: Awaited<ReturnType<typeof startAudit>>;

const formClosed = () => app.waitFor(() => expect(app.screen.queryByTestId('action-form')).toBeNull());

async function pickDueDate(date: Date) {
  await press(/^Due date:/);
  if (platform === 'android') return app.act(async () => phone.dateDialog.choose(date));
  app.fireEvent(await app.screen.findByTestId('date-time-picker'), 'valueChange', {}, date);
  await press('Done');
}

beforeEach(async () => {
  server = await startAudit(template([yesNo('a')]));
  await press('Action');
});

test('errors buzz and stand by their fields, and a picked date survives a kill', async () => {
  await press('Save');
  await see('Choose who should do this.');
  await pickDueDate(addDays(new Date(), -2));
  await see('The due date can’t be in the past.');
  expect(phone.haptics).toEqual(['error', 'error']);

  const due = addDays(new Date(), 3);
  await pickDueDate(due);
  await fill('Title', 'Move the pallets');
  await expectText('save-state', 'Saved');

  await relaunch();
  await openAudit();
  await press('Draft action: Move the pallets');
  await button(`Due date: ${formatDay(localDay(due), 'weekday')}`);
  await press('Warehouse lead');
  const save = await button('Save');
  app.fireEvent.press(save);
  app.fireEvent.press(save);
  await formClosed();
  await button('Action · 1');
  const day = formatDayBriefly(localDay(due), localDay(new Date()));
  await button(`Action: Move the pallets, Medium priority, Warehouse lead · due ${day}`);
});

test('a refused action is corrected from Review, and the correction survives a kill and holds up Retry', async () => {
  await press('Warehouse lead');
  await press('Save');
  await formClosed();
  await server.setFault({ fault: 409, path: '/actions', times: 1 });
  await press('Complete');
  await press('Mark ready');
  await press('Sync now');
  await press(/^Correct action:/);
  await fill('Title', 'Corrected');
  await expectText('save-state', 'Saved');

  await relaunch();
  await see('The server refused 1 action');
  await openAudit();
  await see('Unsaved changes');
  await press('Retry');
  await see('Save or discard your changes to “Follow up: Question a” first.');
  await press(/^Correct action:/);
  await press('Save');
  await formClosed();
  await see('E-mail sent');
  expect(await server.emails()).toMatchObject([{ title: 'Corrected' }]);
});
