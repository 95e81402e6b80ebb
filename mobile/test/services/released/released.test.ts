// Each folder here was written by that release and never changes. Every later release must open it whole.
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { listDrafts } from '@/services/store/actionDrafts';

import { exportOrganisation } from '../../../../server/src/export/exportOrganisation';
import { openServices } from '../../../../server/src/services';
import { ASSIGNED_ID, TestAuditor, TestDevice, TestServer } from '../support';

const RELEASE = path.join(__dirname, '0.1.0');
const stored = JSON.parse(readFileSync(path.join(RELEASE, 'device.json'), 'utf8'));
const storedFile = (name: string) => Buffer.from(stored.documents[name], 'base64');

let folder: string;
let server: TestServer;
let device: TestDevice;
let auditor: TestAuditor;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'site-audit-release-'));
  cpSync(path.join(RELEASE, 'server'), folder, { recursive: true });
  server = Object.assign(new TestServer(), { services: await openServices({ dataDir: folder }) });
  await server.restart();

  device = new TestDevice(server, 2);
  auditor = new TestAuditor(device);
  Object.assign(device.disk, { database: new Sqlite(readFileSync(path.join(RELEASE, 'device.sqlite'))) });
  for (const name of Object.keys(stored.documents)) device.disk.documents.set(name, storedFile(name));
  for (const [key, value] of Object.entries<string>(stored.preferences)) device.preferences.values.set(key, value);
  await device.connect('offline');
  await device.launch();
  await device.idle();
});

afterEach(async () => {
  device.kill();
  await server.close();
  rmSync(folder, { recursive: true });
});

const auditThatIs = async (wanted: string) => (await auditor.audits()).find(({ status }) => status === wanted);

test('a device of 0.1.0 opens offline with its answers, photos, draft and queue', async () => {
  expect((await auditor.audits()).map(({ status }) => status).sort()).toEqual(['in_progress', 'ready', 'synced']);
  const { id } = await auditThatIs('in_progress');
  expect(await auditor.answers(id)).toEqual({ clear: 'yes', notes: 'باب الطوارئ 🚪' });
  const [photo] = await auditor.photos(id);
  expect(photo.caption).toBe('Exit B');
  expect(device.disk.documents.get(photo.localUri)).toEqual(storedFile(photo.localUri));
  const drafts = await device.workspace.store.read((scope) => listDrafts(scope, id));
  expect(drafts).toMatchObject([{ fields: { title: 'Half writ' } }]);
  expect(await auditor.actions(ASSIGNED_ID)).toMatchObject([{ title: 'Action 1', notifyState: 'sent' }]);
  expect(await auditor.queue()).toHaveLength(5);
});

test('a server of 0.1.0 exports what it held, and takes what a device of 0.1.0 had queued', async () => {
  const exported = path.join(folder, 'export');
  await exportOrganisation(server.services, 'ACME', exported);
  const [photo] = await auditor.photos(ASSIGNED_ID);
  expect(JSON.parse(readFileSync(path.join(exported, 'audits.json'), 'utf8'))).toMatchObject([
    {
      id: ASSIGNED_ID,
      maxScore: 10,
      answers: [{ value: 'no' }, { value: 'Pallets' }],
      actions: [{ title: 'Action 1', notifyState: 'sent' }],
    },
  ]);
  expect(readFileSync(path.join(exported, `photos/${photo.id}.jpg`))).toEqual(storedFile(photo.localUri));

  const { id } = await auditThatIs('ready');
  await device.connect('unmetered');
  await device.signIn();
  await auditor.syncNow();
  expect(await auditor.audit(id)).toMatchObject({ status: 'synced' });
  expect(server.emails).toHaveLength(1);
});
