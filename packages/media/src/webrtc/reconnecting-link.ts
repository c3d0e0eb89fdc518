import type { Handshake, PeerFeed } from '@nearhand/shared/calls';
import { PeerConnection, type ConnectionListener } from './peer-connection';

/** An unanswered offer is replaced after this time, because its candidates go stale. */
const ANSWER_TIMEOUT_MS = 45_000;
/** Indexed by attempt. The timeout grows because a handshake on a very slow link takes several seconds. */
const CONNECT_TIMEOUTS_MS = [4000, 6000, 8000];
const MAX_CONNECT_TIMEOUT_MS = 12_000;

/**
 * Maintains one connection to a remote endpoint. A broken connection is replaced instead of ICE-restarted, because
 * after an outage its bandwidth estimate has collapsed and SCTP has backed off for many seconds. It stays open
 * until its replacement connects, so a short outage recovers even while signalling is down.
 */
export class ReconnectingLink {
  connection: PeerConnection | null = null;
  private attempt: { connection: PeerConnection; isAnswered: boolean; deadlineMs: number } | null = null;
  private round = 0;
  private attemptCount = 0;

  constructor(
    /** Exactly one of the two endpoints is the offerer, so offers never collide. */
    private readonly isOfferer: boolean,
    private readonly configuration: RTCConfiguration,
    private readonly listener: ConnectionListener,
  ) {
    this.reconnectIfNeeded();
  }

  get state(): PeerFeed['connectionState'] {
    if (!this.connection) return 'connecting';
    return this.connection.isOpen ? 'connected' : 'reconnecting';
  }

  get handshake(): Handshake | null {
    return this.attempt?.connection.handshake ?? this.connection?.handshake ?? null;
  }

  applyRemoteHandshake(handshake: Handshake): void {
    // An answer is ahead only if this link was recreated, and the answerer ignores offers of earlier rounds.
    if (handshake.round > this.round) this.startAttempt(handshake.round + (this.isOfferer ? 1 : 0));
    if (this.connection?.round === handshake.round) this.connection.applyRemoteHandshake(handshake);
    const { attempt } = this;
    if (attempt?.connection.round !== handshake.round) return;
    if (!attempt.isAnswered) {
      attempt.isAnswered = true;
      attempt.deadlineMs =
        performance.now() + (CONNECT_TIMEOUTS_MS[this.attemptCount] ?? MAX_CONNECT_TIMEOUT_MS);
      this.attemptCount += 1;
    }
    attempt.connection.applyRemoteHandshake(handshake);
  }

  /** Called every second and on every connection state change. */
  reconnectIfNeeded(): void {
    const isAttemptPending = this.attempt !== null && performance.now() < this.attempt.deadlineMs;
    if (this.isOfferer && !isAttemptPending && !this.connection?.isOpen) this.startAttempt(this.round + 1);
  }

  close(): void {
    this.attempt?.connection.close();
    this.connection?.close();
  }

  private startAttempt(round: number): void {
    this.round = round;
    this.attempt?.connection.close();
    const connection: PeerConnection = new PeerConnection(round, this.isOfferer, this.configuration, {
      ...this.listener,
      onStateChange: () => {
        if (connection === this.attempt?.connection && connection.isOpen) this.replaceConnection(connection);
        this.reconnectIfNeeded();
        this.listener.onStateChange();
      },
    });
    this.attempt = { connection, isAnswered: false, deadlineMs: performance.now() + ANSWER_TIMEOUT_MS };
  }

  private replaceConnection(connection: PeerConnection): void {
    this.connection?.close();
    this.connection = connection;
    this.attempt = null;
    this.attemptCount = 0;
  }
}
