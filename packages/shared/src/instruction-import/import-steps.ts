import { AppError } from '../core';
import type { MessageKey, MessageValues } from '../i18n/message.types';
import {
  isBlockingFinding,
  checkSteps,
  formatCondition,
  httpsLinkSchema,
  INSTRUCTION_LIMITS as LIMITS,
  createStep,
  parseCondition,
  parseTypedNumber,
  isNumericInput,
  type DecimalMark,
  type Step,
  type StepInput,
  type StepMedia,
} from '../instructions';
import type { Table, TableSpec } from '../tables';
import { detectDecimalMark, parseInputKind, splitUnit, normalizeStepKey } from './cells';
import { getColumnHeader, STEP_TABLE, type StepColumn, type StepRow } from './columns';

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

interface ImportContext {
  decimalMark: DecimalMark | null;
  reportError: (row: StepRow, messageKey: MessageKey, values?: MessageValues) => void;
}

const FINISH_WORDS = ['end', 'finish'];
const LENGTH_LIMITS = [
  ['title', LIMITS.titleLength],
  ['description', LIMITS.bodyLength],
  ['unit', LIMITS.unitLength],
] as const;

const toQuotedValue = (text: string): MessageValues => ({
  text: text.length > 60 ? `${text.slice(0, 60)}…` : text,
});

/** Groups rows by Step value: the defining row first, then the rows that add rules. */
function groupRows(rows: StepRow[], { reportError }: ImportContext): Map<string, RowGroup> {
  const groups = new Map<string, RowGroup>();
  for (const row of rows) {
    const { step, title, condition, goTo, ...rest } = row.cells;
    const group = groups.get(normalizeStepKey(step));
    if (row.shifted) reportError(row, 'instructions.import.errors.shifted');
    if (!step) reportError(row, 'instructions.import.errors.stepEmpty');
    else if (!group) groups.set(normalizeStepKey(step), [row]);
    else if (title)
      reportError(row, 'instructions.import.errors.stepTwice', { ...toQuotedValue(step), row: group[0].row });
    else {
      const differs = Object.entries(rest).some(
        ([column, text]) => text && text !== group[0].cells[column as StepColumn],
      );
      if (differs || !(condition || goTo)) reportError(row, 'instructions.import.errors.ruleRow');
      else group.push(row);
    }
  }
  return groups;
}

function readInput(row: StepRow, { decimalMark, reportError }: ImportContext): StepInput {
  const { cells } = row;
  const kind = parseInputKind(cells.inputType);
  if (!kind) reportError(row, 'instructions.import.errors.inputType', toQuotedValue(cells.inputType));
  const units = new Set(cells.unit ? [cells.unit] : []);

  const readLimit = (column: 'min' | 'max'): number | null => {
    if (/^([-–—]|n\/a)?$/i.test(cells[column])) return null;
    const { amount, unit } = splitUnit(cells[column]);
    if (unit) units.add(unit);
    const number = parseTypedNumber(amount, row.numeric.includes(column) ? '.' : decimalMark);
    if (number.ok) return number.value;
    const errorCode = number.reason === 'ambiguous' ? 'ambiguous' : 'notANumber';
    reportError(row, `instructions.import.errors.${errorCode}`, {
      column: getColumnHeader(column),
      ...toQuotedValue(cells[column]),
    });
    return null;
  };
  const [min, max] = [readLimit('min'), readLimit('max')];
  const [unit = null, otherUnit] = units;
  if (otherUnit)
    reportError(row, 'instructions.import.errors.twoUnits', toQuotedValue([...units].join(', ')));
  if (kind && isNumericInput(kind)) return { kind, unit, min, max };
  if (kind && (min !== null || max !== null)) reportError(row, 'instructions.import.errors.limitsNeedNumber');
  return { kind: kind ?? 'none', unit: null, min: null, max: null };
}

function readMedia(row: StepRow, { reportError }: ImportContext): StepMedia[] {
  const url = row.cells.mediaUrl;
  if (httpsLinkSchema.safeParse(url).success) return [{ kind: 'link', url }];
  if (url) reportError(row, 'instructions.import.errors.mediaUrl');
  return [];
}

interface Transitions extends Pick<Step, 'branches' | 'defaultNext'> {
  branchRows: StepRow[];
  /** The row whose GoTo set `defaultNext`, if any did. */
  defaultRow: StepRow | null;
}

