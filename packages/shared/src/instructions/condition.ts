import { INSTRUCTION_LIMITS } from './limits';
import type { AnswerValue } from './run.types';
import { takesNumber, type InputKind } from './step.schema';
import { parseTypedNumber, type DecimalMark } from './typed-number';

export const OPERATORS = ['>', '≥', '<', '≤', '=', '≠'] as const;
export type Operator = (typeof OPERATORS)[number];

export interface Comparison {
  operator: Operator;
  value: number | boolean;
}

/** Alternatives joined by `or`, each a list joined by `and`, since `and` binds tighter. */
export type Condition = Comparison[][];

export type ParsedCondition =
  | { ok: true; condition: Condition }
  /** `ambiguous` holds the number that could be read in two ways, if that was the fault. */
  | { ok: false; ambiguous: string | null };

const SPELLINGS: Record<string, Operator> = {
  '==': '=',
  '!=': '≠',
  '<>': '≠',
  '<=': '≤',
  '=<': '≤',
  '>=': '≥',
  '=>': '≥',
};
const WORDS = new Map([
  ['yes', true],
  ['true', true],
  ['نعم', true],
  ['no', false],
  ['false', false],
  ['لا', false],
]);
const COMPARISON = /^answer ?([=!<>≠≤≥]{1,2}) ?["'“‘]?(.+?)["'”’]?$/;
const UNREADABLE = { ok: false, ambiguous: null } as const;

function parseComparison(text: string, decimalMark: DecimalMark | null): Comparison | ParsedCondition {
  const [, spelling = '', written = ''] = COMPARISON.exec(text.trim()) ?? [];
  const operator = SPELLINGS[spelling] ?? OPERATORS.find((known) => known === spelling);
  if (!operator) return UNREADABLE;
  const word = WORDS.get(written);
  if (word !== undefined)
    return operator === '=' || operator === '≠' ? { operator, value: word } : UNREADABLE;
  const number = parseTypedNumber(written, decimalMark);
  if (number.ok) return { operator, value: number.value };
  return { ok: false, ambiguous: number.reason === 'ambiguous' ? written : null };
}

/** Reads `answer <op> value`, joined by `and` and `or`, in any letter case and with ASCII operators too. */
export function parseCondition(text: string, decimalMark: DecimalMark | null = '.'): ParsedCondition {
  if (text.length > INSTRUCTION_LIMITS.conditionLength) return UNREADABLE;
  const condition: Condition = [];
  for (const alternative of text.toLowerCase().replace(/\s+/g, ' ').split(' or ')) {
    const comparisons: Comparison[] = [];
    for (const part of alternative.split(' and ')) {
      const parsed = parseComparison(part, decimalMark);
      if ('ok' in parsed) return parsed;
      comparisons.push(parsed);
    }
    condition.push(comparisons);
  }
  return condition.flat().length > INSTRUCTION_LIMITS.comparisonsPerRule
    ? UNREADABLE
    : { ok: true, condition };
}

/** The stored form of a condition. */
export function formatCondition(condition: Condition): string {
  const written = (value: number | boolean): string =>
    typeof value === 'number' ? String(value) : value ? 'yes' : 'no';
  return condition
    .map((all) => all.map(({ operator, value }) => `answer ${operator} ${written(value)}`).join(' and '))
    .join(' or ');
}

function compare(answer: AnswerValue, { operator, value }: Comparison): boolean {
  if (answer === null || typeof answer !== typeof value) return false;
  switch (operator) {
    case '=':
      return answer === value;
    case '≠':
      return answer !== value;
    case '<':
      return answer < value;
    case '≤':
      return answer <= value;
    case '>':
      return answer > value;
    case '≥':
      return answer >= value;
  }
}

export function holds(condition: Condition, answer: AnswerValue): boolean {
  return condition.some((all) => all.every((comparison) => compare(answer, comparison)));
}

/** Whether a step of this kind gives the sort of answer that the condition compares. */
export function fitsInput(condition: Condition, kind: InputKind): boolean {
  return condition
    .flat()
    .every(({ value }) => (typeof value === 'number' ? takesNumber(kind) : kind === 'yesno'));
}
