// Each state in which the questions can't be shown says why, and leads somewhere.
import { auditId, question, template } from '../../../../e2e/support/organisation';
import { phone } from '../phone';
import { app, button, currentWorkspace, expectText, fill, openAudit, press, see, startAudit } from './auditor';

const NOTES = template([question('note', 'text')]);

const commands = () => jest.requireActual('@/services/editing/auditCommands');

async function writeNote() {
  await startAudit(NOTES);
  await fill('Question note', 'Guard missing');
}

afterEach(() => jest.restoreAllMocks());

test('an audit that is locked under the questionnaire leads to its Review, and a deleted one to the list', async () => {
  await writeNote();
  const workspace = await currentWorkspace();
  phone.connect('none');
  await commands().markReady(workspace, auditId());
  await see('This report is locked');
  await press('Review');
  await see('Guard missing');

  await press('Reopen');
  await button('Complete');
  await commands().deleteAudit(workspace, auditId());
  await see('This audit is no longer on this device.');
  await press('Back to Audits');
  expect(await button('New report')).toBeOnTheScreen();
});

test('a checklist from a newer server says which part this version can’t read', async () => {
  const send = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const reply = await send(url, init);
    const newer = async () => JSON.parse((await reply.text()).replace('"type":"text"', '"type":"signature"'));
    return url.endsWith('/templates') ? Object.assign(reply, { json: newer }) : reply;
  });
  await startAudit(NOTES);
  await see('This audit can’t be opened');
  await see(/a question of the type “signature”/);
  await press('Back to Audits');
  expect(await button('New report')).toBeOnTheScreen();
});

test('an unexpected error shows a way back, and keeps even what was not saved yet', async () => {
  await writeNote();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.disk.full = true;
  await fill('Question note', 'Guard missing on the left');
  await expectText('save-state', 'Not saved');

  const { openAudits } = await currentWorkspace();
  jest.spyOn(openAudits, 'lease').mockImplementationOnce(() => {
    throw new TypeError('Unexpected');
  });
  await press('Complete');
  await see('Something went wrong');
  await press('Back to Audits');
  await openAudit();
  expect(await app.screen.findByLabelText('Question note')).toHaveDisplayValue('Guard missing on the left');
  phone.disk.full = false;
  await expectText('save-state', 'Saved');
});
