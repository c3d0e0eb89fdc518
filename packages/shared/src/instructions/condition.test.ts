import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCondition, evaluateCondition, OPERATORS, parseCondition } from './condition';

/** For each spelling, whether it accepts an answer below, equal to and above its value. */
const TRUTH_TABLE = {
  '=': '010',
  '==': '010',
  '≠': '101',
  '!=': '101',
  '<>': '101',
  '<': '100',
  '≤': '110',
  '<=': '110',
  '>': '001',
  '≥': '011',
  '>=': '011',
};

const halves = fc.integer({ min: -8, max: 8 }).map((value) => value / 2);
const terms = fc.array(
  fc.record({
    joiner: fc.constantFrom('and', 'AND', 'or', 'Or'),
    word: fc.constantFrom('answer', 'Answer', 'ANSWER'),
    whitespace: fc.constantFrom('', ' ', '  ', '\u00a0'),
    operator: fc.constantFrom(...(Object.keys(TRUTH_TABLE) as (keyof typeof TRUTH_TABLE)[])),
    mark: fc.constantFrom('.', ','),
    value: halves,
  }),
  { minLength: 1, maxLength: 6 },
);

function parseOrThrow(text: string) {
  const result = parseCondition(text);
  if (!result.ok) throw new Error(`Unreadable: ${text}`);
  return result.condition;
}

describe('conditions', () => {
  it('agree with a sum of products, however they are spelled', () => {
    fc.assert(
      fc.property(terms, halves, (list, answer) => {
        let [text, sum, product] = ['', 0, 1];
        for (const { joiner, word, whitespace, operator, mark, value } of list) {
          if (text && /or/i.test(joiner)) [sum, product] = [sum + product, 1];
          text += `${text && ` ${joiner} `}${word}${whitespace}${operator}${whitespace}${String(value).replace('.', mark)}`;
          product *= Number(TRUTH_TABLE[operator][Math.sign(answer - value) + 1]);
        }
        expect(evaluateCondition(parseOrThrow(text), answer)).toBe(sum + product > 0);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  it('round-trip through formatCondition', () => {
    const comparison = fc.record({ operator: fc.constantFrom(...OPERATORS), value: halves });
    const conditions = fc.array(fc.array(comparison, { minLength: 1, maxLength: 3 }), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(conditions, (condition) => {
        expect(parseOrThrow(formatCondition(condition))).toEqual(condition);
      }),
      { seed: 8 },
    );
  });

  it.each([
    ['Answer = NO', false, true],
    ['answer != "yes"', true, false],
    ['answer = no', 0, false],
    ['answer < 5', null, false],
  ])('evaluate "%s" with the answer %j as %j', (text, answer, expected) => {
    expect(evaluateCondition(parseOrThrow(text), answer)).toBe(expected);
  });

  it.each([
    '',
    'answer',
    'answer is',
    'answer >',
    'answer > yes',
    'answer >> 3',
    'answer > 1 and',
    'answer > 1 answer < 3',
    'answer = constructor',
    'answer > 1; exit()',
    '(answer > 1)',
    Array(13).fill('answer > 1').join(' or '),
  ])('refuses "%s"', (text) => expect(parseCondition(text).ok).toBe(false));

  it('names a number that could be read in two ways', () => {
    expect(parseCondition('answer > 1,000')).toEqual({ ok: false, ambiguous: '1,000' });
  });
});
