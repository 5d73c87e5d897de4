import { afterAll, beforeAll, beforeEach } from 'vitest';

import { openMarketplace } from './marketplace';

/** One server for the test file, emptied before each test. */
export function freshMarketplace(options = {}) {
  const market = {} as Awaited<ReturnType<typeof openMarketplace>>;
  beforeAll(async () => void Object.assign(market, await openMarketplace(options)));
  beforeEach(() => market.reset());
  afterAll(() => market.close());
  return market;
}
