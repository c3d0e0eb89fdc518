import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  selectPrimaryReading,
  selectUsableReadings,
  getReadingStatus,
  STALE_AFTER_MS,
} from './reading-status';
import {
  addReading,
  formatMetricLabel,
  MAX_METRIC_COUNT,
  parseReading,
  buildReadingsTopic,
  MAX_TREND_POINTS,
  type MetricSeries,
  type Reading,
} from './readings';

const AT = '2025-01-01T10:00:00Z';
const NOW = Date.parse(AT);
const buildReading = (overrides: Partial<Reading> = {}): Reading => ({
  metric: 'temp',
  value: 82.4,
  unit: '°C',
  at: NOW,
  ...overrides,
});
const buildPayload = (overrides: object = {}) =>
  JSON.stringify({ value: 82.4, unit: 'C', at: AT, ...overrides });
const buildSeries = (readings: Reading[]) => readings.reduce<readonly MetricSeries[]>(addReading, []);

describe('a message', () => {
  test('gives its device, metric, value and time', () => {
    expect(parseReading('assets/pump/temp', buildPayload(), NOW)).toEqual({
      deviceId: 'pump',
      reading: buildReading(),
    });
    expect(
      parseReading('assets/pump/temp', buildPayload({ at: '2025-01-01T13:00:00.000000+03:00' }), NOW)?.reading
        .at,
    ).toBe(NOW);
  });

  test('may have a mount point before its topic', () => {
    expect(parseReading('north/assets/pump/temp', buildPayload(), NOW)?.deviceId).toBe('pump');
  });

  test.each([
    '',
    'null',
    '82.4',
    '{"value":1e999,"unit":"C","at":"2025-01-01T10:00:00Z"}',
    buildPayload({ value: '82.4' }),
    buildPayload({ value: null }),
    buildPayload({ unit: undefined }),
    buildPayload({ at: undefined }),
    buildPayload({ at: '2025-01-01T10:00:00' }),
    buildPayload({ at: '2024-02-31T10:00:00Z' }),
    buildPayload({ at: '2025-01-01T10:01:00Z' }),
  ])('is dropped when it is %s', (text) => {
    expect(parseReading('assets/pump/temp', text, NOW)).toBeNull();
  });
});

test.each(['a+', '#', 'a/b', '', 'a\0'])('the device id %j never reaches a topic', (deviceId) => {
  expect(() => buildReadingsTopic(deviceId)).toThrow();
});

test('an out-of-order reading never replaces a newer one', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(500_000), { minLength: 1, maxLength: 150, size: 'max' }), (times) => {
      const [series] = buildSeries(times.map((at) => buildReading({ at, value: at })));
      const plotted = series?.trend.map(({ at }) => at) ?? [];
      expect(series?.value).toBe(Math.max(...times));
      expect(plotted).toEqual([...plotted].sort((a, b) => a - b));
    }),
    { seed: 9 },
  );
});

test('the metric count of a device is bounded', () => {
  const readings = Array.from({ length: 500 }, (_, index) => buildReading({ metric: `m${index}` }));
  expect(buildSeries(readings)).toHaveLength(MAX_METRIC_COUNT);
});

test('the trend length is bounded', () => {
  const readings = Array.from({ length: 500 }, (_, index) => buildReading({ at: index * 1000 }));
  expect(buildSeries(readings)[0]?.trend).toHaveLength(MAX_TREND_POINTS);
});

test('a unit change resets the trend', () => {
  expect(buildSeries([buildReading(), buildReading({ unit: '°F', at: NOW + 5000 })])[0]?.trend).toHaveLength(
    1,
  );
});

const LIMITS = [{ metric: 'temp', min: 20, max: 80 }];

test.each([
  [10, 0, 'low'],
  [80, 0, 'normal'],
  [82.4, STALE_AFTER_MS - 1, 'high'],
  [82.4, STALE_AFTER_MS, 'stale'],
])('the value %d at an age of %d ms is %s', (value, ageMs, expected) => {
  expect(getReadingStatus(buildReading({ value }), LIMITS, NOW + ageMs)).toBe(expected);
});

test('an out-of-range reading is the primary one', () => {
  expect(selectPrimaryReading([buildReading({ metric: 'flow' }), buildReading()], LIMITS, NOW)?.status).toBe(
    'high',
  );
});

describe('a reading step', () => {
  test.each(['°C', 'C', 'deg C', '℃'])('in %s can use a reading in °C', (unit) => {
    expect(selectUsableReadings([buildReading()], unit, NOW)).toEqual([buildReading()]);
  });

  test.each([
    ['°C', '°F'],
    ['mW', 'MW'],
    [null, '°C'],
  ])('in %s cannot use a reading in %s', (stepUnit, unit) => {
    expect(selectUsableReadings([buildReading({ unit })], stepUnit, NOW)).toEqual([]);
  });

  test('cannot use a stale reading', () => {
    expect(selectUsableReadings([buildReading()], '°C', NOW + STALE_AFTER_MS)).toEqual([]);
  });
});

test.each([
  ['bearing-temp', 'Bearing temp'],
  ['bearing_temp', 'Bearing temp'],
  ['bearingTemp', 'Bearing temp'],
  ['pH', 'pH'],
  ['CO2', 'CO2'],
])('the metric %s is labelled %s', (metric, expected) => {
  expect(formatMetricLabel(metric)).toBe(expected);
});
