import { foldForSearch, searchMatcher, SUBJECT_TYPE_LABELS, type AuditStatus } from '@site-audit/core';
import { useMemo } from 'react';

import { listAudits, type LocalAudit } from '@/services/store/auditQueries';

import { EVERYTHING, useStoreQuery } from './useStoreQuery';

export interface StatusHeading {
  group: AuditStatus;
  count: number;
}

const GROUPS: AuditStatus[] = ['not_started', 'in_progress', 'ready', 'synced', 'failed'];

const groupOf = ({ status }: LocalAudit) => (status === 'syncing' ? 'ready' : status);

function searchTextOf({ subjectName, subjectReference, subjectType, templateName }: LocalAudit): string {
  return foldForSearch(`${subjectName} ${subjectReference} ${SUBJECT_TYPE_LABELS[subjectType]} ${templateName}`);
}

/** The audits that match a search, under a heading for each status. */
export function useAuditRows(query: string) {
  const { data: audits, error } = useStoreQuery(['audits'], listAudits, EVERYTHING);
  const searchTexts = useMemo(() => audits?.map(searchTextOf), [audits]);
  const matches = searchMatcher(query);
  const found = audits?.filter((_, index) => matches(searchTexts?.[index] ?? '')) ?? [];
  const rows = GROUPS.flatMap((group): (StatusHeading | LocalAudit)[] => {
    const members = found.filter((audit) => groupOf(audit) === group);
    return members.length > 0 ? [{ group, count: members.length }, ...members] : [];
  });
  return { audits, rows, error };
}
