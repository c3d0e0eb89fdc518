/** Doubles from one second up to `longestMs`. The jitter keeps a whole shift from retrying in step. */
export function backoffMs(failures: number, longestMs = 30_000, random: () => number = Math.random): number {
  return Math.round(Math.min(longestMs, 1000 * 2 ** Math.max(0, failures - 1)) * (0.75 + random() / 4));
}
