import { formatMetricLabel } from '../assets/readings';
import type { Translate } from '../i18n/message.types';
import type { RangeSide } from './entry';
import type { InstructionDetails } from './instruction.types';
import type { Visit } from './run-engine';
import type { Answer, Run } from './run.types';
import type { Step, StepInput } from './step.schema';

/** Joins the non-empty labels with a middle dot. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function formatQuantity(value: number | string, unit: string | null): string {
  return unit ? `${value} ${unit}` : String(value);
}

/** Wraps `text` in bidi isolates in right-to-left languages, so sign, number and unit keep their order. */
export function isolateLeftToRight(t: Translate, text: string): string {
  return t('instructions.leftToRight', { text });
}

/** "20 to 80 °C", or null if the input has no limits. */
export function formatRange(t: Translate, { min, max, unit }: StepInput): string | null {
  const formatLimit = (value: number, displayUnit = unit): string =>
    isolateLeftToRight(t, formatQuantity(value, displayUnit));
  if (min !== null && max !== null) {
    return t('instructions.range.between', { min: formatLimit(min, null), max: formatLimit(max) });
  }
  if (min !== null) return t('instructions.range.atLeast', { min: formatLimit(min) });
  return max === null ? null : t('instructions.range.atMost', { max: formatLimit(max) });
}

/** "Above 80 °C.", or null if `side` is within range. */
export function formatLimitExceeded(
  t: Translate,
  { min, max, unit }: StepInput,
  side: RangeSide | null,
): string | null {
  const limit = side === 'above' ? max : min;
  if (side === null || side === 'within' || limit === null) return null;
  return t(`instructions.range.${side}`, { limit: isolateLeftToRight(t, formatQuantity(limit, unit)) });
}

export function formatAnswer(t: Translate, input: StepInput, { value, captureIds }: Answer): string {
  if (typeof value === 'number') return isolateLeftToRight(t, formatQuantity(value, input.unit));
  if (typeof value === 'boolean') return t(value ? 'instructions.answer.yes' : 'instructions.answer.no');
  if (input.kind === 'photo') return t('instructions.answer.photos', { count: captureIds.length });
  return t('instructions.answer.done');
}

export function formatElapsedTime(t: Translate, durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return t('instructions.duration.seconds', { seconds });
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return t('instructions.duration.minutes', { minutes, seconds: seconds % 60 });
  return t('instructions.duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** "4 · Open the bearing cover" */
export function formatStepLabel(t: Translate, { order, title }: Pick<Step, 'order' | 'title'>): string {
  return joinLabels(String(order), title.trim() || t('instructions.untitledStep'));
}

/** "Bearing check · PMP-014" */
export function describeRun(run: Pick<Run, 'instructionTitle' | 'assetTag'>): string {
  return joinLabels(run.instructionTitle, run.assetTag);
}

/** "Version 3 · 6 steps" */
export function describeVersion(
  t: Translate,
  { version, stepCount }: { version: number; stepCount: number },
): string {
  return joinLabels(
    t('instructions.version', { version }),
    t('instructions.stepCount', { count: stepCount }),
  );
}

export function describeScope(t: Translate, { assetId, assetTag, assetType }: InstructionDetails): string {
  if (assetId) return assetTag ?? t('instructions.scope.asset');
  return assetType ? t('instructions.scope.ofType', { type: assetType }) : t('instructions.scope.any');
}

/** The labelled values at the top of a run's summary and of its PDF report. */
export function getRunFacts(
  t: Translate,
  run: Run,
  formatDateTime: (timestamp: number) => string,
): { label: string; value: string }[] {
  const { startedAt, finishedAt } = run;
  const facts = [
    ['asset', joinLabels(run.assetTag, run.assetName)],
    ['technician', run.technicianName],
    ['started', formatDateTime(startedAt)],
    ['finished', finishedAt === null ? null : formatDateTime(finishedAt)],
    ['duration', finishedAt === null ? null : formatElapsedTime(t, finishedAt - startedAt)],
    [
      'stoppedAt',
      run.state === 'completed'
        ? null
        : t('instructions.stepOf', { step: run.currentStepOrder, total: run.stepCount }),
    ],
    ['abortReason', run.abortReason],
  ] as const;
  return facts.flatMap(([field, value]) =>
    value ? [{ label: t(`instructions.record.${field}`), value }] : [],
  );
}

/** The expected range, sensor, time and duration of an answer. */
export function describeAnswerContext(
  t: Translate,
  { step, answer }: Visit,
  formatTime: (timestamp: number) => string,
): string {
  const range = formatRange(t, step.input);
  return joinLabels(
    range && t('instructions.runner.expected', { range }),
    answer.sensor && `${t('instructions.record.sensor')}: ${formatMetricLabel(answer.sensor.metric)}`,
    formatTime(answer.at),
    formatElapsedTime(t, answer.at - answer.shownAt),
  );
}
