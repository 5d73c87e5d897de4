import fc from 'fast-check';
import { expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import { callRoute, ROUTE_TABLE } from '@/test/support/routeTable';
import { setScene } from '@/test/support/scene';

const market = freshMarketplace();

const SEED = Number(process.env.SEED ?? 1);
const TRIES_PER_FIELD = Number(process.env.TRIES ?? 6);

const asCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

// prettier-ignore
const AWKWARD = [
  null, true, '', ' ', 0, -1, 0.001, 2 ** 31, 1e21, 1e308, 'NaN', 'Infinity', '\0', 'a\0b', '\ud800', '%', '\\', `'"; --`, ':*&|!(',
  '{{brand}}', 'constructor', '__proto__', '0000-00-00', '2031-02-30', '💎'.repeat(300), [], [null], [[]], ['\0'], {}, { toString: 1 },
  { length: 1e9 }, { text: '\ud800' }, asCursor(null), asCursor({ at: 1e18, id: 'x', seq: 2 ** 40 }),
];
const badValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2 }),
);

async function tryBadValues(name, { callers, records }) {
  const [[kind], { of, input } = {}] = ROUTE_TABLE[name];
  const fields = Object.keys((typeof input === 'function' ? input(records) : input) ?? {});
  const values = fc.sample(badValue, {
    seed: SEED + name.length,
    numRuns: fields.length * TRIES_PER_FIELD,
  });
  const cases = values.map((value, index) => ({ [fields[index % fields.length]]: value }));
  if (of) cases.push({ pathId: '%E0%A4%A' }, { pathId: '1' }, { pathId: records.unused.id });

  for (const changes of cases) {
    const { status, body } = await callRoute(callers[kind], name, records, changes);
    expect.soft(status, `${name} with ${JSON.stringify(changes)}`).toBeLessThan(500);
    if (status >= 400)
      expect.soft(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    if (status === 429) await market.query('delete from rate_limits');
  }
}

const subjectOf = (name) => name.split('/')[1];
const NAMES = Object.keys(ROUTE_TABLE);

test.each([...new Set(NAMES.map(subjectOf))])('no bad value makes /%s fail', async (subject) => {
  const scene = await setScene(market);
  for (const name of NAMES.filter((one) => subjectOf(one) === subject))
    await tryBadValues(name, scene);
  await market.settle();
});

test.each([
  ['broken JSON', '{"email":', 400],
  ['a list', '[]', 400],
  ['more than 256 kB', JSON.stringify({ email: 'a'.repeat(300_000) }), 413],
])('a body of %s is refused', async (_name, body, status) => {
  const headers = { 'Content-Type': 'application/json', 'Accept-Language': 'fr-CH, en;q=0.5' };
  const reply = await fetch(`${market.url}/auth/login`, { method: 'POST', headers, body });
  expect(reply.status).toBe(status);
  expect((await reply.json()).message).toContain('requête');
});
