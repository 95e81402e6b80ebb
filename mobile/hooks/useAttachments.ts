import { readAttachments } from '@/services/store/attachments';
import type { Scope } from '@/services/store/store';

import { useStoreQuery } from './useStoreQuery';

export function attachmentsQuery(auditId: string) {
  return { key: ['attachments', auditId], read: (scope: Scope) => readAttachments(scope, auditId) };
}

/** An audit's photos, actions and drafts. `attachmentsOf` picks out one question's. */
export function useAttachments(auditId: string) {
  const { key, read } = attachmentsQuery(auditId);
  return useStoreQuery(key, read);
}
