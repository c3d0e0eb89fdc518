export const LOW_BANDWIDTH_KBPS = 300;
export const LOW_BANDWIDTH_DELAY_MS = 10_000;
export const CRITICAL_BANDWIDTH_KBPS = 100;
/** Hysteresis: well above `LOW_BANDWIDTH_KBPS`, so that the mode does not oscillate near the threshold. */
export const RECOVERED_BANDWIDTH_KBPS = 450;

/** The manual 150 kbps cap holds the estimate under 300 kbps on any link, so a lower threshold applies. */
const CAPPED_ESTIMATE_THRESHOLD_KBPS = 140;
const FIRST_PROBE_DELAY_MS = 2000;
const PROBE_INTERVAL_MS = { unconfirmed: 3000, confirmed: 8000 };

export interface BandwidthSample {
  timeMs: number;
  /** Congestion control's capacity estimate. Null while no video is sent, because it then goes stale. */
  estimateKbps: number | null;
  manuallyCapped: boolean;
}

/**
 * Classifies one outgoing link. A low estimate only starts probing: the estimate also falls on a static scene or
 * a busy CPU, and never rises under a bitrate cap. Two consecutive probe results decide.
 */
export class BandwidthMonitor {
  private lowEstimateSinceMs: number | null = null;
  private lastProbeTimeMs = -Infinity;
  /** The last two results, newest first. */
  private probeResultsKbps: number[] = [];
  private low = false;
  private congestedSinceMs: number | null = null;

  get isLow(): boolean {
    return this.low;
  }

  get hasLowEstimate(): boolean {
    return this.lowEstimateSinceMs !== null;
  }

  /** Under `CRITICAL_BANDWIDTH_KBPS`, where even capped video competes with speech. */
  get isCritical(): boolean {
    return this.matchLastTwoProbes((kbps) => kbps < CRITICAL_BANDWIDTH_KBPS);
  }

  /** True from congestion until the next probe result, while the capacity is unknown. */
  get isAwaitingProbe(): boolean {
    return this.congestedSinceMs !== null;
  }

  /** The latest probe result, if it is under `LOW_BANDWIDTH_KBPS`. */
  get slowCapacityKbps(): number | null {
    const [latestKbps = Infinity] = this.probeResultsKbps;
    return latestKbps < LOW_BANDWIDTH_KBPS ? latestKbps : null;
  }

  /** Counts as a low estimate, which itself falls only several seconds after a sudden drop in capacity. */
  recordCongestion(timeMs: number): void {
    this.lowEstimateSinceMs ??= timeMs;
    this.congestedSinceMs ??= timeMs;
    if (timeMs - this.congestedSinceMs < LOW_BANDWIDTH_DELAY_MS) return;
    // Video pauses within a second, so only a critically slow link takes this long to drain its queue.
    this.low = true;
    this.probeResultsKbps = [0, 0];
  }

  recordEstimate({ timeMs, estimateKbps, manuallyCapped }: BandwidthSample): void {
    if (this.low) return;
    const thresholdKbps = manuallyCapped ? CAPPED_ESTIMATE_THRESHOLD_KBPS : LOW_BANDWIDTH_KBPS;
    const isEstimateLow = estimateKbps !== null && estimateKbps < thresholdKbps;
    if (!isEstimateLow && !this.isAwaitingProbe && this.slowCapacityKbps === null) return this.reset();
    this.lowEstimateSinceMs ??= timeMs;
    this.low =
      timeMs - this.lowEstimateSinceMs >= LOW_BANDWIDTH_DELAY_MS &&
      this.matchLastTwoProbes((kbps) => kbps < LOW_BANDWIDTH_KBPS);
  }

  isProbeDue(timeMs: number): boolean {
    if (this.isAwaitingProbe) return true;
    if (this.lowEstimateSinceMs === null) return false;
    if (timeMs - this.lowEstimateSinceMs < FIRST_PROBE_DELAY_MS) return false;
    const [latestKbps = 0] = this.probeResultsKbps;
    const isChanging =
      latestKbps >= RECOVERED_BANDWIDTH_KBPS || (latestKbps < CRITICAL_BANDWIDTH_KBPS && !this.isCritical);
    const intervalMs = PROBE_INTERVAL_MS[this.low && !isChanging ? 'confirmed' : 'unconfirmed'];
    return timeMs - this.lastProbeTimeMs >= intervalMs;
  }

  recordProbe(timeMs: number, kbps: number): void {
    this.lastProbeTimeMs = timeMs;
    this.congestedSinceMs = null;
    if (!this.hasLowEstimate) return;
    this.probeResultsKbps = [kbps, ...this.probeResultsKbps].slice(0, 2);
    const isRecovered = (result: number): boolean => result >= RECOVERED_BANDWIDTH_KBPS;
    if (this.low ? this.matchLastTwoProbes(isRecovered) : isRecovered(kbps)) this.reset();
  }

  reset(): void {
    this.low = false;
    this.congestedSinceMs = null;
    this.lowEstimateSinceMs = null;
    this.probeResultsKbps = [];
  }

  private matchLastTwoProbes(predicate: (kbps: number) => boolean): boolean {
    return this.probeResultsKbps.length === 2 && this.probeResultsKbps.every(predicate);
  }
}
