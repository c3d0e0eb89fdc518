import { parseTypedNumber, type DecimalMark } from '@nearhand/shared/instructions';
import { SUPERSCRIPT_DIGITS } from './typography';

const METRES = 'met(?:re|er)s?';

/** Each unit symbol with its written, OCR and spoken spellings. Longer spellings come first. */
const UNITS = Object.entries({
  '°C': String.raw`[°º˚]\s?C|℃|deg(?:rees?|\.)?\s?(?:celsius|centigrade|C)|celsius|C`,
  '°F': String.raw`[°º˚]\s?F|℉|deg(?:rees?|\.)?\s?(?:fahrenheit|F)|F`,
  '°': '[°º]|degrees?',
  'mm/s': `mm/s(?:ec)?|milli${METRES} (?:per|a) second`,
  'm³/h': 'm[³3]/hr?',
  'L/min': 'l/min|lpm|lit(?:re|er)s (?:per|a) minute',
  'm/s': 'm/s',
  Nm: String.raw`N[\s·.-]?m|newton[\s-]?${METRES}`,
  'ft·lb': String.raw`ft[\s·.-]?lbf?s?|lbf?[\s·.-]?ft|foot[\s-]pounds?`,
  rpm: 'rpm|r/min|1/min|revolutions per minute',
  mm: `mm|milli${METRES}`,
  cm: `cm|centi${METRES}`,
  µm: '[µμu]m|microns?',
  in: 'inch(?:es)?',
  mbar: 'mbar|millibars?',
  bar: 'bar[sg]?',
  psi: 'psig?',
  kPa: 'kPa',
  MPa: 'MPa',
  Pa: 'Pa',
  kW: 'kW|kilowatts?',
  kVA: 'kVA',
  hp: 'hp|horsepower',
  kV: 'kV',
  mV: 'mV',
  mA: 'mA|milliamps?',
  MΩ: String.raw`(?:M|mega?)[\s-]?(?:Ω|ohms?)`,
  kΩ: String.raw`(?:k|kilo)[\s-]?(?:Ω|ohms?)`,
  Ω: 'Ω|ohms?',
  Hz: 'Hz|hertz',
  dB: String.raw`dB(?:\(A\)|A)?|decibels?`,
  ppm: 'ppm',
  gpm: 'gpm',
  '%': String.raw`%|per\s?cent`,
  kg: 'kg|kilos?|kilograms?',
  kN: 'kN',
  ml: 'ml|millilit(?:re|er)s?',
  min: 'minutes?|mins?',
  h: 'hours?|hrs?|h',
  ms: 'ms',
  s: 'seconds?|secs?|s',
  V: String.raw`V\s?[AD]C|volts?|V`,
  A: String.raw`amp(?:ere)?s?|A(?!\s(?:day|week|month|year)\b)`,
  W: 'watts?|W',
  N: 'newtons?|N',
  L: 'lit(?:re|er)s?|L',
  g: 'grams?|g',
  m: `${METRES}|m`,
}).map(([symbol, spellings]) => ({ symbol, spellings, pattern: new RegExp(`^(?:${spellings})$`, 'iu') }));

/** Pattern sources, for the `iu` flags. A number inside a code, such as 6205-2RS, or with an exponent is not a quantity. */
export const DIGITS = String.raw`[-−+]?(?:\d{1,3}(?: \d{3})+(?![\d.,])|\d+(?:[.,]\d+)*|\.\d+)(?![\d.,]*[${SUPERSCRIPT_DIGITS}])`;
export const NUMBER = String.raw`(?<![\d.,/]|[\p{L}\d][-−]|\p{L}(?=[-−])|\b\p{L})${DIGITS}`;
export const UNIT = String.raw`(?:${UNITS.map(({ spellings }) => spellings).join('|')})(?![\p{L}\d])`;

export function parseUnit(spelling: string | undefined): string | null {
  if (!spelling) return null;
  // Milliohm and megohm differ only in letter case, which the `i` flag ignores.
  if (/^m\s?(?:[ΩΩ]|[Oo]hm)/.test(spelling)) return 'mΩ';
  return UNITS.find(({ pattern }) => pattern.test(spelling))?.symbol ?? null;
}

/** The decimal mark that a text uses, or null if it uses both. English text uses the point unless it shows otherwise. */
export function detectDecimalMark(text: string): DecimalMark | null {
  const usesMark = (mark: string): boolean =>
    new RegExp(String.raw`\d[${mark}]\d{1,2}\s?${UNIT}`, 'iu').test(text);
  if (!usesMark(',')) return '.';
  return usesMark('.') ? null : ',';
}

/** Returns null for an ambiguous value such as "1.000" when `mark` is unknown. */
export function parseValue(digits: string | undefined, mark: DecimalMark | null): number | null {
  const result = parseTypedNumber(digits ?? '', mark);
  if (result.ok) return result.value;
  return result.reason === 'ambiguous' && mark ? result.asWhole : null;
}
