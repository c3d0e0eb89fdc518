import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCondition, evaluateCondition, parseCondition } from './condition';

/** For each spelling, whether it accepts an answer below, equal to and above its value. */
const TRUTH = {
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
    gap: fc.constantFrom('', ' ', '  ', '\u00a0'),
    operator: fc.constantFrom(...(Object.keys(TRUTH) as (keyof typeof TRUTH)[])),
    mark: fc.constantFrom('.', ','),
    value: halves,
  }),
  { minLength: 1, maxLength: 6 },
);

function parsed(text: string) {
  const result = parseCondition(text);
  if (!result.ok) throw new Error(`Unreadable: ${text}`);
  return result.condition;
}

describe('conditions', () => {
  it('agree with a sum of products, however they are spelled', () => {
    fc.assert(
      fc.property(terms, halves, (list, answer) => {
        let [text, sum, product] = ['', 0, 1];
        for (const { joiner, word, gap, operator, mark, value } of list) {
          if (text && /or/i.test(joiner)) [sum, product] = [sum + product, 1];
          text += `${text && ` ${joiner} `}${word}${gap}${operator}${gap}${String(value).replace('.', mark)}`;
          product *= Number(TRUTH[operator][Math.sign(answer - value) + 1]);
        }
        expect(evaluateCondition(parsed(text), answer)).toBe(sum + product > 0);
        expect(parsed(formatCondition(parsed(text)))).toEqual(parsed(text));
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  it('compares yes and no, and never with a number or a missing answer', () => {
    expect(evaluateCondition(parsed('Answer = NO'), false)).toBe(true);
    expect(evaluateCondition(parsed('answer != "yes"'), true)).toBe(false);
    expect(evaluateCondition(parsed('answer = no'), 0)).toBe(false);
    expect(evaluateCondition(parsed('answer < 5'), null)).toBe(false);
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
