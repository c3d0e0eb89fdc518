import { toWesternDigits } from '../core';

export type DecimalMark = '.' | ',';

export type TypedNumber =
  | { ok: true; value: number }
  | { ok: false; reason: 'empty' | 'invalid' }
  /** `1.000` is one or a thousand, depending on who typed it. */
  | { ok: false; reason: 'ambiguous'; asDecimal: number; asWhole: number };

const MAX_DIGITS = 15;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** An unconfirmed value as colleagues are shown it: with Western digits and decimal point. */
export function normalizeTypedDigits(text: string): string {
  return toWesternDigits(text).replaceAll('٫', '.').trim();
}

function normalizeNumberText(text: string): string {
  return toWesternDigits(text)
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .replace(/[\u2212\u2010-\u2014]/g, '-')
    .replace(/[\u2019\u066c]/g, "'")
    .replace(/\u060c/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Reads a number as people type it: `85,5`, `-3`, `1 250,5`, `٨٥٫٥`. One mark before exactly three digits is
 * read only if it is the writer's own `decimalMark`. Pass null when that is unknown.
 */
export function parseTypedNumber(text: string, decimalMark: DecimalMark | null = '.'): TypedNumber {
  // The Arabic decimal separator never groups thousands.
  if (text.includes('\u066b')) return parseTypedNumber(text.replaceAll('\u066b', '.'), '.');
  const normalized = normalizeNumberText(text);
  if (!normalized) return { ok: false, reason: 'empty' };
  const digits = normalized.replace(/^[+-] ?/, '');
  // Adding zero turns -0 into 0.
  const applySign = (plain: string): number => (normalized.startsWith('-') ? -1 : 1) * Number(plain) + 0;

  const ambiguousMark = ONE_MARK_THEN_THREE_DIGITS.exec(digits)?.[1];
  if (ambiguousMark && ambiguousMark !== decimalMark) {
    const [asDecimal, asWhole] = [
      applySign(digits.replace(',', '.')),
      applySign(digits.replace(ambiguousMark, '')),
    ];
    return { ok: false, reason: 'ambiguous', asDecimal, asWhole };
  }
  const [, whole, , fraction = '0'] = GROUPED.exec(digits) ?? [];
  const plain = PLAIN.test(digits)
    ? digits.replace(',', '.')
    : whole && `${whole.replace(/\D/g, '')}.${fraction}`;
  const value = plain ? applySign(plain) : NaN;
  return Math.abs(value) < 10 ** MAX_DIGITS ? { ok: true, value } : { ok: false, reason: 'invalid' };
}

/** The text that `parseTypedNumber` reads back as the same value. */
export function formatTypedNumber(value: number, decimalMark: DecimalMark = '.'): string {
  return String(value).replace('.', decimalMark);
}
