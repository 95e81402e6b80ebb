import {
  AUDIT_STATUSES,
  hasAttemptsLeft,
  isDeletable,
  isEditable,
  isTransientStatus,
  millisecondsUntilTry,
  nextTryAfter,
  STATUS_CHANGES,
} from '../src';

const MINUTE = 60_000;
const now = new Date('2027-03-14T08:30:00Z');

test('waits are 1, 5, 15, then 60 minutes, for up to 10 attempts', () => {
  const waits = [1, 2, 3, 4, 9].map((attempts) => millisecondsUntilTry(nextTryAfter(attempts, now), now) / MINUTE);
  expect(waits).toEqual([1, 5, 15, 60, 60]);
  expect([9, 10].map(hasAttemptsLeft)).toEqual([true, false]);
});

test('a try is due once its time has passed', () => {
  expect(millisecondsUntilTry(nextTryAfter(1, now), new Date(+now + 2 * MINUTE))).toBe(0);
});

test('a try planned by a clock that was a year ahead is due when the clock is corrected', () => {
  expect(millisecondsUntilTry(nextTryAfter(1, new Date('2028-03-14T08:30:00Z')), now)).toBe(0);
});

test('only a server fault, a timeout or a rate limit may pass by itself', () => {
  expect([400, 401, 403, 404, 408, 409, 422, 429, 500, 503].filter(isTransientStatus)).toEqual([408, 429, 500, 503]);
});

function reachableFrom(start) {
  const reached = new Set([start]);
  for (const status of reached) {
    for (const { from, to } of Object.values(STATUS_CHANGES)) if (from.includes(status)) reached.add(to);
  }
  return [...reached];
}

test('an audit can reach every status, but never an editable one once it is sent, and none once synced', () => {
  expect(reachableFrom('not_started').sort()).toEqual([...AUDIT_STATUSES].sort());
  expect(reachableFrom('ready')).toContain('in_progress');
  expect(reachableFrom('failed')).toEqual(['failed', 'syncing', 'synced']);
  expect(reachableFrom('synced')).toEqual(['synced']);
});

test('editing ends at Mark ready, and deleting when the audit is on its way or synced', () => {
  expect(AUDIT_STATUSES.filter(isEditable)).toEqual(['not_started', 'in_progress']);
  expect(AUDIT_STATUSES.filter(isDeletable)).toEqual(['not_started', 'in_progress', 'ready', 'failed']);
});
