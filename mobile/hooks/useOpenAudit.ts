import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AuditEditor } from '@/services/editing/auditEditor';
import { describeError } from '@/services/errors';

import { useWorkspace } from './useSession';

/** Holds an audit open while the screen is mounted. Neither field is set while it loads. */
export function useOpenAudit(auditId: string): { editor?: AuditEditor; failure?: string } {
  const { openAudits } = useWorkspace();
  const editor = useStore(openAudits.editors, (editors) => editors[auditId]);
  const [failed, setFailed] = useState<{ auditId: string; failure: string }>();
  useEffect(() => {
    const lease = openAudits.lease(auditId);
    lease.opened.catch((error: unknown) => setFailed({ auditId, failure: describeError(error) }));
    return lease.release;
  }, [openAudits, auditId]);
  return failed?.auditId === auditId ? failed : { editor };
}
