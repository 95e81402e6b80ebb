import {
  actionReplySchema,
  assignmentListSchema,
  auditReplySchema,
  organisationSchema,
  photoReplySchema,
  storedActionSchema,
  subjectListSchema,
  templateListSchema,
  userListSchema,
  type ActionSubmission,
  type AuditSubmission,
  type PhotoFields,
} from '@site-audit/core';
import type { Schema } from 'yup';

import type { Device } from '../ports';
import { UnreachableError } from './apiError';
import { readJson, send, type Call } from './http';

/** A list's size isn't known beforehand. This much gives a first download three minutes on the slowest link. */
const DOWNLOAD_BYTES = 2_000_000;

/** The calls of one signed-in account. */
export function createApi(device: Device, getToken: () => Promise<string>) {
  async function authorised<Reply>(call: Call, read: (response: Response) => Promise<Reply>): Promise<Reply> {
    return send(device, { ...call, token: await getToken() }, read);
  }

  function exchange<Reply>(call: Call, schema: Schema<Reply>): Promise<Reply> {
    return authorised(call, (response) => readJson(response, schema));
  }

  /** Its call resolves to null when the server's copy still has the given tag. */
  function download<Body>(path: string, schema: Schema<Body>) {
    return (etag?: string | null) =>
      authorised({ method: 'GET', path, etag, replyBytes: DOWNLOAD_BYTES }, async (response) =>
        response.status === 304 ? null : { body: await readJson(response, schema), etag: response.headers.get('ETag') },
      );
  }

  return {
    getAssignments: download('/audits', assignmentListSchema),
    getTemplates: download('/templates', templateListSchema),
    getSubjects: download('/subjects', subjectListSchema),
    getUsers: download('/users', userListSchema),
    getOrganisation: download('/organisation', organisationSchema),

    getLogo: () =>
      authorised({ method: 'GET', path: '/organisation/logo', replyBytes: DOWNLOAD_BYTES }, async (response) => {
        if (!response.headers.get('Content-Type')?.startsWith('image/')) throw new UnreachableError();
        const logo = new Uint8Array(await response.arrayBuffer());
        // Android hands over a body that was cut off as if it were whole.
        if (logo.length < Number(response.headers.get('Content-Length'))) throw new UnreachableError();
        return logo;
      }),

    postPhoto({ id, auditId, caption }: PhotoFields, file: Blob, limits: Pick<Call, 'bytes' | 'signal'>) {
      const form = new FormData();
      form.append('id', id);
      form.append('auditId', auditId);
      form.append('caption', caption ?? '');
      form.append('file', file);
      return exchange({ method: 'POST', path: '/photos', form, ...limits }, photoReplySchema);
    },

    putAudit: (id: string, json: AuditSubmission, signal: AbortSignal) =>
      exchange({ method: 'PUT', path: `/audits/${id}`, json, signal }, auditReplySchema),

    putAction: (id: string, json: ActionSubmission, signal: AbortSignal) =>
      exchange({ method: 'PUT', path: `/actions/${id}`, json, signal }, actionReplySchema),

    getAction: (id: string, signal: AbortSignal) =>
      exchange({ method: 'GET', path: `/actions/${id}`, signal }, storedActionSchema),
  };
}

export type Api = ReturnType<typeof createApi>;
