import { RUN_LIMITS } from './limits';
import type { Answer, AnswerValue, Entry } from './run.types';
import { takesNumber, type StepInput } from './step.schema';
import { parseTypedNumber, typedNumberText, type DecimalMark } from './typed-number';

export const EMPTY_ENTRY: Entry = { choice: null, text: '', note: '', sensor: null };

export type Confirmation = Pick<Answer, 'value' | 'note' | 'captureIds' | 'outOfRange' | 'sensor'>;
export type RangeSide = 'below' | 'within' | 'above';
export type Missing = 'choice' | 'number' | 'validNumber' | 'clearNumber' | 'note' | 'photo';

/** `range` is null until there is a number and a limit to hold it against. */
export type Verdict =
  | { ready: true; range: RangeSide | null; confirmation: Confirmation }
  | { ready: false; range: RangeSide | null; missing: Missing };

const NUMBER_FAULTS = { empty: 'number', invalid: 'validNumber', ambiguous: 'clearNumber' } as const;

/** The limits themselves are in range. */
export function rangeSide({ min, max }: StepInput, value: number): RangeSide | null {
  if (min === null && max === null) return null;
  if (min !== null && value < min) return 'below';
  return max !== null && value > max ? 'above' : 'within';
}

/** Whether a step can be confirmed as it stands, by touch or by voice, and if not, what it still needs. */
export function judgeEntry(
  input: StepInput,
  entry: Entry,
  captureIds: readonly string[],
  decimalMark: DecimalMark = '.',
): Verdict {
  const note = entry.note.trim().slice(0, RUN_LIMITS.noteLength) || null;
  let value: AnswerValue = null;
  let range: RangeSide | null = null;

  if (input.kind === 'photo' && captureIds.length === 0) return { ready: false, range, missing: 'photo' };
  if (input.kind === 'yesno') {
    if (entry.choice === null) return { ready: false, range, missing: 'choice' };
    value = entry.choice;
  }
  if (takesNumber(input.kind)) {
    const number = parseTypedNumber(entry.text, decimalMark);
    if (!number.ok) return { ready: false, range, missing: NUMBER_FAULTS[number.reason] };
    value = number.value;
    range = rangeSide(input, value);
  }

  const outOfRange = range === 'below' || range === 'above';
  if (outOfRange && !note) return { ready: false, range, missing: 'note' };
  const confirmation = { value, note, captureIds: [...captureIds], outOfRange, sensor: entry.sensor };
  return { ready: true, range, confirmation };
}

export function entryOf({ value, note, sensor }: Answer, decimalMark: DecimalMark): Entry {
  return {
    choice: typeof value === 'boolean' ? value : null,
    text: typeof value === 'number' ? typedNumberText(value, decimalMark) : '',
    note: note ?? '',
    sensor,
  };
}
