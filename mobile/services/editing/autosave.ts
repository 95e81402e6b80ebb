import { createStore } from 'zustand/vanilla';

import type { Clock } from '../ports';
import type { Scope, Store, Topic } from '../store/store';

export type SaveState = 'saved' | 'saving' | 'failed';

export interface Change {
  /** A later change with the same key replaces this one, if this one is still waiting for the disk. */
  key: string;
  topic: Topic;
  write(scope: Scope): Promise<void>;
}

interface Backlog {
  changes: Map<string, Change>;
  draining: Promise<void> | null;
  cancelRetry?: () => void;
}

const RETRY_MILLISECONDS = 2000;

/**
 * Takes edits to the disk without making input wait. A write starts at once; edits that arrive during it go together
 * in the next. Edits made in one tick share a transaction, so an answer never commits without the clearing it causes.
 * It belongs to the account rather than a screen, so a failed write is tried again wherever the auditor goes.
 */
export class Autosave {
  /** By audit id. An audit with nothing outstanding has no entry. */
  readonly states = createStore<Record<string, Exclude<SaveState, 'saved'>>>(() => ({}));
  private readonly backlogs = new Map<string, Backlog>();

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {}

  stateOf(auditId: string): SaveState {
    return this.states.getState()[auditId] ?? 'saved';
  }

  save(auditId: string, change: Change): void {
    const backlog = this.backlogs.get(auditId) ?? { changes: new Map<string, Change>(), draining: null };
    this.backlogs.set(auditId, backlog);
    backlog.changes.set(change.key, change);
    // "Not saved" stays up until a write lands, however much more is typed.
    if (this.stateOf(auditId) === 'saved') this.show(auditId, 'saving');
    void this.flush(auditId);
  }

  /** Forgets a waiting change, or all of an audit's, because what it would write to is gone. */
  discard(auditId: string, key?: string): void {
    const changes = this.backlogs.get(auditId)?.changes;
    if (key === undefined) changes?.clear();
    else changes?.delete(key);
    void this.flush(auditId);
  }

  /** Writes what is outstanding, and resolves to whether all of it is now on disk. */
  async flush(auditId: string): Promise<boolean> {
    const backlog = this.backlogs.get(auditId);
    if (backlog) await (backlog.draining ??= this.drain(auditId, backlog));
    return this.stateOf(auditId) !== 'failed';
  }

  async flushAll(): Promise<boolean> {
    const results = await Promise.all([...this.backlogs.keys()].map((auditId) => this.flush(auditId)));
    return results.every(Boolean);
  }

  private async drain(auditId: string, backlog: Backlog): Promise<void> {
    backlog.cancelRetry?.();
    try {
      do await this.commit(backlog.changes);
      while (backlog.changes.size > 0);
      this.backlogs.delete(auditId);
      this.show(auditId, 'saved');
    } catch {
      backlog.draining = null;
      backlog.cancelRetry = this.clock.after(RETRY_MILLISECONDS, () => void this.flush(auditId));
      this.show(auditId, 'failed');
    }
  }

  private async commit(waiting: Map<string, Change>): Promise<void> {
    const topics = new Set<Topic>();
    const written = await this.store.write(async (scope) => {
      const batch = [...waiting.values()];
      for (const change of batch) {
        topics.add(change.topic);
        await change.write(scope);
      }
      return batch;
    }, topics);
    for (const change of written) if (waiting.get(change.key) === change) waiting.delete(change.key);
  }

  private show(auditId: string, state: SaveState): void {
    const { [auditId]: _previous, ...others } = this.states.getState();
    this.states.setState(state === 'saved' ? others : { ...others, [auditId]: state }, true);
  }
}
