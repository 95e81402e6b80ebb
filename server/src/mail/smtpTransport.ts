import { cutToLength } from '@site-audit/core';
import { createTransport, type NodemailerError, type SMTPTransportOptions } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

import { OperatorError } from '../errors';
import { isLoopback } from '../loopback';
import { oneLine } from './plainText';
import { smtpOptions } from './smtpOptions';
import { MailError, NO_ANSWER_IN_TIME, type Mailbox, type MailTransport } from './transport';

const QUOTED_REPLY_LENGTH = 200;
const ENCODED_WORD_LENGTH = 52;

/** Good enough for a local test inbox. Any other mail server needs a real address, or its mail is taken for spam. */
function defaultSender({ host = '' }: SMTPTransportOptions): string {
  if (isLoopback(host)) return 'site-audit@localhost';
  throw new OperatorError('With this SMTP_URL, set MAIL_FROM to the address that e-mails come from.');
}

function readSender(mailFrom: string): Mailbox {
  const [sender, another] = addressparser(mailFrom, { flatten: true });
  if (!sender?.address.includes('@') || another) {
    throw new OperatorError(
      'MAIL_FROM must be one address, such as audits@example.com or "Audits <audits@example.com>".',
    );
  }
  return sender;
}

/** nodemailer leaves ASCII as it is, and a mail app would decode any of it that looks like an encoded word. */
const literal = (subject: string) => (subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject);

/** Only a refusal of the recipient or of the message is final. The operator can mend the rest, so it is retried. */
function explain(cause: NodemailerError): MailError {
  const { code, command, responseCode = 0, response = '' } = cause;
  const reply = cutToLength(oneLine(response), QUOTED_REPLY_LENGTH);
  const wantsSignIn = code === 'EAUTH' || responseCode === 530 || responseCode === 538;
  const failure = (reason: string, permanent = false) => new MailError(reason, { permanent, cause });

  if (wantsSignIn) return failure('The mail server refused this server’s sign-in. Tell your administrator.');
  if (code === 'ETLS' || (code === 'ESOCKET' && !cause.syscall && /certificate|SSL|TLS/i.test(cause.message))) {
    return failure('No secure connection to the mail server could be made. Tell your administrator.');
  }
  if (code === 'EENVELOPE' && command === 'API') return failure('The e-mail address is not valid.', true);
  if (responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA')) {
    return failure(`The mail server refused the e-mail: ${reply}`, true);
  }
  if (responseCode >= 500) return failure(`The mail server turned this server away: ${reply}`);
  if (responseCode >= 400) return failure(`The mail server can’t take the e-mail just now: ${reply}`);
  if (code === 'ETIMEDOUT' || code === 'EABORT') return failure(NO_ANSWER_IN_TIME);
  return failure('The mail server can’t be reached, or dropped the connection.');
}

/** Throws at once, naming the setting, when one of them can't be used. Each message has a connection of its own. */
export function createSmtpTransport(smtpUrl: string, mailFrom?: string): MailTransport {
  const options = smtpOptions(smtpUrl);
  const sender = readSender(mailFrom ?? defaultSender(options));
  const domain = sender.address.slice(sender.address.lastIndexOf('@') + 1);
  const smtp = createTransport(options);
  return {
    async send({ id, senderName, subject, ...message }, signal) {
      await smtp
        .sendMail({
          ...message,
          subject: literal(subject),
          from: { name: sender.name || senderName, address: sender.address },
          messageId: `<${id}@${domain}>`,
          // Keeps out-of-office replies away from the auditor.
          headers: { 'Auto-Submitted': 'auto-generated', 'X-Auto-Response-Suppress': 'OOF, AutoReply' },
          signal,
        })
        .catch((error: NodemailerError) => Promise.reject(explain(error)));
    },
  };
}
