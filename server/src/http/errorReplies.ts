import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, refusals } from '../errors';

function asRefusal(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return refusals.bodyTooLarge(request.routeOptions.bodyLimit);
  if (status === 415) return refusals.wrongContentType();
  if (status === 403 || status === 404) return refusals.notFound('page');
  return status < 500 ? refusals.invalidRequest(`${error.message}.`) : refusals.serverFault();
}

/** Gives every error, Fastify's own included, the one shape that the app reads. */
export function replyWithError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  // Not the whole error: a database's may hold the values of a row.
  if (refusal.status >= 500) request.log.error({ stack: error.stack, code: error.code }, 'request failed');
  else request.log.info({ code: refusal.code }, 'request refused');
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  if (refusal.extras.retryAfterSeconds) reply.header('retry-after', refusal.extras.retryAfterSeconds);
  reply.code(refusal.status).send(refusal.toReply());
}
