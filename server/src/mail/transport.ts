export interface Mailbox {
  name: string;
  address: string;
}

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
  /** Set on an image that the HTML shows in place. */
  cid?: string;
}

export interface MailMessage {
  /** The local part of the Message-ID. It is the same on every try, so that a mailbox can drop a second copy. */
  id: string;
  /** Shown as the sender when MAIL_FROM is a bare address. */
  senderName: string;
  to: Mailbox;
  replyTo?: Mailbox;
  subject: string;
  text: string;
  html?: string;
  attachments?: MailAttachment[];
}

export interface MailTransport {
  /** Resolves once the mail server has accepted the message. Rejects promptly when `signal` aborts. */
  send(message: MailMessage, signal: AbortSignal): Promise<void>;
}

export const NO_ANSWER_IN_TIME = 'The mail server did not answer in time.';

/** Its message is a sentence for the auditor; its cause has the detail for the operator. */
export class MailError extends Error {
  override name = 'MailError';
  /** Whether trying again unchanged would be refused again. */
  readonly permanent: boolean;

  constructor(reason: string, { permanent = false, cause }: { permanent?: boolean; cause?: unknown } = {}) {
    super(reason, { cause });
    this.permanent = permanent;
  }
}
