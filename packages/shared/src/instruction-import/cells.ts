import { foldText } from '../core';
import { parseTypedNumber, type DecimalMark, type InputKind } from '../instructions';
import type { Table } from '../tables';
import type { StepColumn } from './columns';

const INPUT_SPELLINGS: Record<InputKind, string[]> = {
  none: ['', 'none', 'noinput', 'na', 'بدون'],
  yesno: ['yesno', 'yesorno', 'yn', 'boolean', 'نعملا'],
  number: ['number', 'numeric', 'رقم'],
  photo: ['photo', 'picture', 'image', 'صورة'],
  reading: ['reading', 'sensor', 'sensorreading', 'قراءة'],
};

export function inputKindOf(text: string): InputKind | undefined {
  const word = foldText(text).replace(/[^\p{L}\p{N}#?]/gu, '');
  return (Object.keys(INPUT_SPELLINGS) as InputKind[]).find((kind) => INPUT_SPELLINGS[kind].includes(word));
}

/** `4`, `04`, `4.`, `4.0` and `Step 4` name one step. `1.1` and `1.10` are two. */
export function stepKey(text: string): string {
  return foldText(text)
    .replace(/^(step\s*#?|#)\s*(?=\d)/, '')
    .replace(/^0*(\d+)([.,]0*)?$/, '$1')
    .replace(',', '.');
}

/** Parts `80 °C` into its number and its unit. A bare `k` or `M` may mean thousands, so it is not a unit. */
export function splitUnit(text: string): { amount: string; unit: string | null } {
  const [, amount, unit] =
    /^([^\p{L}]*\p{N}) ?((?![kM]$|[eE][+-]?\d)[\p{L}°%℃℉][\p{L}°%/·²³.\d]{0,11})$/u.exec(text.slice(0, 60)) ??
    [];
  // `8O` and `1l` are slips of the finger, not eight O and one litre.
  const isSlip = /\d[OoIl]/.test(text);
  return amount && unit && !isSlip ? { amount, unit } : { amount: text, unit: null };
}

/** The decimal mark that the file's own numbers show, or else the one that its format implies. */
export function decimalMarkOf({ rows, decimalMark }: Table<StepColumn>): DecimalMark | null {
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
  const [only = null, another] = marks;
  return another ? null : only;
}
