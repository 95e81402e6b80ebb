import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { afterTest } from '../harness';

type Mode = 'accept' | 'never greet' | 'hang' | 'drop' | 'hold' | 421 | 451 | 550 | 552 | 553;

const STAGE_OF_REFUSAL = { 421: 'connect', 553: 'sender', 451: 'recipient', 550: 'recipient', 552: 'data' };

/** A real SMTP server on loopback. In `hold` it takes a whole message, and accepts it only on `release`. */
export async function startSmtp(options = {}) {
  const held: (() => void)[] = [];
  const refusalAt = (stage) =>
    STAGE_OF_REFUSAL[smtp.mode] === stage ? Object.assign(new Error('Not here'), { responseCode: smtp.mode }) : null;

  async function listen(port) {
    const listening = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      closeTimeout: 1,
      onConnect(_session, done) {
        smtp.connections++;
        if (smtp.mode !== 'never greet') done(refusalAt('connect'));
      },
      onMailFrom: (_address, _session, done) => done(refusalAt('sender')),
      onRcptTo: (_address, _session, done) => smtp.mode === 'hang' || done(refusalAt('recipient')),
      async onData(stream, { envelope }, done) {
        const mail = await simpleParser(stream, { skipImageLinks: true });
        smtp.offeredIds.push(mail.messageId);
        if (smtp.mode === 'drop') return listening.connections.forEach((connection) => connection.close());
        if (smtp.mode === 'hold') await new Promise<void>((resolve) => held.push(resolve));
        const refusal = refusalAt('data');
        if (!refusal) smtp.messages.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done(refusal);
      },
      ...options,
    });
    listening.on('error', () => undefined);
    await once(listening.listen(port, '127.0.0.1'), 'listening');
    return listening;
  }

  let server = await listen(0);
  const { port } = server.server.address();
  const smtp = {
    port,
    url: `smtp://127.0.0.1:${port}`,
    mode: 'accept' as Mode,
    connections: 0,
    /** Of every message that arrived whole, accepted or not. */
    offeredIds: [],
    messages: [],
    release: () => held.splice(0).forEach((resolve) => resolve()),
    goDown: () => new Promise((resolve) => server.close(resolve)),
    async recover() {
      smtp.mode = 'accept';
      if (!server.server.listening) server = await listen(port);
    },
  };
  afterTest(smtp.goDown);
  return smtp;
}
