import { refusals } from '../errors';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { readLogo } from '../store/organisations';
import { endSession } from '../store/sessions';

export function accountRoutes(api: Api, { db }: Services): void {
  api.register(async (bodiless) => {
    // Many clients label even an empty POST as JSON, which the JSON parser would refuse.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', (_request, _body, done) => done(null));
    bodiless.post('/auth/logout', { schema: { summary: 'End the session' } }, async ({ caller }, reply) => {
      await endSession(db, caller);
      return reply.code(204).send();
    });
  });

  api.get('/organisation/logo', { schema: { summary: 'The logo, as a PNG' } }, async ({ caller }, reply) => {
    const logo = await readLogo(db, caller.orgId);
    if (!logo) throw refusals.notFound('logo');
    return reply.type('image/png').send(logo);
  });
}
