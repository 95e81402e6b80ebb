import type { User } from '@site-audit/core';

import { inBatches, incoming } from '../db/bulk';
import type { Database, UserRow } from '../db/tables';

export function toUser({ id, orgId, email, displayName, role }: UserRow): User {
  return { id, orgId, email, displayName, role };
}

const usersOf = (db: Database, orgId: string) => db.selectFrom('users').selectAll().where('orgId', '=', orgId);
const activeUsersOf = (db: Database, orgId: string) => usersOf(db, orgId).where('active', '=', 1);

export function findUser(db: Database, orgId: string, id: string) {
  return usersOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

export function findActiveUser(db: Database, orgId: string, id: string) {
  return activeUsersOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

/** Reads the user by an update that changes nothing, which holds the row until the transaction ends. */
export function holdActiveUser(db: Database, { orgId, id }: Pick<UserRow, 'orgId' | 'id'>) {
  return db
    .updateTable('users')
    .set({ active: 1 })
    .where((row) => row.and({ orgId, id, active: 1 }))
    .returningAll()
    .executeTakeFirst();
}

export function findActiveUserByEmail(db: Database, orgId: string, foldedEmail: string) {
  return activeUsersOf(db, orgId).where('foldedEmail', '=', foldedEmail).executeTakeFirst();
}

export async function listActiveUsers(db: Database, orgId: string): Promise<User[]> {
  return (await activeUsersOf(db, orgId).orderBy('id').execute()).map(toUser);
}

export function listAllUsers(db: Database, orgId: string): Promise<UserRow[]> {
  return usersOf(db, orgId).execute();
}

export function saveUsers(db: Database, users: UserRow[]): Promise<void> {
  const updates = incoming('email', 'foldedEmail', 'displayName', 'role', 'passwordHash', 'active');
  return inBatches(users, (batch) =>
    db
      .insertInto('users')
      .values(batch)
      .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(updates))
      .execute(),
  );
}
