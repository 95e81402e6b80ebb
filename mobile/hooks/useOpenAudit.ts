import { useEffect, useState } from 'react';

import type { OpenAudit } from '@/services/editing/openAudits';
import { describeError } from '@/services/errors';

import { useWorkspace } from './useSession';

/** Holds an audit open while the screen is mounted. Neither field is set while it loads. */
export function useOpenAudit(auditId: string): { opened?: OpenAudit; failure?: string } {
  const { openAudits } = useWorkspace();
  const [outcome, setOutcome] = useState<{ auditId: string; opened?: OpenAudit; failure?: string }>();
  useEffect(() => {
    const lease = openAudits.lease(auditId);
    lease.opened.then(
      (opened) => setOutcome({ auditId, opened }),
      (error: unknown) => setOutcome({ auditId, failure: describeError(error) }),
    );
    return lease.release;
  }, [openAudits, auditId]);
  return outcome?.auditId === auditId ? outcome : {};
}
