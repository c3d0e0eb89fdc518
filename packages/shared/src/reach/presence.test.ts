import { expect, test } from 'vitest';
import { getPresenceState } from '.';

const heartbeat = { id: 'ann', orgId: 'plant', role: 'expert', state: 'online', lastSeen: 0 } as const;

test("stays online through a background tab's one-minute timer throttling", () => {
  expect(getPresenceState(heartbeat, 90_000)).toBe('online');
});

test('becomes offline when heartbeats stop', () => {
  expect(getPresenceState(heartbeat, 101_000)).toBe('offline');
});

test('is offline without a presence document', () => {
  expect(getPresenceState(undefined, 0)).toBe('offline');
});
