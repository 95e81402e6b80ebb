import { randomUUID } from 'node:crypto';

import { nextTryAfter } from '@site-audit/core';
import type { ExpressionBuilder } from 'kysely';

import { flag, type Database, type OutboxRow, type Tables } from '../db/tables';
import { sha256 } from '../hash';
import { actionUpdate, type ActionKey } from './actions';

// An action has an outbox row until its e-mail is sent. A row with no `nextTryAt` was refused for good.

export type Claim = ActionKey & Pick<OutboxRow, 'messageId' | 'attempts'> & { token: string };

type Row = ExpressionBuilder<Tables, 'outbox'>;

const isFor =
  ({ orgId, id }: ActionKey) =>
  (row: Row) =>
    row.and({ orgId, actionId: id });

/** A time beyond the longest wait was set by a clock that has since been put back, so it counts as passed. */
const hasPassed = (column: 'nextTryAt' | 'claimedUntil', now: Date) => (row: Row) =>
  row.or([row(column, '<=', now.toISOString()), row(column, '>', nextTryAfter(Infinity, now).toISOString())]);

const isUnclaimed = (now: Date) => (row: Row) =>
  row.or([row('claimedUntil', 'is', null), hasPassed('claimedUntil', now)(row)]);

const unclaimedUpdate = (db: Database, key: ActionKey, now: Date) =>
  db.updateTable('outbox').where(isFor(key)).where(isUnclaimed(now));

export async function queueEmail(db: Database, { orgId, id }: ActionKey, now: Date): Promise<void> {
  // Derived rather than random, so that it is the same even after a restore from backup.
  const messageId = `action-${id}-${sha256(orgId).slice(0, 8)}`;
  await db
    .insertInto('outbox')
    .values({ orgId, actionId: id, messageId, attempts: 0, nextTryAt: now.toISOString() })
    .execute();
}

/** Starts the tries afresh, and holds the row until the transaction ends. False when it is sent or being sent. */
export async function requeueEmail(db: Database, key: ActionKey, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await unclaimedUpdate(db, key, now)
    .set({ attempts: 0, nextTryAt: now.toISOString() })
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** The one that has waited longest. */
export function findDueEmail(db: Database, now: Date): Promise<ActionKey | undefined> {
  return db
    .selectFrom('outbox')
    .select(['orgId', 'actionId as id'])
    .where(hasPassed('nextTryAt', now))
    .where(isUnclaimed(now))
    .orderBy('nextTryAt')
    .limit(1)
    .executeTakeFirst();
}

/** One conditional update, so that of any number of requests and processes only one gets the claim. */
export async function claimEmail(
  db: Database,
  key: ActionKey,
  { now, leaseMs, onlyIfDue }: { now: Date; leaseMs: number; onlyIfDue: boolean },
): Promise<Claim | undefined> {
  const token = randomUUID();
  const update = unclaimedUpdate(db, key, now);
  const row = await (onlyIfDue ? update.where(hasPassed('nextTryAt', now)) : update)
    .set({ claimToken: token, claimedUntil: new Date(now.getTime() + leaseMs).toISOString() })
    .returning(['messageId', 'attempts'])
    .executeTakeFirst();
  return row && { ...key, ...row, token };
}

export async function isBeingSent(db: Database, key: ActionKey): Promise<boolean> {
  const row = await db.selectFrom('outbox').select('claimToken').where(isFor(key)).executeTakeFirst();
  return Boolean(row?.claimToken);
}

/** Holds whoever has the claim by now: the mail server has the message. */
export function recordSent(db: Database, key: ActionKey): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('outbox').where(isFor(key)).execute();
    await actionUpdate(transaction, key, { notifyState: 'sent', notifyReason: null, permanent: 0 }).execute();
  });
}

/** Changes nothing when the claim has lapsed and passed to another sender. */
export function recordFailure(
  db: Database,
  claim: Claim,
  reason: string,
  permanent: boolean,
  now: Date,
): Promise<void> {
  const attempts = claim.attempts + 1;
  const nextTryAt = permanent ? null : nextTryAfter(attempts, now).toISOString();
  return db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('outbox')
      .set({ attempts, nextTryAt, claimToken: null, claimedUntil: null })
      .where(isFor(claim))
      .where('claimToken', '=', claim.token)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    const outcome = { notifyState: 'failed', notifyReason: reason, permanent: flag(permanent) } as const;
    await actionUpdate(transaction, claim, outcome).execute();
  });
}

/** For a reply that can't wait for the result. The e-mail stays queued, and a result already recorded stands. */
export async function recordDelay(db: Database, key: ActionKey, notifyReason: string): Promise<void> {
  await actionUpdate(db, key, { notifyState: 'failed', notifyReason }).where('notifyState', '=', 'pending').execute();
}
