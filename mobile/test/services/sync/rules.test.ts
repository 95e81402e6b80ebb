import { MailError } from '../../../../server/src/mail/transport';
import { reopen } from '../../../services/editing/auditCommands';
import { deletePhoto } from '../../../services/photos/photoCommands';
import { fates, HOUR, signedIn } from '../support';

it('holds photos for Wi-Fi, sends audits without them, and lets one through when asked', async () => {
  const { device, auditor, workspace } = await signedIn();
  await workspace.settings.change({ wifiOnlyPhotos: true });
  await device.connect('cellular');
  const id = await auditor.readyAudit({ photos: 1 });
  const plain = await auditor.readyAudit();
  await auditor.syncNow();
  expect(await auditor.wait(id)).toEqual({ reason: 'wifi' });
  expect(await auditor.audit(plain)).toMatchObject({ status: 'synced' });
  await workspace.sync.sendOnceOnMobileData(id);
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  expect(workspace.sync.state.getState().mobileDataOnce).toEqual([]);
});

it('keeps an audit on screen until it is left, and sends nothing if Reopen comes first', async () => {
  const { device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit({ photos: 1 });
  const leave = workspace.sync.hold(id);
  await workspace.sync.run();
  leave();
  await reopen(workspace, id);
  await device.idle();
  expect([...network.sent('POST /photos'), ...network.sent('PUT')]).toEqual([]);
});

it('uploads again a photo that the server lacks', async () => {
  const { server, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit({ photos: 2 });
  network.on('POST /photos', async () => Response.json({ remoteKey: 'lost' }), 1);
  await workspace.sync.run();
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  expect(await server.photos()).toHaveLength(2);
});

it('sends a refused action once it is corrected, and re-reads its failed e-mail', async () => {
  const { server, device, auditor, workspace } = await signedIn();
  const id = await auditor.newReport();
  const action = await auditor.addAction(id, { assigneeId: 'nobody' });
  await auditor.readyAudit({ id });
  await workspace.sync.run();
  expect(await auditor.actions(id)).toMatchObject([{ refused: true }]);
  server.mailFault = new MailError('The mail server is down.');
  await auditor.addAction(id, { ...action, assigneeId: 'lead' });
  await device.idle();
  expect(await auditor.actions(id)).toMatchObject([{ notifyState: 'failed', queued: false }]);
  server.mailFault = null;
  server.time += 120_000;
  await server.app.outbox.deliverDue();
  await workspace.sync.run();
  expect(await auditor.actions(id)).toMatchObject([{ notifyState: 'sent' }]);
});

it('says that a full disk has stopped a send, backs off, and carries on by itself once there is room', async () => {
  const { server, device, auditor, network, workspace } = await signedIn();
  const id = await auditor.readyAudit({ photos: 1, actions: 1 });
  network.on('PUT /actions', (deliver) => ((device.disk.full = true), deliver()), 1);
  await workspace.sync.run();
  await device.wait(HOUR);
  expect(network.sent('PUT /actions')).toHaveLength(4);
  expect(await auditor.wait(id)).toEqual({ reason: 'storage' });
  device.disk.full = false;
  await device.wait(HOUR);
  expect(await auditor.queue()).toEqual([]);
  expect([(await server.revisions(id)).length, server.emails.length]).toEqual([1, 1]);
});

it('stops at a photo whose file is missing, and sends the rest once that photo is deleted', async () => {
  const { server, device, auditor, workspace } = await signedIn();
  const id = await auditor.readyAudit({ photos: 2 });
  const [lost, kept] = await auditor.photos(id);
  device.disk.documents.delete(lost.localUri);
  await workspace.sync.run();
  expect(await auditor.audit(id)).toMatchObject({ syncError: expect.stringContaining('Delete that photo') });
  const leaveReview = workspace.sync.hold(id);
  await deletePhoto(workspace, lost);
  leaveReview();
  await device.idle();
  expect(await server.revisions(id)).toMatchObject([{ photos: [{ id: kept.id }] }]);
});

it('says which photo the server refused', async () => {
  const { device, auditor, workspace } = await signedIn();
  const id = await auditor.newReport();
  for (const questionId of ['clear', 'lit', 'lit']) await auditor.addPhoto(id, questionId);
  await auditor.readyAudit({ id });
  const { localUri } = (await auditor.photos(id))[2];
  device.disk.documents.set(localUri, device.disk.documents.get(localUri).subarray(0, 100));
  await workspace.sync.run();
  expect((await auditor.audit(id)).syncError).toMatch(/^The server refused photo 2 of “Are the signs lit\?”\. .*JPEG/);
});

it('stops uploading when Wi-Fi gives way to mobile data, and resumes on Wi-Fi at no cost', async () => {
  const { device, auditor, network, workspace } = await signedIn();
  await workspace.settings.change({ wifiOnlyPhotos: true });
  const id = await auditor.readyAudit({ photos: 5 });
  network.on('POST /photos', fates.stalled, 3);
  void workspace.sync.run();
  await device.idle();
  await device.connect('cellular');
  await device.wait(2 * HOUR);
  expect([network.inFlight.size, network.sent('POST /photos').length]).toEqual([0, 3]);
  expect(await auditor.wait(id)).toEqual({ reason: 'wifi' });
  expect((await auditor.queue()).filter((item) => item.attempts > 0)).toEqual([]);
  await device.connect('unmetered');
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
});

describe('when the system ends the background task', () => {
  async function sendingInBackground() {
    const site = await signedIn();
    const { device, auditor, network, workspace } = site;
    device.inFront.set(false);
    const id = await auditor.readyAudit({ photos: 2 });
    network.on('POST /photos', fates.stalled, 1);
    const time = new AbortController();
    const task = workspace.sync.runUntil(time.signal);
    await device.idle();
    return { ...site, id, task, expire: () => time.abort() };
  }

  it('lets go at once, at no cost, and the next run sends only what is missing', async () => {
    const { device, auditor, network, id, task, expire } = await sendingInBackground();
    expire();
    await task;
    expect(network.inFlight.size).toBe(0);
    expect(await auditor.audit(id)).toMatchObject({ status: 'failed', syncError: 'Sending was interrupted.' });
    expect(await auditor.queue()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
    device.inFront.set(true);
    await device.idle();
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
    expect(network.sent('POST /photos')).toHaveLength(3);
  });

  it('goes on sending if the app has come to the front meanwhile', async () => {
    const { device, auditor, network, id, expire } = await sendingInBackground();
    device.inFront.set(true);
    expire();
    await device.idle();
    expect([network.inFlight.size, (await auditor.audit(id)).status]).toEqual([1, 'syncing']);
  });

  it('takes no audit if the time is up before it starts', async () => {
    const { device, auditor, workspace } = await signedIn();
    device.inFront.set(false);
    const id = await auditor.readyAudit();
    await workspace.sync.runUntil(AbortSignal.abort());
    expect(await auditor.audit(id)).toMatchObject({ status: 'ready' });
  });
});
