import { errorReplySchema, isTransientStatus } from '@site-audit/core';
import type { Schema } from 'yup';

import type { Device } from '../ports';
import { ApiError, unreachable } from './apiError';

export interface Call {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  token?: string;
  etag?: string | null;
  json?: object;
  form?: FormData;
  /** How much may have to cross the link before this call can end. */
  bytes?: number;
  signal?: AbortSignal;
}

/** Longer than the 15 s that the server may spend on an action's e-mail. */
const BASE_TIMEOUT_MILLISECONDS = 20_000;
const SLOWEST_LINK_BYTES_PER_MILLISECOND = 100_000 / 8 / 1000;

/** Anything but the expected JSON, such as a Wi-Fi sign-in page, was not our server speaking. */
export async function readJson<Reply>(response: Response, schema: Schema<Reply>): Promise<Reply> {
  const body: unknown = await response.json();
  return schema.validateSync(body, { strict: true });
}

async function failureOf(response: Response): Promise<ApiError> {
  const { status } = response;
  if (status >= 500) return new ApiError('transient', `The server had a problem (${status}).`);
  const { reason, missingPhotoIds } = await readJson(response, errorReplySchema);
  if (status === 401) return new ApiError('unauthorised', reason);
  return new ApiError(isTransientStatus(status) ? 'transient' : 'refused', reason, missingPhotoIds);
}

/** Rejects only with an `ApiError`. The time limit covers `read`, since a body can stall as well as its headers. */
export async function send<Reply>(
  { fetch, clock, apiUrl }: Pick<Device, 'fetch' | 'clock' | 'apiUrl'>,
  { method, path, token, etag, json, form, bytes, signal }: Call,
  read: (response: Response) => Promise<Reply>,
): Promise<Reply> {
  const body = json ? JSON.stringify(json) : form;
  const size = bytes ?? (typeof body === 'string' ? body.length * 2 : 0);
  const request = new AbortController();
  const abort = () => request.abort();
  const cancelTimer = clock.after(BASE_TIMEOUT_MILLISECONDS + size / SLOWEST_LINK_BYTES_PER_MILLISECOND, abort);
  signal?.addEventListener('abort', abort);
  try {
    if (signal?.aborted) throw unreachable();
    const response = await fetch(apiUrl + path, {
      method,
      body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(etag && { 'If-None-Match': etag }),
        ...(json && { 'Content-Type': 'application/json' }),
      },
      // Our server never redirects, and whoever does must not be handed the password or the report.
      redirect: 'error',
      signal: request.signal,
    });
    if (response.ok || (etag && response.status === 304)) return await read(response);
    throw await failureOf(response);
  } catch (error) {
    if (signal?.aborted) throw new ApiError('cancelled', 'Sending was interrupted.');
    if (error instanceof ApiError) throw error;
    throw request.signal.aborted ? new ApiError('transient', 'The server took too long to answer.') : unreachable();
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abort);
  }
}
