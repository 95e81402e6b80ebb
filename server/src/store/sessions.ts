import type { AccessTokenRow, Database, SessionRow } from '../db/tables';

export interface Caller {
  orgId: string;
  userId: string;
  /** Names the session. */
  refreshHash: string;
}

export function findCaller(db: Database, tokenHash: string, now: Date): Promise<Caller | undefined> {
  return db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.refreshHash', 'accessTokens.refreshHash')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'sessions.orgId').onRef('users.id', '=', 'sessions.userId'),
    )
    .select(['sessions.orgId', 'sessions.userId', 'sessions.refreshHash'])
    .where('accessTokens.hash', '=', tokenHash)
    .where('accessTokens.expiresAt', '>', now.toISOString())
    .where('users.active', '=', 1)
    .executeTakeFirst();
}

export async function addSession(db: Database, session: SessionRow, now: Date): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute();
  await db.insertInto('sessions').values(session).execute();
}

export async function addAccessToken(db: Database, token: AccessTokenRow, now: Date): Promise<void> {
  await db.deleteFrom('accessTokens').where('expiresAt', '<=', now.toISOString()).execute();
  await db.insertInto('accessTokens').values(token).execute();
}

export function extendSession(db: Database, refreshHash: string, now: Date, expiresAt: string) {
  return db
    .updateTable('sessions')
    .set({ expiresAt })
    .where('refreshHash', '=', refreshHash)
    .where('expiresAt', '>', now.toISOString())
    .returning(['orgId', 'userId'])
    .executeTakeFirst();
}

export async function endSession(db: Database, { refreshHash }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('refreshHash', '=', refreshHash).execute();
}

export async function endSessionsOf(db: Database, orgId: string, userIds: string[]): Promise<void> {
  await db.deleteFrom('sessions').where('orgId', '=', orgId).where('userId', 'in', userIds).execute();
}
