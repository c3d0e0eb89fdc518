import { AppError } from '../core';
import type { MessageKey, MessageValues } from '../i18n/message.types';
import {
  blocksPublishing,
  checkSteps,
  formatCondition,
  httpsLinkSchema,
  INSTRUCTION_LIMITS as LIMITS,
  makeStep,
  parseCondition,
  parseTypedNumber,
  takesNumber,
  type DecimalMark,
  type Step,
  type StepInput,
  type StepMedia,
} from '../instructions';
import { readTable, type Table } from '../tables';
import { decimalMarkOf, inputKindOf, splitUnit, stepKey } from './cells';
import { headingOf, STEP_TABLE, type StepColumn, type StepRow } from './columns';

export interface ImportError {
  /** The row number that the spreadsheet program shows, or null for the whole file. */
  row: number | null;
  messageKey: MessageKey;
  values: MessageValues;
}

export interface ImportResult {
  /** The steps as far as they could be read, for the preview. Usable only when there are no errors. */
  steps: Step[];
  /** The rows that each step came from, in step order. */
  rows: number[][];
  errors: ImportError[];
}

type RowGroup = [StepRow, ...StepRow[]];

interface Reading {
  decimalMark: DecimalMark | null;
  fail: (row: StepRow, messageKey: MessageKey, values?: MessageValues) => void;
}

const FINISH_WORDS = ['end', 'finish'];
const LENGTH_LIMITS = [
  ['title', LIMITS.titleLength],
  ['description', LIMITS.bodyLength],
  ['unit', LIMITS.unitLength],
] as const;

const quoted = (text: string): MessageValues => ({ text: text.length > 60 ? `${text.slice(0, 60)}…` : text });

/** Each step's own row, followed by the rows that repeat its Step to add rules. */
function groupRows(rows: StepRow[], { fail }: Reading): Map<string, RowGroup> {
  const groups = new Map<string, RowGroup>();
  for (const row of rows) {
    const { step, title, condition, goTo, ...rest } = row.cells;
    const group = groups.get(stepKey(step));
    if (row.shifted) fail(row, 'instructions.import.errors.shifted');
    if (!step) fail(row, 'instructions.import.errors.stepEmpty');
    else if (!group) groups.set(stepKey(step), [row]);
    else if (title) fail(row, 'instructions.import.errors.stepTwice', { ...quoted(step), row: group[0].row });
    else {
      const differs = Object.entries(rest).some(
        ([column, text]) => text && text !== group[0].cells[column as StepColumn],
      );
      if (differs || !(condition || goTo)) fail(row, 'instructions.import.errors.ruleRow');
      else group.push(row);
    }
  }
  return groups;
}

function readInput(row: StepRow, { decimalMark, fail }: Reading): StepInput {
  const { cells } = row;
  const kind = inputKindOf(cells.inputType);
  if (!kind) fail(row, 'instructions.import.errors.inputType', quoted(cells.inputType));
  const units = new Set(cells.unit ? [cells.unit] : []);

  const readLimit = (column: 'min' | 'max'): number | null => {
    if (/^([-–—]|n\/a)?$/i.test(cells[column])) return null;
    const { amount, unit } = splitUnit(cells[column]);
    if (unit) units.add(unit);
    const number = parseTypedNumber(amount, row.numeric.includes(column) ? '.' : decimalMark);
    if (number.ok) return number.value;
    const fault = number.reason === 'ambiguous' ? 'ambiguous' : 'notANumber';
    fail(row, `instructions.import.errors.${fault}`, { column: headingOf(column), ...quoted(cells[column]) });
    return null;
  };
  const [min, max] = [readLimit('min'), readLimit('max')];
  const [unit = null, otherUnit] = units;
  if (otherUnit) fail(row, 'instructions.import.errors.twoUnits', quoted([...units].join(', ')));
  if (kind && takesNumber(kind)) return { kind, unit, min, max };
  if (kind && (min !== null || max !== null)) fail(row, 'instructions.import.errors.limitsNeedNumber');
  return { kind: kind ?? 'none', unit: null, min: null, max: null };
}

function readMedia(row: StepRow, { fail }: Reading): StepMedia[] {
  const url = row.cells.mediaUrl;
  if (httpsLinkSchema.safeParse(url).success) return [{ kind: 'link', url }];
  if (url) fail(row, 'instructions.import.errors.mediaUrl');
  return [];
}

