import { typedEntry } from '@site-audit/core';

import { options, question, template, yesNo } from '../../../../e2e/support/organisation';
import { markReady } from '../../../services/editing/auditCommands';
import { ASSIGNED_ID as ID, organisationFile, signedIn } from '../support';

const when = (questionId, equals) => ({ showIf: { questionId, equals } });

async function auditOf(...sections) {
  const world = await signedIn({ ...organisationFile(), templates: [{ ...template(...sections), id: 'fire' }] });
  const { device, auditor, server } = world;
  async function open() {
    const { editor } = await device.workspace.openAudits.lease(ID).opened;
    const item = (id) => editor.sheet.checklist.byId.get(id);
    return {
      editor,
      choose: (id, value) => editor.choose(item(id), { value }),
      type: (id, text, mark: ',' | '.' = ',') => editor.type(item(id), typedEntry(item(id).question, text, mark)),
    };
  }
  async function restart() {
    await device.idle();
    await device.launch();
    const opened = await open();
    await device.idle();
    return opened;
  }
  async function send() {
    await markReady(device.workspace, ID);
    await auditor.syncNow();
    const [{ answers }] = await server.revisions(ID);
    return Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value]));
  }
  return { ...world, ...(await open()), restart, send, stored: () => auditor.answers(ID) };
}

test('text typed without leaving the field is there after a kill', async () => {
  const { type, restart, stored } = await auditOf([question('note', 'text')]);
  for (let length = 1; length <= 13; length++) type('note', 'Guard missing'.slice(0, length));
  await restart();
  expect(await stored()).toEqual({ note: 'Guard missing' });
});

test('changing the first of a chain across sections clears the others from the score and the payload', async () => {
  const { choose, editor, send } = await auditOf(
    [yesNo('a')],
    [yesNo('b', when('a', 'Yes'))],
    [yesNo('c', when('b', 'Yes'))],
  );
  for (const id of 'abc') choose(id, 'Yes');
  expect(editor.state.getState().tally).toEqual({ answered: 3, visible: 3, score: 15, maxScore: 15 });
  choose('a', 'No');
  expect(editor.state.getState().tally).toEqual({ answered: 1, visible: 1, score: 0, maxScore: 5 });
  expect(await send()).toEqual({ a: 'No' });
});

test('opening an audit whose child answers load before their parents changes none', async () => {
  const { choose, restart, stored } = await auditOf([
    yesNo('a', when('b', 'Yes')),
    yesNo('b', when('c', 'Yes')),
    yesNo('c'),
  ]);
  for (const id of 'cba') choose(id, 'Yes');
  await restart();
  expect(await stored()).toEqual({ a: 'Yes', b: 'Yes', c: 'Yes' });
});

test('what a typed parent hides outlives each key, and is cleared at the next opening', async () => {
  const { type, choose, device, restart, stored } = await auditOf([
    question('count', 'number'),
    yesNo('child', when('count', '1')),
  ]);
  type('count', '1');
  choose('child', 'No');
  type('count', '12');
  await device.idle();
  expect(await stored()).toEqual({ count: '12', child: 'No' });
  const { editor } = await restart();
  expect(await stored()).toEqual({ count: '12' });
  const told = jest.fn();
  editor.onClearing(told)();
  editor.onClearing(told);
  expect(told.mock.calls).toEqual([[{ count: 1 }]]);
});

test.each([',', '.'] as const)('1,23 reaches the server as 1.23 where "%s" groups thousands', async (mark) => {
  const { type, send } = await auditOf([question('load', 'number')]);
  type('load', '1,23', mark);
  expect(await send()).toEqual({ load: '1.23' });
});

test('after Complete, the count of what remains follows each answer', async () => {
  const why = question('why', 'radio', { options: options({ Pallets: 0 }), mandatory: true, ...when('a', 'No') });
  const { editor, choose, type } = await auditOf([yesNo('a', { mandatory: true }), why, question('load', 'number')]);
  const counts = [];
  for (const step of [
    () => editor.complete(),
    () => choose('a', 'No'),
    () => type('load', '1,234'),
    () => choose('a', 'Yes'),
    () => type('load', '1234'),
  ]) {
    step();
    counts.push(editor.state.getState().remaining);
  }
  expect(counts).toEqual([1, 1, 2, 1, 0]);
});

test('a full database shows as not saved, keeps older data whole, and takes the write once there is room', async () => {
  const ids = Array.from({ length: 10 }, (_, index) => `note${index}`);
  const { type, device, workspace, stored } = await auditOf(ids.map((id) => question(id, 'textarea')));
  const { database } = device.disk;
  type('note0', 'Older');
  await device.idle();

  database.exec('VACUUM');
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const long = '語'.repeat(2000);
  for (const id of ids) type(id, long);
  await device.wait(10_000);
  expect(workspace.autosave.stateOf(ID)).toBe('failed');
  expect(await stored()).toEqual({ note0: 'Older' });
  await expect(markReady(workspace, ID)).rejects.toThrow('not saved');

  database.pragma('max_page_count = 100000');
  await device.wait(2000);
  expect(workspace.autosave.stateOf(ID)).toBe('saved');
  expect(await stored()).toEqual(Object.fromEntries(ids.map((id) => [id, long])));
});
