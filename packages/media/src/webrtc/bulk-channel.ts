import { CRITICAL_BANDWIDTH_KBPS, RECOVERED_BANDWIDTH_KBPS } from '@nearhand/shared/calls';
import pLimit from 'p-limit';
import { concatBytes, type Bytes } from './wire-format';

export const MAX_MESSAGE_BYTES = 4 * 1024 * 1024;

/** The first byte of each packet. */
const PACKET_TYPE = {
  chunk: 0,
  lastChunk: 1,
  ack: 2,
  probeStart: 3,
  probePadding: 4,
  probeEnd: 5,
  probeResult: 6,
} as const;

/** A paced chunk fits one UDP datagram, which bounds the time an audio packet queues behind it. */
const CHUNK_BYTES = { paced: 1100, unpaced: 16_000 };
const INITIAL_PACED_WINDOW = 2;
const UNPACED_WINDOW = 16;
/** The paced window grows while the queueing delay is under `low` and shrinks while it is over `high`. */
const QUEUEING_DELAY_MS = { low: 100, high: 300 };

const PROBE_PACKET_BYTES = 900;
/** IP, UDP, DTLS and SCTP headers. */
const PACKET_OVERHEAD_BYTES = 90;
/** A longer probe runs only if the shorter one was fast, so probing never floods a slow link. */
const PROBE_PACKET_COUNTS = [3, 7, 15];
const PROBE_TIMEOUT_MS = 4000;

/** Transfers large messages and probes link capacity, over a reliable, ordered channel. */
export class BulkChannel {
  private readonly queue = pLimit(1);
  /** Send times of the unacknowledged chunks, oldest first. */
  private readonly inFlightSendTimes: number[] = [];
  private pacedWindow = INITIAL_PACED_WINDOW;
  private minRoundTripMs = Infinity;
  private onAck: (() => void) | null = null;
  private readonly pendingProbes: ((gapMs: number | null) => void)[] = [];
  private lastProbeArrivalMs = 0;
  private probeGapsMs: number[] = [];
  private receivedChunks: Uint8Array[] = [];
  private receivedByteCount = 0;
  private closed = false;

  constructor(
    private readonly transmit: (packet: Bytes) => void,
    private readonly onMessage: (message: Bytes) => void,
  ) {}

  /**
   * Resolves when every chunk is acknowledged or the channel closes. With `paced`, a delay-based window limits
   * the chunks in flight; SCTP's loss-based control alone would fill the link's queue and starve the audio.
   */
  async sendMessage(message: Bytes, paced: boolean): Promise<void> {
    if (message.length > MAX_MESSAGE_BYTES) {
      throw new RangeError(`message has ${message.length} bytes; the limit is ${MAX_MESSAGE_BYTES}`);
    }
    const chunkBytes = paced ? CHUNK_BYTES.paced : CHUNK_BYTES.unpaced;
    await this.queue(async () => {
      this.pacedWindow = INITIAL_PACED_WINDOW;
      this.minRoundTripMs = Infinity;
      for (let start = 0; start < message.length && !this.closed; start += chunkBytes) {
        const end = start + chunkBytes;
        const type = end < message.length ? PACKET_TYPE.chunk : PACKET_TYPE.lastChunk;
        this.inFlightSendTimes.push(performance.now());
        this.sendPacket(type, message.subarray(start, end));
        await this.waitUntil(
          () => this.inFlightSendTimes.length < (paced ? this.pacedWindow : UNPACED_WINDOW),
        );
      }
      await this.waitUntil(() => this.inFlightSendTimes.length === 0);
    });
  }

  /** Packet-train probing: packets sent back to back arrive spaced by the bottleneck's capacity. */
  probeCapacityKbps(): Promise<number> {
    return this.queue(async () => {
      let kbps = 0;
      for (const packetCount of PROBE_PACKET_COUNTS) {
        const gapMs = await this.runProbe(packetCount);
        // A timeout proves that the link is slow, but not that it is under the critical threshold.
        if (gapMs === null) return CRITICAL_BANDWIDTH_KBPS;
        kbps = ((PROBE_PACKET_BYTES + PACKET_OVERHEAD_BYTES) * 8) / Math.max(1, gapMs);
        if (kbps < RECOVERED_BANDWIDTH_KBPS) break;
      }
      return kbps;
    });
  }

