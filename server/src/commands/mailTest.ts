import { randomUUID } from 'node:crypto';

import { string } from 'yup';

import { messageOf, OperatorError } from '../errors';
import { MAIL_TIMINGS, mailOptionsFrom } from '../mail/mailOptions';
import { MailError } from '../mail/transport';
import type { Settings } from '../settings';

/** Sends one message by the route that actions take, and reports the mail server's own words when it fails. */
export async function sendTestMail(settings: Settings, address: string): Promise<string> {
  if (!string().email().required().isValidSync(address))
    throw new OperatorError(`"${address}" is not an e-mail address.`);
  const { transport } = mailOptionsFrom(settings);
  if (!transport) throw new OperatorError('Set SMTP_URL and MAIL_FROM first.');
  const message = {
    id: `test-${randomUUID()}`,
    senderName: 'Site Audit',
    to: { name: '', address },
    subject: 'Site Audit test message',
    text: 'The mail settings of your Site Audit server work. E-mails about actions will come the same way.\n',
  };
  await transport.send(message, AbortSignal.timeout(MAIL_TIMINGS.sendMs)).catch((error: unknown) => {
    const detail = messageOf(error instanceof MailError ? error.cause : error);
    throw new OperatorError(`The test message was not sent. Check SMTP_URL and MAIL_FROM.\n${detail}`);
  });
  return `The mail server accepted a test message for ${address}.`;
}
