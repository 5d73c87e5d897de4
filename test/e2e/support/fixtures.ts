import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { signedInStorage } from '@/dev/browser';
import { openMarketplace } from '@/test/support/marketplace';

// The browser itself reports every refusal and dropped connection, which many tests cause.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection/;

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const market = await openMarketplace({ web: { webFolder: path.resolve('dev/dist') } });
      await provide(market);
      await market.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, empty. */
  market: async ({ server }, provide) => {
    await server.reset();
    await provide(server);
  },

  /** Opens a screen in a browser of its own, as a member or (with null) a guest. */
  openAs: async ({ browser, market }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (member, screen = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: market.url,
        storageState: signedInStorage(market.url, member?.token),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          faults.push(message.text());
      });
      await page.goto(screen);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'console errors').toEqual([]);
  },
});

/** Screens stay mounted behind the one in front, so text is looked for among what shows. */
export const shown = (page, text, options = {}) =>
  page.getByText(text, options).filter({ visible: true });

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      grave.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
      ),
    )
    .toEqual([]);
}

export { expect };
