import { hasOptions, isAnswered, questionScore, type AnswerValue, type Question } from '@site-audit/core';

import { scoreTone } from '@/config/scoreTone';
import type { Tone } from '@/config/tokens';

export function answerTone(question: Question, value: AnswerValue): Tone {
  if (!isAnswered(value)) return 'neutral';
  return hasOptions(question) ? scoreTone(questionScore(question, value)) : 'info';
}
