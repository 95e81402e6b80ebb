import { buildApp } from '../src/app';
import { importOrganisation } from '../src/import/importOrganisation';
import { startStandIn } from '../src/standIn';
import { memoryServices } from '../src/standIn/memoryServices';
import { ASSIGNED_ID, organisationFile, PASSWORD, submission } from './fixtures';
import { afterTest, signInAt } from './harness';

async function setUp() {
  const standIn = await startStandIn(organisationFile());
  afterTest(standIn.close);
  const auditor = await signInAt(standIn.url);
  return { standIn, auditor, setFault: (fault: object) => auditor.post('/stand-in/fault', fault) };
}

test.each([500, 401, 409])('a %d strikes its path the given number of times, and stores nothing', async (fault) => {
  const { auditor, setFault } = await setUp();
  const submit = () => auditor.put(`/audits/${ASSIGNED_ID}`, submission());
  await setFault({ fault, path: '/audits/', times: 2 });
  expect(await submit()).toMatchObject({ status: fault, body: { reason: expect.any(String) } });
  expect((await auditor.get('/audits')).body).toHaveLength(1);
  expect([(await submit()).status, (await submit()).status]).toEqual([fault, 200]);
});

test('a fault without a path or a count lasts until it is cleared', async () => {
  const { auditor, setFault } = await setUp();
  await setFault({ fault: 500 });
  for (const url of ['/users', '/users', '/health']) expect((await auditor.get(url)).status).toBe(500);
  expect((await setFault({ fault: 'fire' })).status).toBe(400);
  await setFault({ fault: null });
  expect((await auditor.get('/users')).status).toBe(200);
});

test('a timeout never replies', async () => {
  const { standIn, setFault } = await setUp();
  await setFault({ fault: 'timeout' });
  await expect(fetch(`${standIn.url}/health`, { signal: AbortSignal.timeout(300) })).rejects.toThrow(/timeout/);
});

test('a snapshot starts a server with the same records', async () => {
  const original = await memoryServices();
  await importOrganisation(original, organisationFile());
  const app = buildApp(await memoryServices({ snapshot: original.snapshot() }));
  afterTest(() => app.close());
  const payload = { orgCode: 'ACME', email: 'auditor@example.com', password: PASSWORD };
  expect((await app.inject({ method: 'POST', url: '/auth/login', payload })).statusCode).toBe(200);
});
