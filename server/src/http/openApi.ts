import swagger from '@fastify/swagger';

import type { Api } from './api';

export async function describeApi(app: Api): Promise<object> {
  await app.register(swagger, { openapi: {} });
  await app.ready();
  return app.swagger();
}
