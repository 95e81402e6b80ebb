import { AnswerSheet } from './answerSheet';
import type { Checklist } from './checklist';
import { LIMITS } from './limits';
import type { AuditSubmission } from './schemas/api';
import type { Score } from './scoring';

type SubmissionVerdict =
  { accepted: false; reason: string } | ({ accepted: true; answers: AuditSubmission['answers'] } & Score);

function referenceProblem(checklist: Checklist, { answers, photos }: Pick<AuditSubmission, 'answers' | 'photos'>) {
  const answered = new Set<string>();
  for (const { questionId } of answers) {
    if (!checklist.byId.has(questionId)) return `The checklist has no question "${questionId}".`;
    if (answered.has(questionId)) return `Question "${questionId}" is answered twice.`;
    answered.add(questionId);
  }
  const photoIds = new Set<string>();
  const photoCounts = new Map<string, number>();
  for (const { id, questionId } of photos) {
    if (photoIds.has(id.toLowerCase())) return `Photo ${id} is listed twice.`;
    photoIds.add(id.toLowerCase());
    if (questionId === null || questionId === undefined) continue;
    if (!checklist.byId.has(questionId))
      return `Photo ${id} belongs to "${questionId}", which is not in the checklist.`;
    const count = (photoCounts.get(questionId) ?? 0) + 1;
    if (count > LIMITS.photosPerQuestion) {
      return `Question "${questionId}" has more than ${LIMITS.photosPerQuestion} photos.`;
    }
    photoCounts.set(questionId, count);
  }
  return null;
}

/** Holds a submitted audit to the rules of the questionnaire. Answers to hidden questions are cleared, as in the app. */
export function judgeSubmission(
  checklist: Checklist,
  submission: Pick<AuditSubmission, 'answers' | 'photos'>,
): SubmissionVerdict {
  const reason = referenceProblem(checklist, submission);
  if (reason !== null) return { accepted: false, reason };

  const sheet = new AnswerSheet(checklist, submission.answers);
  const [problem] = sheet.problems();
  if (problem) {
    const { number, question } = problem.item;
    return { accepted: false, reason: `Question ${number}, "${question.label}": ${problem.message}` };
  }
  const answers = submission.answers.filter(({ questionId }) => {
    const item = checklist.byId.get(questionId);
    return item !== undefined && sheet.isVisible(item);
  });
  const { score, maxScore } = sheet.tally();
  return { accepted: true, answers, score, maxScore };
}
