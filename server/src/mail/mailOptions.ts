import type { Settings } from '../settings';
import { createSmtpTransport } from './smtpTransport';
import type { MailTransport } from './transport';

export const MAIL_TIMINGS = {
  /** How long a PUT waits for its e-mail, within the 15 s that the API promises. */
  replyMs: 12_000,
  /** The same while the mail server is stalling. A failure that takes longer than this is a stall. */
  briefReplyMs: 1_000,
  /** How long a stall is remembered, unless an e-mail gets through first. */
  stallMs: 60_000,
  /** When a send is broken off. */
  sendMs: 60_000,
  /** How long a claim outlasts `sendMs`, to record the result. */
  leaseMarginMs: 30_000,
  /** How often to look for retries that are due. With 0, only `deliverDue` does. */
  sweepMs: 5_000,
  /** How long a shutdown lets sends finish. */
  shutdownMs: 5_000,
};

export type MailTimings = typeof MAIL_TIMINGS;

export interface MailOptions {
  /** Without one, each e-mail fails and stays queued for a server that has one. */
  transport?: MailTransport;
  actionUrl?: string;
  timings?: Partial<MailTimings>;
}

export function mailOptionsFrom({ smtpUrl, mailFrom, actionUrl }: Settings): MailOptions {
  return { transport: smtpUrl ? createSmtpTransport(smtpUrl, mailFrom) : undefined, actionUrl };
}
