import { normalizeText } from '../core';
import { parseTypedNumber, type DecimalMark, type InputKind } from '../instructions';
import type { Table } from '../tables';
import type { StepColumn } from './columns';

const INPUT_KIND_ALIASES: Record<InputKind, string[]> = {
  none: ['', 'none', 'noinput', 'na', 'بدون'],
  yesno: ['yesno', 'yesorno', 'yn', 'boolean', 'نعملا'],
  number: ['number', 'numeric', 'رقم'],
  photo: ['photo', 'picture', 'image', 'صورة'],
  reading: ['reading', 'sensor', 'sensorreading', 'قراءة'],
};

export function parseInputKind(text: string): InputKind | undefined {
  const word = normalizeText(text).replace(/[^\p{L}\p{N}#?]/gu, '');
  return (Object.keys(INPUT_KIND_ALIASES) as InputKind[]).find((kind) =>
    INPUT_KIND_ALIASES[kind].includes(word),
  );
}

/** `4`, `04`, `4.`, `4.0` and `Step 4` name one step. `1.1` and `1.10` are two. */
export function normalizeStepKey(text: string): string {
  return normalizeText(text)
    .replace(/^(step\s*#?|#)\s*(?=\d)/, '')
    .replace(/^0*(\d+)([.,]0*)?$/, '$1')
    .replace(',', '.');
}

/** Splits `80 °C` into amount and unit. A bare `k` or `M` may be a multiplier, so it is not a unit. */
export function splitUnit(text: string): { amount: string; unit: string | null } {
  const [, amount, unit] =
    /^([^\p{L}]*\p{N}) ?((?![kM]$|[eE][+-]?\d)[\p{L}°%℃℉][\p{L}°%/·²³.\d]{0,11})$/u.exec(text.slice(0, 60)) ??
    [];
  // `8O` and `1l` are mistyped digits, not a number with a unit.
  const isTypo = /\d[OoIl]/.test(text);
  return amount && unit && !isTypo ? { amount, unit } : { amount: text, unit: null };
}

/** Infers the decimal mark from unambiguous numbers and the file format. Null if they disagree. */
export function detectDecimalMark({ rows, decimalMark }: Table<StepColumn>): DecimalMark | null {
  const typed = rows.flatMap(({ cells, numeric }) =>
    (['min', 'max', 'condition'] as const)
      .filter((column) => !numeric.includes(column))
      .map((column) => cells[column]),
  );
  const marks = new Set(
    typed
      .flatMap((text) => text.match(/[\d.,]+/g) ?? [])
      .filter((number) => /^\d+[.,]\d+$/.test(number) && parseTypedNumber(number, null).ok)
      .map((number): DecimalMark => (number.includes(',') ? ',' : '.')),
  );
  if (decimalMark) marks.add(decimalMark);
  const [firstMark = null, secondMark] = marks;
  return secondMark ? null : firstMark;
}
