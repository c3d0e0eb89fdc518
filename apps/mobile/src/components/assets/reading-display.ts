import type { Reading, ReadingStatus } from '@nearhand/shared/assets';
import type { Tone } from '../../theme';

export const READING_TONES: Record<ReadingStatus, Tone> = {
  high: 'error',
  low: 'error',
  normal: 'success',
  fresh: 'primary',
  stale: 'neutral',
};

const SIGNIFICANT_DIGITS = 6;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Rounds float noise (82.40000153) but never the integer part. In RTL text, marks keep the sign and unit in order. */
export function formatReading({ value, unit }: Reading, direction: 'ltr' | 'rtl'): string {
  const rounded =
    Math.abs(value) < 10 ** SIGNIFICANT_DIGITS
      ? Number(value.toPrecision(SIGNIFICANT_DIGITS))
      : Math.round(value);
  const text = `${rounded} ${unit}`.trim();
  return direction === 'rtl' ? `${LEFT_TO_RIGHT_MARK}${text}${LEFT_TO_RIGHT_MARK}` : text;
}
