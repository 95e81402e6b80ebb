import { typeDraft } from '../../../services/editing/actionDrafting';
import { deleteAudit, markReady } from '../../../services/editing/auditCommands';
import { copyToNewReport } from '../../../services/editing/copyReport';
import { listDrafts } from '../../../services/store/actionDrafts';
import { ASSIGNED_ID, fireTemplate, signedIn } from '../support';

/** Version 2, with these questions changed, or removed where the change is null. */
function secondVersion(changes = {}) {
  const template = fireTemplate(2);
  const [section] = template.sections;
  section.questions = section.questions
    .filter(({ id }) => changes[id] !== null)
    .map((question) => ({ ...question, ...changes[question.id] }));
  return template;
}

async function refuse({ server, workspace }, template = secondVersion()) {
  await markReady(workspace, ASSIGNED_ID);
  await server.update({ templates: [template] });
  await server.retire('fire', 1, 'Replaced.');
  await workspace.sync.run();
}

async function started() {
  const site = await signedIn();
  await site.auditor.answer(ASSIGNED_ID, { clear: 'no', why: 'Pallets' });
  return site;
}

it('copies a refused audit to the current version, which syncs and closes the assignment', async () => {
  const site = await started();
  const { server, auditor, workspace } = site;
  await auditor.addPhoto(ASSIGNED_ID);
  await auditor.addAction(ASSIGNED_ID);
  await refuse(site);
  const { auditId, leftBehind } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(leftBehind).toEqual([]);
  await expect(copyToNewReport(workspace, ASSIGNED_ID)).rejects.toThrow('copied already');
  // The copy has files of its own, so it outlives its original.
  await deleteAudit(workspace, ASSIGNED_ID);
  await markReady(workspace, auditId);
  await auditor.syncNow();
  expect(await auditor.audits()).toMatchObject([{ id: auditId, status: 'synced', templateVersion: 2 }]);
  expect(server.emails).toHaveLength(1);
});

it('lists each answer that was removed, is now hidden or no longer fits', async () => {
  const site = await started();
  await site.auditor.answer(ASSIGNED_ID, { lit: 'yes', notes: 'Ask the night shift' });
  const options = [{ value: 'bright', label: 'Bright', score: 5 }];
  const showIf = { questionId: 'clear', equals: 'yes' };
  await refuse(site, secondVersion({ why: { showIf }, lit: { options }, notes: null }));
  const { auditId, leftBehind } = await copyToNewReport(site.workspace, ASSIGNED_ID);
  expect(leftBehind).toEqual([
    'Your answer “Pallets” to “What blocks them?” was left out, because that question is now hidden.',
    'Your answer “Yes” to “Are the signs lit?” was left out, because it doesn’t fit the changed question.',
    'Your answer “Ask the night shift” to “Notes” was left out, because that question was removed.',
  ]);
  expect(await site.auditor.answers(auditId)).toEqual({ clear: 'no' });
  expect(Object.keys(await site.auditor.answers(ASSIGNED_ID))).toHaveLength(4);
});

it('keeps the photo, action and draft of a removed question, unlinked, and the server takes them', async () => {
  const site = await started();
  const { server, device, auditor, workspace } = site;
  const bytes = await auditor.addPhoto(ASSIGNED_ID, 'lit');
  const action = await auditor.addAction(ASSIGNED_ID, { questionId: 'lit' });
  const draft = { fields: { ...action, title: 'Half writ' }, acceptedDueDate: action.dueDate };
  typeDraft(workspace, { ...draft, id: device.newId(), auditId: ASSIGNED_ID });
  await refuse(site, secondVersion({ lit: null }));

  const { auditId, leftBehind } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(leftBehind).toEqual(
    ['Photo 1', 'The action “Move the pallets”', 'A draft action'].map(
      (name) => `${name} was copied without its question, which was removed.`,
    ),
  );
  expect(await workspace.store.read((scope) => listDrafts(scope, auditId))).toMatchObject([
    { fields: { title: 'Half writ', questionId: null }, acceptedDueDate: action.dueDate },
  ]);
  await markReady(workspace, auditId);
  await auditor.syncNow();
  const [{ photos }] = await server.revisions(auditId);
  expect(photos).toMatchObject([{ questionId: null }]);
  expect((await server.photos()).find(({ id }) => id === photos[0].id).bytes).toEqual(bytes);
  expect(await server.actions()).toMatchObject([{ auditId, questionId: null, notifyState: 'sent' }]);
});

it('says so when a photo’s file is missing, and copies the rest', async () => {
  const site = await started();
  const { device, auditor, workspace } = site;
  await auditor.addPhoto(ASSIGNED_ID);
  await auditor.addPhoto(ASSIGNED_ID);
  await refuse(site);
  device.disk.documents.delete((await auditor.photos(ASSIGNED_ID))[1].localUri);
  const { auditId, leftBehind } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(leftBehind).toEqual(['Photo 2 was left out, because its file is missing from this device.']);
  expect(await auditor.photos(auditId)).toHaveLength(1);
});

it('copies offline only once the device has the new version', async () => {
  const site = await started();
  const { device, auditor, workspace } = site;
  await refuse(site);
  await device.connect('offline');
  await expect(copyToNewReport(workspace, ASSIGNED_ID)).rejects.toThrow('needs the current checklist');
  await device.connect('unmetered');
  await workspace.refresh();
  await device.connect('offline');
  const { auditId } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(await auditor.audit(auditId)).toMatchObject({ templateVersion: 2 });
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
