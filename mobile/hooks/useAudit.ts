import { findAudit } from '@/services/store/auditQueries';
import type { Scope } from '@/services/store/store';

import { useStoreQuery } from './useStoreQuery';

export function auditQuery(auditId: string) {
  return { key: ['audit', auditId], read: (scope: Scope) => findAudit(scope, auditId) };
}

/** An audit's row, kept current but for its running tally. Null once it has been deleted. */
export function useAudit(auditId: string) {
  const { key, read } = auditQuery(auditId);
  return useStoreQuery(key, read);
}
