import { expect, test } from 'vitest';
import { getRequestState } from '.';

test.each([
  ['pending', 99, 'pending'],
  ['pending', 100, 'expired'],
  ['accepted', 200, 'accepted'],
] as const)('a request stored as %s with expiresAt 100 is, at time %i, %s', (state, now, expected) => {
  expect(getRequestState({ state, expiresAt: 100 }, now)).toBe(expected);
});
