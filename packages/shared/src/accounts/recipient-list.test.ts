import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRecipientList } from './recipient-list';

test.each([
  ['lines', 'a@plant.test\r\nb@plant.test\r\n'],
  ['commas', 'a@plant.test, b@plant.test,'],
  ['semicolons', 'a@plant.test;b@plant.test'],
  ['Arabic commas', 'a@plant.test، b@plant.test'],
  ['upper case and a byte-order mark', '\ufeffA@Plant.test B@PLANT.TEST'],
  ['mailto links', 'mailto:a@plant.test\n<mailto:b@plant.test>'],
  ['a header row and empty rows', 'Name,E-mail\n,a@plant.test\n,\n,b@plant.test'],
  ['a repeated address', 'a@plant.test\nb@plant.test\nA@plant.test'],
])('parses a list with %s', (_variant, text) => {
  expect(parseRecipientList(text)).toEqual({
    recipients: [
      { email: 'a@plant.test', name: '' },
      { email: 'b@plant.test', name: '' },
    ],
    invalidEntries: [],
  });
});

test.each([
  ['"Shift, Night" <a@plant.test>; Day Shift <b@plant.test>', ['Shift, Night', 'Day Shift']],
  ['Night Shift <a@plant.test>, Day Shift <b@plant.test>', ['Night Shift', 'Day Shift']],
  ['Night\tShift\ta@plant.test\nb@plant.test\tDay Shift', ['Night Shift', 'Day Shift']],
])('extracts the names from %j', (text, expectedNames) => {
  expect(parseRecipientList(text).recipients.map(({ name }) => name)).toEqual(expectedNames);
});

test('reports entries without a valid address', () => {
  const { invalidEntries } = parseRecipientList('a@plant.test\nb.plant.test\nc@plant');
  expect(invalidEntries).toEqual(['b.plant.test', 'c@plant']);
});

test('returns every address for any mix of separators', () => {
  const address = fc.stringMatching(/^[a-z]{1,8}@[a-z]{1,8}\.test$/);
  const separator = fc.constantFrom(',', ', ', ';', '\n', '\r\n', ' ', '\t');
  fc.assert(
    fc.property(fc.array(fc.tuple(address, separator)), (pairs) => {
      const { recipients } = parseRecipientList(pairs.flat().join(''));
      expect(recipients.map(({ email }) => email)).toEqual([...new Set(pairs.map(([email]) => email))]);
    }),
    { seed: 3 },
  );
});
