import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addReading,
  selectPrimaryReading,
  isStale,
  formatMetricLabel,
  MAX_METRIC_COUNT,
  selectUsableReadings,
  parseReading,
  buildReadingsTopic,
  getReadingStatus,
  STALE_AFTER_MS,
  MAX_TREND_POINTS,
  type MetricSeries,
  type Reading,
} from './readings';

const AT = '2025-01-01T10:00:00Z';
const NOW = Date.parse(AT);
const reading = (change: Partial<Reading> = {}): Reading => ({
  metric: 'temp',
  value: 82.4,
  unit: '°C',
  at: NOW,
  ...change,
});
const payload = (change: object = {}) => JSON.stringify({ value: 82.4, unit: 'C', at: AT, ...change });
const seriesOf = (readings: Reading[]) => readings.reduce<readonly MetricSeries[]>(addReading, []);

describe('a message', () => {
  test('gives its device, metric, value and time', () => {
    expect(parseReading('assets/pump/temp', payload(), NOW)).toEqual({
      deviceId: 'pump',
      reading: reading(),
    });
    expect(
      parseReading('assets/pump/temp', payload({ at: '2025-01-01T13:00:00.000000+03:00' }), NOW)?.reading.at,
    ).toBe(NOW);
  });

  test.each([
    '',
    'null',
    '82.4',
    '{"value":1e999,"unit":"C","at":"2025-01-01T10:00:00Z"}',
    payload({ value: '82.4' }),
    payload({ value: null }),
    payload({ unit: undefined }),
    payload({ at: undefined }),
    payload({ at: '2025-01-01T10:00:00' }),
    payload({ at: '2024-02-31T10:00:00Z' }),
    payload({ at: '2025-01-01T10:01:00Z' }),
  ])('is dropped when it is %s', (text) => {
    expect(parseReading('assets/pump/temp', text, NOW)).toBeNull();
  });
});

test.each(['a+', '#', 'a/b', '', 'a\0'])('the device id %j never reaches a topic', (deviceId) => {
  expect(() => buildReadingsTopic(deviceId)).toThrow();
});

test('whatever the order of arrival, the newest shows and the plot runs forwards', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(500_000), { minLength: 1, maxLength: 150, size: 'max' }), (times) => {
      const [series] = seriesOf(times.map((at) => reading({ at, value: at })));
      const plotted = series?.trend.map(({ at }) => at) ?? [];
      expect(series?.value).toBe(Math.max(...times));
      expect(plotted).toEqual([...plotted].sort((a, b) => a - b));
    }),
    { seed: 9 },
  );
});

test('a chatty device cannot fill the memory', () => {
  const many = Array.from({ length: 500 }, (_, index) => index);
  expect(seriesOf(many.map((index) => reading({ metric: `m${index}` })))).toHaveLength(MAX_METRIC_COUNT);
  expect(seriesOf(many.map((index) => reading({ at: index * 1000 })))[0]?.trend).toHaveLength(
    MAX_TREND_POINTS,
  );
});

test('a change of unit starts the plot again', () => {
  expect(seriesOf([reading(), reading({ unit: '°F', at: NOW + 5000 })])[0]?.trend).toHaveLength(1);
});

test('a reading turns stale at ten minutes, and is then no longer judged', () => {
  const limits = [{ metric: 'temp', min: 20, max: 80 }];
  expect(isStale(reading(), NOW + STALE_AFTER_MS - 1)).toBe(false);
  expect([10, 80, 82.4].map((value) => getReadingStatus(reading({ value }), limits, NOW))).toEqual([
    'low',
    'normal',
    'high',
  ]);
  expect(getReadingStatus(reading(), limits, NOW + STALE_AFTER_MS)).toBe('stale');
  expect(selectPrimaryReading([reading({ metric: 'flow' }), reading()], limits, NOW)?.status).toBe('high');
});

test('a step is offered only fresh values in its own unit', () => {
  const readings = [
    reading(),
    reading({ metric: 'old', at: NOW - STALE_AFTER_MS }),
    reading({ metric: 'imperial', unit: '°F' }),
    reading({ metric: 'load', unit: 'MW' }),
  ];
  for (const unit of ['°C', 'C', 'deg C', '℃'])
    expect(selectUsableReadings(readings, unit, NOW)).toEqual([reading()]);
  for (const unit of ['mW', 'bar', null]) expect(selectUsableReadings(readings, unit, NOW)).toEqual([]);
});

test('metrics read as words', () => {
  expect(['bearing-temp', 'bearing_temp', 'bearingTemp', 'pH', 'CO2'].map(formatMetricLabel)).toEqual([
    'Bearing temp',
    'Bearing temp',
    'Bearing temp',
    'pH',
    'CO2',
  ]);
});
