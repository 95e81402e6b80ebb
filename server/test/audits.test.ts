import { randomUUID } from 'node:crypto';

import { submission } from './fixtures';
import { startServer } from './harness';

test('an audit with a photo is stored and scored', async () => {
  const auditor = await (await startServer()).signIn();
  const id = randomUUID();
  const { photo } = await auditor.upload(id);
  const reply = await auditor.put(`/audits/${id}`, submission({ clear: 'yes' }, { photos: [photo] }));
  expect(reply.body).toMatchObject({ id, score: 5, maxScore: 10, current: true });
});
