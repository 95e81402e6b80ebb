import { isEditable } from '@site-audit/core';

import type { LocalAudit } from '@/services/store/auditQueries';

import { useAppNavigation } from './useAppNavigation';

/** Leads to an audit: its questions while it can be edited, its Review once it is locked. */
export function useOpenScreen(): (audit: Pick<LocalAudit, 'id' | 'status'>) => void {
  const navigation = useAppNavigation();
  return ({ id, status }) => navigation.navigate(isEditable(status) ? 'Questionnaire' : 'Review', { auditId: id });
}
