import { expect, test } from 'vitest';
import { createFormatters } from './formatters';

const NOW = Date.UTC(2025, 5, 15, 12);
const MINUTE_MS = 60_000;

test.each([
  ['en', 0, 'just now'],
  ['en', 26, '26 min ago'],
  ['en', 180, '3 h ago'],
  ['ar', 0, 'الآن'],
  ['ar', 2, 'منذ دقيقتين'],
  ['ar', 7, 'منذ 7 دقائق'],
  ['ar', 26, 'منذ 26 دقيقة'],
] as const)('in %s, an age of %i minutes reads "%s"', (language, ageMinutes, expected) => {
  const { formatRelativeTime } = createFormatters(language, () => NOW);
  expect(formatRelativeTime(NOW - ageMinutes * MINUTE_MS)).toBe(expected);
});

test('a timestamp ahead of the clock reads "just now"', () => {
  expect(createFormatters('en', () => NOW).formatRelativeTime(NOW + MINUTE_MS)).toBe('just now');
});
