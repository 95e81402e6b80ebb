import { isIP } from 'node:net';
import { unescape } from 'node:querystring';

import type { SMTPTransportOptions } from 'nodemailer';

import { OperatorError } from '../errors';
import { isLoopback, LOOPBACK } from '../loopback';

const URL_OPTIONS = ['requireTLS', 'ignoreTLS', 'tls.rejectUnauthorized', 'tls.servername', 'name', 'greetingTimeout'];

/** Shorter than the wait for a reply, so that Resend doesn't find a dead connection still holding its action. */
const GREETING_MS = 10_000;

function readUrl(smtpUrl: string): URL {
  const url = URL.canParse(smtpUrl) ? new URL(smtpUrl) : null;
  // No message repeats the URL, since it may hold a password.
  if (!url?.hostname || !['smtp:', 'smtps:'].includes(url.protocol) || url.pathname.length > 1 || url.hash) {
    throw new OperatorError(
      'SMTP_URL must look like smtp://user:password@host:587 or smtps://user:password@host:465, ' +
        'with any /, ? or # in the password percent-encoded.',
    );
  }
  if ([...url.searchParams.keys()].some((option) => !URL_OPTIONS.includes(option))) {
    throw new OperatorError(`SMTP_URL takes only these options: ${URL_OPTIONS.join(', ')}.`);
  }
  return url;
}

function readFlag(query: URLSearchParams, option: string): boolean | undefined {
  const value = query.get(option);
  if (value === null) return undefined;
  if (value !== 'true' && value !== 'false') throw new OperatorError(`In SMTP_URL, ${option} must be true or false.`);
  return value === 'true';
}

/**
 * The URL is read here and never handed to nodemailer, which lets its query replace any setting:
 * the host, the credentials and the demand for TLS among them.
 */
export function smtpOptions(smtpUrl: string): SMTPTransportOptions {
  const { protocol, hostname, port, username, password, searchParams: query } = readUrl(smtpUrl);
  // Pinned, because nodemailer would ask DNS for it, and the answer could be another host.
  const host = hostname.toLowerCase() === 'localhost' ? LOOPBACK : hostname.replace(/^\[|\]$/g, '');
  const isLocal = isLoopback(host);
  const secure = protocol === 'smtps:' || port === '465';
  const auth = username || password ? { user: unescape(username), pass: unescape(password) } : undefined;

  const guardsCredentials = auth !== undefined && !isLocal;
  const requireTLS = guardsCredentials || readFlag(query, 'requireTLS') === true;
  // A relay on this machine commonly offers STARTTLS with a certificate that nobody has signed.
  const verifiesByDefault = !isLocal || secure || requireTLS;
  const greetingTimeout = Number(query.get('greetingTimeout') ?? GREETING_MS);
  if (!(greetingTimeout > 0)) throw new OperatorError('In SMTP_URL, greetingTimeout must be a number of milliseconds.');

  return {
    host,
    port: Number(port || (secure ? 465 : 587)),
    secure,
    auth,
    requireTLS,
    ignoreTLS: !requireTLS && readFlag(query, 'ignoreTLS') === true,
    tls: {
      rejectUnauthorized: guardsCredentials || (readFlag(query, 'tls.rejectUnauthorized') ?? verifiesByDefault),
      servername: query.get('tls.servername') ?? (isIP(hostname) || hostname.startsWith('[') ? undefined : hostname),
    },
    name: query.get('name') ?? undefined,
    connectionTimeout: greetingTimeout,
    greetingTimeout,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}
