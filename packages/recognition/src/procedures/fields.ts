import type { DecimalMark } from '@nearhand/shared/instructions';
import {
  KNOWLEDGE_LIMITS,
  FIELD_NAMES,
  type ExtractedField,
  type FieldName,
  type Passage,
} from '@nearhand/shared/knowledge';
import { findLimit } from './limits';
import { parseListMarker } from './markers';
import { detectDecimalMark, DIGITS, NUMBER, UNIT, parseUnit } from './quantities';
import { capitalize, splitSentences } from './sentences';

type FieldValue = Pick<ExtractedField, 'name' | 'label' | 'value'>;

const NUMBER_WORD = String.raw`(?:\s*(?:number|no\b\.?|nr\b\.?|id\b|#))?`;
/** Letters and digits with at least one digit, perhaps after a short prefix in capitals: 6205-2RS, NB 65-200. */
const CODE = /^(?:[A-Z]{1,5} )?(?=[\w./-]*\d)[A-Z\d]\w*(?:[./-][A-Za-z\d]+)*/;
const NAME = /^\p{Lu}[\p{L}&'-]*(?: (?:& )?(?!(?:Model|Type|Serial|Tag)\b)\p{Lu}[\p{L}&'-]*){0,4}/u;

const LABELLED_FIELDS = (
  [
    ['tag', String.raw`(?:asset(?: tag)?|tag|equipment)${NUMBER_WORD}`, CODE],
    ['maker', String.raw`manufacturer|manufactured by|made by|maker|make(?=:)|brand(?=:)`, NAME],
    ['model', String.raw`model${NUMBER_WORD}|type(?=:)`, CODE],
    ['serial', String.raw`serial${NUMBER_WORD}|s/n`, CODE],
    [
      'partNumber',
      String.raw`(?:part|spare|kit|article)${NUMBER_WORD}|(?:order|item)\s*(?:number|no\b\.?)|p/n`,
      CODE,
    ],
  ] satisfies [FieldName, string, RegExp][]
).map(([name, words, value]) => ({
  name,
  value,
  label: new RegExp(String.raw`\b(?:${words})(?![a-z])[\s:=]*(?:is\s+)?`, 'gi'),
}));

/** Nameplates and title pages name the maker without a label, on a line that starts with its legal name. */
const COMPANY_NAME =
  /(?<=^(?:©[\d\s–-]*)?)\p{Lu}[\p{L}'-]*(?: (?:& )?\p{Lu}[\p{L}'-]*){0,3},? (?:GmbH|AG|Ltd|Inc|LLC|Corp|A\/S|S\.p\.A\.|B\.V\.)(?!\p{L})/u;
const BEARING_CODE = /\b\d{4,5}-(?:2RS\w?|2Z|ZZ|RS)\b(?:\/C\d)?/g;
const QUANTITY = new RegExp(String.raw`${NUMBER}(?:\s?/\s?${DIGITS})*\s?(${UNIT})`, 'giu');
const RATED_UNITS: Record<string, FieldName> = {
  kW: 'power',
  hp: 'power',
  kVA: 'power',
  V: 'voltage',
  kV: 'voltage',
  rpm: 'speed',
};
const QUANTITY_NAME =
  /\b((?:(?!(?:the|an?|its|and|of|to|is|at|check|measure|record|read)\b)\p{L}+ ){0,2}(?:temperature|pressure|voltage|current|speed|flow(?: rate)?|vibration|resistance|thickness|clearance|gap|play|level|torque|tension|deflection|frequency|head|weight|capacity|power|runout))\b/giu;
const TAG_LIKE =
  /\b(?:\d{1,4}-)?[A-Za-z][A-Za-z\d]{0,7}(?:[-_./][A-Za-z\d]{1,8}){1,4}\b|\b[A-Z]{1,5} ?\d{1,6}[A-Z]?\b|\b\d{1,2}[A-Z]{2,3}[A-Z\d]{2,10}\b/g;
const MAX_FIELDS_PER_NAME = 60;

