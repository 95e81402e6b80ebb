import type { ChecklistItem } from '@site-audit/core';

import { isEmpty, type Outline, type OutlinedAnswer, type OutlinedSection } from '@/services/report/outline';
import type { Attachments } from '@/services/store/attachments';

type Entry =
  | { kind: 'sectionScore'; section: OutlinedSection }
  | { kind: 'answer'; answer: OutlinedAnswer }
  | { kind: 'apart'; item: ChecklistItem | null; attachments: Attachments };

export type ReviewRow = { key: string } & (
  { kind: 'heading'; title: string; note?: string } | (Entry & { first: boolean; last: boolean })
);

/** Each entry is a row of its own, so that even a section of thousands is drawn only where it shows. */
function group(key: string, heading: { title: string; note?: string }, entries: Entry[]): ReviewRow[] {
  if (entries.length === 0) return [];
  const rows = entries.map((entry, index) => ({
    ...entry,
    key: `${entry.kind}:${idOf(entry)}`,
    first: index === 0,
    last: index === entries.length - 1,
  }));
  return [{ kind: 'heading', key, ...heading }, ...rows];
}

function idOf(entry: Entry): string {
  if (entry.kind === 'sectionScore') return entry.section.id;
  return (entry.kind === 'answer' ? entry.answer.item : entry.item)?.question.id ?? '';
}

export const sectionKey = (section: OutlinedSection) => `section:${section.id}`;

const HIDDEN_NOTE = 'Another answer hides these questions. Their photos and actions stay in the report unless deleted.';

export type ReviewFilter = 'all' | 'photos' | 'actions';

export const FILTERS: Record<ReviewFilter, (attachments: Attachments) => boolean> = {
  all: () => true,
  photos: ({ photos }) => photos.length > 0,
  actions: ({ actions, drafts }) => actions.length + drafts.length > 0,
};

/** What stands apart comes before the answers, where it can't be overlooked at the end of hundreds. */
export function reviewRows({ sections, hidden, unlinked }: Outline, filter: ReviewFilter): ReviewRow[] {
  const passes = ({ attachments }: { attachments: Attachments }) => FILTERS[filter](attachments);
  const unlinkedEntry = { kind: 'apart', item: null, attachments: unlinked } as const;
  return [
    ...group(
      'scores',
      { title: 'Score by section' },
      filter === 'all' ? sections.map((section) => ({ kind: 'sectionScore', section })) : [],
    ),
    ...group(
      'unlinked',
      { title: 'Not linked to a question' },
      isEmpty(unlinked) ? [] : [unlinkedEntry].filter(passes),
    ),
    ...group(
      'hidden',
      { title: 'From hidden questions', note: HIDDEN_NOTE },
      hidden.filter(passes).map((question) => ({ kind: 'apart', ...question })),
    ),
    ...sections.flatMap((section) =>
      group(
        sectionKey(section),
        { title: section.title },
        section.answers.filter(passes).map((answer) => ({ kind: 'answer', answer })),
      ),
    ),
  ];
}
