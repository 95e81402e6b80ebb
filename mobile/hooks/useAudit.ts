import { findAudit } from '@/services/store/auditQueries';
import type { Scope, Topic } from '@/services/store/store';

import { useStoreQuery } from './useStoreQuery';

export function auditQuery(auditId: string, topics?: Topic[]) {
  return { key: ['audit', auditId, topics], read: (scope: Scope) => findAudit(scope, auditId), topics };
}

/** An audit's row, kept current but for what an answer changes, unless `topics` has that too. Null once deleted. */
export function useAudit(auditId: string, topics?: Topic[]) {
  const { key, read } = auditQuery(auditId, topics);
  return useStoreQuery(key, read, topics);
}
