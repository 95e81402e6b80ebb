import { auditReplySchema, auditSubmissionSchema } from '@site-audit/core';

import type { ChecklistCache } from '../audits/checklistCache';
import { submitAudit } from '../audits/submitAudit';
import type { Api } from '../http/api';
import { idParamsSchema } from '../ids';
import type { Services } from '../services';

const schema = {
  summary: 'Submit an audit',
  params: idParamsSchema,
  body: auditSubmissionSchema,
  response: { 200: auditReplySchema },
};

export function auditRoutes(api: Api, services: Services, checklists: ChecklistCache): void {
  api.put('/audits/:id', { schema }, ({ caller, params, body }) =>
    submitAudit(services, checklists, caller, params.id, body),
  );
}
