import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitForFirstFrame } from './media-session';
import type { MediaState, PeerFeed } from './media-state.types';

const TIMEOUT_MS = 600;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each<[string, Partial<PeerFeed>[], number]>([
  ['is not connected', [], 0],
  ['has no video', [{ userId: 'caller', video: 'off' }], 0],
  ['sends no frame', [{ userId: 'caller', video: 'camera', frameSize: null }], TIMEOUT_MS],
])('the wait for the first frame ends when the caller %s', async (_case, peers, expectedMs) => {
  const session = { getState: () => ({ peers }) as MediaState, on: () => vi.fn() };
  const startTime = Date.now();
  const elapsedMs = waitForFirstFrame(session, 'caller', TIMEOUT_MS).then(() => Date.now() - startTime);
  await vi.advanceTimersByTimeAsync(2 * TIMEOUT_MS);
  expect(await elapsedMs).toBe(expectedMs);
});
