import { countOf, isEditable, localDay } from '@site-audit/core';

import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LocalAudit } from '@/services/store/auditQueries';

import { STATUS_LOOKS } from './StatusBadge';
import { STATUS_LABELS } from './wording';

/** About as many as a phone shows without scrolling. */
const CARDS_IN_SIGHT = 3;

const needsAttention = (audit: LocalAudit) => audit.status === 'failed' && !audit.replacedBy;

/** Finished work is news only on the day. Failures have a banner of their own. */
function isCurrent({ status, updatedAt }: LocalAudit, today: string): boolean {
  if (status === 'synced') return localDay(new Date(updatedAt)) === today;
  return status !== 'not_started' && status !== 'failed';
}

interface ListShortcutsProps {
  /** In the order listed. */
  audits: LocalAudit[];
  today: string;
  onOpen(audit: LocalAudit): void;
}

/** A started audit is listed after all that are not, and failures last. This brings them back into sight. */
export function ListShortcuts({ audits, today, onOpen }: ListShortcutsProps) {
  const navigation = useAppNavigation();
  const outOfSight = audits.slice(CARDS_IN_SIGHT);
  const [latest] = audits
    .filter((audit) => isCurrent(audit, today))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return (
    <>
      {outOfSight.some(needsAttention) && (
        <Banner
          tone="danger"
          message={`${countOf(audits.filter(needsAttention).length, 'audit')} failed to sync.`}
          action={{ label: 'See why', onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }) }}
          className="mb-3"
        />
      )}
      {latest && outOfSight.includes(latest) && (
        <Banner
          {...STATUS_LOOKS[latest.status]}
          title={latest.subjectName}
          message={STATUS_LABELS[latest.status]}
          action={{ label: isEditable(latest.status) ? 'Continue' : 'Review', onPress: () => onOpen(latest) }}
          className="mb-3"
          testID="latest-audit"
        />
      )}
    </>
  );
}
