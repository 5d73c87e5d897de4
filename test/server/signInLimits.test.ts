import { expect, test } from 'vitest';

import { limitCodes } from '@/server/features/auth/limits';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { codeSentTo, statusesAtOnce } from '@/test/support/joining';
import { PASSWORD } from '@/test/support/members';

const market = freshMarketplace();

const ask = (path, body, headers = {}) => market.guest.send('POST', path, body, headers);
const repeated = (times, status) => Array(times).fill(status);
const exhaust = (limit) =>
  market.query(`update rate_limits set points = 1000 where key like $1`, [`${limit}:%`]);

test('ten wrong passwords shut that way in, however fast they come, but not codes', async () => {
  const [{ email }, colleague] = [await market.buyer(), await market.buyer()];
  const guesses = await statusesAtOnce(12, () => ask('/auth/login', { email, password: 'guess' }));
  expect(guesses).toEqual([...repeated(10, 401), 429, 429]);

  const { status, headers } = await ask('/auth/login', { email, password: PASSWORD });
  expect([status, Number(headers.get('Retry-After')) > 0]).toEqual([429, true]);
  expect((await ask('/auth/login', { email: colleague.email, password: PASSWORD })).status).toBe(
    200,
  );
  await ask('/auth/otp/request', { email });
  const code = await codeSentTo(market, email);
  expect((await ask('/auth/otp/verify', { email, code })).status).toBe(200);
});

test('right passwords use up nothing', async () => {
  const { email } = await market.buyer();
  await market.guest.post('/auth/login', { email, password: PASSWORD });
  expect(await market.query('select distinct points from rate_limits')).toEqual([{ points: 0 }]);
});

test('an address gets five codes in a quarter of an hour, of whatever kind', async () => {
  const request = (index) =>
    ask(`/auth/${index % 2 ? 'otp' : 'reset'}/request`, { email: 'anyone@kalu.example' });
  expect(await statusesAtOnce(7, request)).toEqual([...repeated(5, 204), 429, 429]);
});

test('an office of 30 can all ask for a code at once', async () => {
  const request = (desk) => ask('/auth/reset/request', { email: `desk${desk}@kalu.example` });
  expect(await statusesAtOnce(30, request)).toEqual(repeated(30, 204));
});

test.each([
  ['sign-ups', '/auth/signup'],
  ['codes-by-caller', '/auth/otp/request'],
  ['failures-by-caller', '/auth/login'],
  ['failures-by-caller', '/auth/otp/verify'],
])('the %s limit holds %s for every address, whatever the headers claim', async (limit, path) => {
  const input = { password: PASSWORD, code: '123456' };
  expect((await ask(path, { ...input, email: 'one@kalu.example' })).status).not.toBe(429);
  await exhaust(limit);
  const claimed = { 'X-Forwarded-For': '203.0.113.9' };
  expect((await ask(path, { ...input, email: 'two@kalu.example' }, claimed)).status).toBe(429);
});

test('callers are told apart by IPv4 address, and by IPv6 network', async () => {
  const from = (ip) => limitCodes({ ctx: market.ctx, request: { ip } });
  await Promise.all([from('2001:db8:0:1::1'), from('203.0.113.9')]);
  await exhaust('codes-by-caller');
  await expect(from('2001:db8:0:1:ffff::2')).rejects.toThrow('too_many_requests');
  await expect(from('::ffff:203.0.113.9')).rejects.toThrow('too_many_requests');
  await expect(from('2001:db8:0:2::1')).resolves.toBeUndefined();
  await expect(from('::ffff:203.0.113.10')).resolves.toBeUndefined();
});
