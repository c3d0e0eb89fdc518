import { z } from 'zod';
import { topicLevelSchema } from './asset.schema';
import { toUnitSymbol } from './units';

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
