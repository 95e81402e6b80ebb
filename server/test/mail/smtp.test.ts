import { sendTestMail } from '../../src/commands/mailTest';
import { mailOptionsFrom } from '../../src/mail/mailOptions';
import { smtpOptions } from '../../src/mail/smtpOptions';
import { createSmtpTransport } from '../../src/mail/smtpTransport';
import { readSettings } from '../../src/settings';
import { startSmtp } from './smtpServer';

const message = {
  id: 'one',
  senderName: 'Acme',
  to: { name: '', address: 'lead@example.com' },
  subject: 'Hi',
  text: 'Hi',
};
const send = (url) =>
  createSmtpTransport(url, 'Audits <audits@example.com>').send(message, AbortSignal.timeout(30_000));

// smtp-server warns on the console about its built-in certificate.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());

/** Its certificate, when it has one, is the self-signed one that comes with smtp-server. */
async function startWithSignIn(options = {}) {
  const signIns = [];
  const smtp = await startSmtp({
    authOptional: false,
    allowInsecureAuth: true,
    disabledCommands: [],
    onAuth({ username, password }, { secure }, done) {
      signIns.push({ username, password, secure });
      done(password === 'wrong' ? new Error('Invalid login') : null, { user: username });
    },
    ...options,
  });
  return { smtp, signIns, at: `127.0.0.1:${smtp.port}` };
}

// These read the options that are made, and connect to nothing.
describe('for another host', () => {
  test.each([
    '',
    '?ignoreTLS=true',
    '?requireTLS=false',
    '?ignoreTLS=true&requireTLS=false&tls.rejectUnauthorized=false',
  ])('credentials need verified TLS, with the query "%s"', (query) => {
    for (const host of [
      'mail.example.com',
      '127.0.0.1.example.com',
      'localhost.example.com',
      '192.0.2.1',
      '[2001:db8::1]',
    ]) {
      expect(smtpOptions(`smtp://user:secret@${host}${query}`)).toMatchObject({
        port: 587,
        requireTLS: true,
        ignoreTLS: false,
        tls: { rejectUnauthorized: true },
      });
    }
  });

  test('smtps is encrypted from the start, and a relay with no credentials needs no TLS', () => {
    expect(smtpOptions('smtps://user:secret@mail.example.com')).toMatchObject({ port: 465, secure: true });
    expect(smtpOptions('smtp://mail.example.com:25')).toMatchObject({ port: 25, requireTLS: false, auth: undefined });
  });

  test('MAIL_FROM is needed', () => {
    expect(() => mailOptionsFrom(readSettings({ SMTP_URL: 'smtp://mail.example.com' }))).toThrow('set MAIL_FROM');
  });
});

test.each([
  'smtp://user:secret@localhost?host=mail.example.com',
  'smtp://mail.example.com?auth.user=user&auth.pass=secret',
  'smtp://user:secret@mail.example.com?opportunisticTLS=true',
  'smtp://user:secret@mail.example.com?secured=true',
  'smtp://user:secret@localhost?requireTLS=yes',
  'smtp://user:secret@localhost?greetingTimeout=soon',
  'smtp://user:25/secret@mail.example.com',
  'https://user:secret@mail.example.com',
])('%s is refused without showing the password', (url) => {
  expect(() => smtpOptions(url)).toThrow(/^(?!.*secret).*SMTP_URL/);
});

describe('on loopback', () => {
  test('credentials are decoded, and sent after STARTTLS when it is offered', async () => {
    const { smtp, signIns, at } = await startWithSignIn();
    await send(`smtp://me%40example.com:p%2Fss%3A100%@${at}`);
    expect(signIns).toEqual([{ username: 'me@example.com', password: 'p/ss:100%', secure: true }]);
    expect(smtp.messages[0]).toMatchObject({ messageId: '<one@example.com>', from: { value: [{ name: 'Audits' }] } });
  });

  test('smtps works', async () => {
    const { smtp, at } = await startWithSignIn({ secure: true });
    await send(`smtps://user:secret@${at}?tls.rejectUnauthorized=false`);
    expect(smtp.messages).toHaveLength(1);
  });

  test.each([
    ['offers no STARTTLS', 'smtp', { disabledCommands: ['STARTTLS'] }],
    ['has an untrusted certificate after STARTTLS', 'smtp', {}],
    ['has an untrusted certificate', 'smtps', { secure: true }],
    ['does not speak TLS on that port', 'smtps', {}],
  ])('where TLS is required, a server that %s gets no credentials, and is retried', async (_fault, scheme, options) => {
    const { signIns, at } = await startWithSignIn(options);
    await expect(send(`${scheme}://user:secret@${at}?requireTLS=true`)).rejects.toMatchObject({
      message: expect.stringContaining('No secure connection'),
      permanent: false,
    });
    expect(signIns).toEqual([]);
  });

  test.each(['user:wrong@', ''])('the sign-in "%s" is refused, and is retried', async (credentials) => {
    const { at } = await startWithSignIn();
    await expect(send(`smtp://${credentials}${at}`)).rejects.toMatchObject({
      message: expect.stringContaining('sign-in'),
      permanent: false,
    });
  });

  test('a server that never greets is given up on', async () => {
    const smtp = await startSmtp();
    smtp.mode = 'never greet';
    await expect(send(`${smtp.url}?greetingTimeout=100`)).rejects.toMatchObject({ cause: { code: 'ETIMEDOUT' } });
  });
});

test('mail-test sends one message, or says what is wrong', async () => {
  const smtp = await startSmtp();
  const settings = readSettings({ SMTP_URL: `smtp://localhost:${smtp.port}` });
  expect(await sendTestMail(settings, 'lead@example.com')).toContain('accepted');
  expect(smtp.messages.map(({ recipients }) => recipients)).toEqual([['lead@example.com']]);
  smtp.mode = 550;
  await expect(sendTestMail(settings, 'lead@example.com')).rejects.toThrow('550 Not here');
  await expect(sendTestMail(settings, 'lead')).rejects.toThrow('not an e-mail address');
  await expect(sendTestMail(readSettings({}), 'lead@example.com')).rejects.toThrow('Set SMTP_URL');
});
