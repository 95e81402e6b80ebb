import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import { foldIdentifier } from '@site-audit/core';

import { OperatorError } from '../errors';
import { importOrganisation } from '../import/importOrganisation';
import type { Services } from '../services';
import { endSessionsOf } from '../store/sessions';
import { findActiveUserByEmail } from '../store/users';

/** The first line of standard input. A terminal shows nothing of it, and is asked twice. */
export async function readPassword(): Promise<string> {
  const terminal = process.stdin.isTTY === true;
  const output = new Writable({ write: (_echo, _encoding, done) => done() });
  const reader = createInterface({ input: process.stdin, output, terminal });
  const lines: AsyncIterator<string, undefined> = reader[Symbol.asyncIterator]();
  const ask = async (prompt: string) => {
    if (terminal) process.stderr.write(prompt);
    const { value = '' } = await lines.next();
    if (terminal) process.stderr.write('\n');
    return value;
  };
  try {
    const password = await ask('New password: ');
    if (!password) throw new OperatorError('No password was given.');
    if (terminal && (await ask('Once more: ')) !== password) throw new OperatorError('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}

export async function setPassword(services: Services, orgCode: string, email: string, ask: () => Promise<string>) {
  const user = await findActiveUserByEmail(services.db, foldIdentifier(orgCode), foldIdentifier(email));
  if (!user) throw new OperatorError(`${orgCode} has no active user with the e-mail ${email}.`);
  await importOrganisation(services, {
    organisation: { code: orgCode },
    users: [{ id: user.id, password: await ask() }],
  });
  // An import leaves sessions alone when the password is the same as before.
  await endSessionsOf(services.db, user.orgId, [user.id]);
}
