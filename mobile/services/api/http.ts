import { checkStrictly, errorReplySchema, isTransientStatus } from '@site-audit/core';
import type { Schema } from 'yup';

import type { Device } from '../ports';
import { ApiError, UnreachableError } from './apiError';

export interface Call {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  token?: string;
  etag?: string | null;
  json?: object;
  form?: FormData;
  /** How much may have to go up the link before the reply can begin. */
  bytes?: number;
  /** How large the reply may be. */
  replyBytes?: number;
  signal?: AbortSignal;
}

/** Longer than the 15 s that the server may spend on an action's e-mail. */
const BASE_TIMEOUT_MILLISECONDS = 20_000;
const SLOWEST_LINK_BYTES_PER_MILLISECOND = 100_000 / 8 / 1000;

const timeFor = (bytes: number) => BASE_TIMEOUT_MILLISECONDS + bytes / SLOWEST_LINK_BYTES_PER_MILLISECOND;

/** Anything but the expected JSON, such as a Wi-Fi sign-in page, was not our server speaking. */
export async function readJson<Reply>(response: Response, schema: Schema<Reply>): Promise<Reply> {
  return checkStrictly(schema, await response.json());
}

async function failureOf(response: Response): Promise<ApiError> {
  const { status } = response;
  // 511 is how a Wi-Fi sign-in page is meant to answer.
  if (status === 511) return new UnreachableError();
  if (status >= 500) return new ApiError('transient', `The server had a problem (${status}).`);
  // A proxy's own limit, in its own HTML. No Wi-Fi sign-in page answers so.
  if (status === 413 && !response.headers.get('Content-Type')?.includes('json')) {
    return new ApiError('refused', 'It is larger than the server accepts. Tell your administrator.');
  }
  const { reason, missingPhotoIds } = await readJson(response, errorReplySchema);
  if (status === 401) return new ApiError('unauthorised', reason);
  return new ApiError(isTransientStatus(status) ? 'transient' : 'refused', reason, missingPhotoIds);
}

/** Rejects only with an `ApiError`. `read` has a time limit of its own, since a body can stall after its headers. */
export async function send<Reply>(
  { fetch, clock, apiUrl }: Pick<Device, 'fetch' | 'clock' | 'apiUrl'>,
  { method, path, token, etag, json, form, bytes, replyBytes = 0, signal }: Call,
  read: (response: Response) => Promise<Reply>,
): Promise<Reply> {
  const body = json ? JSON.stringify(json) : form;
  const size = bytes ?? (typeof body === 'string' ? body.length * 2 : 0);
  const request = new AbortController();
  const abort = () => request.abort();
  let cancelTimer = clock.after(timeFor(size), abort);
  signal?.addEventListener('abort', abort);
  try {
    if (signal?.aborted) throw new UnreachableError();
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
    cancelTimer();
    cancelTimer = clock.after(timeFor(replyBytes), abort);
    if (response.ok || (etag && response.status === 304)) return await read(response);
    throw await failureOf(response);
  } catch (error) {
    if (signal?.aborted) throw new ApiError('cancelled', 'Sending was interrupted.');
    if (error instanceof ApiError) throw error;
    throw new UnreachableError(request.signal.aborted ? 'The server took too long to answer.' : undefined);
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abort);
  }
}
