import { copyToNewReport } from '../../../services/editing/copyReport';
import { ASSIGNED_ID, fireTemplate, signedIn } from '../support';

it('copies a refused audit to the current version, which then syncs', async () => {
  const { server, auditor, workspace } = await signedIn();
  await auditor.readyAudit({ id: ASSIGNED_ID, photos: 2, actions: 1 });
  await server.update({ templates: [fireTemplate(2)] });
  await server.retire('fire', 1, 'Replaced.');
  await workspace.sync.run();
  const { auditId, leftBehind } = await copyToNewReport(workspace, ASSIGNED_ID);
  expect(leftBehind).toEqual([]);
  await auditor.readyAudit({ id: auditId });
  await auditor.syncNow();
  expect(await auditor.audit(auditId)).toMatchObject({ status: 'synced', templateVersion: 2 });
  expect(server.emails).toHaveLength(1);
});
