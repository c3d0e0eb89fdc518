import { INSTRUCTION_LIMITS } from './limits';
import type { AnswerValue } from './run.types';
import { isNumericInput, type InputKind } from './step.schema';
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
  /** `ambiguous` is the number text if an ambiguous separator caused the failure. */
  | { ok: false; ambiguous: string | null };

const OPERATOR_ALIASES: Record<string, Operator> = {
  '==': '=',
  '!=': '≠',
  '<>': '≠',
  '<=': '≤',
  '=<': '≤',
  '>=': '≥',
  '=>': '≥',
};
const BOOLEAN_LITERALS = new Map([
  ['yes', true],
  ['true', true],
  ['نعم', true],
  ['no', false],
  ['false', false],
  ['لا', false],
]);
const COMPARISON = /^answer ?([=!<>≠≤≥]{1,2}) ?["'“‘]?(.+?)["'”’]?$/;
const PARSE_FAILURE = { ok: false, ambiguous: null } as const;

function parseComparison(text: string, decimalMark: DecimalMark | null): Comparison | ParsedCondition {
  const [, operatorText = '', written = ''] = COMPARISON.exec(text.trim()) ?? [];
  const operator = OPERATOR_ALIASES[operatorText] ?? OPERATORS.find((known) => known === operatorText);
  if (!operator) return PARSE_FAILURE;
  const word = BOOLEAN_LITERALS.get(written);
  if (word !== undefined)
    return operator === '=' || operator === '≠' ? { operator, value: word } : PARSE_FAILURE;
  const number = parseTypedNumber(written, decimalMark);
  if (number.ok) return { operator, value: number.value };
  return { ok: false, ambiguous: number.reason === 'ambiguous' ? written : null };
}

/** Reads `answer <op> value`, joined by `and` and `or`, in any letter case and with ASCII operators too. */
export function parseCondition(text: string, decimalMark: DecimalMark | null = '.'): ParsedCondition {
  if (text.length > INSTRUCTION_LIMITS.conditionLength) return PARSE_FAILURE;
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
    ? PARSE_FAILURE
    : { ok: true, condition };
}

/** The stored form of a condition. */
export function formatCondition(condition: Condition): string {
  const written = (value: number | boolean): string =>
    typeof value === 'number' ? String(value) : value ? 'yes' : 'no';
  return condition
    .map((conjunction) =>
      conjunction.map(({ operator, value }) => `answer ${operator} ${written(value)}`).join(' and '),
    )
    .join(' or ');
}

function evaluateComparison(answer: AnswerValue, { operator, value }: Comparison): boolean {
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

export function evaluateCondition(condition: Condition, answer: AnswerValue): boolean {
  return condition.some((conjunction) =>
    conjunction.every((comparison) => evaluateComparison(answer, comparison)),
  );
}

/** Whether an input of `kind` produces the value type that `condition` compares. */
export function isCompatibleWithInput(condition: Condition, kind: InputKind): boolean {
  return condition
    .flat()
    .every(({ value }) => (typeof value === 'number' ? isNumericInput(kind) : kind === 'yesno'));
}
