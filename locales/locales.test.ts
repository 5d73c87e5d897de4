import { describe, expect, test } from 'vitest';

import { TEXTS } from '.';

const PLURAL = /_(one|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const placeholders = (text) =>
  [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))].sort();

const english = new Map(flatten(TEXTS.en));

describe.each(Object.keys(TEXTS))('%s', (language) => {
  const texts = new Map(flatten(TEXTS[language]));

  test('has every key, in each of its plural forms, and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = new Set(
      [...english.keys()].flatMap((key) =>
        PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
      ),
    );
    expect([...expected].filter((key) => !texts.get(key))).toEqual([]);
    expect([...texts.keys()].filter((key) => !expected.has(key))).toEqual([]);
  });

  test('uses the same placeholders as English', () => {
    const differing = [...english]
      .filter(([key]) => !key.endsWith('_one') && texts.has(key))
      .filter(([key, text]) => String(placeholders(text)) !== String(placeholders(texts.get(key))));
    expect(differing).toEqual([]);
  });
});
