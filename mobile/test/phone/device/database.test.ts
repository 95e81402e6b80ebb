import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { phone } from '../phone';
import { openDevice, reopenDevice } from './freshApp';

async function openWithTable() {
  const { sql } = await openDevice();
  await sql.execAsync('CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT NOT NULL)');
  return sql;
}

const INSERT = 'INSERT INTO notes VALUES (?, ?)';
const ALL = 'SELECT * FROM notes ORDER BY id';

test('the app and the background task share one device', async () => {
  const [first, second] = await Promise.all([openDevice(), openDevice()]);
  expect(second).toBe(first);
});

test('the database has WAL, full syncing, foreign keys and a busy timeout', async () => {
  const { sql } = await openDevice();
  const settings = 'pragma_journal_mode, pragma_synchronous, pragma_foreign_keys, pragma_busy_timeout';
  expect(await sql.getAllAsync(`SELECT * FROM ${settings}`, [])).toEqual([
    { journal_mode: 'wal', synchronous: 2, foreign_keys: 1, timeout: 5000 },
  ]);
});

test('a failed opening can be tried again', async () => {
  const obstacle = path.join(phone.documents(), 'SQLite/site-audit.db');
  mkdirSync(obstacle, { recursive: true });
  await expect(openDevice()).rejects.toThrow('unable to open');
  rmSync(obstacle, { recursive: true });
  expect(await (await openDevice()).sql.getAllAsync('SELECT 1 AS one', [])).toEqual([{ one: 1 }]);
});

test('a kill keeps what was committed and drops the rest', async () => {
  const sql = await openWithTable();
  await sql.runAsync(INSERT, [1, 'Guard missing']);
  await sql.execAsync('BEGIN');
  await sql.runAsync(INSERT, [2, 'Half done']);
  expect(await (await reopenDevice()).sql.getAllAsync(ALL, [])).toEqual([{ id: 1, text: 'Guard missing' }]);
});

test('a statement works again after it has failed', async () => {
  const sql = await openWithTable();
  await sql.runAsync(INSERT, [1, 'one']);
  await expect(sql.runAsync(INSERT, [2, null])).rejects.toThrow('NOT NULL');
  phone.disk.full = true;
  await expect(sql.runAsync(INSERT, [2, 'two'])).rejects.toThrow('disk is full');
  phone.disk.full = false;
  expect(await sql.runAsync(INSERT, [2, 'two'])).toMatchObject({ changes: 1 });
});

test('overlapping runs of one query each get their own rows', async () => {
  const sql = await openWithTable();
  await sql.execAsync("INSERT INTO notes VALUES (1, 'a'), (2, 'a'), (3, 'b'), (4, 'b')");
  const idsOf = async (text) =>
    (await sql.getAllAsync('SELECT id FROM notes WHERE text = ?', [text])).map(({ id }) => id);
  await idsOf('a');
  expect(await Promise.all(['a', 'b', 'a'].map(idsOf))).toEqual([
    [1, 2],
    [3, 4],
    [1, 2],
  ]);
});

test('a write that returns rows does not block the commit', async () => {
  const sql = await openWithTable();
  await sql.execAsync('BEGIN');
  await sql.runAsync(`${INSERT} RETURNING id`, [1, 'one']);
  await sql.execAsync('COMMIT');
  expect(await (await reopenDevice()).sql.getAllAsync(ALL, [])).toHaveLength(1);
});

test('more different queries than are kept prepared all go on working', async () => {
  const { sql } = await openDevice();
  const numbers = Array.from({ length: 100 }, (_, number) => number);
  for (const number of [...numbers, ...numbers]) {
    expect(await sql.getAllAsync(`SELECT ${number} AS number`, [])).toEqual([{ number }]);
  }
});
