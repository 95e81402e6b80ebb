import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { auditId, organisationWith, question, SIGN_IN, template, yesNo } from '../../../../e2e/support/organisation';
import { launchApp, startServer } from '../launch';
import { phone } from '../phone';

const CHECKLIST = template([
  yesNo('clear', { mandatory: true }),
  question('why', 'text', { showIf: { questionId: 'clear', equals: 'No' } }),
  question('load', 'number'),
]);

let app: Awaited<ReturnType<typeof launchApp>>;

function loadApp() {
  jest.requireActual('@/index');
  return jest.requireActual('@/app/App').App;
}

const press = async (role: string, name: string) => app.user.press(await app.screen.findByRole(role, { name }));
const field = (id: string) => app.screen.findByLabelText(`Question ${id}`);
const openAudit = async () => app.user.press(await app.screen.findByTestId(`audit-${auditId()}`));
const expectText = (testId: string, text: string) =>
  app.waitFor(() => expect(app.screen.getByTestId(testId)).toHaveTextContent(text));

beforeEach(async () => {
  const file = path.join(phone.root, 'organisation.json');
  writeFileSync(file, JSON.stringify(organisationWith(CHECKLIST)));
  await startServer(file);
  app = await launchApp(loadApp);
  const signIn = { 'Organisation code': SIGN_IN.orgCode, 'E-mail': SIGN_IN.email, Password: SIGN_IN.password };
  for (const [label, text] of Object.entries(signIn))
    app.fireEvent.changeText(await app.screen.findByLabelText(label), text);
  await press('button', 'Sign in');
  await openAudit();
});

test('Complete points out what is missing, Undo restores what was cleared, and a kill loses nothing', async () => {
  await press('button', 'Complete');
  await app.screen.findByText('This question needs an answer.');
  expect(phone.haptics.join()).toMatch(/error/i);

  await press('radio', 'No');
  await app.user.type(await field('why'), 'Pallets');
  await press('radio', 'Yes');
  await expectText('score', '5/5 (100%)');
  await app.screen.findByText('1 hidden answer cleared.');
  await press('button', 'Undo');
  await expectText('score', '0/5 (0%)');
  await app.user.type(await field('why'), ' stacked', { skipBlur: true });
  await expectText('save-state', 'Saved');

  app = await launchApp(loadApp);
  await openAudit();
  expect(await field('why')).toHaveDisplayValue('Pallets stacked');
});

test('a number can be negative, a refused one says why, and a full disk shows until there is room', async () => {
  await app.user.type(await field('load'), '-', { skipBlur: true });
  expect(app.screen.queryByText(/Enter a number/)).toBeNull();
  await app.user.type(await field('load'), '1.2,3', { skipBlur: true });
  await app.screen.findByText(/Enter a number/);

  phone.disk.full = true;
  app.fireEvent.changeText(await field('load'), '18');
  await press('button', 'Change sign');
  await expectText('save-state', 'Not saved');
  await app.screen.findByText(/free some space/);
  expect(await field('load')).toHaveDisplayValue('-18');
  phone.disk.full = false;
  await expectText('save-state', 'Saved');
});
