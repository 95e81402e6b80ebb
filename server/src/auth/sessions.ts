import { randomBytes } from 'node:crypto';

import { foldIdentifier, type Credentials, type SessionReply } from '@site-audit/core';
import { addHours } from 'date-fns/addHours';

import type { Database, UserRow } from '../db/tables';
import { refusals } from '../errors';
import { sha256 } from '../hash';
import type { Services } from '../services';
import { readOrganisation } from '../store/organisations';
import { addAccessToken, addSession, extendSession, findCaller, type Caller } from '../store/sessions';
import { findActiveUser, findActiveUserByEmail, holdActiveUser, toUser } from '../store/users';
import { passwordMatches } from './passwords';
import { signInLimit } from './signInLimit';

const TOKEN_HOURS = 12;
const REFRESH_TOKEN_HOURS = 60 * 24;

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
  const limit = signInLimit(orgId, email, address, now);

  await limit.refuseIfReached(db);
  const user = await findActiveUserByEmail(db, orgId, email);
  const matches = await passwordMatches(credentials.password, user?.passwordHash, passwordCost);
  // Guesses sent all at once passed the first check together.
  await limit.refuseIfReached(db);
  if (!user || !matches) {
    await limit.countFailure(db);
    throw refusals.wrongCredentials();
  }

  return db.transaction().execute(async (transaction) => {
    // A new password ends every session, and so must end one whose old password was being checked just then.
    const { passwordHash } = (await holdActiveUser(transaction, user)) ?? {};
    if (passwordHash !== user.passwordHash) throw refusals.wrongCredentials();
    const refreshToken = newToken();
    const session = { refreshHash: sha256(refreshToken), orgId, userId: user.id, expiresAt: refreshExpiry(now) };
    await limit.forgetFailures(transaction);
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
