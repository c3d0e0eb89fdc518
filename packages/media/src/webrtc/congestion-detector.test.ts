import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONGESTION_POLL_INTERVAL_MS, CongestionDetector } from './congestion-detector';

/** Runs for 40 s and returns the times at which the detector reported congestion. A lost ping takes `Infinity`. */
function getCongestedTimesMs(getRoundTripMs: (pingTimeMs: number, pingIndex: number) => number) {
  const pongs: { pingTimeMs: number; arrivalTimeMs: number }[] = [];
  const detector = new CongestionDetector((pingTimeMs) =>
    pongs.push({ pingTimeMs, arrivalTimeMs: pingTimeMs + getRoundTripMs(pingTimeMs, pongs.length) }),
  );
  const congestedTimesMs: number[] = [];
  for (let timeMs = CONGESTION_POLL_INTERVAL_MS; timeMs <= 40_000; timeMs += CONGESTION_POLL_INTERVAL_MS) {
    detector.poll(100);
    for (const { pingTimeMs, arrivalTimeMs } of pongs) {
      if (arrivalTimeMs >= timeMs && arrivalTimeMs < timeMs + CONGESTION_POLL_INTERVAL_MS)
        detector.handlePong(pingTimeMs);
    }
    if (detector.isCongested) congestedTimesMs.push(timeMs);
  }
  return congestedTimesMs;
}

/** A queue that holds every ping sent between 5 s and 10 s. */
const getQueuedRoundTripMs = (timeMs: number) => (timeMs >= 5000 ? Math.max(100, 10_000 - timeMs) : 100);

test('congestion is detected within 600 ms', () => {
  expect(getCongestedTimesMs(getQueuedRoundTripMs)[0]).toBeLessThanOrEqual(5600);
});

test('congestion lasts until the queue has drained', () => {
  expect(getCongestedTimesMs(getQueuedRoundTripMs).at(-1)).toBe(9900);
});

test('jitter under 400 ms is never congestion, whatever the base latency', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.array(fc.nat(399), { minLength: 1 }), (baseMs, jittersMs) => {
      expect(getCongestedTimesMs((_timeMs, index) => baseMs + jittersMs[index % jittersMs.length]!)).toEqual(
        [],
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('losing two pings in three is not congestion', () => {
  expect(getCongestedTimesMs((_timeMs, index) => (index % 3 === 0 ? 100 : Infinity))).toEqual([]);
});

test('a lasting rise in latency stops counting as congestion', () => {
  expect(getCongestedTimesMs((timeMs) => (timeMs < 5000 ? 50 : 900)).at(-1)).toBeLessThan(25_000);
});
