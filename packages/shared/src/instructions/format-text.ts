import type { Translate } from '../i18n/message.types';
import type { Answer } from './run.types';
import type { StepInput } from './step.schema';

export function formatQuantity(value: number, unit: string | null): string {
  return unit ? `${value} ${unit}` : String(value);
}

/** Wraps `text` in bidi isolates in right-to-left languages, so sign, number and unit keep their order. */
export function isolateLeftToRight(t: Translate, text: string): string {
  return t('instructions.leftToRight', { text });
}

/** "20 to 80 °C", or null when the input has no limits. */
export function formatRange(t: Translate, { min, max, unit }: StepInput): string | null {
  const formatLimit = (value: number, displayUnit = unit): string =>
    isolateLeftToRight(t, formatQuantity(value, displayUnit));
  if (min !== null && max !== null)
    return t('instructions.range.between', { min: formatLimit(min, null), max: formatLimit(max) });
  if (min !== null) return t('instructions.range.atLeast', { min: formatLimit(min) });
  return max === null ? null : t('instructions.range.atMost', { max: formatLimit(max) });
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
