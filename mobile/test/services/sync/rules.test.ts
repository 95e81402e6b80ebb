import { MailError } from '../../../../server/src/mail/transport';
import { deleteAudit, reopen } from '../../../services/editing/auditCommands';
import { copyToNewReport } from '../../../services/editing/copyReport';
import { ASSIGNED_ID, DAY, fates, fireTemplate, signedIn } from '../support';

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

it('copies all or nothing, and queues the original again when its copy is deleted', async () => {
  const { server, device, auditor, workspace } = await signedIn();
  await auditor.readyAudit({ id: ASSIGNED_ID, photos: 1, actions: 1 });
  await server.retire('fire', 1, 'Withdrawn.');
  await workspace.sync.run();
  await expect(copyToNewReport(workspace, ASSIGNED_ID)).rejects.toThrow('no current version');
  await server.update({ templates: [fireTemplate(2)] });
  await workspace.refresh();
  device.disk.full = true;
  await expect(copyToNewReport(workspace, ASSIGNED_ID)).rejects.toThrow('storage');
  device.disk.full = false;
  expect(await auditor.audits()).toHaveLength(1);
  const { auditId } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(await auditor.queue(ASSIGNED_ID)).toEqual([]);
  await deleteAudit(workspace, auditId);
  expect(await auditor.wait(ASSIGNED_ID)).toEqual({ reason: 'needsRetry' });
  expect(await auditor.queue()).toHaveLength(2);
});
