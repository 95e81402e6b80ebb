import { isIP } from 'node:net';
import path from 'node:path';

import { OperatorError } from './errors';
import { LOOPBACK } from './loopback';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  actionUrl?: string;
  trustProxy: string;
  logLevel: string;
}

const isUrlOf =
  (...protocols: string[]) =>
  (text: string) =>
    URL.canParse(text) && protocols.includes(new URL(text).protocol);

function isProxy(entry: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]*)(?:\/(\d+))?$/.exec(entry) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return PROXY_RANGES.includes(entry) || (Number(bits) >= 1 && Number(bits) <= width);
}

/** Names every wrong setting at once, and never its value, since a URL may hold a password. */
export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const problems: string[] = [];
  const read = (name: string, demand: string, holds: (text: string) => boolean) => {
    const text = env[name]?.trim() || undefined;
    if (text !== undefined && !holds(text)) problems.push(`${name} must be ${demand}.`);
    return text;
  };

  const settings: Settings = {
    port: Number(read('PORT', 'a number from 0 to 65535', (text) => /^\d+$/.test(text) && +text <= 65535) ?? 3000),
    host:
      read('HOST', 'an IP address or a host name, with no port', (text) => isIP(text) > 0 || /^[\w.-]+$/.test(text)) ??
      LOOPBACK,
    dataDir: path.resolve(env.DATA_DIR?.trim() || 'data'),
    databaseUrl: read(
      'DATABASE_URL',
      'a URL such as postgres://user:password@host/database, or unset for SQLite',
      (text) => /^postgres(?:ql)?:\/\//.test(text),
    ),
    smtpUrl: read('SMTP_URL', 'a URL such as smtps://user:password@mail.example.com', isUrlOf('smtp:', 'smtps:')),
    mailFrom: read('MAIL_FROM', 'an address such as audits@example.com or Audits <audits@example.com>', (text) =>
      /^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/.test(text),
    ),
    actionUrl: read(
      'ACTION_URL',
      'a web address with {id} in it, such as https://example.com/actions/{id}',
      (text) => isUrlOf('http:', 'https:')(text) && text.includes('{id}'),
    ),
    trustProxy:
      read('TRUST_PROXY', 'the addresses or ranges of your proxies, such as 10.0.0.0/8,loopback', (text) =>
        text.split(',').every((entry) => isProxy(entry.trim())),
      ) ?? 'loopback',
    logLevel: read('LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`, (text) => LOG_LEVELS.includes(text)) ?? 'info',
  };
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
  return settings;
}

/** For the demo and the stand-in, which a setting meant for `serve` must neither steer nor stop. */
export const readPort = () => readSettings({ PORT: process.env.PORT }).port;
