import { formatDay, isDay, isTime } from './dates';
import { LIMITS } from './limits';
import { explainRefusedNumber, isStoredNumber, parseNumber, type ThousandsMark } from './numbers';
import type { AnswerValue, Question } from './records';
import { fitsLength, formatCount, isBlank } from './text';

/** What an auditor has entered for one question. */
export interface Entry {
  value: AnswerValue;
  /** A number as it was typed. It stays on the device, and is all there is while the text is no number. */
  typed?: string | null;
}

export const EMPTY_ENTRY: Entry = { value: null };

export function hasOptions(question: Question): boolean {
  return question.type === 'radio' || question.type === 'dropdown' || question.type === 'checkbox';
}

export function isTyped(question: Question): boolean {
  return question.type === 'text' || question.type === 'textarea' || question.type === 'number';
}

export function isAnswered(value: AnswerValue): boolean {
  return Array.isArray(value) ? value.length > 0 : !isBlank(value);
}

export function isEmptyEntry({ value, typed }: Entry): boolean {
  return !value?.length && !typed;
}

export function typedEntry(question: Question, text: string, thousandsMark: ThousandsMark): Entry {
  if (text === '') return EMPTY_ENTRY;
  return question.type === 'number' ? { value: parseNumber(text, thousandsMark), typed: text } : { value: text };
}

export function chosenOptions(question: Question, value: AnswerValue): Question['options'] {
  const chosen = new Set(Array.isArray(value) ? value : [value]);
  return question.options.filter((option) => chosen.has(option.value));
}

/** Why a value can't be an answer to this question, or null when it can. */
export function valueProblem(question: Question, value: AnswerValue): string | null {
  if (value === null || value.length === 0) return null;
  if (question.type === 'checkbox') {
    const allKnown = Array.isArray(value) && chosenOptions(question, value).length === value.length;
    return allKnown ? null : 'Choose from the listed options, each at most once.';
  }
  if (Array.isArray(value)) return 'Give one answer, not a list.';
  if (!fitsLength(value, LIMITS.textAnswerLength)) {
    return `Use at most ${formatCount(LIMITS.textAnswerLength)} characters.`;
  }
  switch (question.type) {
    case 'radio':
    case 'dropdown':
      return question.options.some((option) => option.value === value) ? null : 'Choose one of the listed options.';
    case 'date':
      return isDay(value) ? null : 'Enter a real date, as YYYY-MM-DD.';
    case 'time':
      return isTime(value) ? null : 'Enter a real time, as HH:mm.';
    case 'number':
      return isStoredNumber(value) ? null : 'Enter a number, with a point as its decimal mark.';
    default:
      return null;
  }
}

/** What is wrong with something entered. It shows at once, unlike a missing answer, which waits for Complete. */
export function entryProblem(question: Question, { value, typed }: Entry): string | null {
  if (value === null && typed && !isBlank(typed)) return explainRefusedNumber(typed);
  return valueProblem(question, value);
}

/** Why this visible question blocks Complete, or null when it doesn't. */
export function completionProblem(question: Question, entry: Entry): string | null {
  const isMissing = question.mandatory && !isAnswered(entry.value);
  return entryProblem(question, entry) ?? (isMissing ? 'This question needs an answer.' : null);
}

/** An answer as people read it in Review, the PDF and the e-mail; empty when there is none. */
export function describeAnswer(question: Question, value: AnswerValue): string {
  if (value === null || !isAnswered(value)) return '';
  if (hasOptions(question) || Array.isArray(value)) {
    return chosenOptions(question, value)
      .map((option) => option.label)
      .join(', ');
  }
  return question.type === 'date' && isDay(value) ? formatDay(value) : value.trim();
}
