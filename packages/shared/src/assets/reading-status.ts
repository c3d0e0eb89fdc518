import type { MetricLimit } from './asset.types';
import type { Reading } from './readings';
import { toUnitSymbol } from './units';

export const STALE_AFTER_MS = 10 * 60_000;

function isStale({ at }: Pick<Reading, 'at'>, now: number): boolean {
  return now - at >= STALE_AFTER_MS;
}

/** `fresh` is a current value of a metric that has no configured limits. */
export type ReadingStatus = 'high' | 'low' | 'normal' | 'fresh' | 'stale';

export function getReadingStatus(
  reading: Reading,
  limits: readonly MetricLimit[],
  now: number,
): ReadingStatus {
  if (isStale(reading, now)) return 'stale';
  const limit = limits.find(({ metric }) => metric === reading.metric);
  if (!limit) return 'fresh';
  if (limit.max !== null && reading.value > limit.max) return 'high';
  return limit.min !== null && reading.value < limit.min ? 'low' : 'normal';
}

const STATUS_PRIORITY: Record<ReadingStatus, number> = { high: 0, low: 0, normal: 1, fresh: 2, stale: 3 };

/** Selects the reading for a list row. An out-of-range value has the highest priority. */
export function selectPrimaryReading(
  readings: readonly Reading[],
  limits: readonly MetricLimit[],
  now: number,
): { reading: Reading; status: ReadingStatus } | null {
  const candidates = readings.map((reading) => ({ reading, status: getReadingStatus(reading, limits, now) }));
  return candidates.sort((a, b) => STATUS_PRIORITY[a.status] - STATUS_PRIORITY[b.status])[0] ?? null;
}

/** Selects the readings that are not stale and are in `unit`. Units are never converted. */
export function selectUsableReadings(
  readings: readonly Reading[],
  unit: string | null,
  now: number,
): Reading[] {
  return readings
    .filter((reading) => reading.unit === toUnitSymbol(unit ?? '') && !isStale(reading, now))
    .map(({ metric, value, unit: symbol, at }) => ({ metric, value, unit: symbol, at }));
}
