import type { Translate } from '../i18n/message.types';
import { formatCondition, parseCondition, type Operator, type StepInput } from '../instructions';

/** One line of the rule builder. */
export interface Clause {
  /** How it joins the line above. The first line's is not used. */
  joiner: 'and' | 'or';
  operator: Operator;
  /** Null until the author has typed a number. */
  value: number | boolean | null;
}

/** A draft keeps an unfinished rule, and because this does not parse, it cannot be published. */
const UNFINISHED = '?';

export function conditionOf(clauses: readonly Clause[]): string {
  return clauses
    .map(({ joiner, operator, value }, index) => {
      const comparison =
        value === null ? `answer ${operator} ${UNFINISHED}` : formatCondition([[{ operator, value }]]);
      return index === 0 ? comparison : `${joiner} ${comparison}`;
    })
    .join(' ');
}

export function clausesOf(condition: string): Clause[] {
  const parsed = parseCondition(condition.replaceAll(UNFINISHED, '0'));
  if (!parsed.ok) return [{ joiner: 'or', operator: '>', value: null }];
  const written = condition.split(/\s(?:and|or)\s/i);
  return parsed.condition
    .flatMap((all) =>
      all.map((comparison, index): Clause => ({ joiner: index === 0 ? 'or' : 'and', ...comparison })),
    )
    .map((clause, index) => (written[index]?.includes(UNFINISHED) ? { ...clause, value: null } : clause));
}

/** The rule that an author most likely wants next: "no", then above the range, then below it. */
export function likelyClause({ kind, min, max }: StepInput, rulesSoFar: number): Clause {
  if (kind === 'yesno') return { joiner: 'or', operator: '=', value: rulesSoFar > 0 };
  const likely = [
    { operator: '>', value: max },
    { operator: '<', value: min },
  ] as const;
  return {
    joiner: 'or',
    ...(likely.filter(({ value }) => value !== null)[rulesSoFar] ?? { operator: '>', value: null }),
  };
}

/** A condition in few words, such as "> 80 or < 20". */
export function conditionText(t: Translate, condition: string): string {
  return clausesOf(condition)
    .map(({ joiner, operator, value }, index) => {
      const comparison =
        typeof value === 'boolean'
          ? t(value === (operator === '=') ? 'instructions.answer.yes' : 'instructions.answer.no')
          : `${operator} ${value ?? UNFINISHED}`;
      return index === 0 ? comparison : `${t(`instructions.rule.${joiner}`)} ${comparison}`;
    })
    .join(' ');
}
