import type { Checklist, ChecklistItem, ChecklistSection } from '@site-audit/core';

/** A question's card, or the heading before a section's first. Both keep their identity as rows come and go. */
export type Row = ChecklistItem | ChecklistSection;

export function isQuestion(row: Row): row is ChecklistItem {
  return 'question' in row;
}

export function rowKey(row: Row): string {
  return isQuestion(row) ? `question:${row.question.id}` : `section:${row.id}`;
}

export function rowType(row: Row): string {
  return isQuestion(row) ? row.question.type : 'heading';
}

/** A section whose questions are all hidden has no heading either. */
export function toRows({ sections }: Checklist, visibleItems: readonly ChecklistItem[]): Row[] {
  const rows: Row[] = [];
  let lastSection: ChecklistSection | undefined;
  for (const item of visibleItems) {
    const section = sections[item.sectionIndex];
    if (section && section !== lastSection) rows.push(section);
    lastSection = section;
    rows.push(item);
  }
  return rows;
}
