import { isAnswered } from './answers';
import { isSameNumber } from './numbers';
import type { AnswerValue, Question } from './records';

/** Whether the answer to `parent` is the one that a condition's `equals` asks for. */
export function conditionHolds(parent: Question, value: AnswerValue, equals: string): boolean {
  if (value === null || !isAnswered(value)) return false;
  if (Array.isArray(value)) return value.includes(equals);
  switch (parent.type) {
    case 'number':
      return isSameNumber(value, equals);
    case 'text':
    case 'textarea':
      return value.trim() === equals.trim();
    default:
      return value === equals;
  }
}
