import { randomUUID } from 'node:crypto';

import { exportedByCommand, valuesOf } from './exported';
import { submission } from './fixtures';
import { clientOf, signInAt } from './harness';
import { installation, startCommand } from './processes';

const KILLS = Number(process.env.KILLS ?? 3);
const CLIENTS = 8;

test(
  `killed ${KILLS} times under load, the server loses nothing that it acknowledged`,
  async () => {
    const env = await installation();
    const audits = new Map<string, { upload; stored: boolean }>();
    const body = (id: string) => submission({ clear: 'yes', notes: id }, { photos: [audits.get(id).upload.photo] });
    let token;

    for (let kill = 0; kill < KILLS; kill += 1) {
      const server = await startCommand(['serve'], env);
      token ??= (await signInAt(server.url)).session.token;
      const client = clientOf(server.url, token);
      let repliesLeft = 20 + ((kill * 17) % 60);
      const acknowledged = ({ status }) => {
        expect(status).toBe(200);
        if ((repliesLeft -= 1) === 0) server.stop('SIGKILL');
      };
      const work = async () => {
        for (;;) {
          const id = randomUUID();
          const upload = await client.upload(id);
          acknowledged(upload);
          audits.set(id, { upload, stored: false });
          acknowledged(await client.put(`/audits/${id}`, body(id)));
          audits.set(id, { upload, stored: true });
        }
      };
      const endings = await Promise.all(Array.from({ length: CLIENTS }, () => work().catch((error) => error.message)));
      for (const ending of endings) expect(ending).toMatch(/^(fetch failed|terminated)$/);
      expect(repliesLeft).toBeLessThanOrEqual(0);
      await server.ended;
    }

    // Only the audits whose reply never came are sent again, and no photo is.
    const client = clientOf((await startCommand(['serve'], env)).url, token);
    for (const [id, { stored }] of audits) {
      if (!stored) expect((await client.put(`/audits/${id}`, body(id))).status).toBe(200);
    }
    const found = await exportedByCommand(env);
    expect(found.audits.map((audit) => audit.id).sort()).toEqual([...audits.keys()].sort());
    for (const audit of found.audits) {
      const { photo, bytes } = audits.get(audit.id).upload;
      expect([audit.revisions, valuesOf(audit).notes]).toEqual([1, audit.id]);
      expect((await found.photo(photo.id)).equals(bytes)).toBe(true);
    }
  },
  60_000 + KILLS * 20_000,
);
