/** Doubles from one second up to `longestMs`. The jitter keeps a whole shift from retrying in step. */
export function computeBackoffMs(
  failureCount: number,
  maxDelayMs = 30_000,
  random: () => number = Math.random,
): number {
  return Math.round(Math.min(maxDelayMs, 1000 * 2 ** Math.max(0, failureCount - 1)) * (0.75 + random() / 4));
}
