import type { ChecklistItem, Entry } from '@site-audit/core';

export interface AnswerProps {
  item: ChecklistItem;
  entry: Entry;
  error: string | undefined;
  /** For a tap or a pick, not a keystroke. */
  onChoose: (value: Entry['value']) => void;
}
