import { signedIn } from '../support';

test('a proxy’s refusal of a large photo is given as that, and waits for Retry', async () => {
  const { network, auditor } = await signedIn();
  const id = await auditor.readyAudit({ photos: 1 });
  const page = { status: 413, headers: { 'Content-Type': 'text/html' } };
  network.on('POST /photos', async () => new Response('<h1>413 Request Entity Too Large</h1>', page));
  await auditor.syncNow();
  expect(await auditor.audit(id)).toMatchObject({
    status: 'failed',
    syncError: expect.stringContaining('larger than the server accepts'),
  });
  expect(await auditor.queue()).toContainEqual(expect.objectContaining({ kind: 'photo', needsRetry: true }));
});
