import { z } from 'zod';
import { topicLevelSchema } from './asset.schema';
import type { MetricLimit } from './asset.types';
import { unitSymbol } from './units';

export const STALE_AFTER_MS = 10 * 60_000;
/** A sensor's clock may run this far ahead. A later date says nothing about when the value was true. */
const CLOCK_SLACK_MS = 30_000;
export const LARGEST_PAYLOAD_BYTES = 1024;
export const MOST_METRICS = 24;
export const TREND_POINTS = 60;
const TREND_STEP_MS = 1000;

export interface Reading {
  metric: string;
  value: number;
  /** As it is shown: `°C` for a sensor that sends `C`. */
  unit: string;
  at: number;
}

export interface TrendPoint {
  value: number;
  at: number;
}

/** The newest reading of a metric, with the points that led to it, oldest first. */
export interface MetricSeries extends Reading {
  trend: TrendPoint[];
}

const payloadSchema = z.object({
  value: z.number(),
  unit: z.string().max(24),
  // Without an offset the time would depend on the reader's time zone.
  at: z.iso.datetime({ offset: true }),
});

export function readingsTopic(deviceId: string): string {
  return `assets/${topicLevelSchema.parse(deviceId)}/+`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null for a message that is malformed or dated in the future. */
export function parseReading(
  topic: string,
  payload: string,
  now: number,
): { deviceId: string; reading: Reading } | null {
  const [, deviceId, metric] = /^assets\/([^/]+)\/([^/]{1,64})$/.exec(topic) ?? [];
  const { data } = payloadSchema.safeParse(parseJson(payload));
  if (!deviceId || !metric || !data) return null;
  const at = Date.parse(data.at);
  if (!(at <= now + CLOCK_SLACK_MS)) return null;
  return { deviceId, reading: { metric, value: data.value, unit: unitSymbol(data.unit), at } };
}

/** Returns the same list when the reading changes nothing, as when it arrives late or twice. */
export function addReading(series: readonly MetricSeries[], reading: Reading): readonly MetricSeries[] {
  const known = series.find(({ metric }) => metric === reading.metric);
  const point = { value: reading.value, at: reading.at };
  if (!known) {
    if (series.length >= MOST_METRICS) return series;
    return [...series, { ...reading, trend: [point] }].sort((a, b) => (a.metric < b.metric ? -1 : 1));
  }
  if (reading.at < known.at || (reading.at === known.at && reading.value === known.value)) return series;

  // One point a second keeps a fast sensor's plot a minute long. A change of unit starts the plot again.
  const step = Math.floor(reading.at / TREND_STEP_MS);
  const earlier =
    known.unit === reading.unit ? known.trend.filter(({ at }) => Math.floor(at / TREND_STEP_MS) < step) : [];
  const next = { ...reading, trend: [...earlier, point].slice(-TREND_POINTS) };
  return series.map((entry) => (entry === known ? next : entry));
}

export function isStale({ at }: Pick<Reading, 'at'>, now: number): boolean {
  return now - at >= STALE_AFTER_MS;
}

/** `fresh` is a current value that has no normal range to be judged by. */
export type ReadingStatus = 'high' | 'low' | 'normal' | 'fresh' | 'stale';

export function readingStatus(reading: Reading, limits: readonly MetricLimit[], now: number): ReadingStatus {
  if (isStale(reading, now)) return 'stale';
  const limit = limits.find(({ metric }) => metric === reading.metric);
  if (!limit) return 'fresh';
  if (limit.max !== null && reading.value > limit.max) return 'high';
  return limit.min !== null && reading.value < limit.min ? 'low' : 'normal';
}

const URGENCY: Record<ReadingStatus, number> = { high: 0, low: 0, normal: 1, fresh: 2, stale: 3 };

/** The one reading that a list row has room for: a value out of range comes before all others. */
export function headlineReading(
  readings: readonly Reading[],
  limits: readonly MetricLimit[],
  now: number,
): { reading: Reading; status: ReadingStatus } | null {
  const judged = readings.map((reading) => ({ reading, status: readingStatus(reading, limits, now) }));
  return judged.sort((a, b) => URGENCY[a.status] - URGENCY[b.status])[0] ?? null;
}

/** What a step that asks for `unit` may take from the sensors. Nothing is converted. */
export function offerableReadings(readings: readonly Reading[], unit: string | null, now: number): Reading[] {
  return readings
    .filter((reading) => reading.unit === unitSymbol(unit ?? '') && !isStale(reading, now))
    .map(({ metric, value, unit: symbol, at }) => ({ metric, value, unit: symbol, at }));
}

/** `bearing-temp`, `bearing_temp` and `bearingTemp` all read "Bearing temp". */
export function metricLabel(metric: string): string {
  return metric
    .replace(
      /([a-z]{2})([A-Z])(?=[a-z])/g,
      (_, before: string, first: string) => `${before} ${first.toLowerCase()}`,
    )
    .replace(/[-_]+/g, ' ')
    .replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase());
}
