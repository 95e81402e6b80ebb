import { codePointLength } from '@site-audit/core';

import { deleteAction } from '../../../services/editing/actionCommands';
import { suggestTitle } from '../../../services/editing/actionDefaults';
import { discardDraft } from '../../../services/editing/actionDrafting';
import { readAssignees } from '../../../services/editing/assignees';
import { markReady, reopen } from '../../../services/editing/auditCommands';
import { openAction } from '../../../services/editing/openAction';
import { listUnfinishedActions } from '../../../services/editing/unfinishedActions';
import { listDrafts } from '../../../services/store/actionDrafts';
import { ASSIGNED_ID as auditId, DAY, fates, organisationFile, signedIn } from '../support';

const PAST = { dueDate: 'The due date can’t be in the past.' };

async function setUp() {
  const parts = await signedIn();
  const { device } = parts;
  const assignees = () => device.workspace.store.read((scope) => readAssignees(scope, 'auditor'));
  async function open(request: object = { questionId: 'clear' }) {
    const opened = await openAction(device.workspace, { auditId, ...request });
    const { editor } = opened;
    const { users } = await assignees();
    return {
      ...opened,
      async change(fields) {
        editor.change({ ...editor.current(), ...fields });
        await device.idle();
      },
      save: () => editor.save(users),
      errors: () =>
        editor
          .schema(users)
          .validate(editor.current(), { abortEarly: false })
          .then(
            () => ({}),
            ({ inner }) => Object.fromEntries(inner.map(({ path, message }) => [path, message])),
          ),
    };
  }
  const drafts = () => device.workspace.store.read((scope) => listDrafts(scope, auditId));
  return { ...parts, open, drafts, assignees };
}

describe('a new action', () => {
  it('needs only an assignee, and two saves make one action', async () => {
    const { open, auditor, drafts } = await setUp();
    await auditor.answer(auditId, { clear: 'no' });
    const form = await open();
    expect(form.questions[0]).toMatchObject({ label: 'Are the exits clear?', answer: 'No' });
    expect(await form.errors()).toEqual({ assigneeId: 'Choose who should do this.' });
    await form.change({ assigneeId: 'lead' });
    await Promise.all([form.save(), form.save()]);
    await form.change({ title: 'Typed as the form closed' });
    expect(await auditor.actions(auditId)).toMatchObject([
      { title: 'Follow up: Are the exits clear?', priority: 'medium', assigneeName: 'Warehouse lead', queued: true },
    ]);
    expect(await drafts()).toEqual([]);
  });

  it('leaves nothing when it is only opened', async () => {
    const { open, auditor, drafts } = await setUp();
    await (await open()).change({ priority: 'medium' });
    expect(await drafts()).toEqual([]);
    expect(await auditor.audit(auditId)).toMatchObject({ status: 'not_started' });
  });

  it('cuts a long question to a title that fits', () => {
    const title = suggestTitle({ label: `Line\none ${'🧯'.repeat(200)}` });
    expect(title).toMatch(/^Follow up: Line one 🧯+…$/u);
    expect(codePointLength(title)).toBe(120);
  });
});

describe('a draft', () => {
  it('starts the audit, is not queued, and is taken up on its own question after a kill', async () => {
    const { open, device, auditor, drafts } = await setUp();
    const first = await open();
    await first.change({ description: 'Four pall' });
    await device.launch();
    expect(await auditor.queue()).toMatchObject([{ kind: 'audit' }]);
    expect((await open({ questionId: 'lit' })).draft).toBeNull();
    expect((await open({})).draft).toBeNull();
    const again = await open();
    expect(again.editor.current().description).toBe('Four pall');
    await again.change({ description: 'Four pallets' });
    expect(await drafts()).toMatchObject([{ id: first.key.id }]);
    await discardDraft(device.workspace, again.key);
    expect(await drafts()).toEqual([]);
  });

  it('outlasts a full disk, a failed Save and leaving the form', async () => {
    const { open, device, workspace, auditor, drafts } = await setUp();
    const form = await open();
    device.disk.full = true;
    await form.change({ title: 'Fix it', assigneeId: 'lead' });
    await expect(form.save()).rejects.toThrow('Free some space');
    const again = await open();
    expect(workspace.autosave.stateOf(auditId)).toBe('failed');
    expect(again).toMatchObject({ key: form.key, draft: { fields: { title: 'Fix it' } } });
    device.disk.full = false;
    await device.wait(5000);
    expect(await drafts()).toHaveLength(1);
    await again.save();
    expect(await auditor.actions(auditId)).toMatchObject([{ title: 'Fix it' }]);
  });

  it('of an edit marks its action, is no new action, and goes when the edit is undone', async () => {
    const { open, auditor, drafts } = await setUp();
    const { id, title } = await auditor.addAction(auditId);
    const form = await open({ actionId: id });
    await form.change({ title: 'Other' });
    expect(await auditor.actions(auditId)).toMatchObject([{ title, hasDraft: true }]);
    expect((await open()).draft).toBeNull();
    await form.change({ title });
    expect(await drafts()).toEqual([]);
  });
});

