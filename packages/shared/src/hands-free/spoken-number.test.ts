import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NUMBER_WORDS, parseSpokenNumber } from './spoken-number';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 500 };

function spellCardinal(value: number): string {
  const { digits, teens, tens } = NUMBER_WORDS;
  const appendRemainder = (prefix: string, remainder: number) =>
    remainder ? `${prefix} ${spellCardinal(remainder)}` : prefix;
  if (value >= 1000)
    return appendRemainder(`${spellCardinal(Math.floor(value / 1000))} thousand`, value % 1000);
  if (value >= 100) return appendRemainder(`${digits[Math.floor(value / 100)]} hundred`, value % 100);
  if (value >= 20) return appendRemainder(tens[Math.floor(value / 10) - 2]!, value % 10);
  return [...digits, ...teens][value]!;
}

test.each([
  ['zero', 0],
  ['Eighty-five.', 85],
  ['twelve point five', 12.5],
  ['point oh five', 0.05],
  ['minus three point two', -3.2],
  ['minus zero', 0],
  ['a hundred and twenty', 120],
  ['fourteen hundred seventy five', 1475],
  ['one two five', 125],
  [' 85', 85],
  ['-3.5', -3.5],
  ['negative 4', -4],
  ['1,475', 1475],
  ['12 point 5', 12.5],
])('parses "%s" as %d', (transcript, expected) => {
  expect(parseSpokenNumber(transcript)).toBe(expected);
});

test.each(['', 'oh', 'minus', 'twelve point', 'hundred', 'about eighty', '85 bar', '1:20', '1/2'])(
  'rejects "%s", which is not exactly one number',
  (transcript) => {
    expect(parseSpokenNumber(transcript)).toBeNull();
  },
);

test.each(['one twenty', 'twenty thirty', 'twelve point fifteen', '1,5', '80 5'])(
  'rejects the ambiguous "%s"',
  (transcript) => {
    expect(parseSpokenNumber(transcript)).toBeNull();
  },
);

test('parses every spelled-out number back to its value', () => {
  const fractionDigits = fc.array(fc.nat(9), { maxLength: 3 });
  const property = fc.property(
    fc.boolean(),
    fc.integer({ min: 1, max: 999_999 }),
    fractionDigits,
    (isNegative, integer, digits) => {
      const fraction =
        digits.length > 0 ? ['point', ...digits.map((digit) => NUMBER_WORDS.digits[digit])] : [];
      const words = [...(isNegative ? ['minus'] : []), spellCardinal(integer), ...fraction];
      expect(parseSpokenNumber(words.join(' '))).toBe(
        Number(`${isNegative ? '-' : ''}${integer}.${digits.join('')}`),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('returns null or a finite number for any sequence of number words', () => {
  const word = fc.constantFrom(
    ...Object.values(NUMBER_WORDS).flat(),
    'point',
    'and',
    'hundred',
    'thousand',
    'a',
    'oh',
  );
  const property = fc.property(fc.array(word, { maxLength: 6 }), (words) => {
    expect(Number.isFinite(parseSpokenNumber(words.join(' ')) ?? 0)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
