import { LIMITS } from '@site-audit/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Device } from '../ports';
import { listIncoming, type IncomingRow, type PhotoSource } from '../store/incomingPhotos';
import { listPhotos, type PhotoTarget } from '../store/photos';
import type { Store } from '../store/store';
import { IntakeSteps, type Refusal } from './intakeSteps';
import { sweepOrphans } from './photoFiles';

export interface IncomingPhoto extends IncomingRow {
  /** It shows as "Not saved" until a later try stores it or the auditor discards it. */
  failed: boolean;
}

/** One for each file that did not become a photo. `leftOut` is over the limit for one question. */
export type Setback = Exclude<Refusal, 'auditDeleted'> | 'leftOut';

const RETRY_MILLISECONDS = 10_000;

/** Turns shots and picks into stored photos, one at a time, because each is decoded at full size. */
export class PhotoIntake {
  /** `setbacks` wait here until a screen takes them, since work can resume before there is one. */
  readonly state = createStore<{ incoming: IncomingPhoto[]; setbacks: Setback[] }>(() => ({
    incoming: [],
    setbacks: [],
  }));
  private readonly turn = new Mutex();
  private readonly steps: IntakeSteps;
  /** Work in hand, with the audit that it is for; null when it may be for any. */
  private readonly running = new Map<Promise<void>, string | null>();
  private cancelRetry?: () => void;

  constructor(
    private readonly store: Store,
    private readonly device: Device,
  ) {
    this.steps = new IntakeSteps(store, device);
    store.subscribe((topic) => {
      if (topic === 'work') this.dropForDeletedAudits().catch(() => undefined);
    });
  }

  /** Runs work that puts files in the photo folder ahead of their rows, where the sweep can't take them for orphans. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(work);
  }

  /** Finishes what the last run left undone, and sweeps up what it left behind. */
  async start(): Promise<void> {
    await this.track(null, async () => this.process(await this.recall()));
    await this.exclusively(() => sweepOrphans(this.store, this.device.files, (id) => Boolean(this.find(id))));
  }

  hasIncoming(auditId: string): boolean {
    return this.incoming().some((photo) => photo.auditId === auditId);
  }

  /** Resolves, once processing has ended and failures have had another try, to whether every photo is stored. */
  async flush(auditId: string): Promise<boolean> {
    const inHand = [...this.running].filter(([, owner]) => owner === null || owner === auditId);
    await Promise.allSettled(inHand.map(([work]) => work));
    await this.process(this.failed().filter((photo) => photo.auditId === auditId));
    return !this.hasIncoming(auditId);
  }

  /** Takes over the temporary files. Resolves once each has had its first try. */
  add(target: PhotoTarget, temporaryUris: string[], source: PhotoSource = 'library'): Promise<void> {
    return this.track(target.auditId, async () => {
      const admitted = await this.admit(target, temporaryUris, source);
      this.publish(Array<Setback>(temporaryUris.length - admitted.length).fill('leftOut'));
      // Ahead of the queue, so that a shot is safe while it waits. What fails here is tried again in its turn.
      if (admitted.length > 0) await this.steps.secure(admitted).catch(() => this.markFailed(admitted));
      await this.process(admitted);
    });
  }

  /** Gives up a photo that is not saved. One that a last try has stored meanwhile is left alone. */
  discard(photoId: string): Promise<void> {
    return this.exclusively(async () => {
      const photo = this.find(photoId);
      if (!photo) return;
      await this.steps.abandon(photo);
      this.forget(photoId);
    });
  }

  takeSetbacks(): Setback[] {
    const { setbacks } = this.state.getState();
    if (setbacks.length > 0) this.state.setState({ setbacks: [] });
    return setbacks;
  }

  private publish(news: Setback[]): void {
    if (news.length > 0) this.state.setState(({ setbacks }) => ({ setbacks: [...setbacks, ...news] }));
  }

  private track(auditId: string | null, work: () => Promise<void>): Promise<void> {
    const promise: Promise<void> = work().finally(() => this.running.delete(promise));
    this.running.set(promise, auditId);
    return promise;
  }

  private recall(): Promise<IncomingPhoto[]> {
    return this.store.read(async (scope) => this.show((await listIncoming(scope)).filter(({ id }) => !this.find(id))));
  }

  /** Counts and shows within one turn at the database, so that two selections can't both take the last place. */
  private admit({ auditId, questionId }: PhotoTarget, uris: string[], source: PhotoSource): Promise<IncomingPhoto[]> {
    return this.store.read(async (scope) => {
      const taken = [...(await listPhotos(scope, auditId)), ...this.incoming()].filter(
        (each) => each.auditId === auditId && each.questionId === questionId,
      );
      const room = Math.max(0, LIMITS.photosPerQuestion - new Set(taken.map(({ id }) => id)).size);
      const rows = uris.slice(0, room).map((uri) => {
        const id = scope.newId();
        this.steps.expect(id, uri);
        return { id, auditId, questionId, source, takenAt: scope.now.toISOString() };
      });
      return this.show(rows);
    });
  }

  /** The refusals of one batch are published together, so that they make one message. */
  private async process(photos: IncomingPhoto[]): Promise<void> {
    const refusals = await Promise.all(photos.map(({ id }) => this.exclusively(() => this.attempt(id))));
    this.publish(refusals.filter((refusal) => refusal !== null && refusal !== 'auditDeleted'));
    this.cancelRetry?.();
    if (this.failed().length === 0) return;
    this.cancelRetry = this.device.clock.after(RETRY_MILLISECONDS, () => void this.process(this.failed()));
  }

  private async attempt(photoId: string): Promise<Refusal | null> {
    const photo = this.find(photoId);
    if (!photo) return null;
    try {
      const refusal = (await this.steps.auditRefusal(photo)) ?? (await this.steps.convert(photo, photo.failed));
      await (refusal ? this.steps.abandon(photo) : this.steps.removeOriginal(photo));
      // Behind the screens' reads of the new row, so that the photo doesn't blink out between its two states.
      await this.store.read(async () => this.forget(photoId));
      return refusal;
    } catch {
      this.markFailed([photo]);
      return null;
    }
  }

  /** At once rather than at the next try, because a deleted assignment comes back under its id and must be empty. */
  private async dropForDeletedAudits(): Promise<void> {
    for (const photo of this.failed()) {
      if ((await this.steps.auditRefusal(photo)) === 'auditDeleted') void this.discard(photo.id);
    }
  }

  private incoming(): IncomingPhoto[] {
    return this.state.getState().incoming;
  }

  private failed(): IncomingPhoto[] {
    return this.incoming().filter((photo) => photo.failed);
  }

  private find(photoId: string): IncomingPhoto | undefined {
    return this.incoming().find(({ id }) => id === photoId);
  }

  private show(rows: IncomingRow[]): IncomingPhoto[] {
    const photos = rows.map((row) => ({ ...row, failed: false }));
    this.state.setState({ incoming: [...this.incoming(), ...photos] });
    return photos;
  }

  private markFailed(photos: IncomingPhoto[]): void {
    const incoming = this.incoming().map((each) => (photos.includes(each) ? { ...each, failed: true } : each));
    this.state.setState({ incoming });
  }

  private forget(photoId: string): void {
    this.state.setState({ incoming: this.incoming().filter(({ id }) => id !== photoId) });
  }
}
