import type { NameplateField, PlateReading } from '@nearhand/shared/assets';
import type { TextLine, TextSpan } from './ocr.types';

type Label = NameplateField | 'tag';

const NUMBER_WORD = String.raw`(?:[\s.-]*(?:number|n[o0r]\b|n°|id\b|#))?`;

/** Earlier words win: a plate with both "Model" and "Type" has its model under the first. */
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

/** One figure or several, as in 230/400. */
const FIGURES = String.raw`\d+(?:[.,]\d+)*(?:\s?[/-]\s?\d+(?:[.,]\d+)*)*`;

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
  unitLast: new RegExp(String.raw`(?<![\w.,-])(${FIGURES})\s?(?:${spelling})(?![a-z\d])`, 'i'),
  unitFirst: new RegExp(String.raw`^(?:${spelling})(?![\w-])[\s:=]*`, 'i'),
}));

const TAG_LIKE =
  /\b(?:\d{1,4}-)?[A-Z][A-Z\d]{0,5}(?:[-_./][A-Z\d]{1,8}){1,4}\b|\b[A-Z]{1,5} ?\d{2,6}[A-Z]?\b/gi;
const MOST_CANDIDATES = 10;

/** Closes the gaps that wide lettering leaves inside a number or a code. */
function tidy(text: string): string {
  return text.replace(/(?<=\d) ?([.,]) ?(?=\d)/g, '$1').replace(/(?<=\w) ?- ?(?=\w)/g, '-');
}

function isLabel(text: string): boolean {
  return LABELS.some(({ pattern }) => pattern.test(text));
}

/** The text that follows a heading: in its own span, else beside it, else under it. */
function valuesAfter(heading: RegExp, lines: readonly TextLine[]): string[] {
  return lines.flatMap(({ spans }, row) =>
    spans.flatMap(({ text, box }, column) => {
      if (!heading.test(text)) return [];
      const isUnder = (other: TextSpan): boolean =>
        Math.abs(other.box.x - box.x) < (other.box.width + box.width) / 2 &&
        other.box.y - box.y < 3 * box.height;
      const places = [
        text.replace(heading, ''),
        spans[column + 1]?.text,
        lines[row + 1]?.spans.find(isUnder)?.text,
      ];
      const value = places.find((place, index) => place && (index === 0 || !isLabel(place)));
      return value ? [tidy(value)] : [];
    }),
  );
}

function labelledValues(label: Label, lines: readonly TextLine[]): string[] {
  return LABELS.filter((entry) => entry.label === label).flatMap(({ pattern }) =>
    valuesAfter(pattern, lines),
  );
}

/** A quantity is known by its unit, so glare on its label loses nothing. */
function quantity(label: Label, lines: readonly TextLine[]): string | undefined {
  const spans = lines.flatMap((line) => line.spans);
  const bareFigures = new RegExp(`^${FIGURES}$`);
  return QUANTITIES.filter((entry) => entry.label === label).flatMap(({ unit, unitLast, unitFirst }) => {
    const beforeUnit = ({ text }: { text: string }): string[] => unitLast.exec(tidy(text))?.slice(1) ?? [];
    return [
      ...spans.flatMap(beforeUnit),
      ...valuesAfter(unitFirst, lines).filter((value) => bareFigures.test(value)),
      ...lines.flatMap(beforeUnit),
    ].map((figures) => `${figures} ${unit}`);
  })[0];
}

/** Picks the tag and the rated values out of the text of a nameplate or a printed label. */
export function nameplateOf(lines: readonly TextLine[]): PlateReading {
  const code = (label: Label): string | undefined =>
    labelledValues(label, lines).find((value) => /\d/.test(value));
  const found: PlateReading['fields'] = {
    manufacturer: labelledValues('manufacturer', lines)[0],
    model: code('model') ?? labelledValues('model', lines)[0],
    serial: code('serial')?.replace(/(?<=\d) (?=\d)/g, ''),
    power: quantity('power', lines),
    voltage: quantity('voltage', lines),
    speed: quantity('speed', lines),
  };
  const entries = Object.entries(found).filter(([, value]) => value && value.length <= 60);

  const texts = lines
    .flatMap(({ spans }) => spans.map(({ text }) => tidy(text)))
    .filter((text) => !entries.some(([, value]) => text.includes(value)));
  const tagLike = texts.flatMap((text) => text.match(TAG_LIKE) ?? []).filter((text) => /\d/.test(text));
  const labelled = code('tag');
  const guesses = labelled ? [labelled] : [...tagLike.filter((text) => text.includes('-')), ...tagLike];
  // A plant's tags may be plain numbers, so without a label any short text with a digit is worth looking up.
  const others = labelled ? [] : texts.filter((text) => /\d/.test(text));

  return {
    tag: guesses[0] ?? null,
    tagCandidates: [...new Set([...guesses, ...others])].slice(0, MOST_CANDIDATES),
    fields: Object.fromEntries(entries),
  };
}
