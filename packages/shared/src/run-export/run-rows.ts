import type { Translate } from '../i18n/message.types';
import { formatAnswer, getVisits, type Answer, type Run, type RunRecord, type Step } from '../instructions';

const COLUMNS = [
  'run',
  'instruction',
  'version',
  'assetTag',
  'asset',
  'technician',
  'state',
  'startedUtc',
  'finishedUtc',
  'abortReason',
  'step',
  'stepTitle',
  'answer',
  'unit',
  'min',
  'max',
  'outOfRange',
  'note',
  'sensor',
  'captures',
  'superseded',
  'answeredUtc',
  'seconds',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** `YYYY-MM-DD HH:mm:ss`, which spreadsheet programs parse as a date in every locale. */
function formatUtc(at: number | null): string | null {
  return at === null ? null : new Date(at).toISOString().slice(0, 19).replace('T', ' ');
}

function buildRunColumns(t: Translate, run: Run): CsvRow {
  return {
    run: run.id,
    instruction: run.instructionTitle,
    version: run.version,
    assetTag: run.assetTag,
    asset: run.assetName,
    technician: run.technicianName,
    state: t(`instructions.runState.${run.state}`),
    startedUtc: formatUtc(run.startedAt),
    finishedUtc: formatUtc(run.finishedAt),
    abortReason: run.abortReason,
  };
}

function buildAnswerColumns(t: Translate, { order, title, input }: Step, answer: Answer): CsvRow {
  const formatBoolean = (flag: boolean): string =>
    t(flag ? 'instructions.answer.yes' : 'instructions.answer.no');
  return {
    step: order,
    stepTitle: title,
    answer: typeof answer.value === 'number' ? answer.value : formatAnswer(t, input, answer),
    unit: input.unit,
    min: input.min,
    max: input.max,
    outOfRange: formatBoolean(answer.outOfRange),
    note: answer.note,
    sensor: answer.sensor && `${answer.sensor.deviceId}/${answer.sensor.metric}`,
    captures: answer.captureIds.length,
    superseded: formatBoolean(answer.superseded),
    answeredUtc: formatUtc(answer.at),
    seconds: Math.round((answer.at - answer.shownAt) / 1000),
  };
}

/** One row per answer, or a single row for a run with no answers. */
export function buildRunRows(t: Translate, records: readonly RunRecord[]): (string | number | null)[][] {
  const rows = records.flatMap(({ run, steps }) => {
    const answers = getVisits(run, steps).map(({ step, answer }) => buildAnswerColumns(t, step, answer));
    return (answers.length > 0 ? answers : [{}]).map((answer): CsvRow => ({
      ...buildRunColumns(t, run),
      ...answer,
    }));
  });
  return [
    COLUMNS.map((column) => t(`instructions.record.${column}`)),
    ...rows.map((row) => COLUMNS.map((column) => row[column] ?? null)),
  ];
}
