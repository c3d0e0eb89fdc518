import type {
  DeviceStatus,
  JoinOptions,
  MediaSessionOptions,
  Signal,
  StillImage,
} from '@nearhand/shared/calls';
import {
  createBrowserHardware,
  DeviceSession,
  type CaptureHardware,
  type TransportState,
} from '../device-session';
import { CONGESTION_POLL_INTERVAL_MS } from './congestion-detector';
import { getNextGeneration, isSuperseded, selectRemoteEndpoints } from './endpoints';
import { RemotePeer } from './remote-peer';

/** Batches a burst of ICE candidates into one write. */
const PUBLISH_DELAY_MS = 30;
const LINK_POLL_INTERVAL_MS = 1000;
const AUDIO_LEVEL_POLL_INTERVAL_MS = 100;

/**
 * A full-mesh WebRTC call. Connections are established without tracks while the call rings, so accepting takes
 * one round trip.
 */
export class WebRtcSession extends DeviceSession {
  /** Keyed by `endpointId`. */
  private readonly peers = new Map<string, RemotePeer>();
  private readonly unsubscribeFromSignals: () => void;
  private roster: string[] = [];
  /** Null before the first snapshot and after `close`. */
  private signals: Signal[] | null = null;
  private generation = 0;
  private publishedJson = '';
  private publishTimer: ReturnType<typeof setTimeout> | undefined;

  /** `hardware` overrides the browser's own capture features. */
  constructor(
    private readonly options: MediaSessionOptions,
    hardware: Partial<CaptureHardware> = {},
  ) {
    super(options.userId, { ...createBrowserHardware(), ...hardware });
    this.startTimer(() => void this.pollLinks(), LINK_POLL_INTERVAL_MS);
    this.startTimer(() => this.peers.forEach((peer) => peer.pollAudioLevel()), AUDIO_LEVEL_POLL_INTERVAL_MS);
    this.startTimer(() => this.peers.forEach((peer) => peer.pollCongestion()), CONGESTION_POLL_INTERVAL_MS);
    this.unsubscribeFromSignals = options.signalling.subscribe((signals) => {
      this.signals = signals;
      this.syncPeers();
    });
  }

  async setRoster(userIds: string[]): Promise<void> {
    this.roster = userIds;
    this.syncPeers();
  }

  override join(options: JoinOptions): Promise<void> {
    const devicesOpened = super.join(options);
    this.syncPeers();
    return devicesOpened;
  }

  override setLowBandwidth(enabled: boolean): Promise<void> {
    // Disabling also resets the automatic mode, which triggers again if the link stays slow.
    if (!enabled) this.peers.forEach((peer) => peer.bandwidth.reset());
    return super.setLowBandwidth(enabled);
  }

  async send(topic: string, payload: unknown, toId?: string): Promise<void> {
    const recipients = this.getJoinedPeers().filter(({ userId }) => toId === undefined || userId === toId);
    await Promise.all(recipients.map((peer) => peer.sendMessage({ kind: 'app', topic, payload })));
  }

  protected async fetchRemoteStill(userId: string): Promise<StillImage> {
    const peer = this.getJoinedPeers().find((candidate) => candidate.userId === userId);
    if (peer?.link.state !== 'connected') throw new Error(`userId ${userId} is not connected`);
    return peer.stills.requestStill();
  }

  protected getTransportState(): TransportState {
    const peers = [...this.peers.values()];
    // Joined endpoints sort first, so they represent a user who has several.
    const feeds = peers
      .map((peer) => peer.remoteFeed)
      .sort((a, b) => Number(b.feed.joined) - Number(a.feed.joined));
    return {
      remoteFeeds: this.roster.flatMap((userId) => feeds.find(({ feed }) => feed.userId === userId) ?? []),
      isBandwidthLow: peers.some((peer) => peer.bandwidth.isLow),
      stillsRecommended: peers.some((peer) => peer.isBandwidthCritical),
      superseded: isSuperseded(this.signals ?? [], this.buildLocalSignal()),
    };
  }

  protected syncOutgoingMedia(status: DeviceStatus): void {
    const { audioTrack, videoTrack } = this.devices;
    this.peers.forEach((peer) =>
      peer.syncOutgoingMedia({ status, audioTrack, videoTrack, mainFeedId: this.mainFeedId }),
    );
  }

  protected closeTransport(): void {
    this.unsubscribeFromSignals();
    this.signals = null;
    clearTimeout(this.publishTimer);
    this.peers.forEach((peer) => peer.close());
    this.peers.clear();
  }

  private getJoinedPeers(): RemotePeer[] {
    return [...this.peers.values()].filter((peer) => peer.isMediaAllowed);
  }

  private buildLocalSignal(): Signal {
    const handshakes: Signal['handshakes'] = {};
    for (const [endpointId, { link }] of this.peers) {
      if (link.handshake) handshakes[endpointId] = link.handshake;
    }
    return {
      endpointId: this.options.endpointId,
      userId: this.userId,
      generation: this.generation,
      handshakes,
    };
  }

  private syncPeers(): void {
    if (!this.signals) return;
    if (this.getState().self.joined) this.generation ||= getNextGeneration(this.signals, this.userId);
    const remoteSignals = selectRemoteEndpoints(this.signals, this.roster, this.buildLocalSignal());
    for (const [endpointId, peer] of this.peers) {
      if (remoteSignals.some((signal) => signal.endpointId === endpointId)) continue;
      peer.close();
      this.peers.delete(endpointId);
      this.emitSpeakers();
    }
    for (const signal of remoteSignals) {
      const peer = this.peers.get(signal.endpointId) ?? this.addPeer(signal);
      const handshake = signal.handshakes[this.options.endpointId];
      if (handshake) peer.link.applyRemoteHandshake(handshake);
    }
    this.schedulePublish();
    this.syncState();
  }

  private addPeer({ endpointId, userId }: Signal): RemotePeer {
    const { iceServers, relayOnly } = this.options;
    const peer = new RemotePeer(userId, {
      isOfferer: this.options.endpointId < endpointId,
      configuration: { iceServers, iceTransportPolicy: relayOnly ? 'relay' : 'all' },
      onHandshakeChange: () => this.schedulePublish(),
      onChange: () => this.syncState(),
      onSpeakingChange: () => this.emitSpeakers(),
      onMessage: (message) => this.events.emit('message', message),
      onPreview: (preview) => this.events.emit('preview', preview),
      onPeriodicStill: (still) => this.players.get(userId)?.showStill(still),
      copyLocalFrame: () => this.copyFrame(this.userId),
    });
    this.peers.set(endpointId, peer);
    return peer;
  }

  private emitSpeakers(): void {
    const speakers = [...this.peers.values()].filter((peer) => peer.isSpeaking);
    this.events.emit(
      'speakers',
      speakers.map(({ userId }) => userId),
    );
  }

  private schedulePublish(): void {
    this.publishTimer ??= setTimeout(() => {
      this.publishTimer = undefined;
      const signal = this.buildLocalSignal();
      const json = JSON.stringify(signal);
      if (json !== this.publishedJson) this.options.signalling.publish(signal);
      this.publishedJson = json;
    }, PUBLISH_DELAY_MS);
  }

  private async pollLinks(): Promise<void> {
    await Promise.allSettled([...this.peers.values()].map((peer) => peer.pollLink()));
    this.syncState();
  }
}
