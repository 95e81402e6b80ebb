import { randomUUID } from 'node:crypto';

import { exported, valuesOf } from './exported';
import { ASSIGNED_ID, submission } from './fixtures';
import { clientOf, startServer } from './harness';

test('every route but sign-in, refresh and health needs a token', async () => {
  const routes: { method: string; url: string }[] = [];
  const { url } = await startServer({
    beforeRoutes: (app) =>
      app.addHook('onRoute', ({ method, url }) => void routes.push({ method: String(method), url })),
  });
  expect(routes.length).toBeGreaterThan(10);
  for (const token of [undefined, 'made-up']) {
    const open = new Set();
    for (const route of routes) {
      const { status } = await clientOf(url, token).send(route.method, route.url.replace(':id', ASSIGNED_ID));
      if (status !== 401) open.add(route.url);
    }
    expect(open).toEqual(new Set(['/auth/login', '/auth/refresh', '/health']));
  }
});

describe('another organisation’s token', () => {
  test('reads only its own records, whatever tag it offers', async () => {
    const { signIn } = await startServer();
    const [ours, theirs] = [await signIn(), await signIn('auditor', 'OTHER')];
    for (const url of ['/organisation', '/templates', '/subjects', '/users']) {
      const etag = (await ours.get(url)).headers.get('etag');
      const { status, body } = await theirs.get(url, { 'if-none-match': etag });
      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toMatch(/acme/i);
    }
  });

  test('writes only its own audits and photos, even under the same ids', async () => {
    const { signIn, services } = await startServer();
    const [ours, theirs] = [await signIn(), await signIn('auditor', 'OTHER')];
    const { photo, bytes } = await ours.upload(ASSIGNED_ID);
    const withPhoto = (clear: string) => submission({ clear }, { photos: [photo] });
    expect((await theirs.put(`/audits/${ASSIGNED_ID}`, withPhoto('no'))).body.missingPhotoIds).toEqual([photo.id]);
    await theirs.upload(ASSIGNED_ID, { id: photo.id });
    expect((await theirs.put(`/audits/${ASSIGNED_ID}`, withPhoto('no'))).status).toBe(200);
    expect((await ours.get('/audits')).body).toHaveLength(1);

    await ours.put(`/audits/${ASSIGNED_ID}`, withPhoto('yes'));
    const stored = await exported(services);
    expect(stored.audits).toMatchObject([{ revisions: 1, score: 5 }]);
    expect((await stored.photo(photo.id)).equals(bytes)).toBe(true);
  });
});

describe('another auditor’s token', () => {
  async function setUp() {
    const server = await startServer();
    return { ...server, owner: await server.signIn(), other: await server.signIn('second') };
  }

  test('can’t see, submit, add to or close an assignment', async () => {
    const { owner, other } = await setUp();
    expect((await other.get('/audits')).body).toEqual([]);
    expect((await other.put(`/audits/${ASSIGNED_ID}`, submission())).status).toBe(403);
    expect((await other.put(`/audits/${ASSIGNED_ID.toUpperCase()}`, submission())).status).toBe(403);
    expect((await other.upload(ASSIGNED_ID)).status).toBe(403);
    await other.put(`/audits/${randomUUID()}`, submission(undefined, { copyOf: ASSIGNED_ID }));
    expect((await owner.get('/audits')).body).toHaveLength(1);
  });

  test('can’t revise an audit made on a device', async () => {
    const { owner, other, services } = await setUp();
    const id = randomUUID();
    await owner.put(`/audits/${id}`, submission());
    expect((await other.put(`/audits/${id}`, submission({ clear: 'no' }))).status).toBe(403);
    expect((await other.upload(id)).status).toBe(403);
    expect((await exported(services)).audits.map(valuesOf)).toEqual([{ clear: 'yes' }]);
  });

  test('can’t take a photo whose audit is still to come', async () => {
    const { owner, other } = await setUp();
    const id = randomUUID();
    const { photo } = await owner.upload(id);
    const body = submission(undefined, { photos: [photo] });
    expect((await other.upload(id, { id: photo.id })).status).toBe(403);
    expect((await other.put(`/audits/${id}`, body)).status).toBe(422);
    expect((await owner.put(`/audits/${id}`, body)).status).toBe(200);
  });
});
