import type { Score } from '@site-audit/core';

import type { Tone } from './tokens';

/** Full marks, some, or none. */
export function scoreTone({ score, maxScore }: Score): Tone {
  if (maxScore === 0) return 'info';
  if (score >= maxScore) return 'success';
  return score > 0 ? 'warning' : 'danger';
}
