import { once } from 'node:events';
import { text as readAll } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { apiClient } from '@/dev/apiClient';
import { createSmtpMailer } from '@/server/platform/mail';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { signUp } from '@/test/support/joining';
import { PASSWORD } from '@/test/support/members';

const EMAIL = 'nimal@kalu.example';
let received = [];
let isDown = false;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong login')),
  onMailFrom: (_from, _session, done) =>
    done(isDown ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null),
  async onData(stream, { envelope }, done) {
    const [, head, body] = (await readAll(stream)).match(/^(.*?)\r\n\r\n(.*)$/s);
    const text = head.includes('base64') ? Buffer.from(body, 'base64').toString() : body;
    received.push({ to: envelope.rcptTo.map(({ address }) => address), head, text });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

const url = `smtp://brifka:p%40ss@127.0.0.1:${smtp.server.address().port}`;
const market = freshMarketplace({
  services: { mailer: createSmtpMailer(url, 'Brifka <codes@brifka.example>'), sms: undefined },
});
beforeEach(() => void (received = []));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

async function confirmByMail(member) {
  await market.settle();
  const code = received.at(-1).text.match(/^\d{6}\b/m)[0];
  return (await member.send('POST', '/auth/confirm', { code })).status;
}

test('a code goes out by SMTP as plain text, in the language of the request', async () => {
  const credentials = { email: EMAIL, password: PASSWORD };
  const thai = { 'Accept-Language': 'th' };
  const { body } = await market.guest.send('POST', '/auth/signup', credentials, thai);
  expect(await confirmByMail(apiClient(market.url, body.token))).toBe(204);
  const [{ to, head, text }] = received;
  expect(to).toEqual([EMAIL]);
  expect(head).toContain('From: Brifka <codes@brifka.example>');
  expect(head).toContain('Content-Type: text/plain; charset=utf-8');
  expect(text).toContain('กรอกรหัสนี้ใน Brifka เพื่อยืนยันอีเมล');
});

test('an outage is logged and retried, and the late code still has its ten minutes', async () => {
  isDown = true;
  const member = await signUp(market, EMAIL);
  await vi.waitFor(() => expect(market.logs.join()).toMatch(/451 Try later.*send-code/), 10_000);
  market.clock.advance({ minutes: 30 });
  isDown = false;
  expect(await confirmByMail(member)).toBe(204);
  expect(received).toHaveLength(1);
});

test('a server with no SMS sender says so', async () => {
  expect(await market.guest.get('/auth/options')).toEqual({ sms: false });
  const request = { email: EMAIL, channel: 'sms' };
  const { body } = await market.guest.send('POST', '/auth/otp/request', request);
  expect(body.code).toBe('sms_unavailable');
});
