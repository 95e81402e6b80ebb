import { isEditable } from '@site-audit/core';
import { useQueryClient } from '@tanstack/react-query';

import type { LocalAudit } from '@/services/store/auditQueries';

import { useAppNavigation } from './useAppNavigation';
import { attachmentsQuery } from './useAttachments';
import { auditQuery } from './useAudit';
import { useWorkspace } from './useSession';
import { EVERYTHING, storeQueryOptions, type StoreQuery } from './useStoreQuery';

/** How long a press may go unanswered, and how long what it read waits for its screen. */
const PATIENCE_MILLISECONDS = 300;

type Target = Pick<LocalAudit, 'id' | 'status'>;

/** Leads to an audit: its questions while it can be edited, its Review once it is locked. */
export function useOpenScreen(): (audit: Target) => void {
  const navigation = useAppNavigation();
  const { store, openAudits } = useWorkspace();
  const client = useQueryClient();

  const readAhead = (query: StoreQuery<unknown>) =>
    client.prefetchQuery({ ...storeQueryOptions(store, query), staleTime: 0, gcTime: PATIENCE_MILLISECONDS });

  /** Reading first lets the screen draw once, whole. It shows a failure itself, and a spinner if the disk is busy. */
  const open = async ({ id: auditId, status }: Target) => {
    const screen = isEditable(status) ? 'Questionnaire' : 'Review';
    const lease = openAudits.lease(auditId);
    const read = Promise.allSettled([
      lease.opened,
      readAhead(auditQuery(auditId, screen === 'Review' ? EVERYTHING : undefined)),
      readAhead(attachmentsQuery(auditId)),
    ]);
    await Promise.race([read, new Promise((resolve) => setTimeout(resolve, PATIENCE_MILLISECONDS))]);
    if (navigation.isFocused()) navigation.navigate(screen, { auditId });
    setTimeout(lease.release, PATIENCE_MILLISECONDS);
  };

  return (audit) => void open(audit);
}
