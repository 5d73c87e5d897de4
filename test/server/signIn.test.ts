import { describe, expect, test } from 'vitest';

import { apiClient } from '@/dev/apiClient';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { codeSentTo, COMPANY, signUp, statusesAtOnce } from '@/test/support/joining';
import { PASSWORD } from '@/test/support/members';

const market = freshMarketplace();
const EMAIL = 'nimal@kalu.example';
const PHONE = '+442079460000';

const ask = (path, body) => market.guest.send('POST', path, body);
const logIn = (email, password = PASSWORD) => ask('/auth/login', { email, password });
const tryCode = (email, code) => ask('/auth/otp/verify', { email, code });
const meOf = ({ token }) => apiClient(market.url, token).send('GET', '/me');
const another = (code) => (code === '000000' ? '000001' : '000000');

async function signInCode(email) {
  await market.guest.post('/auth/otp/request', { email });
  return codeSentTo(market, email);
}

describe('sign-up', () => {
  test('opens an empty account, whose address the mailed code confirms', async () => {
    const member = await signUp(market, ' Nimal@Kalu.example ');
    const empty = { email: EMAIL, emailConfirmed: false, profile: null, subscription: null };
    expect(await member.get('/me')).toMatchObject(empty);
    const code = await codeSentTo(market, EMAIL);
    expect((await tryCode(EMAIL, code)).status, 'a code serves only its purpose').toBe(400);
    await member.post('/auth/confirm', { code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect(await member.get('/me')).toMatchObject({ emailConfirmed: true, hasPassword: true });
    expect((await logIn(EMAIL)).status).toBe(200);
  });

  test('names each faulty field, and gives an address to one account', async () => {
    const { body } = await ask('/auth/signup', { email: 'nimal', password: 'short' });
    expect(Object.keys(body.fields).sort()).toEqual(['email', 'password']);
    const attempt = () => ask('/auth/signup', { email: EMAIL, password: PASSWORD });
    expect(await statusesAtOnce(3, attempt)).toEqual([200, 409, 409]);
  });

  test('a mistyped address can be corrected until it is confirmed', async () => {
    const [member, other] = [await signUp(market, 'nimal@kalu.exampel'), await market.newcomer()];
    const correct = (email) => member.send('POST', '/auth/confirm/request', { email });
    const earlierCode = await codeSentTo(market, member.email);
    expect((await correct(other.email)).body.code).toBe('email_taken');
    await correct(EMAIL);
    const code = await codeSentTo(market, EMAIL);
    expect((await member.send('POST', '/auth/confirm', { code: earlierCode })).status).toBe(400);
    await member.post('/auth/confirm', { code });
    expect((await correct('next@kalu.example')).body.code).toBe('already_confirmed');
    expect(await member.get('/me')).toMatchObject({ email: EMAIL, emailConfirmed: true });
  });

  test('whoever proves an unconfirmed address shuts out whoever signed up with it', async () => {
    const stranger = await signUp(market, EMAIL);
    const { body: owner } = await tryCode(EMAIL, await signInCode(EMAIL));
    expect((await meOf(owner)).body).toMatchObject({ emailConfirmed: true, hasPassword: false });
    expect((await meOf(stranger)).status).toBe(401);
    expect((await logIn(EMAIL)).status).toBe(401);
  });
});

describe('a code', () => {
  test('works once, even when sent twice at once, and leaves a member’s other ways in', async () => {
    const member = await market.buyer();
    const code = await signInCode(member.email);
    expect(await statusesAtOnce(3, () => tryCode(member.email, code))).toEqual([200, 400, 400]);
    expect((await meOf(member)).status).toBe(200);
    expect((await logIn(member.email)).status).toBe(200);
  });

  test('opens an account for a new address only when it is used', async () => {
    const code = await signInCode(EMAIL);
    expect(await market.query('select from users')).toEqual([]);
    const { body } = await meOf((await tryCode(EMAIL, code)).body);
    expect(body).toMatchObject({ email: EMAIL, emailConfirmed: true, profile: null });
  });

  test.each([
    [{ minutes: 9 }, 200],
    [{ minutes: 10 }, 400],
  ])('after %o answers %i', async (wait, status) => {
    const code = await signInCode(EMAIL);
    market.clock.advance(wait);
    expect((await tryCode(EMAIL, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses at once answers %i', async (guesses, status) => {
    const code = await signInCode(EMAIL);
    await statusesAtOnce(guesses, () => tryCode(EMAIL, another(code)));
    expect((await tryCode(EMAIL, code)).status).toBe(status);
  });

  test('is cancelled by the next one', async () => {
    const [first, second] = [await signInCode(EMAIL), await signInCode(EMAIL)];
    expect((await tryCode(EMAIL, first)).status).toBe(400);
    expect((await tryCode(EMAIL, second)).status).toBe(200);
  });
});

describe('codes by text', () => {
  const textCode = (email) => ask('/auth/otp/request', { email, channel: 'sms' });

  test('go only to a phone that is confirmed, and still the member’s', async () => {
    const member = await market.buyer();
    expect((await textCode(member.email)).status).toBe(204);
    expect(await codeSentTo(market, PHONE)).toBeUndefined();

    await member.post('/auth/phone/request');
    await member.post('/auth/phone/confirm', { code: await codeSentTo(market, PHONE) });
    await textCode(member.email);
    expect((await tryCode(member.email, await codeSentTo(market, PHONE))).status).toBe(200);

    await textCode(member.email);
    const toOldPhone = await codeSentTo(market, PHONE);
    expect((await member.patch('/profile', { displayName: 'Ada' })).phoneConfirmed).toBe(true);
    expect((await member.patch('/profile', { phone: '0612345678' })).phoneConfirmed).toBe(false);
    expect((await tryCode(member.email, toOldPhone)).status).toBe(400);
    expect(market.mail).toEqual([]);
  });

  test('confirm only the number that they went to', async () => {
    const member = await market.buyer();
    await member.post('/auth/phone/request');
    const code = await codeSentTo(market, PHONE);
    await member.patch('/profile', { phone: '0612345678' });
    expect((await member.send('POST', '/auth/phone/confirm', { code })).status).toBe(400);
    expect((await member.get('/me')).profile.phoneConfirmed).toBe(false);
  });

  test('need a confirmed address first', async () => {
    const member = await signUp(market, EMAIL);
    await member.put('/profile', COMPANY);
    expect((await member.send('POST', '/auth/phone/request')).body.code).toBe('email_unconfirmed');
  });
});

describe('a password', () => {
  const password = 'pigeon blood, no heat';

  test('is reset by code, which ends every earlier session', async () => {
    const member = await market.buyer();
    const { email } = member;
    await market.guest.post('/auth/reset/request', { email });
    const code = await codeSentTo(market, email);
    expect((await ask('/auth/reset', { email, code, password: 'short' })).status).toBe(400);
    const session = await market.guest.post('/auth/reset', { email, code, password });
    expect([(await meOf(session)).status, (await meOf(member)).status]).toEqual([200, 401]);
    expect([(await logIn(email, password)).status, (await logIn(email)).status]).toEqual([
      200, 401,
    ]);
  });

  test('is changed with the current one, which ends the other sessions', async () => {
    const member = await market.buyer();
    const { body: laptop } = await logIn(member.email);
    const wrong = await member.send('PUT', '/auth/password', { currentPassword: 'no', password });
    expect([wrong.status, Object.keys(wrong.body.fields)]).toEqual([400, ['currentPassword']]);
    expect((await member.send('PUT', '/auth/password', { password })).status).toBe(400);

    await member.put('/auth/password', { currentPassword: PASSWORD, password });
    expect([(await meOf(member)).status, (await meOf(laptop)).status]).toEqual([200, 401]);
    expect((await logIn(member.email, password)).status).toBe(200);
    await market.settle();
    expect(market.mail).toMatchObject([{ subject: 'Your Brifka password was changed' }]);
  });

  test('can be added by someone who joined by code', async () => {
    const { token } = (await tryCode(EMAIL, await signInCode(EMAIL))).body;
    await apiClient(market.url, token).put('/auth/password', { password });
    expect((await logIn(EMAIL, password)).status).toBe(200);
  });
});

test('members and strangers get the same answers', async () => {
  const answersFor = async (email) =>
    [
      await logIn(email, 'not the password'),
      await ask('/auth/otp/request', { email }),
      await ask('/auth/otp/request', { email, channel: 'sms' }),
      await ask('/auth/reset/request', { email }),
      await tryCode(email, '123456'),
    ].map(({ status, body }) => [status, body]);
  expect(await answersFor(EMAIL)).toEqual(await answersFor((await market.buyer()).email));
  await market.settle();
  expect(market.mail.filter(({ subject }) => subject.includes('reset'))).toHaveLength(1);
});

test('signing out ends one session; the rest expire, and are swept with old codes', async () => {
  const member = await signUp(market, EMAIL);
  const { body: laptop } = await logIn(EMAIL);
  await member.post('/auth/logout');
  const sweep = async () => {
    await Promise.all([market.runJob('forget-sessions'), market.runJob('forget-codes')]);
    return market.query('select id from sessions union select id from one_time_codes');
  };
  expect(await sweep()).toHaveLength(2);
  expect([(await meOf(member)).status, (await meOf(laptop)).status]).toEqual([401, 200]);
  market.clock.advance({ days: 61 });
  expect((await meOf(laptop)).status).toBe(401);
  expect(await sweep()).toEqual([]);
});

test('no password, code or token is stored or logged in clear', async () => {
  const { token } = await signUp(market, EMAIL);
  const codes = [await codeSentTo(market, EMAIL), await signInCode(EMAIL)];
  const tables = ['users', 'sessions', 'one_time_codes', 'rate_limits', 'pgboss.job'];
  const rows = await Promise.all(tables.map((table) => market.query(`select * from ${table}`)));
  const kept = JSON.stringify(rows) + market.logs.join('');
  expect(kept).toContain('$argon2id$');
  for (const secret of [PASSWORD, token]) expect(kept).not.toContain(secret);
  for (const code of codes) expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));
});