function readTransitions(
  group: RowGroup,
  ids: Map<string, string>,
  nextStepId: string | null,
  context: ImportContext,
): Transitions {
  const { decimalMark, reportError } = context;
  const transitions: Transitions = {
    branches: [],
    branchRows: [],
    defaultNext: nextStepId,
    defaultRow: null,
  };
  for (const row of group) {
    const { condition, goTo } = row.cells;
    const target =
      ids.get(normalizeStepKey(goTo)) ?? (FINISH_WORDS.includes(normalizeStepKey(goTo)) ? null : undefined);
    const parsed = condition ? parseCondition(condition, decimalMark) : null;
    if (parsed && !parsed.ok) {
      const errorCode = parsed.ambiguous ? 'ambiguous' : 'condition';
      const values = {
        column: getColumnHeader('condition'),
        ...toQuotedValue(parsed.ambiguous ?? condition),
      };
      reportError(row, `instructions.import.errors.${errorCode}`, values);
    }
    if (target === undefined) {
      if (goTo || condition)
        reportError(row, `instructions.import.errors.${goTo ? 'targetMissing' : 'goToEmpty'}`);
    } else if (!parsed) {
      if (transitions.defaultRow)
        reportError(row, 'instructions.import.errors.defaultTwice', { row: transitions.defaultRow.row });
      transitions.defaultNext = target;
      transitions.defaultRow = row;
    } else if (transitions.branches.length === LIMITS.rulesPerStep) {
      reportError(row, 'instructions.import.errors.tooManyRules', { max: LIMITS.rulesPerStep });
    } else if (parsed.ok) {
      transitions.branches.push({ condition: formatCondition(parsed.condition), gotoStepId: target });
      transitions.branchRows.push(row);
    }
  }
  return transitions;
}

function convertTable(table: Table<StepColumn>): ImportResult {
  const errors: ImportError[] = [];
  const context: ImportContext = {
    decimalMark: detectDecimalMark(table),
    reportError: ({ row, shifted }, messageKey, values = {}) => {
      // Other errors on a shifted row are consequences of the shift.
      if (!shifted || messageKey === 'instructions.import.errors.shifted')
        errors.push({ row, messageKey, values });
    },
  };
  const groups = groupRows(table.rows, context);
  const buildStepId = (index: number): string => `step-${index + 1}`;
  const ids = new Map([...groups.keys()].map((key, index) => [key, buildStepId(index)]));

  const parsedSteps = [...groups.values()].map((group, index) => {
    const [row] = group;
    for (const [column, maxLength] of LENGTH_LIMITS) {
      if (row.cells[column].length <= maxLength) continue;
      context.reportError(row, 'instructions.import.errors.tooLong', {
        column: getColumnHeader(column),
        max: maxLength,
      });
    }
    const transitions = readTransitions(
      group,
      ids,
      index + 1 < groups.size ? buildStepId(index + 1) : null,
      context,
    );
    const step = createStep({
      id: buildStepId(index),
      order: index + 1,
      title: row.cells.title.replace(/\s+/g, ' '),
      body: row.cells.description,
      media: readMedia(row, context),
      input: readInput(row, context),
      branches: transitions.branches,
      defaultNext: transitions.defaultNext,
    });
    return { step, group, transitions };
  });

  const steps = parsedSteps.map(({ step }) => step);
  const byId = new Map(parsedSteps.map((entry) => [entry.step.id, entry]));
  for (const { code, stepId, branchIndex: branch } of checkSteps(steps).filter(isBlockingFinding)) {
    const entry = byId.get(stepId ?? '');
    if (!entry) continue;
    const [row] = entry.group;
    const { defaultRow, branchRows } = entry.transitions;
    if (code === 'titleMissing' || code === 'minAboveMax')
      context.reportError(row, `instructions.import.errors.${code}`);
    if (code === 'loopWithoutInput' && defaultRow)
      context.reportError(defaultRow, `instructions.import.errors.${code}`);
    if (code === 'conditionMismatch' && parseInputKind(row.cells.inputType)) {
      context.reportError(branchRows[branch ?? 0] ?? row, `instructions.import.errors.${code}`);
    }
  }
  return {
    steps,
    rows: parsedSteps.map(({ group }) => group.map(({ row }) => row)),
    errors: errors.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}

/** Converts a table to steps and collects every error, including a file-level `AppError` from `loadTable`. */
export async function importSteps(
  loadTable: (spec: TableSpec<StepColumn>) => Promise<Table<StepColumn>>,
): Promise<ImportResult> {
  try {
    return convertTable(await loadTable(STEP_TABLE));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return {
      steps: [],
      rows: [],
      errors: [{ row: null, messageKey: error.messageKey, values: error.values }],
    };
  }
}
