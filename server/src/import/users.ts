import { foldIdentifier } from '@site-audit/core';

import { hashPassword, passwordMatches } from '../auth/passwords';
import { inBatches } from '../db/bulk';
import { flag, type Database, type UserRow } from '../db/tables';
import type { Services } from '../services';
import { endSessionsOf } from '../store/sessions';
import { listAllUsers, saveUsers } from '../store/users';
import { differs } from './differs';
import type { FileUser } from './fileSchema';
import type { Problems } from './problems';

type PreparedUser = FileUser & { newPasswordHash?: string };

const usersById = async (db: Database, orgId: string) =>
  new Map((await listAllUsers(db, orgId)).map((user) => [user.id, user]));

/** Hashing is slow, so it is done before the transaction. A password that hasn't changed signs nobody out. */
export async function prepareUsers({ db, passwordCost }: Services, orgId: string, users: FileUser[]) {
  const stored = await usersById(db, orgId);
  return Promise.all(
    users.map(async (user): Promise<PreparedUser> => {
      const oldHash = stored.get(user.id)?.passwordHash;
      if (!user.password || (oldHash && (await passwordMatches(user.password, oldHash, passwordCost)))) return user;
      return { ...user, newPasswordHash: await hashPassword(user.password, passwordCost) };
    }),
  );
}

function checkAddresses(users: Iterable<UserRow>, problems: Problems): void {
  const owners = new Map<string, string>();
  for (const { id, email, foldedEmail, active } of users) {
    if (!active || !email) continue;
    if (owners.has(foldedEmail))
      problems.add(`Users "${owners.get(foldedEmail)}" and "${id}" share the e-mail ${email}.`);
    owners.set(foldedEmail, id);
  }
}

/** Returns the ids of all the organisation's users. */
export async function importUsers(db: Database, orgId: string, users: PreparedUser[], problems: Problems) {
  const all = await usersById(db, orgId);
  const rows = users.map((user, index): UserRow => {
    const old = all.get(user.id);
    const email = problems.need(user.email?.trim() ?? old?.email, `users[${index}].email`);
    return {
      orgId,
      id: user.id,
      email,
      foldedEmail: foldIdentifier(email),
      displayName: problems.need(user.displayName ?? old?.displayName, `users[${index}].displayName`),
      role: user.role ?? old?.role ?? 'auditor',
      passwordHash: user.newPasswordHash ?? old?.passwordHash ?? null,
      active: flag(user.active ?? old?.active !== 0),
    };
  });
  const changed = rows.filter((row) => differs(all.get(row.id), row));
  for (const row of changed) all.set(row.id, row);
  checkAddresses(all.values(), problems);
  await saveUsers(db, changed);

  const signedOut = users.filter((user) => user.newPasswordHash || user.active === false).map((user) => user.id);
  await inBatches(signedOut, (ids) => endSessionsOf(db, orgId, ids));
  return new Set(all.keys());
}
