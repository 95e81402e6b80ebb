import { readAttachments } from '@/services/store/attachments';

import { useStoreQuery } from './useStoreQuery';

/** An audit's photos, actions and drafts. `attachmentsOf` picks out one question's. */
export function useAttachments(auditId: string) {
  return useStoreQuery(['attachments', auditId], (scope) => readAttachments(scope, auditId));
}
