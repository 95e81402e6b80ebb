import { isEditable } from '@site-audit/core';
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
import { beginSending, excuseAttempt, failAudit } from '../store/syncOutcomes';
import { AuditSender } from './auditSender';
import type { LostRequests } from './lostRequests';
import type { RetryTimers } from './retryTimers';
import { INTERRUPTED } from './setbacks';
import { trackSending, type SyncState } from './syncState';
import { mayUploadPhotos, waitOf } from './waiting';

export interface SyncParts {
  device: Device;
  store: Store;
  api: Api;
  tokens: TokenVault;
}

interface PassContext extends SyncParts {
  state: StoreApi<SyncState>;
  timers: RetryTimers;
  lostRequests: LostRequests;
  signal: AbortSignal;
}

/** Sends all that is due, one audit after another. The engine runs one pass at a time. */
export class SyncPass {
  constructor(private readonly context: PassContext) {}

  async run(): Promise<void> {
    const { store } = this.context;
    const failedEmails = await store.read(listFailedEmails);
    // A wait can end while another audit is being sent, so the queue is read until nothing in it is due.
    for (let due = await this.findDue(); due.length > 0; due = await this.findDue()) {
      for (const { audit } of due) await this.send(audit.id);
    }
    for (const action of failedEmails) if (!action.queued && !(await this.rereadEmail(action))) break;
  }

  private async findDue(): Promise<QueuedAudit[]> {
    const { store, lostRequests } = this.context;
    for (const item of lostRequests.takeExcused())
      await store.write((scope) => excuseAttempt(scope, item, INTERRUPTED));
    const queue = await store.read(readQueuedAudits);
    // Nothing is in flight now, so an audit that says it is syncing was cut off.
    for (const { audit } of queue.filter((each) => each.audit.status === 'syncing')) {
      await store.write((scope) => failAudit(scope, audit.id, { kind: 'interrupted', reason: INTERRUPTED }));
    }
    this.dropSpentOverrides(queue);
    return queue.filter((queued) => this.isDue(queued));
  }

  /** Leave to use mobile data lasts through a bad signal, and ends when the audit has gone or is reopened. */
  private dropSpentOverrides(queue: QueuedAudit[]): void {
    const unsent = queue.filter(({ audit }) => !isEditable(audit.status) && audit.status !== 'synced');
    const isUnsent = (auditId: string) => unsent.some(({ audit }) => audit.id === auditId);
    const { state } = this.context;
    const { mobileDataOnce } = state.getState();
    if (!mobileDataOnce.every(isUnsent)) state.setState({ mobileDataOnce: mobileDataOnce.filter(isUnsent) });
  }

  /** Asking also starts the timer of a wait that has none yet. */
  private isDue(queued: QueuedAudit): boolean {
    const { state, device, timers, signal } = this.context;
    if (signal.aborted) return false;
    const wait = waitOf(queued, state.getState(), device.clock.now());
    return wait?.reason === 'backoff' ? timers.isOver(queued.audit.id, wait.until) : !wait;
  }

  private async send(auditId: string): Promise<void> {
    const { store, api, device, state, tokens, timers, lostRequests, signal } = this.context;
    if (this.interruption()) return;
    // Asked before the audit is taken, so that an ended session leaves it ready and Reopen usable.
    await tokens.token().catch((error: unknown) => this.pauseIfUnauthorised(error));
    // Earlier audits may have taken minutes, so the decision is made again, in the transaction that acts on it.
    const stage = await store.write(async (scope) => {
      const audit = await findAudit(scope, auditId);
      if (!audit || !this.isDue({ audit, items: await listQueue(scope, auditId) })) return null;
      if (audit.status === 'synced') return 'actions';
      return (await beginSending(scope, auditId)) ? 'report' : null;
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
        track: (item, sending) => trackSending(state, item, () => lostRequests.watch(item, sending)),
        onError: (error) => this.pauseIfUnauthorised(error),
      },
      auditId,
    );
    if (stage === 'actions' || (await sender.sendReport())) await sender.sendActions();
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
    if (conditions.signInNeeded) return 'Your session ended.';
    if (conditions.connection === 'offline') return 'The connection was lost.';
    if (item?.kind === 'photo' && !mayUploadPhotos(conditions, item.auditId)) return 'Its photos need Wi-Fi.';
    return this.context.signal.aborted ? INTERRUPTED : null;
  }

  private pauseIfUnauthorised(error: unknown): void {
    const { state, signal } = this.context;
    if (isFailure(error, 'unauthorised') && !signal.aborted) state.setState({ signInNeeded: true, prompting: true });
  }
}
