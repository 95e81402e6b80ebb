import { addMinutes } from 'date-fns/addMinutes';

import { LIMITS } from './limits';

const FIRST_WAITS_MINUTES = [1, 5, 15];
const LONGEST_WAIT_MINUTES = 60;

/** When to try again after the given number of failed attempts. */
export function nextTryAfter(attempts: number, now: Date): Date {
  return addMinutes(now, FIRST_WAITS_MINUTES[attempts - 1] ?? LONGEST_WAIT_MINUTES);
}

export function hasAttemptsLeft(attempts: number): boolean {
  return attempts < LIMITS.syncAttempts;
}

/** A try further off than the longest wait was planned by a clock that has since been put back, so it is due now. */
export function millisecondsUntilTry(nextTryAt: Date, now: Date): number {
  if (nextTryAt > addMinutes(now, LONGEST_WAIT_MINUTES)) return 0;
  return Math.max(0, nextTryAt.getTime() - now.getTime());
}

/** Whether an HTTP status may pass by itself. Any other refusal waits for the auditor's Retry. */
export function isTransientStatus(status: number): boolean {
  return status >= 500 || status === 408 || status === 429;
}
