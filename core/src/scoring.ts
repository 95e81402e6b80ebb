import { chosenOptions, hasOptions } from './answers';
import { LIMITS } from './limits';
import type { AnswerValue, Question } from './records';

export interface Score {
  score: number;
  maxScore: number;
}

// Sums run on whole millionths, where floating point is exact: 0.1 + 0.2 has to come to 0.3.
const UNITS_PER_POINT = 10 ** LIMITS.scoreDecimals;

export function toUnits(points: number): number {
  return Math.round(points * UNITS_PER_POINT);
}

export function toPoints(units: number): number {
  return units / UNITS_PER_POINT;
}

export function possibleUnits(question: Question): number {
  return toUnits(question.maxScore ?? 0);
}

export function earnedUnits(question: Question, value: AnswerValue): number {
  if (value === null || !hasOptions(question)) return 0;
  const sum = chosenOptions(question, value).reduce((units, option) => units + toUnits(option.score), 0);
  return question.type === 'checkbox' ? Math.min(sum, possibleUnits(question)) : sum;
}

export function questionScore(question: Question, value: AnswerValue): Score {
  return { score: toPoints(earnedUnits(question, value)), maxScore: question.maxScore ?? 0 };
}

/** The most that a question can earn, or null when none of its options carries a score. */
export function bestAttainableScore(question: Question): number | null {
  if (!hasOptions(question) || question.options.every((option) => option.score === 0)) return null;
  const gains = question.options.map((option) => Math.max(0, toUnits(option.score)));
  return toPoints(gains.reduce((best, gain) => (question.type === 'checkbox' ? best + gain : Math.max(best, gain))));
}

/** Rounds halves up, in integers: 23 / 40 * 100 is 57.49999… in floating point, and should be 58. */
export function percentage({ score, maxScore }: Score): number | null {
  const possible = BigInt(toUnits(maxScore));
  if (possible <= 0n) return null;
  const numerator = 200n * BigInt(toUnits(score)) + possible;
  const denominator = 2n * possible;
  return Number(numerator / denominator) - (numerator % denominator < 0n ? 1 : 0);
}

/** `8/15`, or a dash when nothing is scored. */
export function formatPoints({ score, maxScore }: Score): string {
  return maxScore === 0 ? '—' : `${score}/${maxScore}`;
}

/** `8/15 (53%)`, or a dash when nothing is scored. */
export function formatScore(total: Score): string {
  const percent = percentage(total);
  return percent === null ? '—' : `${formatPoints(total)} (${percent}%)`;
}
