import { findAudit } from '@/services/store/auditQueries';

import { useStoreQuery } from './useStoreQuery';

/** An audit's row, kept current but for its running tally. Null once it has been deleted. */
export function useAudit(auditId: string) {
  return useStoreQuery(['audit', auditId], (scope) => findAudit(scope, auditId));
}
