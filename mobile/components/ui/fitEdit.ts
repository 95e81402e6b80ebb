import { codePointLength, cutToLength, fitsLength } from '@site-audit/core';

/** Brings an edit within `limit` by cutting what it inserted, so a paste in the middle can't push the end off. */
export function fitEdit(before: string, after: string, limit: number): string {
  if (fitsLength(after, limit)) return after;
  const old = Array.from(cutToLength(before, limit));
  let start = 0;
  let tailStart = after.length;
  for (const character of old) {
    if (!after.startsWith(character, start)) break;
    start += character.length;
  }
  for (const character of Array.from(old.join('').slice(start)).reverse()) {
    if (!after.endsWith(character, tailStart)) break;
    tailStart -= character.length;
  }
  const tail = after.slice(tailStart);
  return cutToLength(after.slice(0, tailStart), limit - codePointLength(tail)) + tail;
}
