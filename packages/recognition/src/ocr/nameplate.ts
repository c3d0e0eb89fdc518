import type { NameplateField, PlateReading } from '@nearhand/shared/assets';
import type { TextLine, TextSpan } from './ocr.types';

type Label = NameplateField | 'tag';

const NUMBER_WORD = String.raw`(?:[\s.-]*(?:number|n[o0r]\b|n°|id\b|#))?`;

/** Ordered by priority: on a plate with both "Model" and "Type", "Model" is used. */
const LABELS = (
  [
    ['tag', String.raw`(?:asset\s*)?tag${NUMBER_WORD}`],
    ['tag', String.raw`(?:asset|equipment|equip|inventory|kks)${NUMBER_WORD}`],
    ['serial', String.raw`(?:seria[l1i]|serien|ser|fabr)${NUMBER_WORD}|s\s*[/.|il1]?\s*n[o0r]?`],
    ['model', String.raw`(?:m[o0]de[l1i]l?|mod)${NUMBER_WORD}`],
    ['model', String.raw`(?:type?|cat)${NUMBER_WORD}`],
    ['manufacturer', String.raw`manufacturer|manufactured\s*by|made\s*by|maker?|mfr|brand`],
    ['power', String.raw`(?:rated\s*)?(?:p[o0]wer|[o0]utput|rating)`],
    ['voltage', String.raw`(?:rated\s*)?v[o0]lt(?:age|s)?`],
    ['speed', String.raw`(?:rated\s*)?speed`],
  ] satisfies [Label, string][]
).map(([label, words]) => ({ label, pattern: new RegExp(`^(?:${words})(?![a-z-])[\\s.:=]*`, 'i') }));

/** One number or several, as in 230/400. */
const NUMBERS = String.raw`\d+(?:[.,]\d+)*(?:\s?[/-]\s?\d+(?:[.,]\d+)*)*`;

const QUANTITIES = (
  [
    ['power', 'kW', String.raw`k\s?w`],
    ['power', 'hp', String.raw`h\.?p\.?`],
    ['power', 'W', 'w(?:atts?)?'],
    ['voltage', 'V', String.raw`v(?:[o0]lt(?:s|age)?|\s?[ad]c)?`],
    ['voltage', 'kV', 'kv'],
    ['speed', 'rpm', String.raw`r\.?\s?p\.?\s?m\.?|(?:r|rev|1)?/min|min\s?-1`],
  ] satisfies [Label, string, string][]
).map(([label, unit, spelling]) => ({
  label,
  unit,
  unitLast: new RegExp(String.raw`(?<![\w.,-])(${NUMBERS})\s?(?:${spelling})(?![a-z\d])`, 'i'),
  unitFirst: new RegExp(String.raw`^(?:${spelling})(?![\w-])[\s:=]*`, 'i'),
}));

const TAG_LIKE =
  /\b(?:\d{1,4}-)?[A-Z][A-Z\d]{0,5}(?:[-_./][A-Z\d]{1,8}){1,4}\b|\b[A-Z]{1,5} ?\d{2,6}[A-Z]?\b/gi;
const MAX_TAG_CANDIDATES = 10;

/** Removes the spaces that wide letter spacing produces inside a number or a code. */
function removeInnerSpaces(text: string): string {
  return text.replace(/(?<=\d) ?([.,]) ?(?=\d)/g, '$1').replace(/(?<=\w) ?- ?(?=\w)/g, '-');
}

function isLabel(text: string): boolean {
  return LABELS.some(({ pattern }) => pattern.test(text));
}

/** Finds the value of each `heading`: in the same span, else in the next span, else in the row below. */
function findValuesAfter(heading: RegExp, lines: readonly TextLine[], valuePattern = /./): string[] {
  return lines.flatMap(({ spans }, row) =>
    spans.flatMap(({ text, box }, column) => {
      if (!heading.test(text)) return [];
      const isUnder = (other: TextSpan): boolean =>
        Math.abs(other.box.x - box.x) < (other.box.width + box.width) / 2 &&
        other.box.y - box.y < 3 * box.height;
      const candidates = [
        text.replace(heading, ''),
        spans[column + 1]?.text,
        lines[row + 1]?.spans.find(isUnder)?.text,
      ];
      const value = candidates.find(
        (candidate, index) =>
          candidate &&
          valuePattern.test(removeInnerSpaces(candidate)) &&
          (index === 0 || !isLabel(candidate)),
      );
      return value ? [removeInnerSpaces(value)] : [];
    }),
  );
}

function findLabelledValues(label: Label, lines: readonly TextLine[]): string[] {
  return LABELS.filter((entry) => entry.label === label).flatMap(({ pattern }) =>
    findValuesAfter(pattern, lines),
  );
}

/** Matches a quantity by its unit, so an unreadable label does not matter. */
function findQuantity(label: Label, lines: readonly TextLine[]): string | undefined {
  const spans = lines.flatMap((line) => line.spans);
  const numbersOnly = new RegExp(`^${NUMBERS}$`);
  return QUANTITIES.filter((entry) => entry.label === label).flatMap(({ unit, unitLast, unitFirst }) => {
    const matchBeforeUnit = ({ text }: { text: string }): string[] =>
      unitLast.exec(removeInnerSpaces(text))?.slice(1) ?? [];
    return [
      ...spans.flatMap(matchBeforeUnit),
      ...findValuesAfter(unitFirst, lines, numbersOnly),
      ...lines.flatMap(matchBeforeUnit),
    ].map((numbers) => `${numbers} ${unit}`);
  })[0];
}

/** Extracts the tag and the rated values from the text of a nameplate or a printed label. */
export function parseNameplate(lines: readonly TextLine[]): PlateReading {
  const findCode = (label: Label): string | undefined =>
    findLabelledValues(label, lines).find((value) => /\d/.test(value));
  const found: PlateReading['fields'] = {
    manufacturer: findLabelledValues('manufacturer', lines)[0],
    model: findCode('model') ?? findLabelledValues('model', lines)[0],
    serial: findCode('serial')?.replace(/(?<=\d) (?=\d)/g, ''),
    power: findQuantity('power', lines),
    voltage: findQuantity('voltage', lines),
    speed: findQuantity('speed', lines),
  };
  const entries = Object.entries(found).filter(([, value]) => value && value.length <= 60);

  const texts = lines
    .flatMap(({ spans }) => spans.map(({ text }) => removeInnerSpaces(text)))
    .filter((text) => !entries.some(([, value]) => text.includes(value)));
  const tagLike = texts.flatMap((text) => text.match(TAG_LIKE) ?? []).filter((text) => /\d/.test(text));
  const labelled = findCode('tag');
  const likelyTags = labelled ? [labelled] : [...tagLike.filter((text) => text.includes('-')), ...tagLike];
  // Tags can be plain numbers, so without a tag label every text that contains a digit is a candidate.
  const others = labelled ? [] : texts.filter((text) => /\d/.test(text));

  return {
    tag: likelyTags[0] ?? null,
    tagCandidates: [...new Set([...likelyTags, ...others])].slice(0, MAX_TAG_CANDIDATES),
    fields: Object.fromEntries(entries),
  };
}
