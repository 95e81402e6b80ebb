import { once } from 'node:events';

import type { FastifyBaseLogger } from 'fastify';

import type { ChecklistCache } from '../audits/checklistCache';
import { messageOf } from '../errors';
import type { Services } from '../services';
import type { ActionKey } from '../store/actions';
import { claimEmail, recordFailure, recordSent, type Claim } from '../store/outbox';
import { finishesWithin } from './deadline';
import { assignmentEmail } from './email/assignmentEmail';
import { readAssignment } from './email/readAssignment';
import type { MailOptions, MailTimings } from './mailOptions';
import { MailError, NO_ANSWER_IN_TIME } from './transport';

/** Makes single tries: claims an e-mail, sends it within the lease, and records what happened. */
export class Sender {
  private readonly sending = new Map<AbortController, Promise<unknown>>();

  constructor(
    private readonly services: Services,
    private readonly checklists: ChecklistCache,
    private readonly options: MailOptions & { timings: MailTimings; onSent: () => void },
    private readonly log: FastifyBaseLogger,
  ) {}

  get isBusy(): boolean {
    return this.sending.size > 0;
  }

  /** Resolves once the result is recorded, or at once with false when the e-mail is not to be claimed. */
  async tryOnce(key: ActionKey, { onlyIfDue = false } = {}): Promise<boolean> {
    const controller = new AbortController();
    const work = this.claimAndSend(key, onlyIfDue, controller);
    this.sending.set(controller, work);
    return work.finally(() => this.sending.delete(controller));
  }

  /** A send that is broken off may have been accepted, so each first gets a little time to finish. */
  async drain(): Promise<void> {
    const finished = Promise.allSettled(this.sending.values());
    await finishesWithin(this.options.timings.shutdownMs, finished);
    for (const controller of this.sending.keys()) controller.abort();
    await finished;
  }

  private async claimAndSend(key: ActionKey, onlyIfDue: boolean, controller: AbortController): Promise<boolean> {
    const { db, now } = this.services;
    const { sendMs, leaseMarginMs } = this.options.timings;
    const claim = await claimEmail(db, key, { now: now(), leaseMs: sendMs + leaseMarginMs, onlyIfDue });
    if (!claim) return false;
    try {
      const { signal } = controller;
      const brokenOff = once(signal, 'abort').then(() => Promise.reject(new MailError(NO_ANSWER_IN_TIME)));
      const outcome = Promise.race([this.send(claim, signal), brokenOff]);
      if (!(await finishesWithin(sendMs, outcome))) controller.abort();
      await outcome;
    } catch (error) {
      const failure =
        error instanceof MailError ? error : new MailError('The e-mail could not be sent.', { cause: error });
      this.log.warn({ action: key.id, detail: messageOf(failure.cause ?? failure) }, 'e-mail not sent');
      await recordFailure(db, claim, failure.message, failure.permanent, now());
      return true;
    }
    await recordSent(db, claim);
    this.options.onSent();
    return true;
  }

  private async send(claim: Claim, signal: AbortSignal): Promise<void> {
    const { transport, actionUrl } = this.options;
    const assignment = await readAssignment(this.services, this.checklists, claim, actionUrl);
    if (!transport) throw new MailError('No mail server is set up. Tell your administrator.');
    const message = await assignmentEmail(assignment);
    signal.throwIfAborted();
    await transport.send(message, signal);
  }
}
