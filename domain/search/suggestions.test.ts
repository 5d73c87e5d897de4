import { expect, test } from 'vitest';

import { suggestSearches } from './suggestions';

const texts = (typed, options = {}) =>
  suggestSearches(typed, { language: 'en', ...options }).map(({ text }) => text);

test('the last words are completed, and the rest is left as typed', () => {
  expect(suggestSearches('2ct+ cey', { language: 'en' })).toEqual([
    { text: '2ct+ Ceylon ', label: 'Ceylon (Sri Lanka)', kind: 'origin' },
  ]);
  expect(texts('NH royal b')).toEqual(['NH Royal blue ']);
  expect(texts('eme', { language: 'fr' })[0]).toBe('Émeraude ');
  expect(texts('无烧蓝', { language: 'zh' })[0]).toBe('无烧蓝宝石 ');
});

test('nothing is offered for a finished word, a unit, or another species’ variety', () => {
  expect([...texts('oval'), ...texts('ru '), ...texts('2 ca')]).toEqual([]);
  expect(texts('padp', { species: ['ruby'] })).toEqual([]);
});

test('a seller is offered in quotes, so that no word of the name becomes a filter', () => {
  expect(texts('oval ceylon sa', { sellerNames: ['Ceylon Sapphire'] })).toContain(
    'oval "Ceylon Sapphire" ',
  );
});