function findLabelledFields(text: string): FieldValue[] {
  const labelled = LABELLED_FIELDS.flatMap(({ name, label, value }) =>
    [...text.matchAll(label)].flatMap((match) => {
      const valueText = value.exec(text.slice(match.index + match[0].length))?.[0] ?? '';
      return valueText.length >= 3 ? [{ name, label: null, value: valueText }] : [];
    }),
  );
  const [maker] = COMPANY_NAME.exec(text) ?? [];
  if (maker) labelled.push({ name: 'maker', label: null, value: maker });
  return [
    ...labelled,
    ...(text.match(BEARING_CODE) ?? []).map((value): FieldValue => ({
      name: 'partNumber',
      label: null,
      value,
    })),
  ];
}

/** The last physical quantity named in `text`, such as "Bearing temperature". */
function findQuantityName(text: string): string | null {
  const subject = [...text.slice(-300).matchAll(QUANTITY_NAME)].at(-1)?.[1];
  if (subject) return capitalize(subject);
  return /\btighten/i.test(text) ? 'Torque' : null;
}

function findRatingsAndLimits(text: string, mark: DecimalMark | null): FieldValue[] {
  return splitSentences(text).flatMap((sentence, index, sentences): FieldValue[] => {
    const limit = findLimit(sentence, mark);
    if (limit?.unit) {
      const label =
        findQuantityName(sentence.split(limit.sourceText)[0] ?? '') ??
        findQuantityName(sentences[index - 1] ?? '');
      return [{ name: 'limit', label, value: limit.sourceText }];
    }
    if (/^if\b/i.test(sentence)) return [];
    return [...sentence.matchAll(QUANTITY)].flatMap((match, matchIndex, matches): FieldValue[] => {
      const name = RATED_UNITS[parseUnit(match[1]) ?? ''];
      if (name) return [{ name, label: null, value: match[0] }];
      const label = findQuantityName(sentence.slice(matches[matchIndex - 1]?.index ?? 0, match.index));
      return label && !/^(?:min|h|s)$/.test(parseUnit(match[1]) ?? '')
        ? [{ name: 'rating', label, value: match[0] }]
        : [];
    });
  });
}

/** Extracts tag, maker, model, serial, ratings, part numbers and limits, each with its first location. */
export function extractFields(
  passages: readonly Passage[],
  nameplateFields: readonly ExtractedField[] = [],
): ExtractedField[] {
  const mark = detectDecimalMark(passages.map(({ text }) => text).join('\n'));
  const textFields = passages.flatMap(({ text: passageText, page, startSec }) => {
    const text = parseListMarker(passageText)?.rest ?? passageText;
    return [...findLabelledFields(text), ...(/\d/.test(text) ? findRatingsAndLimits(text, mark) : [])].map(
      (field) => ({ ...field, page, startSec }),
    );
  });
  const uniqueFields = new Map<string, ExtractedField>();
  for (const field of [...nameplateFields, ...textFields]) {
    const key = `${field.name}|${field.label}|${field.value}`.toLowerCase().replace(/\s/g, '');
    const isShortEnough =
      Math.max(field.value.length, field.label?.length ?? 0) <= KNOWLEDGE_LIMITS.titleLength;
    if (isShortEnough && !uniqueFields.has(key)) uniqueFields.set(key, field);
  }
  const fields = [...uniqueFields.values()];
  return FIELD_NAMES.flatMap((name) =>
    fields.filter((field) => field.name === name).slice(0, MAX_FIELDS_PER_NAME),
  ).slice(0, KNOWLEDGE_LIMITS.fieldCount);
}

/** Every tag-like token with its first location, sorted by descending frequency. */
export function findTagCandidates(passages: readonly Passage[]): ExtractedField[] {
  const candidates = new Map<string, { field: ExtractedField; count: number }>();
  for (const { text, page, startSec } of passages) {
    for (const value of text.replace(/\p{Pd}/gu, '-').match(TAG_LIKE) ?? []) {
      if (!/\d/.test(value)) continue;
      const candidate = candidates.get(value) ?? {
        field: { name: 'tag', label: null, value, page, startSec },
        count: 0,
      };
      candidates.set(value, { ...candidate, count: candidate.count + 1 });
    }
  }
  return [...candidates.values()].sort((a, b) => b.count - a.count).map(({ field }) => field);
}
