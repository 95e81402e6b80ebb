import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorReplySchema, photoFieldsSchema } from '@site-audit/core';
import { jsonSchemaTransformer } from 'fastify-type-provider-yup';
import { mixed, string } from 'yup';

import { version } from '../../../package.json';
import { buildApp } from '../app';
import type { Api } from '../http/api';
import { memoryServices } from '../standIn/memoryServices';

/** An upload is checked as it streams in, so its route has no body schema of its own. */
const PHOTO_FORM = {
  consumes: ['multipart/form-data'],
  body: photoFieldsSchema.shape({
    file: string()
      .required()
      .meta({ jsonSchema: { format: 'binary' } }),
  }),
};

const transform: SwaggerTransform = ({ schema, url }) => {
  const response = { ...(schema.response ?? { '2xx': mixed() }), default: errorReplySchema };
  return jsonSchemaTransformer({ url, schema: { ...schema, ...(url === '/photos' && PHOTO_FORM), response } });
};

/** Registered before the routes, it lets `app.swagger()` describe them. */
function registerOpenApi(app: Api): void {
  app.register(swagger, {
    transform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Site Audit', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
}

export async function openApiDocument(): Promise<object> {
  const app = buildApp(await memoryServices(), { beforeRoutes: registerOpenApi });
  await app.ready();
  const document = app.swagger();
  await app.close();
  return document;
}
