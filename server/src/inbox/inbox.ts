import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '../loopback';
import { dueDateInCalendar } from '../mail/email/calendar';
import { titleInSubjectLine } from '../mail/email/wording';

export interface ReceivedMail {
  to: string;
  mail: ParsedMail;
}

export interface Inbox {
  /** For SMTP_URL. */
  url: string;
  /** Oldest first. */
  messages: readonly ReceivedMail[];
  close(): Promise<void>;
}

export const calendarIn = (mail: ParsedMail) => mail.attachments.find((file) => file.contentType === 'text/calendar');

/** What a message says, read from the message itself as it arrived. */
export function summarise({ to, mail }: ReceivedMail) {
  const { subject = '', text = '' } = mail;
  const dueDate = dueDateInCalendar(calendarIn(mail)?.content.toString() ?? '');
  return { to, subject, text, title: titleInSubjectLine(subject), dueDate };
}

/** A real SMTP server on loopback that keeps its mail in memory and passes none on. It answers 451 when told to. */
export async function startInbox(shouldRefuse: () => boolean = () => false): Promise<Inbox> {
  const messages: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_recipient, _session, done) {
      done(shouldRefuse() ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null);
    },
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then((mail) => {
        messages.push({ to, mail });
        done();
      }, done);
    },
  });
  // A sender that hangs up is reported as an error of the whole server, and would end the process.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, LOOPBACK), 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
