import { foldForSearch, type User } from '@site-audit/core';

import { listRecentAssigneeIds } from '../store/actions';
import { listUsers } from '../store/downloads';
import type { Scope } from '../store/store';

const RECENT_LIMIT = 8;
const SUGGESTION_LIMIT = 3;

export interface Assignees {
  /** By name. */
  users: User[];
  /** Latest first, without those who have left the list. */
  recentIds: string[];
  /** To offer at one tap: the recent ones, topped up from the list. */
  suggested: User[];
}

export async function readAssignees(scope: Scope, auditorId: string): Promise<Assignees> {
  // Folded once each, because `localeCompare` crosses to native code for every pair on a phone.
  const users = (await listUsers(scope))
    .map((user) => ({ user, name: foldForSearch(user.displayName) }))
    .sort((first, second) => Number(first.name > second.name) - Number(first.name < second.name))
    .map(({ user }) => user);
  const recent = (await listRecentAssigneeIds(scope, RECENT_LIMIT)).flatMap(
    (id) => users.find((user) => user.id === id) ?? [],
  );
  // An action is mostly for someone else, so the auditor comes last.
  const candidates = new Set([...recent, ...users.filter((user) => user.id !== auditorId), ...users]);
  return { users, recentIds: recent.map((user) => user.id), suggested: [...candidates].slice(0, SUGGESTION_LIMIT) };
}
