import { countOf, LIMITS } from '@site-audit/core';

import type { Setback } from '@/services/photos/photoIntake';

export const LIMIT_NOTE = `A question holds up to ${LIMITS.photosPerQuestion} photos.`;

export const MISSING_FILE = 'This photo’s file is missing from this device.';

export function countOfLimit(count: number): string {
  return `${count} of ${LIMITS.photosPerQuestion}`;
}

const wasOrWere = (count: number) => (count === 1 ? 'was' : 'were');

const SETBACKS: Record<Setback, (count: number) => string> = {
  leftOut: (count) => `${countOf(count, 'photo')} ${wasOrWere(count)} left out. ${LIMIT_NOTE}`,
  notImage: (count) => `${countOf(count, 'file')} could not be read as an image and ${wasOrWere(count)} not added.`,
  locked: (count) => `${countOf(count, 'photo')} ${wasOrWere(count)} not added, because the report is locked.`,
  lost: (count) =>
    `${countOf(count, 'photo')} could not be saved before the app closed. Add ${count === 1 ? 'it' : 'them'} again.`,
};

export function describeSetbacks(setbacks: Setback[]): string {
  return [...new Set(setbacks)]
    .map((kind) => SETBACKS[kind](setbacks.filter((each) => each === kind).length))
    .join(' ');
}

export function photoName(index: number, caption: string): string {
  return caption.trim() ? `photo ${index + 1}: ${caption.trim()}` : `photo ${index + 1}`;
}
