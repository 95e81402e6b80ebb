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

/** What stands apart comes before the answers, where it can't be overlooked at the end of hundreds. */
export function reviewRows({ sections, hidden, unlinked }: Outline): ReviewRow[] {
  return [
    ...group(
      'scores',
      { title: 'Score by section' },
      sections.map((section) => ({ kind: 'sectionScore', section })),
    ),
    ...group(
      'unlinked',
      { title: 'Not linked to a question' },
      isEmpty(unlinked) ? [] : [{ kind: 'apart', item: null, attachments: unlinked }],
    ),
    ...group(
      'hidden',
      { title: 'From hidden questions', note: HIDDEN_NOTE },
      hidden.map((question) => ({ kind: 'apart', ...question })),
    ),
    ...sections.flatMap((section) =>
      group(
        sectionKey(section),
        { title: section.title },
        section.answers.map((answer) => ({ kind: 'answer', answer })),
      ),
    ),
  ];
}
