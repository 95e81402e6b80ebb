import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { ChecklistCache } from '../audits/checklistCache';
import type { ActionRow } from '../db/tables';
import { messageOf } from '../errors';
import type { Services } from '../services';
import { readAction, type ActionKey } from '../store/actions';
import { findDueEmail, isBeingSent, recordDelay } from '../store/outbox';
import { finishesWithin } from './deadline';
import { MAIL_TIMINGS, type MailOptions, type MailTimings } from './mailOptions';
import { Sender } from './sender';

const CLAIM_POLL_MS = 50;
const DELAYED = 'The mail server is slow to answer. The e-mail will be sent as soon as it can be.';

/** Decides when e-mails are tried: for a request that is waiting, and later for those that failed. */
export class Outbox {
  private readonly timings: MailTimings;
  private readonly sender: Sender;
  /** When a request last waited in vain. Resends are counted apart, so the first after a stalled sync waits in full. */
  private readonly stalledAt = new Map<'new' | 'resend', number>();
  private sweepTimer: NodeJS.Timeout | undefined;
  private sweep: Promise<void> | undefined;
  private isStopping = false;

  constructor(
    private readonly services: Services,
    checklists: ChecklistCache,
    private readonly options: MailOptions,
    private readonly log: FastifyBaseLogger,
  ) {
    this.timings = { ...MAIL_TIMINGS, ...options.timings };
    const onSent = () => this.stalledAt.clear();
    this.sender = new Sender(services, checklists, { ...options, timings: this.timings, onSent }, log);
  }

  start(): void {
    if (!this.options.transport || this.timings.sweepMs === 0) return;
    const sweep = () => void this.deliverDue().catch(this.logFault);
    this.sweepTimer = setInterval(sweep, this.timings.sweepMs).unref();
    sweep();
  }

  /** Resolves when every send has been recorded, after which the database may close. */
  async stop(): Promise<void> {
    this.isStopping = true;
    clearInterval(this.sweepTimer);
    await Promise.allSettled([this.sender.drain(), this.sweep]);
  }

  /** Tries each e-mail that is due, one at a time. */
  deliverDue(): Promise<void> {
    return (this.sweep ??= this.sendAllDue().finally(() => (this.sweep = undefined)));
  }

  /** Tries the action's e-mail unless it is sent, and resolves in time with the action, then `sent` or `failed`. */
  async deliver(key: ActionKey): Promise<ActionRow> {
    const { db } = this.services;
    const before = await readAction(db, key);
    if (before.notifyState === 'sent') return before;

    const kind = before.notifyState === 'failed' ? 'resend' : 'new';
    const { replyMs, briefReplyMs, stallMs } = this.timings;
    const began = performance.now();
    const isStalling = began - (this.stalledAt.get(kind) ?? -Infinity) < stallMs;
    // One send at a time is enough to learn when a stalling server is back. The sweep then takes the rest.
    if (kind === 'resend' || !isStalling || !this.sender.isBusy) {
      const waitMs = isStalling ? briefReplyMs : replyMs;
      await finishesWithin(waitMs, this.sendOrJoin(key, kind === 'resend', began + waitMs).catch(this.logFault));
    }

    await recordDelay(db, key, DELAYED);
    const after = await readAction(db, key);
    const waitedInVain = after.notifyState !== 'sent' && performance.now() - began >= briefReplyMs;
    if (waitedInVain) this.stalledAt.set(kind, performance.now());
    return after;
  }

  /** The claim is in the database, so waiting on it serves for a send by this process or by any other. */
  private async sendOrJoin(key: ActionKey, isResend: boolean, until: number): Promise<void> {
    const isWaiting = () => !this.isStopping && performance.now() < until;
    // The send that Resend meets may have begun before the mail server came back, so it then has a try of its own.
    for (let tries = isResend ? 2 : 1; tries > 0 && isWaiting(); tries--) {
      if (await this.sender.tryOnce(key)) return;
      while (isWaiting() && (await isBeingSent(this.services.db, key))) await sleep(CLAIM_POLL_MS);
    }
  }

  private async sendAllDue(): Promise<void> {
    const { db, now } = this.services;
    while (!this.isStopping) {
      const key = await findDueEmail(db, now());
      if (!key || this.isStopping) return;
      await this.sender.tryOnce(key, { onlyIfDue: true });
    }
  }

  private readonly logFault = (error: unknown) => this.log.error({ detail: messageOf(error) }, 'outbox failed');
}
