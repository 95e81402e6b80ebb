import { existsSync } from 'node:fs';
import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const HASHED_NAME = /[.-][0-9a-f]{32}(?:@\dx)?\./;

/** No upgrade-insecure-requests and no HSTS: the demo runs on plain HTTP, and HTTPS is the proxy's to promise. */
const SECURITY_HEADERS = {
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      mediaSrc: [SELF, 'blob:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      frameSrc: [SELF, 'blob:'],
      frameAncestors: [SELF],
      formAction: [SELF],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
    },
  },
};

export async function webAppRoutes(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, SECURITY_HEADERS);
  if (!existsSync(path.join(root, 'index.html'))) {
    app.log.warn('The web app has not been built, so only the API is served. Run "npm run build".');
    return;
  }
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, file) {
      const isHashed = HASHED_NAME.test(path.basename(file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
