import { credentialsSchema, refreshRequestSchema, sessionReplySchema } from '@site-audit/core';

import { renewSession, signIn } from '../auth/sessions';
import { refusals } from '../errors';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { hasOrganisations } from '../store/organisations';

// Anyone can call these, so they don't get to send what an audit may.
const bodyLimit = 16 * 1024;
const session = { security: [], response: { 200: sessionReplySchema } };

/** The routes that need no token. */
export function publicRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/login',
    { bodyLimit, schema: { summary: 'Sign in', body: credentialsSchema, ...session } },
    (request) => signIn(services, request.body, request.ip),
  );

  api.post(
    '/auth/refresh',
    { bodyLimit, schema: { summary: 'Get a new token', body: refreshRequestSchema, ...session } },
    (request) => renewSession(services, request.body.refreshToken),
  );

  api.get('/health', { logLevel: 'warn', schema: { summary: 'Check the database', security: [] } }, async () => {
    await hasOrganisations(services.db).catch(() => Promise.reject(refusals.databaseDown()));
    return { status: 'ok' };
  });
}
