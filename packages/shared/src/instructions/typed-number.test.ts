import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseTypedNumber, formatTypedNumber } from './typed-number';

describe('parseTypedNumber', () => {
  it.each([
    ['85,5', 85.5],
    ['85.5', 85.5],
    ['-3', -3],
    ['−3', -3],
    ['+ 4', 4],
    ['-0', 0],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1.250', 1.25],
    ['1 250,5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1,000,000', 1e6],
    ["1'475", 1475],
    ['٨٥٫٥', 85.5],
    ['۱۲', 12],
    ['２０．５', 20.5],
    ['2.05E+01', 20.5],
  ])('reads %s', (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ ok: true, value });
  });

  it.each(['abc', '8 5', '1,2,3', '1.2.3', '--3', '-', '0x10', 'Infinity', 'NaN', '1e99', '10²', '85 C'])(
    'refuses %s',
    (text) => expect(parseTypedNumber(text)).toEqual({ ok: false, reason: 'invalid' }),
  );

  it("asks about a mark before three digits unless it is the writer's decimal mark", () => {
    const ambiguousResult = { ok: false, reason: 'ambiguous', asDecimal: 1.475, asWhole: 1475 };
    expect(parseTypedNumber('1,475', '.')).toEqual(ambiguousResult);
    expect(parseTypedNumber('1.475', ',')).toEqual(ambiguousResult);
    expect(parseTypedNumber('1.475', null)).toEqual(ambiguousResult);
    expect(parseTypedNumber('1,475', ',')).toEqual({ ok: true, value: 1.475 });
  });

  it('reads back whatever it writes', () => {
    const numbers = fc.integer({ min: -1e9, max: 1e9 }).map((whole) => whole / 1000);
    fc.assert(
      fc.property(numbers, fc.constantFrom('.', ','), (value, mark) => {
        expect(parseTypedNumber(formatTypedNumber(value, mark), mark)).toEqual({ ok: true, value });
      }),
      { seed: 1 },
    );
  });
});
