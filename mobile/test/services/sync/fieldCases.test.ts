import { reopen } from '../../../services/editing/auditCommands';
import { copyToNewReport } from '../../../services/editing/copyReport';
import { ASSIGNED_ID, DAY, fates, fireTemplate, HOUR, MINUTE, signedIn } from '../support';

const faults = { 500: fates.refused(500), 401: fates.refused(401), 409: fates.refused(409), timeout: fates.stalled };
const everyFault = [
  'POST /photos',
  'PUT /audits',
  'PUT /actions',
  'GET /audits',
  'GET /templates',
  'GET /subjects',
  'GET /users',
  'GET /organisation',
].flatMap((line) => Object.keys(faults).map((fault) => [line, fault]));

it.each(everyFault)('leaves answers and files unchanged when %s gets %s', async (line, fault) => {
  const { device, auditor, network } = await signedIn();
  const id = await auditor.readyAudit({ photos: 1, actions: 1 });
  const work = async () => [await auditor.answers(id), [...device.disk.documents], (await auditor.actions(id)).length];
  const before = await work();
  const earlier = network.sent(line).length;
  network.on(line, faults[fault]);
  const syncing = auditor.syncNow().catch(() => undefined);
  await device.wait(30_000);
  await syncing;
  expect(network.sent(line)).toHaveLength(earlier + 1);
  expect(await work()).toEqual(before);
});

it('allows no Reopen and ends as one record when the reply is lost and the app killed', async () => {
  const { server, device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit();
  network.on('PUT /audits', fates.storedThenStalled, 1);
  void workspace.sync.run();
  await device.idle();
  device.kill();
  await device.connect('offline');
  await device.launch();
  await expect(reopen(device.workspace, id)).rejects.toThrow('can’t be reopened');
  await device.connect('unmetered');
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  expect(await server.revisions(id)).toHaveLength(1);
});

it('has one request in flight for a stalled photo through Sync now, a reconnect and the background task', async () => {
  const { device, auditor, network, workspace } = await signedIn();
  await auditor.readyAudit({ photos: 1 });
  const inFlight = [];
  network.on('POST /photos', (...call) => (inFlight.push(network.inFlight.size), fates.stalled(...call)));
  void workspace.sync.run();
  await device.idle();
  void auditor.syncNow();
  void workspace.sync.runUntil(new AbortController().signal);
  await device.idle();
  await device.connect('offline');
  await device.connect('unmetered');
  expect(inFlight).toEqual([1, 1]);
});

it('syncs with no tap after Mark ready offline, leaving Review and reconnecting', async () => {
  const { device, auditor, workspace } = await signedIn();
  await device.connect('offline');
  const leaveReview = workspace.sync.hold(ASSIGNED_ID);
  await auditor.readyAudit({ id: ASSIGNED_ID, photos: 1 });
  leaveReview();
  await device.connect('cellular');
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'synced' });
});

it('holds the audit when photo 7 of 12 fails, and Retry sends only what is missing', async () => {
  const { server, device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit({ photos: 12 });
  const photos = await auditor.photos(id);
  network.on((request) => request.id === photos[6].id, fates.refused(500), 1);
  await workspace.sync.run();
  expect(await auditor.audit(id)).toMatchObject({ status: 'failed', syncError: expect.stringContaining('500') });
  expect(network.sent('PUT')).toEqual([]);
  await workspace.sync.retry(id);
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  expect(network.sent('POST /photos')).toHaveLength(13);
  const stored = new Map((await server.photos()).map((photo) => [photo.id, photo.bytes.toString('hex')]));
  for (const photo of photos)
    expect(stored.get(photo.id)).toBe(device.disk.documents.get(photo.localUri).toString('hex'));
});

it.each([false, true])(
  'retries within 60 minutes once a clock a year ahead is corrected (restart: %s)',
  async (restart) => {
    const { device, auditor, network, workspace } = await signedIn();
    const id = await auditor.readyAudit();
    device.clock.jump(365 * DAY);
    network.on('PUT /audits', fates.refused(500), 1);
    await workspace.sync.run();
    expect(await auditor.audit(id)).toMatchObject({ status: 'failed' });
    device.clock.jump(-365 * DAY);
    if (restart) await device.launch();
    await device.wait(HOUR);
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  },
);

it.each([200, 302, 401, 511])(
  'syncs nothing, and keeps the lists and session, behind a Wi-Fi page with %s',
  async (status) => {
    const { auditor, network, workspace } = await signedIn();
    const id = await auditor.readyAudit();
    network.on('', fates.signInPage(status));
    await expect(auditor.syncNow()).rejects.toThrow("Can't reach server");
    expect(await auditor.audit(id)).toMatchObject({
      status: 'failed',
      syncError: expect.stringContaining("Can't reach"),
    });
    expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ problem: null });
    expect(workspace.sync.state.getState().signInNeeded).toBe(false);
  },
);

