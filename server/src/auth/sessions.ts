import { randomBytes } from 'node:crypto';

import { foldIdentifier, type Credentials, type SessionReply } from '@site-audit/core';
import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';

import { refusals } from '../errors';
import { sha256 } from '../hash';
import type { Services } from '../services';
import { readOrganisation } from '../store/organisations';
import { addAccessToken, addSession, extendSession, findCaller, type Caller } from '../store/sessions';
import { addFailure, clearFailures, failureAddressesSince } from '../store/signInFailures';
import { findActiveUser, findActiveUserByEmail, toUser } from '../store/users';
import type { Database, UserRow } from '../db/tables';
import { passwordMatches } from './passwords';

const TOKEN_HOURS = 12;
const REFRESH_TOKEN_HOURS = 60 * 24;

// Failures count against one account, never against an address alone, so an office isn't locked out by one of its
// people. The tighter limit is for one address, so a stranger elsewhere can't easily lock an account either.
const FAILURE_WINDOW_MINUTES = 15;
const FAILURES_FROM_ONE_ADDRESS = 10;
const FAILURES_FROM_ANYWHERE = 50;

const newToken = () => randomBytes(32).toString('base64url');
const refreshExpiry = (now: Date) => addHours(now, REFRESH_TOKEN_HOURS).toISOString();

async function issueToken(db: Database, now: Date, user: UserRow, refreshToken: string): Promise<SessionReply> {
  const token = newToken();
  const expiresAt = addHours(now, TOKEN_HOURS).toISOString();
  await addAccessToken(db, { hash: sha256(token), refreshHash: sha256(refreshToken), expiresAt }, now);
  return { token, refreshToken, expiresAt, user: toUser(user), organisation: await readOrganisation(db, user.orgId) };
}

export async function signIn(services: Services, credentials: Credentials, address: string): Promise<SessionReply> {
  const { db, passwordCost } = services;
  const now = services.now();
  const orgId = foldIdentifier(credentials.orgCode);
  const email = foldIdentifier(credentials.email);
  const attempt = { accountHash: sha256(JSON.stringify([orgId, email])), address };
  const windowStart = subMinutes(now, FAILURE_WINDOW_MINUTES);

  const refuseIfLimited = async () => {
    const addresses = await failureAddressesSince(db, attempt.accountHash, windowStart);
    const fromHere = addresses.filter((each) => each === address);
    if (fromHere.length >= FAILURES_FROM_ONE_ADDRESS || addresses.length >= FAILURES_FROM_ANYWHERE) {
      throw refusals.tooManySignIns(FAILURE_WINDOW_MINUTES);
    }
  };

  await refuseIfLimited();
  const user = await findActiveUserByEmail(db, orgId, email);
  const matches = await passwordMatches(credentials.password, user?.passwordHash, passwordCost);
  // Guesses sent all at once passed the first check together.
  await refuseIfLimited();
  if (!user || !matches) {
    await addFailure(db, { ...attempt, failedAt: now.toISOString() }, windowStart);
    throw refusals.wrongCredentials();
  }

  return db.transaction().execute(async (transaction) => {
    const refreshToken = newToken();
    const session = { refreshHash: sha256(refreshToken), orgId, userId: user.id, expiresAt: refreshExpiry(now) };
    await clearFailures(transaction, attempt);
    await addSession(transaction, session, now);
    return issueToken(transaction, now, user, refreshToken);
  });
}

/** The refresh token stays the same and earlier tokens run their time, so a lost reply costs nothing. */
export function renewSession({ db, now }: Services, refreshToken: string): Promise<SessionReply> {
  return db.transaction().execute(async (transaction) => {
    const session = await extendSession(transaction, sha256(refreshToken), now(), refreshExpiry(now()));
    const user = session && (await findActiveUser(transaction, session.orgId, session.userId));
    if (!user) throw refusals.signInNeeded();
    return issueToken(transaction, now(), user, refreshToken);
  });
}

export async function identifyCaller({ db, now }: Services, authorization = ''): Promise<Caller> {
  const [, token] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
  const caller = token && (await findCaller(db, sha256(token), now()));
  if (!caller) throw refusals.signInNeeded();
  return caller;
}
