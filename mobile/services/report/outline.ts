import {
  describeAnswer,
  isAnswered,
  questionScore,
  type AnswerSheet,
  type ChecklistItem,
  type Score,
  type Tally,
} from '@site-audit/core';

import type { EditorState } from '../editing/auditEditor';
import { attachmentsOf, type Attachments, type AuditAttachments } from '../store/attachments';

export interface OutlinedQuestion {
  item: ChecklistItem;
  attachments: Attachments;
}

export interface OutlinedAnswer extends OutlinedQuestion {
  /** Empty when there is no answer. */
  text: string;
  /** Null for a question that is not scored or not answered. */
  score: Score | null;
}

export interface OutlinedSection {
  id: string;
  title: string;
  tally: Tally;
  answers: OutlinedAnswer[];
}

/** An audit in reading order, as Review and the PDF both show it. */
export interface Outline {
  tally: Tally;
  /** Those with a visible question. */
  sections: OutlinedSection[];
  /** Hidden questions that still have a photo, an action or a draft. */
  hidden: OutlinedQuestion[];
  unlinked: Attachments;
}

export function isEmpty({ photos, actions, drafts }: Attachments): boolean {
  return photos.length + actions.length + drafts.length === 0;
}

function outlineAnswer(sheet: AnswerSheet, { item, attachments }: OutlinedQuestion): OutlinedAnswer {
  const { value } = sheet.entry(item);
  const score = questionScore(item.question, value);
  const counts = isAnswered(value) && (score.maxScore !== 0 || score.score !== 0);
  return { item, attachments, text: describeAnswer(item.question, value), score: counts ? score : null };
}

export function outlineAudit(
  sheet: AnswerSheet,
  { tally }: Pick<EditorState, 'tally'>,
  all: AuditAttachments,
): Outline {
  const hidden: OutlinedQuestion[] = [];
  const sections = sheet.checklist.sections.map(({ id, title, items }, index) => {
    const answers: OutlinedAnswer[] = [];
    for (const item of items) {
      const question = { item, attachments: attachmentsOf(all, item.question.id) };
      if (sheet.isVisible(item)) answers.push(outlineAnswer(sheet, question));
      else if (!isEmpty(question.attachments)) hidden.push(question);
    }
    return { id, title, tally: sheet.sectionTally(index), answers };
  });
  return {
    tally,
    sections: sections.filter(({ answers }) => answers.length > 0),
    hidden,
    unlinked: attachmentsOf(all, null),
  };
}
