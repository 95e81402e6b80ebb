import { LIMITS } from '@site-audit/core';

import type { IntakeResult } from '@/services/photos/photoIntake';

export const LIMIT_NOTE = `A question holds up to ${LIMITS.photosPerQuestion} photos.`;

export function countOfLimit(count: number): string {
  return `${count} of ${LIMITS.photosPerQuestion}`;
}

/** Empty when every file became a photo. */
export function describeIntake({ leftOut, notImages }: IntakeResult): string {
  return [
    leftOut > 0 && `${leftOut === 1 ? '1 photo was' : `${leftOut} photos were`} left out. ${LIMIT_NOTE}`,
    notImages === 1 && '1 file is not an image that can be read, so it was not added.',
    notImages > 1 && `${notImages} files are not images that can be read, so they were not added.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function photoName(index: number, caption: string): string {
  return caption.trim() ? `photo ${index + 1}: ${caption.trim()}` : `photo ${index + 1}`;
}
