import { LIMITS } from '@site-audit/core';
import Fastify, { type FastifyServerOptions } from 'fastify';
import type { YupTypeProvider } from 'fastify-type-provider-yup';
import type { AnySchema } from 'yup';

import { createChecklistCache } from './audits/checklistCache';
import { identifyCaller } from './auth/sessions';
import { refusals } from './errors';
import { checked, type Api } from './http/api';
import { replyWithError } from './http/errorReplies';
import { webAppRoutes } from './http/webApp';
import type { MailOptions } from './mail/mailOptions';
import { Outbox } from './mail/outbox';
import { accountRoutes } from './routes/account';
import { actionRoutes } from './routes/actions';
import { auditRoutes } from './routes/audits';
import { listRoutes } from './routes/lists';
import { photoRoutes } from './routes/photos';
import { publicRoutes } from './routes/public';
import type { Services } from './services';

// Enough for the largest photo at 100 kbit/s.
const REQUEST_TIMEOUT_MS = 20 * 60_000;

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** The built web app. Without it, only the API is served. */
  webAppDir?: string;
  mail?: MailOptions;
  /** For a plugin that has to see each route as it is added. */
  beforeRoutes?: (app: Api) => void;
}

/** Nothing is loaded until `ready`, `listen` or `inject`, so the caller can still add hooks and routes of its own. */
export function buildApp(services: Services, { webAppDir, mail = {}, beforeRoutes, ...options }: AppOptions = {}): Api {
  const app = Fastify({
    ...options,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  }).withTypeProvider<YupTypeProvider>();

  app.setValidatorCompiler<AnySchema>(({ schema }) => (value: unknown) => {
    checked(schema, value);
    return true;
  });
  // The schemas of replies give their types and the OpenAPI document. They aren't checked again on the way out.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(refusals.notFound('page'), request, reply));
  app.removeContentTypeParser('text/plain');
  app.decorateRequest('caller');
  beforeRoutes?.(app);

  const checklists = createChecklistCache(services.db);
  app.decorate('outbox', new Outbox(services, checklists, mail, app.log));
  app.addHook('onReady', async () => app.outbox.start());
  app.addHook('onClose', () => app.outbox.stop());

  app.register(async (api: Api) => {
    api.addHook('onRequest', async (_request, reply) => {
      reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    });
    publicRoutes(api, services);

    api.register(async (signedIn: Api) => {
      signedIn.addHook('onRequest', async (request) => {
        request.caller = await identifyCaller(services, request.headers.authorization);
      });
      accountRoutes(signedIn, services);
      listRoutes(signedIn, services);
      photoRoutes(signedIn, services);
      auditRoutes(signedIn, services, checklists);
      actionRoutes(signedIn, services, checklists);
    });
  });
  if (webAppDir) app.register(webAppRoutes, { root: webAppDir });
  return app;
}
