import { ApiError, isFailure } from '../api/apiError';
import { AppError, describeError } from '../errors';
import type { Setback } from '../store/syncOutcomes';

export const INTERRUPTED = 'Sending was interrupted.';

export class MissingFileError extends AppError {
  constructor(photoName: string) {
    super(`The file of ${photoName} is missing from this device. Delete that photo in Review to send the rest.`);
  }
}

/** `interruption` is why sending had to stop anyway, if it had to. The error then says nothing of the item. */
export function setbackOf(error: unknown, interruption: string | null): Setback {
  if (error instanceof MissingFileError) return { kind: 'unsendable', reason: error.message };
  if (isFailure(error, 'refused')) return { kind: 'refused', reason: error.message };
  if (interruption) return { kind: 'interrupted', reason: interruption };
  if (!(error instanceof ApiError)) return { kind: 'transient', reason: describeError(error) };
  if (error.failure === 'transient') return { kind: 'transient', reason: error.message };
  return { kind: 'interrupted', reason: INTERRUPTED };
}
