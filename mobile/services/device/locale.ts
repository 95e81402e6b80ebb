import type { ThousandsMark } from '@site-audit/core';

let mark: ThousandsMark | undefined;

export function thousandsMark(): ThousandsMark {
  if (mark === undefined) {
    // Seven digits, because some locales leave four ungrouped.
    const grouped = (1_000_000).toLocaleString();
    mark = ([',', '.'] as const).find((candidate) => grouped.includes(candidate)) ?? null;
  }
  return mark;
}
