import type { DecimalMark, Operator } from '@nearhand/shared/instructions';
import { DIGITS, NUMBER, UNIT, parseUnit, parseValue } from './quantities';

export interface Limit {
  min: number | null;
  max: number | null;
  unit: string | null;
  /** The matched text. */
  sourceText: string;
}

export interface Bound {
  operator: Operator;
  value: number;
  unit: string | null;
  sourceText: string;
}

const compilePattern = (source: string): RegExp => new RegExp(source, 'giu');

const TOLERANCE = compilePattern(
  String.raw`(${NUMBER})\s*(${UNIT})?\s*\(?(?:±|\+\s?/?\s?[-−–]|plus or minus)\s*(${DIGITS})\s*(${UNIT})?`,
);
const BETWEEN = compilePattern(
  String.raw`between\s*(${DIGITS})\s*(${UNIT})?\s*(?:and|to|[-–])\s*(${DIGITS})\s*(${UNIT})?`,
);
const FROM_TO = compilePattern(
  String.raw`(${NUMBER})\s*(${UNIT})?\s*(?:to|[-–—~…]|\.{2,3})\s*(${DIGITS})\s*(${UNIT})`,
);
/** In "tighten bolt 3 to 25 Nm" the first number is an identifier, not a lower limit. */
const ENUMERATED_NOUN =
  /\b(?:steps?|bolts?|nuts?|screws?|items?|valves?|terminals?|pins?|positions?|no\.?)\s*$/i;

const QUANTITY_PHRASE = String.raw`(?:[\p{L}\s]{0,40}?(?:\bis|\bof|:))?`;
const COMPARATORS = [
  String.raw`(?<atMost>at most|up to|at or below|less than or equal to|max(?:imum|\.)?${QUANTITY_PHRASE}|≤|<=)`,
  String.raw`(?<atLeast>at least|at or above|(?:greater|more) than or equal to|min(?:imum|\.)?${QUANTITY_PHRASE}|≥|>=)`,
  '(?<below>below|under|(?:less|lower|smaller|fewer|thinner|shorter|colder) than|<)',
  '(?<above>above|over|exceed(?:s|ing)?|(?:more|greater|higher|larger|thicker|longer|hotter) than|>)',
].join('|');
const BOUND = compilePattern(
  String.raw`(?<!\p{L})(?:${COMPARATORS})\s*(?<digits>${DIGITS})(?![\d/]|[-.,]\d)\s*(?<unit>${UNIT})?`,
);
const TRAILING_BOUND = compilePattern(
  String.raw`(?<digits>${NUMBER})\s*(?<unit>${UNIT})\s*\(?(?:(?<atMost>or (?:less|lower|below|under)|max(?:imum)?)|(?<atLeast>or (?:more|higher|greater|above|over)|min(?:imum)?))\b(?! than|[\s.:]*\d)`,
);
const OPERATORS_BY_GROUP = Object.entries<Operator>({ atMost: '≤', atLeast: '≥', below: '<', above: '>' });
const NEGATION = /(?:\b(?:not|no|never|cannot)|\b\w+n't)\s+(?:\p{L}+\s+){0,5}$/iu;
const NEGATED_OPERATORS: Record<Operator, Operator> = {
  '<': '≥',
  '≤': '>',
  '>': '≤',
  '≥': '<',
  '=': '≠',
  '≠': '=',
};

/** Removes the floating-point error of sums such as 0.1 + 0.2. */
function roundFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

/** A lower and an upper limit stated together: "between 20 and 80 °C", "4.5 ± 0.5 bar", "40–45 Nm". */
export function findRange(text: string, mark: DecimalMark | null): Limit | null {
  for (const [sourceText, digits, firstUnit, spreadDigits, lastUnit] of text.matchAll(TOLERANCE)) {
    const [centre, stated] = [parseValue(digits, mark), parseValue(spreadDigits, mark)];
    if (centre === null || stated === null) continue;
    const [unit, spreadUnit] = [parseUnit(firstUnit ?? lastUnit), parseUnit(lastUnit ?? firstUnit)];
    if (unit !== spreadUnit && spreadUnit !== '%') continue;
    const spread = unit === spreadUnit ? stated : Math.abs(centre * stated) / 100;
    return {
      min: roundFloatError(centre - spread),
      max: roundFloatError(centre + spread),
      unit,
      sourceText: sourceText.trim(),
    };
  }
  for (const match of [...text.matchAll(BETWEEN), ...text.matchAll(FROM_TO)]) {
    const [sourceText, low, firstUnit, high, lastUnit] = match;
    const [min, max, unit] = [
      parseValue(low, mark),
      parseValue(high, mark),
      parseUnit(lastUnit ?? firstUnit),
    ];
    const isIdentifier =
      /^\d/.test(sourceText) && / to /.test(sourceText) && ENUMERATED_NOUN.test(text.slice(0, match.index));
    if (min === null || max === null || isIdentifier || unit !== parseUnit(firstUnit ?? lastUnit)) continue;
    // A vacuum is written from the smaller magnitude to the larger.
    if (min < max || max < 0)
      return { min: Math.min(min, max), max: Math.max(min, max), unit, sourceText: sourceText.trim() };
  }
  return null;
}

/** One-sided comparisons, in the order they are written: "below 0.3 mm", "must not exceed 80 °C", "5 bar or more". */
export function findBounds(text: string, mark: DecimalMark | null): Bound[] {
  return [...text.matchAll(BOUND), ...text.matchAll(TRAILING_BOUND)]
    .sort((a, b) => a.index - b.index)
    .flatMap((match) => {
      const stated = OPERATORS_BY_GROUP.find(([group]) => match.groups?.[group])?.[1];
      const value = parseValue(match.groups?.digits, mark);
      if (!stated || value === null) return [];
      const negation = NEGATION.exec(text.slice(Math.max(0, match.index - 80), match.index))?.[0] ?? '';
      const operator = negation ? NEGATED_OPERATORS[stated] : stated;
      return [
        { operator, value, unit: parseUnit(match.groups?.unit), sourceText: (negation + match[0]).trim() },
      ];
    });
}

/** The range that `sentence` permits. An "if" clause is a branch condition, so it is ignored here. */
export function findLimit(sentence: string, mark: DecimalMark | null): Limit | null {
  const text = sentence.replace(/(?<!\b(?:check|see|verify) )\b(?:if|when|unless)\b.*?(?:,\s|;|$)/gi, ' ');
  const range = findRange(text, mark);
  if (range) return range;

  const bounds = findBounds(text, mark);
  const unit = bounds.find((bound) => bound.unit)?.unit;
  if (!unit) return null;
  const sameUnitBounds = bounds.filter((bound) => bound.unit === unit);
  const lower = sameUnitBounds.find(({ operator }) => operator === '>' || operator === '≥');
  const upper = sameUnitBounds.find(({ operator }) => operator === '<' || operator === '≤');
  if (lower && upper && lower.value > upper.value) return null;
  const sourceText = [lower, upper].flatMap((bound) => bound?.sourceText ?? []).join(', ');
  return { min: lower?.value ?? null, max: upper?.value ?? null, unit, sourceText };
}
