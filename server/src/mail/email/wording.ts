import { countOf, describeAnswer, formatDay, PRIORITY_LABELS, SUBJECT_TYPE_LABELS } from '@site-audit/core';

import { keepingDirection, linesOf, oneLine } from '../plainText';
import type { Assignment } from './assignment';
import type { AssignmentImages } from './images';

const NO_ANSWER = 'Not answered';
export const CALENDAR_HINT = 'The due date is attached for your calendar.';

export function subjectLine({ action }: Assignment): string {
  return `Action: ${keepingDirection(oneLine(action.title))} (due ${formatDay(action.dueDate)})`;
}

/** The title back from `subjectLine`. */
export function titleInSubjectLine(subject: string): string | null {
  return /^Action: (.*) \(due [^()]+\)$/.exec(oneLine(subject))?.[1] ?? null;
}

export function answerText({ question, value }: NonNullable<Assignment['finding']>): string {
  return describeAnswer(question, value) || NO_ANSWER;
}

export function details({ subject, templateName, auditor, assignee }: Assignment): [label: string, value: string][] {
  const rows: [string, string][] = [
    [SUBJECT_TYPE_LABELS[subject.type], subject.name],
    ['Reference', subject.reference],
    ['Audit', templateName],
    ['Raised by', auditor.displayName],
    ['Assigned to', assignee.displayName],
  ];
  return rows.filter(([, value]) => value.trim() !== '');
}

export function photosLeftOutNote({ photos, photosLeftOut }: AssignmentImages): string | null {
  if (photosLeftOut === 0) return null;
  return `The audit report has ${countOf(photosLeftOut, photos.length > 0 ? 'more photo' : 'photo')} of this.`;
}

const paragraphs = (...blocks: (string | false | null)[]) => blocks.filter(Boolean).join('\n\n');

/** The action itself, as the plain-text e-mail and the calendar entry both tell it. */
export function actionSummary(assignment: Assignment): string {
  const { action, finding, link } = assignment;
  return paragraphs(
    `Due: ${formatDay(action.dueDate)}\nPriority: ${PRIORITY_LABELS[action.priority]}`,
    linesOf(action.description).join('\n'),
    finding && `Question: ${oneLine(finding.question.label)}\nAnswer: ${linesOf(answerText(finding)).join('\n')}`,
    details(assignment)
      .map(([label, value]) => `${label}: ${oneLine(value)}`)
      .join('\n'),
    link && `Open the action: ${link}`,
  );
}

export function plainTextBody(assignment: Assignment, images: AssignmentImages): string {
  const { action, organisation, auditor } = assignment;
  const captions = images.photos.map(
    ({ attachment, caption }) => `Attached ${attachment.filename}${caption.trim() && `: ${oneLine(caption)}`}`,
  );
  return paragraphs(
    `${oneLine(organisation.name)} has assigned you an action.`,
    oneLine(action.title),
    actionSummary(assignment),
    captions.join('\n'),
    photosLeftOutNote(images),
    `${CALENDAR_HINT}\nReply to this e-mail to reach ${oneLine(auditor.displayName)} (${auditor.email}).\n`,
  );
}
