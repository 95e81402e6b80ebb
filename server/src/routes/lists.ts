import {
  assignmentListSchema,
  organisationSchema,
  subjectListSchema,
  templateListSchema,
  userListSchema,
  type Audit,
} from '@site-audit/core';
import type { FastifySchema } from 'fastify';

import { listTemplatesFor } from '../audits/templateVersions';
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
  read(db: Database, caller: Caller): Promise<unknown>;
}

async function listAssignments(db: Database, caller: Caller): Promise<Audit[]> {
  const rows = await listOpenAssignments(db, caller);
  return rows.map(({ id, templateId, templateVersion, subjectId, assignedTo, dueDate, updatedAt }) => ({
    ...{ id, templateId, templateVersion, subjectId, assignedTo, dueDate, updatedAt },
    status: 'not_started',
    score: 0,
    maxScore: 0,
  }));
}

const LISTS: List[] = [
  { url: '/audits', summary: 'Open assignments', schema: assignmentListSchema, personal: true, read: listAssignments },
  { url: '/templates', summary: 'Templates', schema: templateListSchema, personal: true, read: listTemplatesFor },
  {
    url: '/subjects',
    summary: 'Subjects',
    schema: subjectListSchema,
    personal: false,
    read: (db, { orgId }) => listSubjects(db, orgId),
  },
  {
    url: '/users',
    summary: 'Active users',
    schema: userListSchema,
    personal: false,
    read: (db, { orgId }) => listActiveUsers(db, orgId),
  },
  {
    url: '/organisation',
    summary: 'The organisation and its style',
    schema: organisationSchema,
    personal: false,
    read: (db, { orgId }) => readOrganisation(db, orgId),
  },
];

/** Changes whenever the list may have. Between an operator's changes, assignments only close, so a count tells. */
async function stateOf(db: Database, list: List, caller: Caller): Promise<string> {
  return `${await readListStamp(db, caller.orgId)} ${list.personal ? await countOpenAssignments(db, caller) : ''}`;
}

/** A proxy that compresses a reply marks its tag as weak, and the client sends that back. */
const holds = (ifNoneMatch: string | undefined, etag: string) => ifNoneMatch === '*' || !!ifNoneMatch?.includes(etag);

/** A tag is the hash of the list. It is remembered with the state that it was made in, so a 304 reads no list. */
export function listRoutes(api: Api, { db }: Services): void {
  for (const list of LISTS) {
    const tags = new Map<string, { state: string; etag: string }>();
    const schema: FastifySchema = { summary: list.summary, response: { 200: list.schema } };

    api.get(list.url, { schema }, async ({ caller, headers }, reply) => {
      const owner = JSON.stringify([caller.orgId, list.personal && caller.userId]);
      const state = await stateOf(db, list, caller);
      let tag = tags.get(owner);
      if (tag?.state !== state || !holds(headers['if-none-match'], tag.etag)) {
        const body = JSON.stringify(await list.read(db, caller));
        tag = { state, etag: `"${sha256(body).slice(0, 32)}"` };
        tags.set(owner, tag);
        if (!holds(headers['if-none-match'], tag.etag)) {
          return reply.header('etag', tag.etag).type('application/json').send(body);
        }
      }
      return reply.header('etag', tag.etag).code(304).send();
    });
  }
}
