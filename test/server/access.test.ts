import { expect, test } from 'vitest';

import { routes } from '@/server/features';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { callRoute, ROUTE_TABLE } from '@/test/support/routeTable';
import { setScene } from '@/test/support/scene';

const market = freshMarketplace();

const NAMES = Object.keys(ROUTE_TABLE);
const isRead = (name) => name.startsWith('GET');

async function expectOnlyItsCallers(name, { callers, records }) {
  const [allowed, { past } = {}] = ROUTE_TABLE[name];
  // The others go first, while the record is still there to be had.
  for (const kind of Object.keys(callers).filter((one) => !allowed.includes(one))) {
    const { status } = await callRoute(callers[kind], name, records);
    expect.soft(kind === 'guest' ? [401] : [403, 404], `${name} as ${kind}`).toContain(status);
  }
  for (const kind of new Set(allowed)) {
    const { status, body } = await callRoute(callers[kind], name, records);
    if (past && status >= 400) expect.soft(body.code, `${name} as ${kind}`).toMatch(past);
    else expect.soft(status, `${name} as ${kind}: ${body?.code}`).toBeLessThan(300);
  }
}

test('the table has every route', () => {
  expect(NAMES.toSorted()).toEqual(routes.map(({ method, path }) => `${method} ${path}`).sort());
});

test('each read answers its own callers only', async () => {
  const scene = await setScene(market);
  await Promise.all(NAMES.filter(isRead).map((name) => expectOnlyItsCallers(name, scene)));
});

test.each(NAMES.filter((name) => !isRead(name)))('%s obeys its own callers only', async (name) => {
  await expectOnlyItsCallers(name, await setScene(market));
});
