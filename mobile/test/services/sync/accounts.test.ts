import { ASSIGNED_ID, DAY, fates, HOUR, signedIn } from '../support';

it('renews a token once, even on a clock that is far ahead', async () => {
  const { device, auditor, network } = await signedIn();
  await auditor.readyAudit({ photos: 4 });
  device.clock.jump(DAY);
  await auditor.syncNow();
  expect(await auditor.queue()).toEqual([]);
  expect(network.sent('POST /auth/refresh')).toHaveLength(1);
});

it('signs out without waiting for a stalled renewal', async () => {
  const { device, auditor, network, workspace } = await signedIn();
  await auditor.readyAudit();
  device.clock.jump(DAY);
  network.on('POST /auth/refresh', fates.stalled);
  void workspace.sync.run();
  await device.idle();
  await device.accounts.signOut();
  expect([device.accounts.state.getState().session, device.keychain.values.size]).toEqual([null, 0]);
});

it('signs nobody out when the keychain fails, and syncs once it answers', async () => {
  const { device, auditor } = await signedIn();
  const id = await auditor.readyAudit();
  device.keychain.broken = true;
  await device.launch();
  await device.idle();
  device.keychain.broken = false;
  await auditor.syncNow();
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
});

it('keeps the same user on another server apart, and shows that server no token or work of the first', async () => {
  const { server, device, auditor, network } = await signedIn();
  await auditor.readyAudit({ id: ASSIGNED_ID, photos: 1 });
  await device.workspace.settings.change({ wifiOnlyPhotos: true });
  const first = device.apiUrl;
  network.requests.length = 0;

  device.apiUrl = 'https://other.example.com';
  expect((await device.launch()).state.getState().session).toBeNull();
  await device.idle();
  expect([network.requests, device.keychain.values.size]).toEqual([[], 0]);
  await device.signIn();
  await auditor.syncNow();
  expect(await auditor.audits()).toMatchObject([{ id: ASSIGNED_ID, status: 'not_started' }]);
  expect(device.workspace.settings.state.getState().wifiOnlyPhotos).toBe(false);
  expect([...network.sent('POST /photos'), ...network.sent('PUT')]).toEqual([]);

  device.apiUrl = first;
  await device.launch();
  await device.signIn();
  expect(await server.revisions(ASSIGNED_ID)).toMatchObject([{ photos: [expect.anything()] }]);
});

it('stops a send at sign-out, at no cost, and finishes it for its owner alone', async () => {
  const { server, device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit({ photos: 1, actions: 1 });
  network.on('PUT /audits', fates.stalled, 1);
  void workspace.sync.run();
  await device.idle();
  await device.accounts.signOut();
  await device.signIn('second');
  await device.wait(2 * HOUR);
  expect([network.inFlight.size, await server.revisions()]).toEqual([0, []]);
  await device.connect('offline');
  await device.connect('unmetered');
  expect(network.sent('PUT')).toHaveLength(1);
  await device.signIn();
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  expect([network.sent('POST /photos').length, server.emails.length]).toEqual([1, 1]);
});

it('stays signed in or is wholly signed out, with the work kept, wherever a kill falls in a sign-out', async () => {
  const { device, auditor } = await signedIn();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  const outcomes = new Set();
  for (let calls = 0; calls < 5; calls++) {
    device.killAfter(calls);
    void device.accounts.signOut();
    await device.idle();
    const isSignedIn = (await device.launch()).state.getState().session !== null;
    outcomes.add(isSignedIn);
    expect(device.keychain.values.size).toBe(isSignedIn ? 2 : 0);
    await device.signIn();
    expect(await auditor.answers(ASSIGNED_ID)).toEqual({ clear: 'yes' });
  }
  expect(outcomes).toEqual(new Set([true, false]));
});

it('asks for a sign-in only when there is something to send, and not again once dismissed', async () => {
  const { device, auditor } = await signedIn();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  await device.wait(61 * DAY);
  await device.launch();
  await device.idle();
  const { sync } = device.workspace;
  expect(sync.state.getState().prompting).toBe(false);
  await auditor.readyAudit({ id: ASSIGNED_ID });
  await sync.run();
  expect(sync.state.getState().prompting).toBe(true);
  sync.dismissPrompt();
  await device.connect('cellular');
  await device.wait(2 * HOUR);
  expect(sync.state.getState().prompting).toBe(false);
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'ready' });
  await auditor.syncNow();
  expect(sync.state.getState().prompting).toBe(true);
});
