import { subMinutes } from 'date-fns/subMinutes';

import type { Database } from '../db/tables';
import { refusals } from '../errors';
import { sha256 } from '../hash';
import { addFailure, clearFailures, failureAddressesSince } from '../store/signInFailures';

// Failures count against one account, never against an address alone, so an office isn't locked out by one of its
// people. The tighter limit is for one address, so a stranger elsewhere can't easily lock an account either.
const WINDOW_MINUTES = 15;
const FAILURES_FROM_ONE_ADDRESS = 10;
const FAILURES_FROM_ANYWHERE = 50;

/** The limit on one attempt to sign in, to an account that need not exist. */
export function signInLimit(orgId: string, email: string, address: string, now: Date) {
  const attempt = { accountHash: sha256(JSON.stringify([orgId, email])), address };
  const windowStart = subMinutes(now, WINDOW_MINUTES);
  return {
    async refuseIfReached(db: Database): Promise<void> {
      const addresses = await failureAddressesSince(db, attempt.accountHash, windowStart);
      const fromHere = addresses.filter((each) => each === address);
      if (fromHere.length >= FAILURES_FROM_ONE_ADDRESS || addresses.length >= FAILURES_FROM_ANYWHERE) {
        throw refusals.tooManySignIns(WINDOW_MINUTES);
      }
    },
    countFailure: (db: Database) => addFailure(db, { ...attempt, failedAt: now.toISOString() }, windowStart),
    forgetFailures: (db: Database) => clearFailures(db, attempt),
  };
}
