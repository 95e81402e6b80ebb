import { once } from 'node:events';

import multipart from '@fastify/multipart';
import { LIMITS, photoFieldsSchema, photoReplySchema } from '@site-audit/core';
import type { FastifyRequest } from 'fastify';

import { ApiError, refusals } from '../errors';
import { checked, type Api } from '../http/api';
import { receivePhoto } from '../photos/receivePhoto';
import type { Services } from '../services';

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 8 * 1024 };
const LARGEST_FORM = LIMITS.photoBytes + 2 * FORM_LIMITS.fields * FORM_LIMITS.fieldSize;

/** The parts may come in any order. */
async function readForm(request: FastifyRequest) {
  if (!request.isMultipart()) throw refusals.wrongContentType();
  if (Number(request.headers['content-length']) > LARGEST_FORM) throw refusals.photoTooLarge();
  const fields = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        // A form sends each line break as CRLF, which must not push a caption over its limit.
        fields.set(part.fieldname, typeof part.value === 'string' ? part.value.replaceAll('\r\n', '\n') : part.value);
        continue;
      }
      // Past the limit the parser discards bytes until the part ends, which the refusal needn't wait for.
      const content = await Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => undefined)]);
      if (part.file.truncated) throw refusals.photoTooLarge();
      if (part.fieldname === 'file') bytes = content;
    }
  } catch (error) {
    throw error instanceof ApiError ? error : refusals.invalidRequest('it is not a whole form with one file.');
  }
  if (!bytes) throw refusals.invalidRequest('file is a required field.');
  return { fields: checked(photoFieldsSchema, Object.fromEntries(fields)), bytes };
}

export function photoRoutes(api: Api, services: Services): void {
  api.register(async (forms) => {
    forms.removeAllContentTypeParsers();
    await forms.register(multipart, { limits: FORM_LIMITS, throwFileSizeLimit: false });
    forms.post(
      '/photos',
      { schema: { summary: 'Upload a photo', response: { 200: photoReplySchema } } },
      async (request) => {
        const { fields, bytes } = await readForm(request);
        return { remoteKey: await receivePhoto(services, request.caller, fields, bytes) };
      },
    );
  });
}
