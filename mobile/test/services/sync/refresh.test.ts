import { deleteAudit } from '@/services/editing/auditCommands';

import { ASSIGNED_ID, fireTemplate, organisationFile, signedIn, TestAuditor, TestDevice } from '../support';

const assignment = (changes: object) => ({ audits: [{ ...organisationFile().audits[0], ...changes }] });
const NEWER = { templates: [fireTemplate(2)], ...assignment({ templateVersion: 2, dueDate: '2027-03-01' }) };

test('a refresh with nothing new downloads no list', async () => {
  const { workspace, network } = await signedIn();
  const statuses: number[] = [];
  network.on('GET', async (deliver) => {
    const reply = await deliver();
    statuses.push(reply.status);
    return reply;
  });
  await workspace.refresh();
  expect(statuses).toEqual([304, 304, 304, 304, 304]);
});

test('an untouched assignment follows the server, but not while it is open', async () => {
  const { server, workspace, auditor } = await signedIn();
  const lease = workspace.openAudits.lease(ASSIGNED_ID);
  await lease.opened;
  await server.update(NEWER);
  await workspace.refresh();
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ templateVersion: 1, dueDate: '2027-02-01' });
  lease.release();
  await workspace.refresh();
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ templateVersion: 2, dueDate: '2027-03-01' });
  await server.update(assignment({ assignedTo: 'second' }));
  await workspace.refresh();
  expect(await auditor.audits()).toEqual([]);
});

test('a started audit keeps its version, is labelled once reassigned, and is outranked by the assignee', async () => {
  const { server, workspace, auditor } = await signedIn();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  await server.update({ ...NEWER, ...assignment({ templateVersion: 2, assignedTo: 'second' }) });
  await workspace.refresh();
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ templateVersion: 1, origin: 'withdrawn', problem: null });

  const other = new TestDevice(server, 2);
  await other.signIn('second');
  const assignee = new TestAuditor(other);
  await assignee.readyAudit({ id: ASSIGNED_ID });
  await assignee.syncNow();
  await auditor.readyAudit({ id: ASSIGNED_ID });
  await auditor.syncNow();
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'synced', outranked: true });
  expect(await server.revisions(ASSIGNED_ID)).toHaveLength(2);
});

test('a deleted assignment comes back empty', async () => {
  const { workspace, auditor } = await signedIn();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  await deleteAudit(workspace, ASSIGNED_ID);
  await workspace.refresh();
  expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'not_started' });
  expect(await auditor.answers(ASSIGNED_ID)).toEqual({});
});

test('a checklist with an unknown question type stops only its own audits', async () => {
  const { server, workspace, network, auditor } = await signedIn();
  const other = await auditor.newReport();
  await server.update(NEWER);
  network.on('GET /templates', async (deliver) => {
    const text = await (await deliver()).text();
    return new Response(text.replaceAll('"textarea"', '"signature"'));
  });
  await workspace.refresh();
  expect((await auditor.audit(ASSIGNED_ID)).problem).toMatch(
    /can’t use its checklist.*type “signature”. Update the app/,
  );
  expect(await auditor.answer(other, { clear: 'yes' })).toBe(true);
});

test('the same ids in another organisation are another account', async () => {
  const { server, device, auditor } = await signedIn();
  await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
  await server.update(organisationFile('OTHER'));
  await device.signIn('auditor', { orgCode: 'OTHER' });
  expect(await auditor.answers(ASSIGNED_ID)).toEqual({});
  expect(await auditor.queue()).toEqual([]);
  await device.signIn();
  expect(await auditor.answers(ASSIGNED_ID)).toEqual({ clear: 'yes' });
});
