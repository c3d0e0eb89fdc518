import type { Translate } from '../i18n/message.types';
import { answerText, visitsOf, type Answer, type Run, type Step } from '../instructions';
import { toCsv } from '../tables/write-csv';

const HEADINGS = [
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

type Line = Partial<Record<(typeof HEADINGS)[number], string | number | null>>;

/** A form that spreadsheet programs read as a date in every language. */
function utc(at: number | null): string | null {
  return at === null ? null : new Date(at).toISOString().slice(0, 19).replace('T', ' ');
}

function runColumns(t: Translate, run: Run): Line {
  return {
    run: run.id,
    instruction: run.instructionTitle,
    version: run.version,
    assetTag: run.assetTag,
    asset: run.assetName,
    technician: run.technicianName,
    state: t(`instructions.runState.${run.state}`),
    startedUtc: utc(run.startedAt),
    finishedUtc: utc(run.finishedAt),
    abortReason: run.abortReason,
  };
}

function answerColumns(t: Translate, { order, title, input }: Step, answer: Answer): Line {
  const yesOrNo = (flag: boolean): string => t(flag ? 'instructions.answer.yes' : 'instructions.answer.no');
  return {
    step: order,
    stepTitle: title,
    answer: typeof answer.value === 'number' ? answer.value : answerText(t, input, answer),
    unit: input.unit,
    min: input.min,
    max: input.max,
    outOfRange: yesOrNo(answer.outOfRange),
    note: answer.note,
    sensor: answer.sensor && `${answer.sensor.deviceId}/${answer.sensor.metric}`,
    captures: answer.captureIds.length,
    superseded: yesOrNo(answer.superseded),
    answeredUtc: utc(answer.at),
    seconds: Math.round((answer.at - answer.shownAt) / 1000),
  };
}

/** One line for each answer, and one for a run that has none. */
export function runsCsv(t: Translate, records: readonly { run: Run; steps: readonly Step[] }[]): string {
  const lines = records.flatMap(({ run, steps }) => {
    const answers = visitsOf(run, steps).map(({ step, answer }) => answerColumns(t, step, answer));
    return (answers.length > 0 ? answers : [{}]).map((answer): Line => ({
      ...runColumns(t, run),
      ...answer,
    }));
  });
  return toCsv([
    HEADINGS.map((heading) => t(`instructions.record.${heading}`)),
    ...lines.map((line) => HEADINGS.map((heading) => line[heading] ?? null)),
  ]);
}
