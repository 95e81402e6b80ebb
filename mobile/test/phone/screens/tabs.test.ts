import appConfig from '../../../app.json';
import { auditId, SIGN_IN, template, yesNo } from '../../../../e2e/support/organisation';
import { phone, platform } from '../phone';
import { addPhoto, app, expectText, fill, install, press, relaunch, see, signIn, startAudit } from './auditor';

const WALK = template([yesNo('a')]);
const AUDIT = `audit-${auditId()}`;

const openTab = (name: string) => press(name, 'tab');
const goBack = () => (platform === 'android' ? app.pressBack() : press('Back'));
const wifiOnly = () => app.screen.findByRole('switch', { name: 'Wi-Fi-only photo upload' });

async function markReadyAndLeave() {
  await press('Complete');
  await press('Mark ready');
  await app.screen.findByRole('button', { name: 'Reopen' });
  await goBack();
}

test('Audits searches, refreshes on a pull, starts a report and deletes it after asking', async () => {
  const server = await install(WALK);
  await signIn();
  await see('Not started · 1');
  await fill('Search audits', 'south');
  await see('No matches');
  await press('Clear search');

  await server.setFault({ fault: 500, path: '/audits', times: 1 });
  const { RefreshControl } = jest.requireActual('react-native');
  app.fireEvent(app.screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await see(/The refresh didn’t finish/);

  await press('New report');
  await press(/Fire safety walk/, 'radio');
  await press(/North warehouse/, 'radio');
  await press('Yes', 'radio');
  await expectText('save-state', 'Saved');
  await goBack();
  await see('In progress · 1');

  const deleteReport = 'Delete audit of North warehouse, Fire safety walk, In progress';
  await press(deleteReport);
  await see('Delete the audit of North warehouse?');
  await (platform === 'android' ? app.pressBack() : press('Cancel'));
  await press(deleteReport);
  await press('Delete');
  await app.waitFor(() => expect(app.screen.queryByText('In progress · 1')).not.toBeOnTheScreen());
  expect(app.screen.getByTestId(AUDIT)).toBeOnTheScreen();
});

test('Sync counts what waits, shows why a send failed, and asks for the password when the session ends', async () => {
  const server = await startAudit(WALK);
  await addPhoto('a');
  phone.connect('none');
  await markReadyAndLeave();
  await openTab('Sync');
  await expectText('pending-count', '2 pending items');

  await server.setFault({ fault: 500, path: '/photos' });
  phone.connect('wifi');
  await see(/The server had a problem \(500\)/);
  await server.setFault({ fault: 401, path: '/photos', times: 1 });
  await press('Retry');
  await see('Sign in again to sync');
  await fill('Password', SIGN_IN.password);
  await press('Sign in');
  await expectText('pending-count', 'No pending items');
  await see(/^Last sync today/);
});

test('Settings holds photos for Wi-Fi across a restart, and signing out warns of them and keeps them', async () => {
  await startAudit(WALK);
  await addPhoto('a');
  await goBack();
  await openTab('Settings');
  await see(SIGN_IN.email);
  await see(appConfig.expo.version);
  await see(/KB · 8\.0 GB free$/);
  await app.user.press(await wifiOnly());
  await app.waitFor(async () => expect(await wifiOnly()).toBeChecked());

  phone.connect('cellular');
  await relaunch();
  await app.user.press(await app.screen.findByTestId(AUDIT));
  await markReadyAndLeave();
  await expectText(AUDIT, /Waiting for Wi-Fi/);
  await openTab('Settings');
  await press('Sign out');
  await see(/You have 1 unsynced audit\./);
  await press('Sign out anyway');
  await app.screen.findByLabelText('Organisation code');
  expect(phone.keychain.items.size).toBe(0);
  expect(phone.network.requests.filter(({ url }) => url.endsWith('/photos'))).toEqual([]);

  phone.connect('wifi');
  await signIn();
  await expectText(AUDIT, /Synced/);
});
