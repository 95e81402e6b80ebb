import { Chip } from '@/components/ui/Chip';
import { Content } from '@/components/ui/Screen';
import { isEmpty } from '@/services/report/outline';
import type { Attachments } from '@/services/store/attachments';

import { FILTERS, type ReviewFilter } from './reviewRows';

const CHOICES: [ReviewFilter, string][] = [
  ['all', 'All'],
  ['photos', 'With photos'],
  ['actions', 'With actions'],
];

interface ReviewFiltersProps {
  attachments: Attachments;
  filter: ReviewFilter;
  onChoose: (filter: ReviewFilter) => void;
}

/** Finds the few answers with evidence among hundreds. It offers only what would show something. */
export function ReviewFilters({ attachments, filter, onChoose }: ReviewFiltersProps) {
  if (isEmpty(attachments)) return null;
  return (
    <Content className="flex-row flex-wrap gap-2 pt-4">
      {CHOICES.filter(([choice]) => FILTERS[choice](attachments)).map(([choice, label]) => (
        <Chip key={choice} label={label} selected={choice === filter} onPress={() => onChoose(choice)} />
      ))}
    </Content>
  );
}
