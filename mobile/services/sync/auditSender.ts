import type { SyncItemKind } from '@site-audit/core';

import type { Api } from '../api/api';
import { ApiError, isFailure } from '../api/apiError';
import type { FileStore } from '../ports';
import { listActions } from '../store/actions';
import { readAudit } from '../store/auditQueries';
import { nameQueuedPhoto } from '../store/photoName';
import { listPhotos } from '../store/photos';
import { listQueue, type QueueItem } from '../store/queue';
import type { Store } from '../store/store';
import { readSubmission } from '../store/submission';
import * as outcomes from '../store/syncOutcomes';
import { MissingFileError, setbackOf } from './setbacks';

interface Delivery {
  store: Store;
  api: Api;
  files: FileStore;
  signal: AbortSignal;
  /** Why sending had to stop through no fault of the item, such as a lost signal; null while it may go on. */
  interruption(item: QueueItem): string | null;
  /** Wraps each item's sending, so that screens can show it. */
  track(item: QueueItem, sending: () => Promise<void>): Promise<void>;
  /** Told of every error, so that a 401 can pause the queue. */
  onError(error: unknown): void;
}

/** Enough to keep a slow link full across round trips, and few enough that each photo finishes soon. */
const ITEMS_AT_ONCE = 3;

/** Sends what is queued for one audit: photos, then the report, then actions. Each item commits as it arrives. */
export class AuditSender {
  constructor(
    private readonly delivery: Delivery,
    private readonly auditId: string,
  ) {}

  /** The audit must be `syncing`, and ends `synced` or `failed`. Resolves to whether it synced. */
  async sendReport(): Promise<boolean> {
    // If the server lacks some photos, they are queued again. Once is enough: a second time is a fault worth showing.
    for (const mayRequeuePhotos of [true, false]) {
      const setback = (await this.sendPhotos()) ?? (await this.sendAnswers(mayRequeuePhotos));
      if (setback) {
        await this.delivery.store.write((scope) => outcomes.failAudit(scope, this.auditId, setback));
        break;
      }
      if ((await this.queued('audit')).length === 0) return true;
    }
    return false;
  }

  async sendActions(): Promise<void> {
    const { store, api, signal } = this.delivery;
    const [items, actions] = await store.read((scope) =>
      Promise.all([listQueue(scope, this.auditId), listActions(scope, this.auditId)]),
    );
    const byId = new Map(actions.map((action) => [action.id, action]));
    // Those that have failed least go first, so that one the server chokes on can't starve the rest.
    const due = items.filter((item) => !item.needsRetry).sort((first, second) => first.attempts - second.attempts);
    await this.sendAll(due, async (item) => {
      const action = byId.get(item.refId);
      if (!action) throw new Error(`The queue names action ${item.refId}, which is gone.`);
      const { auditId, questionId, title, description, priority, dueDate, assigneeId, status } = action;
      const submission = { auditId, questionId, title, description, priority, dueDate, assigneeId, status };
      const reply = await api.putAction(action.id, submission, signal);
      await store.write((scope) => outcomes.recordActionSent(scope, item, reply));
    });
  }

  private async sendPhotos(): Promise<outcomes.Setback | null> {
    const { store, api, files, signal } = this.delivery;
    const photos = new Map(
      (await store.read((scope) => listPhotos(scope, this.auditId))).map((each) => [each.id, each]),
    );
    return this.sendAll(await this.queued('photo'), async (item) => {
      const name = () => store.read((scope) => nameQueuedPhoto(scope, item));
      const photo = photos.get(item.refId);
      const file = photo && (await files.uploadable(photo.localUri));
      if (!file) throw new MissingFileError(await name());
      const { remoteKey } = await api
        .postPhoto(photo, file, { bytes: photo.bytes * ITEMS_AT_ONCE, signal })
        .catch(async (error: unknown) => {
          if (!isFailure(error, 'refused')) throw error;
          throw new ApiError('refused', `The server refused ${await name()}. ${error.message}`);
        });
      await store.write((scope) => outcomes.recordPhotoSent(scope, item, remoteKey));
    });
  }

  private async sendAnswers(mayRequeuePhotos: boolean): Promise<outcomes.Setback | null> {
    const { auditId } = this;
    const { store, api, signal } = this.delivery;
    return this.sendAll(await this.queued('audit'), async () => {
      const [sentBefore, submission] = await store.write(async (scope) => {
        const { maybeOnServer } = await readAudit(scope, auditId);
        await outcomes.setMaybeOnServer(scope, auditId, true);
        return [maybeOnServer, await readSubmission(scope, auditId)] as const;
      });
      try {
        const reply = await api.putAudit(auditId, submission, signal);
        await store.write((scope) => outcomes.recordAuditSent(scope, auditId, reply));
      } catch (error) {
        if (!isFailure(error, 'refused')) throw error;
        await store.write(async (scope) => {
          await outcomes.setMaybeOnServer(scope, auditId, sentBefore);
          await outcomes.requeuePhotos(scope, auditId, error.missingPhotoIds);
        });
        if (!mayRequeuePhotos || error.missingPhotoIds.length === 0) throw error;
      }
    });
  }

  private async queued(kind: SyncItemKind): Promise<QueueItem[]> {
    const items = await this.delivery.store.read((scope) => listQueue(scope, this.auditId));
    return items.filter((item) => item.kind === kind);
  }

  /** After a setback it starts no more items, but lets those in flight finish. Resolves to the setback to show. */
  private async sendAll(items: QueueItem[], sendOne: (item: QueueItem) => Promise<void>) {
    const waiting = [...items].reverse();
    const setbacks: outcomes.Setback[] = [];
    const work = async () => {
      for (let item = waiting.pop(); item; item = waiting.pop()) {
        const setback = await this.attempt(item, sendOne);
        if (!setback || (item.kind === 'action' && setback.kind === 'refused')) continue;
        setbacks.push(setback);
        waiting.length = 0;
      }
    };
    // Even when the disk fails one worker, no request may outlive this call: the next pass would send its item again.
    const results = await Promise.allSettled(Array.from({ length: ITEMS_AT_ONCE }, work));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    return setbacks.find(({ kind }) => kind === 'refused' || kind === 'unsendable') ?? setbacks[0] ?? null;
  }

  private async attempt(
    item: QueueItem,
    sendOne: (item: QueueItem) => Promise<void>,
  ): Promise<outcomes.Setback | null> {
    const { delivery } = this;
    const interruption = delivery.interruption(item);
    if (interruption) return { kind: 'interrupted', reason: interruption };
    try {
      await delivery.track(item, () => sendOne(item));
      return null;
    } catch (error) {
      delivery.onError(error);
      const setback = setbackOf(error, delivery.interruption(item));
      await delivery.store.write((scope) => outcomes.recordSetback(scope, item, setback));
      return setback;
    }
  }
}
