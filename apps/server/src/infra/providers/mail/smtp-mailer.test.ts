import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { chooseMailer } from './index.ts';

const received: { recipients: string[]; source: string }[] = [];
const passwordsSeen: unknown[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  authOptional: true,
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth({ password }, _session, done) {
    passwordsSeen.push(password);
    done(null, { user: 'anyone' });
  },
  async onData(stream, { envelope }, done) {
    received.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

function mailer(login = '') {
  const SMTP_URL = `smtp://${login}127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return chooseMailer({
    reachable: true,
    env: { MAIL_PROVIDER: 'smtp', SMTP_URL, MAIL_FROM: 'Reef <mail@example.org>' },
  });
}

test('delivers text, HTML and headers, and keeps a line break in the subject from adding a header', async () => {
  await mailer()?.send({
    to: 'ana@example.com',
    subject: 'Hello\r\nBcc: ben@example.com',
    text: 'Plain words',
    html: '<p>Rich words</p>',
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  });

  expect(received).toMatchObject([{ recipients: ['ana@example.com'] }]);
  const source = received[0]?.source;
  expect(source).toMatch(/^From: Reef <mail@example.org>/m);
  expect(source).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);
  expect(source).toMatch(/Plain words.*<p>Rich words<\/p>/s);
  expect(source).not.toMatch(/^Bcc:/m);
});

test('does not send its password to a server that offers no encryption', async () => {
  await expect(mailer('user:secret@')?.send({ to: 'ana@example.com', subject: '', text: '' })).rejects.toThrow(
    'STARTTLS',
  );
  expect(passwordsSeen).toEqual([]);
});

test('names a missing setting', () => {
  expect(() => chooseMailer({ reachable: true, env: { MAIL_PROVIDER: 'smtp' } })).toThrow(/SMTP_URL.*MAIL_FROM/s);
});
