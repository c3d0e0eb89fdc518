import type { Translate } from '../i18n/message.types';
import {
  formatCondition,
  isolateLeftToRight,
  parseCondition,
  type Operator,
  type StepInput,
} from '../instructions';

/** The translation key of each operator. */
export const OPERATOR_NAMES = {
  '>': 'above',
  '≥': 'atLeast',
  '<': 'below',
  '≤': 'atMost',
  '=': 'equal',
  '≠': 'notEqual',
} as const;

/** One comparison row of the rule builder. */
export interface Clause {
  /** The logical operator before this clause. Ignored on the first clause. */
  joiner: 'and' | 'or';
  operator: Operator;
  /** Null until the author has typed a number. */
  value: number | boolean | null;
}

/** Marks a missing value. A draft can store it, but it does not parse, so it blocks publishing. */
const VALUE_PLACEHOLDER = '?';

export function serializeClauses(clauses: readonly Clause[]): string {
  return clauses
    .map(({ joiner, operator, value }, index) => {
      const comparison =
        value === null ? `answer ${operator} ${VALUE_PLACEHOLDER}` : formatCondition([[{ operator, value }]]);
      return index === 0 ? comparison : `${joiner} ${comparison}`;
    })
    .join(' ');
}

export function parseClauses(condition: string): Clause[] {
  const parsed = parseCondition(condition.replaceAll(VALUE_PLACEHOLDER, '0'));
  if (!parsed.ok) return [{ joiner: 'or', operator: '>', value: null }];
  const clauseTexts = condition.split(/\s(?:and|or)\s/i);
  return parsed.condition
    .flatMap((conjunction) =>
      conjunction.map((comparison, index): Clause => ({ joiner: index === 0 ? 'or' : 'and', ...comparison })),
    )
    .map((clause, index) =>
      clauseTexts[index]?.includes(VALUE_PLACEHOLDER) ? { ...clause, value: null } : clause,
    );
}

/** The default for a new rule: "no", then "yes"; or above `max`, then below `min`. */
export function suggestClause({ kind, min, max }: StepInput, ruleCount: number): Clause {
  if (kind === 'yesno') return { joiner: 'or', operator: '=', value: ruleCount > 0 };
  const suggestions = [
    { operator: '>', value: max },
    { operator: '<', value: min },
  ] as const;
  return {
    joiner: 'or',
    ...(suggestions.filter(({ value }) => value !== null)[ruleCount] ?? { operator: '>', value: null }),
  };
}

/** A short label for `condition`, such as "> 80 or < 20". */
export function summarizeCondition(t: Translate, condition: string): string {
  return parseClauses(condition)
    .map(({ joiner, operator, value }, index) => {
      const comparison =
        typeof value === 'boolean'
          ? t(value === (operator === '=') ? 'instructions.answer.yes' : 'instructions.answer.no')
          : t(`instructions.rule.short.${OPERATOR_NAMES[operator]}`, {
              value: isolateLeftToRight(t, String(value ?? VALUE_PLACEHOLDER)),
            });
      return index === 0 ? comparison : `${t(`instructions.rule.${joiner}`)} ${comparison}`;
    })
    .join(' ');
}
