import type { Credentials, User } from '@site-audit/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { logIn } from '../api/authApi';
import { storageFailed } from '../errors';
import type { Device } from '../ports';
import { findOrAddAccount } from '../store/accounts';
import { Database } from '../store/database';
import { saveDownload } from '../store/downloads';
import { migrate } from '../store/migrations';
import { eraseTokens } from './tokenVault';
import { createWorkspace, type Workspace } from './workspace';

interface CachedSession {
  server: string;
  orgCode: string;
  user: User;
}

export interface Session extends CachedSession {
  workspace: Workspace;
}

const SESSION_KEY = 'session';

/** Who is signed in. Only `signOut` ends a session, and nothing here deletes work. */
export class Accounts {
  readonly state = createStore<{ session: Session | null }>(() => ({ session: null }));
  /** Kept after sign-out, since a workspace may still be saving when its user returns. */
  private readonly workspaces = new Map<number, Workspace>();
  private readonly turn = new Mutex();

  private constructor(
    readonly device: Device,
    private readonly database: Database,
  ) {}

  /** Needs no connection: a cached session opens as it is, however old its tokens are. */
  static async open(device: Device): Promise<Accounts> {
    const database = new Database(device.sql);
    const [cached] = await Promise.all([device.preferences.get(SESSION_KEY), migrate(database)]);
    const accounts = new Accounts(device, database);
    const session = cached === null ? null : (JSON.parse(cached) as CachedSession);
    if (session?.server === device.apiUrl) accounts.enter(session, await accounts.workspaceOf(session.user));
    else await eraseTokens(device.secrets);
    return accounts;
  }

  /** Also answers the prompt to sign in again, after which the queue resumes. */
  async signIn({ orgCode, email, password }: Credentials): Promise<void> {
    const reply = await logIn(this.device, { orgCode: orgCode.trim(), email: email.trim(), password });
    await this.turn.runExclusive(async () => {
      const workspace = await this.workspaceOf(reply.user);
      if (this.state.getState().session?.workspace !== workspace) await this.leave();
      const session = { server: this.device.apiUrl, orgCode: orgCode.trim(), user: reply.user };
      await workspace.store.write((scope) => saveDownload(scope, 'organisation', reply.organisation), ['catalogue']);
      await workspace.tokens.keep(reply);
      await this.device.preferences.set(SESSION_KEY, JSON.stringify(session)).catch(storageFailed);
      this.enter(session, workspace);
    });
  }

  signOut(): Promise<void> {
    return this.turn.runExclusive(() => this.leave());
  }

  private enter(session: CachedSession, workspace: Workspace): void {
    this.state.setState({ session: { ...session, workspace } });
    workspace.sync.start();
  }

  private async leave(): Promise<void> {
    const { session } = this.state.getState();
    if (!session) return;
    await session.workspace.autosave.flushAll();
    // First, so that a kill part-way can't reopen a session that its user believes is closed.
    await this.device.preferences.remove(SESSION_KEY).catch(storageFailed);
    await Promise.all([session.workspace.sync.stop(), session.workspace.tokens.drop()]);
    this.state.setState({ session: null });
  }

  private async workspaceOf(user: User): Promise<Workspace> {
    const { device, database, workspaces } = this;
    const account = await database.read((queries) => findOrAddAccount(queries, device.apiUrl, user));
    const owner = JSON.stringify([device.apiUrl, user.orgId, user.id]);
    const workspace = workspaces.get(account) ?? (await createWorkspace(device, database, account, owner));
    workspaces.set(account, workspace);
    return workspace;
  }
}