it('opens an audit on its retired version, shows the reason, copies the work and syncs the others', async () => {
  const { server, auditor, workspace } = await signedIn();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  await server.update({ templates: [fireTemplate(2)] });
  await server.retire('fire', 1, 'New regulations.');
  await workspace.refresh();
  await auditor.readyAudit({ id: ASSIGNED_ID });
  const other = await auditor.readyAudit();
  await auditor.syncNow();
  const syncError = expect.stringContaining('New regulations.');
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ templateVersion: 1, status: 'failed', syncError });
  expect(await auditor.audit(other)).toMatchObject({ status: 'synced' });
  const { auditId } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(await auditor.answers(auditId)).toEqual({ clear: 'no', why: 'Pallets' });
});

it('shows and sends one user’s unsynced audits to nobody else, and sends both on their return', async () => {
  const { server, device, auditor } = await signedIn();
  await auditor.readyAudit();
  await auditor.readyAudit();
  await device.accounts.signOut();
  await device.signIn('second');
  await auditor.syncNow();
  expect([await auditor.audits(), await server.revisions()]).toEqual([[], []]);
  await device.accounts.signOut();
  await device.signIn();
  expect((await server.revisions()).map((each) => each.authorId)).toEqual(['auditor', 'auditor']);
});

it('resumes the whole queue after a changed password, the prompt and a sign-in', async () => {
  const { server, device, auditor, workspace } = await signedIn();
  await auditor.readyAudit({ photos: 2, actions: 1 });
  const password = 'another long passphrase';
  await server.update({ users: [{ id: 'auditor', email: 'auditor@example.com', displayName: 'Auditor', password }] });
  await auditor.syncNow();
  expect(workspace.sync.state.getState().prompting).toBe(true);
  expect((await auditor.queue()).map((item) => item.attempts)).toEqual([0, 0, 0, 0]);
  await device.signIn('auditor', { password });
  expect(await auditor.queue()).toEqual([]);
  expect(server.emails).toHaveLength(1);
});

it('costs no attempt when a request fails just before the signal is reported lost', async () => {
  const { device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit();
  network.on('PUT /audits', fates.dropped, 1);
  await workspace.sync.run();
  await device.wait(2000);
  await device.connect('offline');
  expect(await auditor.queue()).toMatchObject([{ attempts: 0 }]);
  await device.connect('unmetered');
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
});

it('waits 1, 5, 15 and then 60 minutes, and after 10 attempts for Retry', async () => {
  const { device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit();
  const start = device.clock.now().getTime();
  const minutes = [];
  network.on('PUT', (...call) => (minutes.push((device.clock.now().getTime() - start) / MINUTE), faults[500](...call)));
  await workspace.sync.run();
  await device.wait(10 * HOUR);
  expect(minutes).toEqual([0, 1, 6, 21, 81, 141, 201, 261, 321, 381]);
  network.mend();
  await workspace.sync.retry(id);
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
});
