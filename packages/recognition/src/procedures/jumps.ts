import type { Condition, DecimalMark } from '@nearhand/shared/instructions';
import { findBounds, findRange, type Limit } from './limits';
import { normalizeLabel } from './markers';
import { NUMBER, UNIT, parseUnit, parseValue } from './quantities';

/** An unparsed "If … go to step 6". */
export interface Jump {
  /** Null for a plain "go to" or an "otherwise". */
  clause: string | null;
  /** The label of the target, or null for the end. */
  target: string | null;
}

const GO_TO = new RegExp(
  String.raw`\b(?:go|skip|jump|proceed|continue|return|move|repeat|resume)(?:\s*(?:back|on|ahead|straight|directly))*\s*(?:to|with|at|from)\s*(?:step\s*(?<label>\d+(?:\.\d+)*|[a-z]\b)|(?<number>\d+(?:\.\d+)*)(?=\s*(?:[.,;]?$|[,;]\s|if\b))|the end(?! of))`,
  'i',
);

export function findJumps(sentence: string): Jump[] {
  return sentence.split(/;\s*|,\s*(?=(?:otherwise|else|if not)\b)/i).flatMap((part) => {
    const match = GO_TO.exec(part);
    if (!match) return [];
    const [before, after] = [part.slice(0, match.index), part.slice(match.index + match[0].length)];
    if (/\b(?:not|never)\s+$/i.test(before) && !/\bif not\s+$/i.test(before)) return [];
    const [, conjunction, clause] =
      [before, after]
        .map((side) => /\b(if|when|unless)\s*(.+?)(?:,\s|,?\s*(?:then\s*)?[.!]?$)/i.exec(side))
        .find(Boolean) ?? [];
    // "Unless" negates the clause. No branch is generated; the sentence remains in the body for the author.
    if (conjunction?.toLowerCase() === 'unless') return [];
    const target = match.groups?.label ?? match.groups?.number;
    return [{ clause: clause?.trim() ?? null, target: target ? normalizeLabel(target) : null }];
  });
}

function buildInRangeCondition({ min, max }: Limit): Condition {
  return [
    [
      ...(min === null ? [] : [{ operator: '≥' as const, value: min }]),
      ...(max === null ? [] : [{ operator: '≤' as const, value: max }]),
    ],
  ];
}

function buildOutOfRangeCondition({ min, max }: Limit): Condition {
  return [
    ...(min === null ? [] : [[{ operator: '<' as const, value: min }]]),
    ...(max === null ? [] : [[{ operator: '>' as const, value: max }]]),
  ];
}

const EQUALS = new RegExp(String.raw`\b(?:is|equals|reads|shows)\s+(not\s+)?(${NUMBER})\s*(${UNIT})?$`, 'iu');

/** Parses `clause` as a comparison of a measured value. Returns null for a yes/no clause. */
export function parseNumericCondition(
  clause: string,
  stepLimit: Limit | null,
  mark: DecimalMark | null,
): { condition: Condition; unit: string | null } | null {
  const refersToLimit =
    /\b(?:within|in|inside|outside|out of)\b.*\b(?:range|limits?|tolerance|spec\w*)\b/i.test(clause);
  const range = findRange(clause, mark) ?? (refersToLimit ? stepLimit : null);
  if (range)
    return {
      condition: /\b(?:not|outside|out of)\b|n't/i.test(clause)
        ? buildOutOfRangeCondition(range)
        : buildInRangeCondition(range),
      unit: range.unit,
    };

  const bounds = findBounds(clause, mark);
  const [unit = null, ...otherUnits] = new Set(bounds.flatMap((bound) => bound.unit ?? []));
  if (bounds.length > 0 && otherUnits.length === 0) {
    const tests = bounds.map(({ operator, value }) => ({ operator, value }));
    return { condition: /\b(?:and|but)\b/i.test(clause) ? [tests] : tests.map((test) => [test]), unit };
  }
  const [, negated, digits, spelling] = EQUALS.exec(clause) ?? [];
  const value = parseValue(digits, mark);
  return value === null
    ? null
    : { condition: [[{ operator: negated ? '≠' : '=', value }]], unit: parseUnit(spelling) };
}
