import {
  assignmentListSchema,
  organisationSchema,
  subjectListSchema,
  templateListSchema,
  userListSchema,
  type Audit,
} from '@site-audit/core';
import type { FastifySchema } from 'fastify';

import { templateListJson } from '../audits/templateVersions';
import type { Database } from '../db/tables';
import { sha256 } from '../hash';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { countOpenAssignments, listOpenAssignments } from '../store/audits';
import { readListStamp, readOrganisation } from '../store/organisations';
import type { Caller } from '../store/sessions';
import { listSubjects } from '../store/subjects';
import { listActiveUsers } from '../store/users';

interface List {
  url: string;
  summary: string;
  schema: unknown;
  /** Whether it differs from one user to the next. */
  personal: boolean;
  /** Gives the list as JSON. */
  read(db: Database, caller: Caller): Promise<string>;
}

async function listAssignments(db: Database, caller: Caller): Promise<Audit[]> {
  const rows = await listOpenAssignments(db, caller);
  return rows.map(({ id, templateId, templateVersion, subjectId, assignedTo, dueDate, updatedAt }) => ({
    id,
    templateId,
    templateVersion,
    subjectId,
    assignedTo,
    dueDate,
    updatedAt,
    status: 'not_started',
    score: 0,
    maxScore: 0,
  }));
}

const asJson =
  (read: (db: Database, caller: Caller) => Promise<unknown>): List['read'] =>
  async (db, caller) =>
    JSON.stringify(await read(db, caller));

const LISTS: List[] = [
  {
    url: '/audits',
    summary: 'Open assignments',
    schema: assignmentListSchema,
    personal: true,
    read: asJson(listAssignments),
  },
  { url: '/templates', summary: 'Templates', schema: templateListSchema, personal: true, read: templateListJson },
  {
    url: '/subjects',
    summary: 'Subjects',
    schema: subjectListSchema,
    personal: false,
    read: asJson((db, { orgId }) => listSubjects(db, orgId)),
  },
  {
    url: '/users',
    summary: 'Active users',
    schema: userListSchema,
    personal: false,
    read: asJson((db, { orgId }) => listActiveUsers(db, orgId)),
  },
  {
    url: '/organisation',
    summary: 'The organisation and its style',
    schema: organisationSchema,
    personal: false,
    read: asJson((db, { orgId }) => readOrganisation(db, orgId)),
  },
];

/** Changes whenever the list may have. Between an operator's changes, assignments only close, so a count tells. */
async function stateOf(db: Database, list: List, caller: Caller): Promise<string> {
  return `${await readListStamp(db, caller.orgId)} ${list.personal ? await countOpenAssignments(db, caller) : ''}`;
}

/** A proxy that compresses a reply marks its tag as weak, and the client sends that back. */
const holds = (ifNoneMatch: string | undefined, etag: string) => ifNoneMatch === '*' || !!ifNoneMatch?.includes(etag);

/**
 * A tag is the hash of the list. It is remembered with the state that it was made in, so a 304 reads no list. A list
 * that the whole organisation shares is kept too, since every device asks for it after a change.
 */
export function listRoutes(api: Api, { db }: Services): void {
  for (const list of LISTS) {
    const known = new Map<string, { state: string; etag: string; body?: Buffer }>();
    const schema: FastifySchema = { summary: list.summary, response: { 200: list.schema } };

    api.get(list.url, { schema }, async ({ caller, headers }, reply) => {
      const owner = JSON.stringify([caller.orgId, list.personal && caller.userId]);
      const state = await stateOf(db, list, caller);
      const isHeld = (etag: string) => holds(headers['if-none-match'], etag);
      let answer = known.get(owner);
      if (answer?.state !== state || !(answer.body || isHeld(answer.etag))) {
        const body = Buffer.from(await list.read(db, caller));
        answer = { state, etag: `"${sha256(body).slice(0, 32)}"`, body };
        known.set(owner, list.personal ? { ...answer, body: undefined } : answer);
      }
      reply.header('etag', answer.etag);
      return isHeld(answer.etag)
        ? reply.code(304).send()
        : reply.type('application/json; charset=utf-8').send(answer.body);
    });
  }
}
