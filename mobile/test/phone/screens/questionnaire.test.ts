import { options, question, template, yesNo } from '../../../../e2e/support/organisation';
import { phone } from '../phone';
import { app, expectText, openAudit, press, relaunch, see, startAudit } from './auditor';

const CHECKLIST = template([
  yesNo('clear', { mandatory: true }),
  question('why', 'text', { showIf: { questionId: 'clear', equals: 'No' } }),
  question('load', 'number'),
  question('weather', 'dropdown', { options: options({ Dry: 0, Showers: 0 }) }),
]);

const field = (id: string) => app.screen.findByLabelText(`Question ${id}`);

beforeEach(() => startAudit(CHECKLIST));

test('Complete points out what is missing, Undo restores what was cleared, and a kill loses nothing', async () => {
  await press('Complete');
  await see('This question needs an answer.');
  expect(phone.haptics.join()).toMatch(/error/i);

  await press('No', 'radio');
  await app.user.type(await field('why'), 'Pallets');
  await press('Yes', 'radio');
  await expectText('score', '5/5 (100%)');
  await see('1 hidden answer cleared.');
  await press('Undo');
  await expectText('score', '0/5 (0%)');
  await app.user.type(await field('why'), ' stacked', { skipBlur: true });
  await expectText('save-state', 'Saved');

  await relaunch();
  await openAudit();
  expect(await field('why')).toHaveDisplayValue('Pallets stacked');
});

test('a drop-down closes on the choice and shows it', async () => {
  await press(/^Question weather/);
  await press('Showers', 'radio');
  await app.screen.findByRole('button', { name: 'Question weather: Showers' });
  expect(app.screen.queryByRole('radio', { name: 'Dry' })).toBeNull();
});

test('a number can be negative, a refused one says why, and a full disk shows until there is room', async () => {
  await app.user.type(await field('load'), '-', { skipBlur: true });
  expect(app.screen.queryByText(/Enter a number/)).toBeNull();
  await app.user.type(await field('load'), '1.2,3', { skipBlur: true });
  await see(/Enter a number/);

  phone.disk.full = true;
  app.fireEvent.changeText(await field('load'), '18');
  await press('Change sign');
  await expectText('save-state', 'Not saved');
  await see(/free some space/);
  expect(await field('load')).toHaveDisplayValue('-18');
  phone.disk.full = false;
  await expectText('save-state', 'Saved');
});
