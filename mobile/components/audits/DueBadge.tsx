import { formatDayBriefly, isEditable } from '@site-audit/core';
import Calendar from 'lucide-react-native/icons/calendar';

import { Badge } from '@/components/ui/Badge';
import type { LocalAudit } from '@/services/store/auditQueries';

export function DueBadge({ audit: { dueDate, status }, today }: { audit: LocalAudit; today: string }) {
  if (!dueDate) return null;
  const day = formatDayBriefly(dueDate, today);
  const overdue = dueDate < today && isEditable(status);
  return (
    <Badge icon={Calendar} tone={overdue ? 'danger' : 'neutral'} label={overdue ? `Overdue · ${day}` : `Due ${day}`} />
  );
}
