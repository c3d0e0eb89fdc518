import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BandwidthMonitor } from './bandwidth';

interface Phase {
  seconds: number;
  estimateKbps: number | null;
  capacityKbps: number;
  manuallyCapped?: boolean;
}

/** Samples once a second, and answers each due probe with the phase's capacity. */
function simulateLink(...phases: Phase[]) {
  const monitor = new BandwidthMonitor();
  const lowStates: boolean[] = [];
  let probeCount = 0;
  for (const { seconds, estimateKbps, capacityKbps, manuallyCapped = false } of phases) {
    for (let second = 0; second < seconds; second++) {
      const timeMs = lowStates.length * 1000;
      monitor.recordEstimate({ timeMs, estimateKbps, manuallyCapped });
      if (monitor.isProbeDue(timeMs)) {
        probeCount += 1;
        monitor.recordProbe(timeMs, capacityKbps);
      }
      lowStates.push(monitor.isLow);
    }
  }
  return { monitor, lowStates, probeCount };
}

const THROTTLED: Phase = { seconds: 15, estimateKbps: 170, capacityKbps: 200 };

test('switches on after exactly 10 s under 300 kbps', () => {
  expect(simulateLink(THROTTLED).lowStates.indexOf(true)).toBe(10);
});

test('restarts the 10 s delay when the link recovers in between', () => {
  const dip = { ...THROTTLED, seconds: 7 };
  expect(
    simulateLink(dip, { seconds: 3, estimateKbps: 900, capacityKbps: 900 }, dip).lowStates,
  ).not.toContain(true);
});

test('never switches on while the link is fast, whatever the estimates', () => {
  const phase = fc.record({
    seconds: fc.integer({ min: 1, max: 30 }),
    estimateKbps: fc.option(fc.nat(2000)),
    capacityKbps: fc.integer({ min: 300, max: 50_000 }),
    manuallyCapped: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(phase),
      (phases) => void expect(simulateLink(...phases).lowStates).not.toContain(true),
    ),
    { seed: 1 },
  );
});

test('switches off when the link recovers, although the cap keeps the estimate low', () => {
  expect(simulateLink(THROTTLED, { seconds: 12, estimateKbps: 170, capacityKbps: 5000 }).monitor.isLow).toBe(
    false,
  );
});

test('stays on while the capacity is only slightly above 300 kbps', () => {
  expect(simulateLink(THROTTLED, { seconds: 60, estimateKbps: 170, capacityKbps: 350 }).monitor.isLow).toBe(
    true,
  );
});

test.each([
  [64, true],
  [99, true],
  [100, false],
])('at %i kbps isCritical is %s', (capacityKbps, expected) => {
  expect(simulateLink({ seconds: 15, estimateKbps: 84, capacityKbps }).monitor.isCritical).toBe(expected);
});

test('does not probe when only the manual cap lowers the estimate', () => {
  expect(
    simulateLink({ seconds: 60, estimateKbps: 200, capacityKbps: 5000, manuallyCapped: true }).probeCount,
  ).toBe(0);
});

test('congestion and slow probes switch it on although the estimate stays high', () => {
  const monitor = new BandwidthMonitor();
  monitor.recordCongestion(0);
  monitor.recordEstimate({ timeMs: 1000, estimateKbps: 3000, manuallyCapped: false });
  monitor.recordProbe(4000, 200);
  monitor.recordProbe(7000, 200);
  monitor.recordEstimate({ timeMs: 10_000, estimateKbps: 3000, manuallyCapped: false });
  expect(monitor.isLow).toBe(true);
});

test('one fast probe clears the effect of congestion', () => {
  const monitor = new BandwidthMonitor();
  monitor.recordCongestion(0);
  monitor.recordProbe(1000, 5000);
  expect(monitor.hasLowEstimate).toBe(false);
});

test.each([
  [9900, false],
  [10_000, true],
])('after %i ms of congestion, the link is low and critical: %s', (durationMs, expected) => {
  const monitor = new BandwidthMonitor();
  monitor.recordCongestion(0);
  monitor.recordCongestion(durationMs);
  expect([monitor.isLow, monitor.isCritical]).toEqual([expected, expected]);
});
