import { countOf } from '@site-audit/core';
import Pencil from 'lucide-react-native/icons/pencil';

import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LocalAudit } from '@/services/store/auditQueries';

/** About as many as a phone shows without scrolling. */
const CARDS_IN_SIGHT = 3;

interface ListShortcutsProps {
  /** In the order listed. */
  audits: LocalAudit[];
  onOpen(audit: LocalAudit): void;
}

/** Work in hand is listed after all that is not started, and failures last. This brings them back into sight. */
export function ListShortcuts({ audits, onOpen }: ListShortcutsProps) {
  const navigation = useAppNavigation();
  const outOfSight = audits.slice(CARDS_IN_SIGHT);
  const needsAttention = (audit: LocalAudit) => audit.status === 'failed' && !audit.replacedBy;
  const [latest] = audits
    .filter((audit) => audit.status === 'in_progress')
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
          icon={Pencil}
          title={latest.subjectName}
          message={latest.templateName}
          action={{ label: 'Continue', onPress: () => onOpen(latest) }}
          className="mb-3"
          testID="continue-audit"
        />
      )}
    </>
  );
}
