import type { IncomingMessage, ServerResponse } from 'node:http';

import { checkStrictly } from '@site-audit/core';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { YupTypeProvider } from 'fastify-type-provider-yup';
import { ValidationError, type AnySchema, type InferType } from 'yup';

import { refusals } from '../errors';
import type { Outbox } from '../mail/outbox';
import type { Caller } from '../store/sessions';
import { describeProblem } from '../validation';

declare module 'fastify' {
  interface FastifyInstance {
    outbox: Outbox;
  }

  interface FastifyRequest {
    /** Set on the routes that need a token, before the body is read. */
    caller: Caller;
  }
}

/** Fastify, with requests and replies typed by the yup schemas of each route. */
export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  YupTypeProvider
>;

/** Casts nothing, and stops at the first problem, so a list that is too long is refused before its entries are read. */
export function checked<Schema extends AnySchema>(schema: Schema, value: unknown): InferType<Schema> {
  try {
    return checkStrictly(schema, value);
  } catch (error) {
    throw refusals.invalidRequest(ValidationError.isError(error) ? describeProblem(error) : 'it can’t be read.');
  }
}