  handlePacket(packet: Bytes): void {
    const body = packet.subarray(1);
    switch (packet[0]) {
      case PACKET_TYPE.chunk:
      case PACKET_TYPE.lastChunk:
        return this.handleChunk(body, packet[0] === PACKET_TYPE.lastChunk);
      case PACKET_TYPE.ack:
        return this.handleAck();
      case PACKET_TYPE.probeStart:
        this.lastProbeArrivalMs = performance.now();
        return;
      case PACKET_TYPE.probePadding:
      case PACKET_TYPE.probeEnd:
        return this.handleProbePacket(packet[0] === PACKET_TYPE.probeEnd);
      case PACKET_TYPE.probeResult:
        return this.pendingProbes.shift()?.(Number(new TextDecoder().decode(body)) || 0);
    }
  }

  close(): void {
    this.closed = true;
    this.onAck?.();
    this.pendingProbes.splice(0).forEach((resolveProbe) => resolveProbe(null));
  }

  private sendPacket(type: number, body: Uint8Array = new Uint8Array()): void {
    this.transmit(concatBytes([Uint8Array.of(type), body]));
  }

  private async waitUntil(condition: () => boolean): Promise<void> {
    while (!this.closed && !condition()) await new Promise<void>((resolve) => (this.onAck = resolve));
  }

  private handleAck(): void {
    const sendTimeMs = this.inFlightSendTimes.shift();
    if (sendTimeMs === undefined) return;
    const roundTripMs = performance.now() - sendTimeMs;
    const hasBaseline = this.minRoundTripMs !== Infinity;
    this.minRoundTripMs = Math.min(this.minRoundTripMs, roundTripMs);
    const queueingDelayMs = roundTripMs - this.minRoundTripMs;
    if (hasBaseline && queueingDelayMs < QUEUEING_DELAY_MS.low) this.pacedWindow += 1;
    if (queueingDelayMs > QUEUEING_DELAY_MS.high) this.pacedWindow = Math.max(1, this.pacedWindow - 1);
    this.onAck?.();
  }

  /** Reports the median gap, which ignores the pauses for a retransmission or a full congestion window. */
  private handleProbePacket(isLast: boolean): void {
    this.probeGapsMs.push(performance.now() - this.lastProbeArrivalMs);
    this.lastProbeArrivalMs = performance.now();
    if (!isLast) return;
    const sortedGapsMs = this.probeGapsMs.splice(0).sort((a, b) => a - b);
    const medianGapMs = sortedGapsMs[Math.floor(sortedGapsMs.length / 2)] ?? 0;
    this.sendPacket(PACKET_TYPE.probeResult, new TextEncoder().encode(medianGapMs.toFixed(1)));
  }

  private handleChunk(chunk: Uint8Array, isLast: boolean): void {
    this.sendPacket(PACKET_TYPE.ack);
    this.receivedByteCount += chunk.length;
    const isWithinLimit = this.receivedByteCount <= MAX_MESSAGE_BYTES;
    if (isWithinLimit && chunk.length > 0) this.receivedChunks.push(chunk);
    if (!isLast) return;
    const chunks = this.receivedChunks;
    this.receivedChunks = [];
    this.receivedByteCount = 0;
    if (isWithinLimit) this.onMessage(concatBytes(chunks));
  }

  /** Resolves to the median time between arrivals at the receiver, or null on timeout. */
  private runProbe(packetCount: number): Promise<number | null> {
    if (this.closed) return Promise.resolve(null);
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), PROBE_TIMEOUT_MS);
      this.pendingProbes.push((gapMs) => {
        clearTimeout(timeout);
        resolve(gapMs);
      });
      const padding = new Uint8Array(PROBE_PACKET_BYTES);
      this.sendPacket(PACKET_TYPE.probeStart);
      for (let index = 1; index < packetCount; index++) this.sendPacket(PACKET_TYPE.probePadding, padding);
      this.sendPacket(PACKET_TYPE.probeEnd, padding);
    });
  }
}
