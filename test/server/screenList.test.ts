import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { SCREENS } from '@/dev/screens';

test('the list of screens has every route of the app', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found|^index/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(\/index)?\.tsx/g, '')}`);
  const listed = Object.values(SCREENS)
    .flat()
    .map((screen) => screen.replace(/:\w+/, '[id]'));
  expect(routes).toContain('/stone/[id]');
  expect(routes.filter((route) => !listed.includes(route))).toEqual([]);
});
