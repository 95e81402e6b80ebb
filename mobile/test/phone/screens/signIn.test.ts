import { SIGN_IN, template, yesNo } from '../../../../e2e/support/organisation';
import { phone } from '../phone';
import { app, button, fill, install, openAudit, press, relaunch, see, signIn } from './auditor';

const WALK = template([yesNo('a')]);

test('each failure to sign in says why and keeps what was typed, and a session then opens offline', async () => {
  await install(WALK);
  await press('Sign in');
  await app.waitFor(() => expect(app.screen.getAllByRole('alert')).toHaveLength(3));
  await signIn({ ...SIGN_IN, password: 'not the passphrase' });
  await see('The organisation code, e-mail or password is wrong.');
  expect(app.screen.getByLabelText('E-mail')).toHaveDisplayValue(SIGN_IN.email);

  phone.connect('none');
  await fill('Password', SIGN_IN.password);
  await press('Sign in');
  await see(/Can't reach server/);
  expect(phone.haptics).toEqual(['error', 'error', 'error']);

  phone.connect('wifi');
  app.fireEvent(app.screen.getByLabelText('Password'), 'submitEditing');
  await see('North warehouse');
  const [{ value: secret }] = phone.keychain.items.values();
  expect([...phone.preferences.values()].join()).not.toContain(JSON.parse(secret).value);

  phone.connect('none');
  await relaunch();
  await see(/^Offline\./);
  await openAudit();
  expect(await button('Complete')).toBeOnTheScreen();
});

test('an app that can’t start says why, and starts once the cause is gone', async () => {
  phone.disk.full = true;
  await install(WALK);
  await see('Site Audit can’t start');
  await see(/Free some space/);
  phone.disk.full = false;
  await press('Try again');
  expect(await app.screen.findByLabelText('Organisation code')).toBeOnTheScreen();
});
