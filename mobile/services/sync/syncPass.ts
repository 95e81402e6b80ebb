import type { StoreApi } from 'zustand/vanilla';

import type { TokenVault } from '../account/tokenVault';
import type { Api } from '../api/api';
import { isFailure } from '../api/apiError';
import type { Device } from '../ports';
import { listFailedEmails, recordNotifyState, type LocalAction } from '../store/actions';
import { findAudit } from '../store/auditQueries';
import { listQueue, type QueueItem } from '../store/queue';
import { readQueuedAudits, type QueuedAudit } from '../store/queuedAudits';
import type { Store } from '../store/store';
import { beginSending, failAudit } from '../store/syncOutcomes';
import { AuditSender, INTERRUPTED } from './auditSender';
import type { RetryTimers } from './retryTimers';
import { trackSending, type SyncState } from './syncState';
import { mayUploadPhotos, waitOf } from './waiting';

export interface SyncParts {
  device: Device;
  store: Store;
  api: Api;
  tokens: TokenVault;
}

export interface PassContext extends SyncParts {
  state: StoreApi<SyncState>;
  timers: RetryTimers;
  signal: AbortSignal;
  /** Whether the auditor asked for this audit to go now, so that it skips its wait and goes even while on screen. */
  isUrgent(auditId: string): boolean;
}

/** One walk through the queue. The engine runs one at a time. */
export class SyncPass {
  constructor(private readonly context: PassContext) {}

  async run(): Promise<void> {
    const { store } = this.context;
    await this.recoverInterrupted();
    const [queue, failedEmails] = await store.read((scope) =>
      Promise.all([readQueuedAudits(scope), listFailedEmails(scope)]),
    );
    for (const queued of queue) if (this.isDue(queued)) await this.send(queued.audit.id);
    for (const action of failedEmails) if (!action.queued && !(await this.rereadEmail(action))) break;
    // Asking starts the timer of each wait that this pass began.
    if (queue.length > 0) for (const queued of await store.read(readQueuedAudits)) this.waitIsOver(queued, false);
  }

  /** Nothing is in flight between passes, so an audit that says it is syncing was cut off. */
  private async recoverInterrupted(): Promise<void> {
    const { store } = this.context;
    for (const { audit } of await store.read(readQueuedAudits)) {
      if (audit.status !== 'syncing') continue;
      await store.write((scope) => failAudit(scope, audit.id, { kind: 'interrupted', reason: INTERRUPTED }));
    }
  }

  private isDue(queued: QueuedAudit): boolean {
    return !this.context.signal.aborted && this.waitIsOver(queued, this.context.isUrgent(queued.audit.id));
  }

  private waitIsOver(queued: QueuedAudit, urgent: boolean): boolean {
    const { state, device, timers } = this.context;
    const wait = waitOf(queued, state.getState(), device.clock.now());
    if (wait?.reason === 'backoff') return urgent || timers.isOver(queued.audit.id, wait.until);
    return !wait || (urgent && wait.reason === 'onScreen');
  }

  private async send(auditId: string): Promise<void> {
    const { store, api, device, state, tokens, timers, signal } = this.context;
    // Asked before the audit is taken, so that an ended session leaves it ready and Reopen usable.
    await tokens.token().catch((error: unknown) => this.pauseIfUnauthorised(error));
    // Earlier audits may have taken minutes, so the decision is made again, in the transaction that acts on it.
    const stage = await store.write(async (scope) => {
      const audit = await findAudit(scope, auditId);
      if (!audit || !this.isDue({ audit, items: await listQueue(scope, auditId) })) return null;
      return audit.status === 'synced' ? 'actions' : (await beginSending(scope, auditId)) && 'report';
    });
    if (!stage) return;
    timers.clear(auditId);
    const sender = new AuditSender(
      {
        store,
        api,
        signal,
        files: device.files,
        interruption: (item) => this.interruption(item),
        track: (item, sending) => trackSending(state, item, sending),
        onError: (error) => this.pauseIfUnauthorised(error),
      },
      auditId,
    );
    try {
      if (stage === 'actions' || (await sender.sendReport())) await sender.sendActions();
    } finally {
      state.setState(({ mobileDataOnce }) => ({ mobileDataOnce: mobileDataOnce.filter((id) => id !== auditId) }));
    }
  }

  /** Resolves to whether it is worth asking after the next one. */
  private async rereadEmail(action: LocalAction): Promise<boolean> {
    const { store, api, signal } = this.context;
    if (this.interruption()) return false;
    try {
      const stored = await api.getAction(action.id, signal);
      // The server is trying again. The warning stays until it has got through.
      if (stored.notifyState !== 'pending') await store.write((scope) => recordNotifyState(scope, action.id, stored));
      return true;
    } catch (error) {
      this.pauseIfUnauthorised(error);
      return isFailure(error, 'refused');
    }
  }

  private interruption(item?: QueueItem): string | null {
    const conditions = this.context.state.getState();
    if (conditions.signInNeeded) return 'Your session has ended. Sign in, and sending will resume.';
    if (conditions.connection === 'offline') return 'The connection was lost. Sending will resume when it returns.';
    if (item?.kind === 'photo' && !mayUploadPhotos(conditions, item.auditId)) {
      return 'Wi-Fi was lost. Sending will resume when it returns.';
    }
    return this.context.signal.aborted ? INTERRUPTED : null;
  }

  private pauseIfUnauthorised(error: unknown): void {
    const { state, signal } = this.context;
    if (isFailure(error, 'unauthorised') && !signal.aborted) state.setState({ signInNeeded: true, prompting: true });
  }
}
