import { hasOptions, isAnswered, questionScore, type AnswerValue, type Question } from '@site-audit/core';

import type { Tone } from '@/config/tokens';

export function scoreTone(question: Question, value: AnswerValue): Tone {
  if (!isAnswered(value)) return 'neutral';
  const { score, maxScore } = questionScore(question, value);
  if (maxScore === 0 || !hasOptions(question)) return 'info';
  if (score >= maxScore) return 'success';
  return score > 0 ? 'warning' : 'danger';
}
