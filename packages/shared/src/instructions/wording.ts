import type { Translate } from '../i18n/message.types';
import type { Answer } from './run.types';
import type { StepInput } from './step.schema';

export function quantityText(value: number, unit: string | null): string {
  return unit ? `${value} ${unit}` : String(value);
}

/** Keeps a sign and a unit on their own sides of a number inside right-to-left text. */
export function asLeftToRight(t: Translate, text: string): string {
  return t('instructions.leftToRight', { text });
}

/** "20 to 80 °C", or null when the input has no limits. */
export function rangeText(t: Translate, { min, max, unit }: StepInput): string | null {
  const amount = (value: number, shownUnit = unit): string =>
    asLeftToRight(t, quantityText(value, shownUnit));
  if (min !== null && max !== null)
    return t('instructions.range.between', { min: amount(min, null), max: amount(max) });
  if (min !== null) return t('instructions.range.atLeast', { min: amount(min) });
  return max === null ? null : t('instructions.range.atMost', { max: amount(max) });
}

export function answerText(t: Translate, input: StepInput, { value, captureIds }: Answer): string {
  if (typeof value === 'number') return asLeftToRight(t, quantityText(value, input.unit));
  if (typeof value === 'boolean') return t(value ? 'instructions.answer.yes' : 'instructions.answer.no');
  if (input.kind === 'photo') return t('instructions.answer.photos', { count: captureIds.length });
  return t('instructions.answer.done');
}

export function durationText(t: Translate, ms: number): string {
  const seconds = Math.round(ms / 1000);
  if (seconds < 60) return t('instructions.duration.seconds', { seconds });
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return t('instructions.duration.minutes', { minutes, seconds: seconds % 60 });
  return t('instructions.duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}