interface Ways extends Pick<Step, 'branches' | 'defaultNext'> {
  branchRows: StepRow[];
  /** The row whose GoTo set `defaultNext`, if any did. */
  defaultRow: StepRow | null;
}

function readWays(
  group: RowGroup,
  ids: Map<string, string>,
  following: string | null,
  reading: Reading,
): Ways {
  const { decimalMark, fail } = reading;
  const ways: Ways = { branches: [], branchRows: [], defaultNext: following, defaultRow: null };
  for (const row of group) {
    const { condition, goTo } = row.cells;
    const target = ids.get(stepKey(goTo)) ?? (FINISH_WORDS.includes(stepKey(goTo)) ? null : undefined);
    const parsed = condition ? parseCondition(condition, decimalMark) : null;
    if (parsed && !parsed.ok) {
      const fault = parsed.ambiguous ? 'ambiguous' : 'condition';
      const values = { column: headingOf('condition'), ...quoted(parsed.ambiguous ?? condition) };
      fail(row, `instructions.import.errors.${fault}`, values);
    }
    if (target === undefined) {
      if (goTo || condition) fail(row, `instructions.import.errors.${goTo ? 'targetMissing' : 'goToEmpty'}`);
    } else if (!parsed) {
      if (ways.defaultRow) fail(row, 'instructions.import.errors.defaultTwice', { row: ways.defaultRow.row });
      ways.defaultNext = target;
      ways.defaultRow = row;
    } else if (ways.branches.length === LIMITS.rulesPerStep) {
      fail(row, 'instructions.import.errors.tooManyRules', { most: LIMITS.rulesPerStep });
    } else if (parsed.ok) {
      ways.branches.push({ condition: formatCondition(parsed.condition), gotoStepId: target });
      ways.branchRows.push(row);
    }
  }
  return ways;
}

function stepsFromTable(table: Table<StepColumn>): ImportResult {
  const errors: ImportError[] = [];
  const reading: Reading = {
    decimalMark: decimalMarkOf(table),
    fail: ({ row, shifted }, messageKey, values = {}) => {
      // Every other fault of a shifted row follows from the shift.
      if (!shifted || messageKey === 'instructions.import.errors.shifted')
        errors.push({ row, messageKey, values });
    },
  };
  const groups = groupRows(table.rows, reading);
  const idAt = (index: number): string => `step-${index + 1}`;
  const ids = new Map([...groups.keys()].map((key, index) => [key, idAt(index)]));

  const read = [...groups.values()].map((group, index) => {
    const [row] = group;
    for (const [column, most] of LENGTH_LIMITS) {
      if (row.cells[column].length <= most) continue;
      reading.fail(row, 'instructions.import.errors.tooLong', { column: headingOf(column), most });
    }
    const ways = readWays(group, ids, index + 1 < groups.size ? idAt(index + 1) : null, reading);
    const step = makeStep({
      id: idAt(index),
      order: index + 1,
      title: row.cells.title.replace(/\s+/g, ' '),
      body: row.cells.description,
      media: readMedia(row, reading),
      input: readInput(row, reading),
      branches: ways.branches,
      defaultNext: ways.defaultNext,
    });
    return { step, group, ways };
  });

  const steps = read.map(({ step }) => step);
  const byId = new Map(read.map((entry) => [entry.step.id, entry]));
  for (const { code, stepId, branch } of checkSteps(steps).filter(blocksPublishing)) {
    const entry = byId.get(stepId ?? '');
    if (!entry) continue;
    const [row] = entry.group;
    const { defaultRow, branchRows } = entry.ways;
    if (code === 'titleMissing' || code === 'minAboveMax')
      reading.fail(row, `instructions.import.errors.${code}`);
    if (code === 'loopWithoutInput' && defaultRow)
      reading.fail(defaultRow, `instructions.import.errors.${code}`);
    if (code === 'conditionMismatch' && inputKindOf(row.cells.inputType)) {
      reading.fail(branchRows[branch ?? 0] ?? row, `instructions.import.errors.${code}`);
    }
  }
  return {
    steps,
    rows: read.map(({ group }) => group.map(({ row }) => row)),
    errors: errors.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}

/** Turns an XLSX, CSV or TSV file into steps, or into every reason why it cannot be. */
export function importSteps(bytes: Uint8Array): ImportResult {
  try {
    return stepsFromTable(readTable(bytes, STEP_TABLE));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return {
      steps: [],
      rows: [],
      errors: [{ row: null, messageKey: error.messageKey, values: error.values }],
    };
  }
}
