import { RUN_LIMITS } from './limits';
import type { Answer, AnswerValue, Entry } from './run.types';
import { isNumericInput, type StepInput } from './step.schema';
import { parseTypedNumber, formatTypedNumber, type DecimalMark } from './typed-number';

export const EMPTY_ENTRY: Entry = { choice: null, text: '', note: '', sensor: null };

export type Confirmation = Pick<Answer, 'value' | 'note' | 'captureIds' | 'outOfRange' | 'sensor'>;
export type RangeSide = 'below' | 'within' | 'above';
export type MissingInput = 'choice' | 'number' | 'validNumber' | 'clearNumber' | 'note' | 'photo';

/** `range` is null unless the entry is a valid number and the input has a limit. */
export type EntryValidation =
  | { ready: true; range: RangeSide | null; confirmation: Confirmation }
  | { ready: false; range: RangeSide | null; missing: MissingInput };

const MISSING_INPUT_BY_PARSE_ERROR = {
  empty: 'number',
  invalid: 'validNumber',
  ambiguous: 'clearNumber',
} as const;

/** `min` and `max` are inclusive. */
export function getRangeSide({ min, max }: StepInput, value: number): RangeSide | null {
  if (min === null && max === null) return null;
  if (min !== null && value < min) return 'below';
  return max !== null && value > max ? 'above' : 'within';
}

/** Returns the confirmation for a complete `entry`, or the input that is still missing. */
export function validateEntry(
  input: StepInput,
  entry: Entry,
  captureIds: readonly string[],
  decimalMark: DecimalMark = '.',
): EntryValidation {
  const note = entry.note.trim().slice(0, RUN_LIMITS.noteLength) || null;
  let value: AnswerValue = null;
  let range: RangeSide | null = null;

  if (input.kind === 'photo' && captureIds.length === 0) return { ready: false, range, missing: 'photo' };
  if (input.kind === 'yesno') {
    if (entry.choice === null) return { ready: false, range, missing: 'choice' };
    value = entry.choice;
  }
  if (isNumericInput(input.kind)) {
    const number = parseTypedNumber(entry.text, decimalMark);
    if (!number.ok) return { ready: false, range, missing: MISSING_INPUT_BY_PARSE_ERROR[number.reason] };
    value = number.value;
    range = getRangeSide(input, value);
  }

  const outOfRange = range === 'below' || range === 'above';
  if (outOfRange && !note) return { ready: false, range, missing: 'note' };
  const confirmation = { value, note, captureIds: [...captureIds], outOfRange, sensor: entry.sensor };
  return { ready: true, range, confirmation };
}

export function toEntry({ value, note, sensor }: Answer, decimalMark: DecimalMark): Entry {
  return {
    choice: typeof value === 'boolean' ? value : null,
    text: typeof value === 'number' ? formatTypedNumber(value, decimalMark) : '',
    note: note ?? '',
    sensor,
  };
}
