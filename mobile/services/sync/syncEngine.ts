import { nextTryAfter } from '@site-audit/core';

import type { Settings } from '../account/settings';
import { isFailure } from '../api/apiError';
import { recordSyncTime } from '../store/accounts';
import type { ActionKey } from '../store/actions';
import { skipWaits } from '../store/queue';
import { listLockedQueued } from '../store/queuedAudits';
import { prepareResend, prepareRetry } from '../store/syncOutcomes';
import { LostRequests } from './lostRequests';
import { RetryTimers } from './retryTimers';
import { SyncPass, type SyncParts } from './syncPass';
import { createSyncState, NOTHING_SENT } from './syncState';

/** Decides when the queue is walked. The foreground and the background task share it, so no item is sent twice at once. */
export class SyncEngine {
  readonly state = createSyncState();
  private readonly timers: RetryTimers;
  private readonly lostRequests: LostRequests;
  private unsubscribers: (() => void)[] | null = null;
  private draining: Promise<void> | null = null;
  private pass: AbortController | null = null;
  private isPassWanted = false;
  private storageFailures = 0;
  private cancelStorageRetry?: () => void;
  private holds: { auditId: string }[] = [];

  constructor(private readonly parts: SyncParts & { settings: Settings }) {
    this.timers = new RetryTimers(parts.device.clock, () => void this.run());
    this.lostRequests = new LostRequests(parts.device.clock);
  }

  /** Called at launch and after every sign-in. */
  start(): void {
    const { device, settings } = this.parts;
    const onChange = () => this.conditionsChanged();
    this.unsubscribers ??= [
      device.connection.subscribe(onChange),
      settings.state.subscribe(onChange),
      device.inFront.subscribe(() => {
        this.lostRequests.noteDisturbance();
        this.readConditions();
        // Not on leaving: sharing a PDF leaves the app, and the auditor may be back to tap Reopen.
        if (device.inFront.current()) void this.run();
      }),
    ];
    // A request still out with the old token would bring its 401 home after the sign-in.
    this.pass?.abort();
    this.state.setState({ signInNeeded: false, prompting: false });
    this.readConditions();
    void this.run();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribers ?? []) unsubscribe();
    this.unsubscribers = null;
    this.interrupt();
    await this.draining;
    this.timers.clearAll();
    this.cancelStorageRetry?.();
    this.state.setState({ mobileDataOnce: [] });
  }

  /** Sends whatever is due. Resolves when the engine is idle, and never rejects: failures are kept on the queue. */
  run(): Promise<void> {
    if (!this.unsubscribers) return Promise.resolve();
    this.isPassWanted = true;
    // Begun a moment later, so that a listener which asks for a run finds this one and starts no second.
    return (this.draining ??= Promise.resolve().then(() => this.drain()));
  }

  /** For the background task, whose time the system can end at any moment. */
  async runUntil(signal: AbortSignal): Promise<void> {
    const onExpiry = () => this.parts.device.inFront.current() || this.interrupt();
    signal.addEventListener('abort', onExpiry);
    const running = this.run();
    if (signal.aborted) onExpiry();
    await running;
    signal.removeEventListener('abort', onExpiry);
  }

  /** Skips every wait, then refreshes the lists. It rejects when that refresh does. */
  async syncNow(refresh: () => Promise<void>): Promise<void> {
    const { store } = this.parts;
    // The tap is for what is ready now. An audit marked ready during a long sync keeps its chance to be reopened.
    await this.sendNow(await store.read(listLockedQueued));
    const { connection, signInNeeded } = this.state.getState();
    if (connection === 'offline' || signInNeeded || !this.unsubscribers) return;
    try {
      await refresh();
      // With ready work left behind, "last sync just now" would say that it had arrived.
      if ((await store.read(listLockedQueued)).length === 0) await store.write(recordSyncTime);
    } catch (error) {
      if (!isFailure(error, 'unauthorised')) throw error;
      this.promptSignIn();
    }
  }

  async retry(auditId: string): Promise<void> {
    await this.parts.store.write((scope) => prepareRetry(scope, auditId));
    await this.sendNow([auditId]);
  }

  async resendEmail(action: ActionKey): Promise<void> {
    await this.parts.store.write((scope) => prepareResend(scope, action));
    await this.sendNow([action.auditId]);
  }

  sendOnceOnMobileData(auditId: string): Promise<void> {
    this.state.setState(({ mobileDataOnce }) => ({ mobileDataOnce: [...mobileDataOnce, auditId] }));
    return this.sendNow([auditId]);
  }

  /** Keeps an audit from going by itself while its Review or PDF is on screen. Returns the release, which syncs. */
  hold(auditId: string): () => void {
    const hold = { auditId };
    this.setHolds([...this.holds, hold]);
    return () => {
      this.setHolds(this.holds.filter((each) => each !== hold));
      void this.run();
    };
  }

  promptSignIn(): void {
    this.state.setState({ signInNeeded: true, prompting: true });
  }

  dismissPrompt(): void {
    this.state.setState({ prompting: false });
  }

  /** A tap ends these audits' waits and present holds, so a lost signal or a sign-in on the way doesn't undo it. */
  private async sendNow(auditIds: string[]): Promise<void> {
    await this.parts.store.write((scope) => skipWaits(scope, auditIds));
    this.setHolds(this.holds.filter(({ auditId }) => !auditIds.includes(auditId)));
    this.state.setState({ signInNeeded: false });
    await this.run();
  }

  private setHolds(holds: SyncEngine['holds']): void {
    this.holds = holds;
    this.readConditions();
  }

  private readConditions(): void {
    const { device, settings } = this.parts;
    this.state.setState({
      connection: device.connection.current(),
      wifiOnlyPhotos: settings.state.getState().wifiOnlyPhotos,
      onScreen: device.inFront.current() ? this.holds.map((hold) => hold.auditId) : [],
    });
  }

  private conditionsChanged(): void {
    const before = this.state.getState();
    this.readConditions();
    const { connection, wifiOnlyPhotos } = this.state.getState();
    const hasMoved = connection !== before.connection;
    if (!hasMoved && wifiOnlyPhotos === before.wifiOnlyPhotos) return;
    if (hasMoved) this.lostRequests.noteDisturbance();
    // Requests in flight would hang on the old network until their timeout, or carry on over mobile data.
    if (hasMoved || (connection === 'cellular' && wifiOnlyPhotos)) this.pass?.abort();
    void this.run();
  }

  private interrupt(): void {
    this.isPassWanted = false;
    this.pass?.abort();
  }

  private async drain(): Promise<void> {
    const { state, timers, lostRequests, parts } = this;
    while (this.isPassWanted) {
      this.isPassWanted = false;
      this.pass = new AbortController();
      this.cancelStorageRetry?.();
      state.setState({ running: true, storageFailed: false });
      try {
        await new SyncPass({ ...parts, state, timers, lostRequests, signal: this.pass.signal }).run();
        this.storageFailures = 0;
      } catch {
        this.backOffFromStorage();
      }
    }
    this.draining = null;
    state.setState({ running: false, sent: NOTHING_SENT });
  }

  /** Only the device's storage can fail a whole pass. Its attempts can't be recorded there, so they are counted here. */
  private backOffFromStorage(): void {
    const { clock } = this.parts.device;
    const now = clock.now();
    const wait = nextTryAfter(++this.storageFailures, now).getTime() - now.getTime();
    this.cancelStorageRetry = clock.after(wait, () => void this.run());
    this.state.setState({ storageFailed: true });
  }
}
