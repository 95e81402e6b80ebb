import { markReady, reopen } from '../../../services/editing/auditCommands';
import { readAccountTimes } from '../../../services/store/accounts';
import { fates, HOUR, MINUTE, signedIn } from '../support';

describe('an audit whose Review is on screen', () => {
  it('goes after the sign-in that its Sync now asked for, with no second tap', async () => {
    const { server, device, auditor, workspace } = await signedIn();
    const id = await auditor.readyAudit();
    workspace.sync.hold(id);
    await device.connect('offline');
    await device.wait(61 * 24 * HOUR);
    await device.connect('unmetered');
    await workspace.sync.retry(id);
    expect(await auditor.audit(id)).toMatchObject({ status: 'ready' });
    expect(await auditor.wait(id)).toEqual({ reason: 'signIn' });
    await device.signIn();
    expect(await server.revisions(id)).toHaveLength(1);
  });

  it('resumes after a lost signal once the auditor has tapped Sync now there', async () => {
    const { device, auditor, network, workspace } = await signedIn();
    const id = await auditor.readyAudit({ photos: 1 });
    workspace.sync.hold(id);
    network.on('POST /photos', fates.stalled, 1);
    void workspace.sync.retry(id);
    await device.idle();
    await device.connect('offline');
    await device.connect('cellular');
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  });

  it('is held again at the front after the background task tried it and failed', async () => {
    const { device, auditor, network, workspace } = await signedIn();
    const id = await auditor.readyAudit();
    const leave = workspace.sync.hold(id);
    device.inFront.set(false);
    network.on('PUT /audits', fates.refused(500), 1);
    await workspace.sync.runUntil(new AbortController().signal);
    device.inFront.set(true);
    await device.wait(HOUR);
    expect(await auditor.wait(id)).toEqual({ reason: 'onScreen' });
    leave();
    await device.idle();
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  });

  it('isn’t sent by a Sync now that was tapped before it was reopened', async () => {
    const { device, auditor, network, workspace } = await signedIn();
    const id = await auditor.readyAudit();
    const slow = await auditor.readyAudit();
    network.on(`PUT /audits/${slow}`, fates.stalled, 1);
    void auditor.syncNow();
    await device.idle();
    await reopen(workspace, id);
    workspace.sync.hold(id);
    await markReady(workspace, id);
    await device.wait(MINUTE);
    expect(await auditor.audit(id)).toMatchObject({ status: 'ready' });
  });
});

describe('Sync now', () => {
  async function waitingAnHour() {
    const site = await signedIn();
    const id = await site.auditor.readyAudit();
    site.network.on('PUT /audits', fates.refused(500), 4);
    await site.workspace.sync.run();
    await site.device.wait(22 * MINUTE);
    expect(await site.auditor.queue()).toMatchObject([{ attempts: 4 }]);
    return { ...site, id };
  }

  it('still skips the wait when the signal drops during it', async () => {
    const { device, auditor, network, id } = await waitingAnHour();
    network.on('PUT /audits', fates.stalled, 1);
    void auditor.syncNow();
    await device.idle();
    await device.connect('offline');
    await device.connect('cellular');
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  });

  it('still skips the wait when it leads to a sign-in', async () => {
    const { device, auditor, network, id } = await waitingAnHour();
    network.on('PUT /audits', fates.refused(401), 1);
    await auditor.syncNow();
    await device.signIn();
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  });

  it('tapped offline sends as soon as the connection returns', async () => {
    const { device, auditor, id } = await waitingAnHour();
    await device.connect('offline');
    await auditor.syncNow();
    await device.connect('unmetered');
    expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  });

  it('costs no further attempt when tapped again while the request is out', async () => {
    const { device, auditor, network } = await signedIn();
    await auditor.readyAudit();
    network.on('PUT /audits', fates.stalled);
    void auditor.syncNow();
    await device.idle();
    void auditor.syncNow();
    await device.wait(50_000);
    expect(await auditor.queue()).toMatchObject([{ attempts: 1 }]);
  });

  it('counts as the last sync only if something arrived or nothing was ready', async () => {
    const { device, auditor, network, workspace } = await signedIn();
    const lastSyncAt = async () => (await workspace.store.read(readAccountTimes)).lastSyncAt;
    await auditor.syncNow();
    const first = device.clock.now().toISOString();
    await device.wait(HOUR);
    await auditor.readyAudit();
    network.on('PUT /audits', fates.refused(500), 1);
    await auditor.syncNow();
    expect(await lastSyncAt()).toBe(first);
    await auditor.syncNow();
    expect(await lastSyncAt()).toBe(device.clock.now().toISOString());
  });

  it('leaves a refused audit for Retry', async () => {
    const { auditor, network, workspace } = await signedIn();
    await auditor.readyAudit();
    network.on('PUT /audits', fates.refused(409), 1);
    await workspace.sync.run();
    await auditor.syncNow();
    expect(network.sent('PUT /audits')).toHaveLength(1);
  });
});
