import { actionReplySchema, actionSubmissionSchema, storedActionSchema } from '@site-audit/core';

import { storeAction } from '../actions/storeAction';
import { checkAccess } from '../audits/access';
import type { ChecklistCache } from '../audits/checklistCache';
import type { ActionRow } from '../db/tables';
import { refusals } from '../errors';
import type { Api } from '../http/api';
import { canonicalId, idParamsSchema } from '../ids';
import type { Services } from '../services';
import { findAction } from '../store/actions';

const putSchema = {
  summary: 'Store an action and e-mail its assignee',
  params: idParamsSchema,
  body: actionSubmissionSchema,
  response: { 200: actionReplySchema },
};

const getSchema = {
  summary: 'Read an action and the state of its e-mail',
  params: idParamsSchema,
  response: { 200: storedActionSchema },
};

const failureOf = ({ notifyState, notifyReason, permanent }: ActionRow) =>
  notifyState === 'failed' ? { notifyReason, permanent: permanent === 1 } : {};

export function actionRoutes(api: Api, services: Services, checklists: ChecklistCache): void {
  api.put('/actions/:id', { schema: putSchema }, async ({ caller, params: { id }, body }) => {
    const key = { orgId: caller.orgId, id: canonicalId(id) };
    await storeAction(services, checklists, caller, key, body);
    const action = await api.outbox.deliver(key);
    return { id, notifyState: action.notifyState === 'sent' ? 'sent' : 'failed', ...failureOf(action) } as const;
  });

  api.get('/actions/:id', { schema: getSchema }, async ({ caller, params: { id } }) => {
    const action = await findAction(services.db, { orgId: caller.orgId, id: canonicalId(id) });
    if (!action) throw refusals.notFound('action');
    await checkAccess(services.db, caller, action.auditId, 'action');
    const { auditId, questionId, title, description, priority, dueDate, assigneeId, status, notifyState } = action;
    const fields = { auditId, questionId, title, description, priority, dueDate, assigneeId, status };
    return { id, ...fields, notifyState, ...failureOf(action) };
  });
}
