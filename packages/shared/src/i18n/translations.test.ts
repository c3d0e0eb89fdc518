import { expect, test } from 'vitest';
import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** Maps each key, without its plural suffix, to the sorted names of its placeholders other than `count`. */
function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
      return [key.replace(PLURAL_SUFFIX, ''), [...new Set(names)].filter((name) => name !== 'count').sort()];
    }),
  );
}

test('Arabic has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(ar)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  ['en', en],
  ['ar', ar],
])('every plural message in %s has all of the language’s plural forms', (language, messages) => {
  const keys = flattenMessages(messages).map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    // i18next falls back to the key without a suffix.
    .filter((baseKey) => !keys.includes(baseKey))
    .flatMap((baseKey) => pluralCategories.map((category) => `${baseKey}_${category}`))
    .filter((key) => !keys.includes(key));
  expect(missingKeys).toEqual([]);
});
