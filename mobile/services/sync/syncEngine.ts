import { addMinutes } from 'date-fns/addMinutes';

import type { Settings } from '../account/settings';
import { isFailure } from '../api/apiError';
import { recordSyncTime } from '../store/accounts';
import type { ActionKey } from '../store/actions';
import { enqueue } from '../store/queue';
import { prepareRetry } from '../store/syncOutcomes';
import { RetryTimers } from './retryTimers';
import { SyncPass, type SyncParts } from './syncPass';
import { createSyncState, NOTHING_SENT } from './syncState';

const FAILED_PASS = 'failed pass';

/** Decides when the queue is walked. The foreground and the background task share it, so no item is sent twice at once. */
export class SyncEngine {
  readonly state = createSyncState();
  private readonly timers: RetryTimers;
  private unsubscribers: (() => void)[] | null = null;
  private draining: Promise<void> | null = null;
  private pass: AbortController | null = null;
  private requested: { all: boolean; auditIds: Set<string> } | null = null;
  private readonly holds: string[] = [];

  constructor(private readonly parts: SyncParts & { settings: Settings }) {
    this.timers = new RetryTimers(parts.device.clock, () => void this.run());
  }

  /** Called at launch and after every sign-in. */
  start(): void {
    const { device, settings } = this.parts;
    const onChange = () => this.conditionsChanged();
    this.unsubscribers ??= [
      device.connection.subscribe(onChange),
      settings.state.subscribe(onChange),
      device.inFront.subscribe(() => {
        this.readConditions();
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
  }

  /** Sends whatever is due. Resolves when the engine is idle, and never rejects: failures are kept on the queue. */
  run(): Promise<void> {
    return this.request(() => undefined);
  }

  /** For the background task, whose time the system can end at any moment. */
  async runUntil(signal: AbortSignal): Promise<void> {
    const onExpiry = () => this.parts.device.inFront.current() || this.interrupt();
    signal.addEventListener('abort', onExpiry);
    await this.run();
    signal.removeEventListener('abort', onExpiry);
  }

  /** Skips every wait, then refreshes the lists. It rejects when that refresh does. */
  async syncNow(refresh: () => Promise<void>): Promise<void> {
    this.state.setState({ signInNeeded: false });
    await this.request((wanted) => (wanted.all = true));
    const { connection, signInNeeded } = this.state.getState();
    if (connection === 'offline' || signInNeeded) return;
    try {
      await refresh();
      await this.parts.store.write(recordSyncTime);
    } catch (error) {
      if (!isFailure(error, 'unauthorised')) throw error;
      this.promptSignIn();
    }
  }

  async retry(auditId: string): Promise<void> {
    await this.parts.store.write((scope) => prepareRetry(scope, auditId));
    await this.sendNow(auditId);
  }

  async resendEmail({ id, auditId }: ActionKey): Promise<void> {
    await this.parts.store.write((scope) => enqueue(scope, auditId, 'action', id));
    await this.sendNow(auditId);
  }

  sendOnceOnMobileData(auditId: string): Promise<void> {
    this.state.setState(({ mobileDataOnce }) => ({ mobileDataOnce: [...mobileDataOnce, auditId] }));
    return this.sendNow(auditId);
  }

  /** Keeps an audit from going by itself while its Review or PDF is on screen. Returns the release, which syncs. */
  hold(auditId: string): () => void {
    this.holds.push(auditId);
    this.readConditions();
    return () => {
      this.holds.splice(this.holds.indexOf(auditId), 1);
      this.readConditions();
      void this.run();
    };
  }

  promptSignIn(): void {
    this.state.setState({ signInNeeded: true, prompting: true });
  }

  dismissPrompt(): void {
    this.state.setState({ prompting: false });
  }

  private sendNow(auditId: string): Promise<void> {
    this.state.setState({ signInNeeded: false });
    return this.request((wanted) => wanted.auditIds.add(auditId));
  }

  private readConditions(): void {
    const { device, settings } = this.parts;
    this.state.setState({
      connection: device.connection.current(),
      wifiOnlyPhotos: settings.state.getState().wifiOnlyPhotos,
      onScreen: device.inFront.current() ? [...this.holds] : [],
    });
  }

  private conditionsChanged(): void {
    const before = this.state.getState();
    this.readConditions();
    const { connection, wifiOnlyPhotos } = this.state.getState();
    if (connection === before.connection && wifiOnlyPhotos === before.wifiOnlyPhotos) return;
    // Requests in flight would hang until their timeout, or carry on over mobile data.
    if (connection === 'offline' || (connection === 'cellular' && wifiOnlyPhotos)) this.pass?.abort();
    void this.run();
  }

  private interrupt(): void {
    this.requested = null;
    this.pass?.abort();
  }

  private request(add: (wanted: NonNullable<SyncEngine['requested']>) => void): Promise<void> {
    if (!this.unsubscribers) return Promise.resolve();
    add((this.requested ??= { all: false, auditIds: new Set() }));
    return (this.draining ??= this.drain());
  }

  private async drain(): Promise<void> {
    const { state, timers, parts } = this;
    state.setState({ running: true });
    while (this.requested) {
      const { all, auditIds } = this.requested;
      this.requested = null;
      this.pass = new AbortController();
      const isUrgent = (auditId: string) => all || auditIds.has(auditId);
      await new SyncPass({ ...parts, state, timers, isUrgent, signal: this.pass.signal })
        .run()
        // Only the device's storage can fail a whole pass, and then there is nowhere to record it.
        .catch(() => timers.isOver(FAILED_PASS, addMinutes(parts.device.clock.now(), 1)));
    }
    this.draining = null;
    state.setState({ running: false, sent: NOTHING_SENT });
  }
}