describe('the due date', () => {
  it('of a draft stands once it has passed, until it is changed to another past day', async () => {
    const { open, device } = await setUp();
    await (await open()).change({ dueDate: '2027-01-09', assigneeId: 'lead' });
    device.clock.jump(10 * DAY);
    await device.launch();
    const form = await open();
    await form.change({ title: 'Other' });
    expect(await form.errors()).toEqual({});
    await form.change({ dueDate: '2027-01-10' });
    expect(await form.errors()).toEqual(PAST);
    await device.launch();
    expect(await (await open()).errors()).toEqual(PAST);
  });

  it('of a saved action stands once it has passed, and can be gone back to', async () => {
    const { open, device, auditor } = await setUp();
    const { id, dueDate } = await auditor.addAction(auditId);
    device.clock.jump(30 * DAY);
    const form = await open({ actionId: id });
    await form.change({ title: 'Other' });
    expect(await form.errors()).toEqual({});
    await form.change({ dueDate: '2027-03-01' });
    await form.change({ dueDate });
    expect(await form.errors()).toEqual({});
  });
});

describe('assignees', () => {
  it('are suggested from the list at first, with the auditor last, and then by recent use', async () => {
    const { assignees, auditor } = await setUp();
    const suggested = async () => (await assignees()).suggested.map(({ id }) => id);
    expect(await suggested()).toEqual(['second', 'lead', 'auditor']);
    await auditor.addAction(auditId);
    expect(await suggested()).toEqual(['lead', 'second', 'auditor']);
  });

  it('who have left are named, pointed out before Mark ready, and no longer offered', async () => {
    const { open, assignees, auditor, server, workspace } = await setUp();
    const { id } = await auditor.addAction(auditId);
    const unfinished = () => workspace.store.read((scope) => listUnfinishedActions(scope, auditId));
    expect(await unfinished()).toEqual([]);
    await server.update({ users: [{ ...organisationFile().users[2], active: false }] });
    await workspace.refresh();
    expect(await unfinished()).toMatchObject([{ id, reason: 'assigneeLeft' }]);
    expect((await assignees()).recentIds).toEqual([]);
    expect((await (await open({ actionId: id })).errors()).assigneeId).toMatch(/^Warehouse lead is no longer in/);
  });
});

it('is editable until Mark ready, and deletable until synced', async () => {
  const { open, auditor, workspace, server } = await setUp();
  await auditor.readyAudit({ id: auditId, actions: 2 });
  const [first, second] = await auditor.actions(auditId);
  await expect(open({ actionId: first.id })).rejects.toThrow('locked');
  await deleteAction(workspace, second);
  await reopen(workspace, auditId);
  await expect(open({ actionId: second.id })).rejects.toThrow('deleted');
  await markReady(workspace, auditId);
  await auditor.syncNow();
  await expect(deleteAction(workspace, first)).rejects.toThrow('has synced');
  expect(server.emails).toHaveLength(1);
});

it('can be corrected or discarded once refused, and a half-written correction survives a kill', async () => {
  const { open, auditor, device, network, server, drafts } = await setUp();
  await auditor.readyAudit({ id: auditId, actions: 2 });
  network.on('PUT /actions', fates.refused(422), 2);
  await auditor.syncNow();
  const [first, second] = await auditor.actions(auditId);
  await (await open({ actionId: first.id })).change({ assigneeId: 'second' });
  await device.launch();
  expect(await auditor.actions(auditId)).toMatchObject([{ assigneeId: 'lead', refused: true, hasDraft: true }, {}]);
  await (await open({ actionId: first.id })).save();
  await deleteAction(device.workspace, second);
  await device.idle();
  expect(await drafts()).toEqual([]);
  expect(await auditor.actions(auditId)).toMatchObject([{ assigneeId: 'second', notifyState: 'sent', refused: false }]);
  expect(await auditor.queue()).toEqual([]);
  expect(server.emails).toHaveLength(1);
});
