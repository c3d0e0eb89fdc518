import { z } from 'zod';
import { topicLevelSchema } from './asset.schema';
import type { MetricLimit } from './asset.types';
import { toUnitSymbol } from './units';

export const STALE_AFTER_MS = 10 * 60_000;
/** Tolerance for a sensor clock that is ahead of the server's. Later timestamps are rejected. */
const MAX_CLOCK_SKEW_MS = 30_000;
export const MAX_PAYLOAD_BYTES = 1024;
export const MAX_METRIC_COUNT = 24;
export const MAX_TREND_POINTS = 60;
const TREND_STEP_MS = 1000;

export interface Reading {
  metric: string;
  value: number;
  /** The display symbol: `°C` for a payload unit of `C`. */
  unit: string;
  at: number;
}

export interface TrendPoint {
  value: number;
  at: number;
}

/** The newest reading of a metric, with its recent history in ascending time order. */
export interface MetricSeries extends Reading {
  trend: TrendPoint[];
}

const payloadSchema = z.object({
  value: z.number(),
  unit: z.string().max(24),
  // Without an offset the time would depend on the reader's time zone.
  at: z.iso.datetime({ offset: true }),
});

export function buildReadingsTopic(deviceId: string): string {
  return `assets/${topicLevelSchema.parse(deviceId)}/+`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null for a malformed or future-dated message. */
export function parseReading(
  topic: string,
  payload: string,
  now: number,
): { deviceId: string; reading: Reading } | null {
  // Mosquitto 2.0.11 delivers topics with the listener's mount point as a prefix.
  const [, deviceId, metric] = /(?:^|\/)assets\/([^/]+)\/([^/]{1,64})$/.exec(topic) ?? [];
  const { data } = payloadSchema.safeParse(parseJson(payload));
  if (!deviceId || !metric || !data) return null;
  const at = Date.parse(data.at);
  if (!(at <= now + MAX_CLOCK_SKEW_MS)) return null;
  return { deviceId, reading: { metric, value: data.value, unit: toUnitSymbol(data.unit), at } };
}

/** Returns `series` itself when `reading` is out of order, a duplicate, or exceeds MAX_METRIC_COUNT. */
export function addReading(series: readonly MetricSeries[], reading: Reading): readonly MetricSeries[] {
  const existing = series.find(({ metric }) => metric === reading.metric);
  const point = { value: reading.value, at: reading.at };
  if (!existing) {
    if (series.length >= MAX_METRIC_COUNT) return series;
    return [...series, { ...reading, trend: [point] }].sort((a, b) => (a.metric < b.metric ? -1 : 1));
  }
  if (reading.at < existing.at || (reading.at === existing.at && reading.value === existing.value))
    return series;

  // Downsamples to one point per TREND_STEP_MS. A unit change resets the trend.
  const step = Math.floor(reading.at / TREND_STEP_MS);
  const previousPoints =
    existing.unit === reading.unit
      ? existing.trend.filter(({ at }) => Math.floor(at / TREND_STEP_MS) < step)
      : [];
  const next = { ...reading, trend: [...previousPoints, point].slice(-MAX_TREND_POINTS) };
  return series.map((entry) => (entry === existing ? next : entry));
}

export function isStale({ at }: Pick<Reading, 'at'>, now: number): boolean {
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

/** `bearing-temp`, `bearing_temp` and `bearingTemp` all become "Bearing temp". */
export function formatMetricLabel(metric: string): string {
  return metric
    .replace(
      /([a-z]{2})([A-Z])(?=[a-z])/g,
      (_, before: string, first: string) => `${before} ${first.toLowerCase()}`,
    )
    .replace(/[-_]+/g, ' ')
    .replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase());
}

/** `refused`: the broker rejected the credentials. `unconfigured`: the server has no broker or credentials. */
export type BrokerStatus = 'connecting' | 'connected' | 'reconnecting' | 'refused' | 'unconfigured';

export interface DeviceReadings {
  brokerStatus: BrokerStatus;
  series: readonly MetricSeries[];
}
