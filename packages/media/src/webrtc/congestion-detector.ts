export const CONGESTION_POLL_INTERVAL_MS = 100;
/** Queueing delays, above the link's minimum round trip, at which congestion starts and ends. */
const QUEUEING_DELAY_MS = { start: 500, end: 300 };
/** Assumed until a faster pong returns. */
const INITIAL_MIN_ROUND_TRIP_MS = 1000;
/** Added to the minimum on each pong, so that a lasting rise in latency stops counting as congestion. */
const MIN_ROUND_TRIP_DRIFT_MS = 20;
const CONGESTED_PING_INTERVAL_MS = 500;

/**
 * Detects a filling network queue from pings on an unreliable channel. After a sudden drop in capacity, WebRTC
 * keeps its send rate for about 8 s, which can queue a minute of video and time the connection out.
 */
export class CongestionDetector {
  /** Advanced only by `poll`, so that a stall of this thread is not mistaken for network delay. */
  private timeMs = 0;
  private congested = false;
  private lastPingTimeMs = -Infinity;
  /** Send times of the pings newer than the latest answered one, oldest first. */
  private unansweredPingTimes: number[] = [];
  private minRoundTripMs = INITIAL_MIN_ROUND_TRIP_MS;

  constructor(private readonly sendPing: (pingTimeMs: number) => void) {}

  get isCongested(): boolean {
    return this.congested;
  }

  /** Call every `CONGESTION_POLL_INTERVAL_MS`. */
  poll(idlePingIntervalMs: number): void {
    this.timeMs += CONGESTION_POLL_INTERVAL_MS;
    const [oldestPingTimeMs = this.timeMs] = this.unansweredPingTimes;
    const overdueMs = this.timeMs - oldestPingTimeMs - this.minRoundTripMs;
    if (overdueMs >= QUEUEING_DELAY_MS.start) this.congested = true;

    // An overdue ping is repeated on every poll, which tells packet loss from delay.
    const uncongestedIntervalMs = overdueMs > 0 ? 0 : idlePingIntervalMs;
    const intervalMs = this.congested ? CONGESTED_PING_INTERVAL_MS : uncongestedIntervalMs;
    if (this.timeMs - this.lastPingTimeMs < intervalMs) return;
    this.lastPingTimeMs = this.timeMs;
    this.unansweredPingTimes.push(this.timeMs);
    this.sendPing(this.timeMs);
  }

  handlePong(pingTimeMs: number): void {
    if (!this.unansweredPingTimes.includes(pingTimeMs)) return;
    this.unansweredPingTimes = this.unansweredPingTimes.filter((timeMs) => timeMs > pingTimeMs);
    const roundTripMs = this.timeMs - pingTimeMs;
    this.minRoundTripMs = Math.min(this.minRoundTripMs + MIN_ROUND_TRIP_DRIFT_MS, roundTripMs);
    if (roundTripMs - this.minRoundTripMs <= QUEUEING_DELAY_MS.end) this.congested = false;
  }
}
