/** Exponential backoff from 1 s to `maxDelayMs`, with jitter to spread out retries from many clients. */
export function computeBackoffMs(
  failureCount: number,
  maxDelayMs = 30_000,
  random: () => number = Math.random,
): number {
  return Math.round(Math.min(maxDelayMs, 1000 * 2 ** Math.max(0, failureCount - 1)) * (0.75 + random() / 4));
}
