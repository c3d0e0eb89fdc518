import {
  BandwidthMonitor,
  IDLE_DEVICE_STATUS,
  type DeviceStatus,
  type PeerMessage,
} from '@nearhand/shared/calls';
import type { RemoteFeed } from '../device-session';
import type { PeerConnection } from './peer-connection';
import { ReconnectingLink } from './reconnecting-link';
import { limitToCapacity, SEND_PROFILES, type SendProfile } from './send-profile';
import { StillExchange, type StillExchangeOptions } from './still-exchange';
import { encodeBulkMessage, type Bytes, type WireMessage } from './wire-format';

const MAX_CONTROL_MESSAGE_LENGTH = 8000;
const STARTUP_PROFILE_DURATION_MS = 700;
/** A slow link fills its queue slowly, and has little capacity to spare for pings. */
const PING_INTERVAL_MS = { fastLink: 100, slowLink: 2000 };
const SPEECH_LEVEL_THRESHOLD = 0.02;
const SPEECH_HOLD_MS = 700;
/** Absorbs the delay of audio packets that queue behind image chunks. */
const CRITICAL_JITTER_BUFFER_MS = 400;

export interface LocalMedia {
  status: DeviceStatus;
  audioTrack: MediaStreamTrack | null;
  videoTrack: MediaStreamTrack | null;
  mainFeedId: string | null;
}

export interface RemotePeerOptions extends Pick<
  StillExchangeOptions,
  'copyLocalFrame' | 'onPreview' | 'onPeriodicStill'
> {
  isOfferer: boolean;
  configuration: RTCConfiguration;
  onHandshakeChange(): void;
  onChange(): void;
  onSpeakingChange(): void;
  onMessage(message: PeerMessage): void;
}

/** One remote endpoint: its reported status, its link, and the media that fits the link's capacity. */
export class RemotePeer {
  readonly link: ReconnectingLink;
  readonly stills: StillExchange;
  readonly bandwidth = new BandwidthMonitor();
  private local: LocalMedia = {
    status: IDLE_DEVICE_STATUS,
    audioTrack: null,
    videoTrack: null,
    mainFeedId: null,
  };
  private remote = { status: IDLE_DEVICE_STATUS, isBandwidthCritical: false, showsThumbnail: false };
  private lastSentStatus: { connection: PeerConnection; json: string } | null = null;
  private videoStartTimeMs: number | null = null;
  private activeTransferCount = 0;
  private isProbing = false;
  private lastSpeechTimeMs = -Infinity;
  private speaking = false;

  constructor(
    readonly userId: string,
    private readonly options: RemotePeerOptions,
  ) {
    this.link = new ReconnectingLink(options.isOfferer, options.configuration, {
      onHandshakeChange: options.onHandshakeChange,
      onStateChange: options.onChange,
      onMessage: (message, body) => void this.handleMessage(message, body).catch(console.warn),
    });
    this.stills = new StillExchange({
      ...options,
      copyLocalFrame: () => (this.isMediaAllowed ? options.copyLocalFrame() : null),
      isLinkSlow: () => this.isLinkSlow,
      sendMessage: (message, body) => this.sendMessage(message, body),
      runTransfer: (transfer) => this.runTransfer(transfer),
    });
  }

  get remoteFeed(): RemoteFeed {
    const { connection, state } = this.link;
    return {
      feed: { ...this.remote.status, userId: this.userId, connectionState: state },
      audioTrack: connection?.getReceiver('audio')?.track ?? null,
      videoTrack: connection?.getReceiver('video')?.track ?? null,
    };
  }

  get isSpeaking(): boolean {
    return this.speaking;
  }

  /** Until both endpoints have joined, they exchange only status messages. */
  get isMediaAllowed(): boolean {
    return this.statuses.every(({ joined }) => joined);
  }

  get isBandwidthCritical(): boolean {
    return this.bandwidth.isCritical || this.remote.isBandwidthCritical;
  }

  private get statuses(): DeviceStatus[] {
    return [this.local.status, this.remote.status];
  }

  private get isStillsOnly(): boolean {
    return this.statuses.some(({ stillsOnly }) => stillsOnly);
  }

  private get isCapped(): boolean {
    return this.isStillsOnly || this.statuses.some(({ lowBandwidth }) => lowBandwidth !== 'off');
  }

  private get isLinkSlow(): boolean {
    return this.bandwidth.hasLowEstimate || this.isCapped;
  }

  private get outgoingVideoTrack(): MediaStreamTrack | null {
    const canSend =
      this.isMediaAllowed &&
      this.activeTransferCount === 0 &&
      !this.isStillsOnly &&
      !this.bandwidth.isAwaitingProbe;
    return canSend ? this.local.videoTrack : null;
  }

  syncOutgoingMedia(local: LocalMedia = this.local): void {
    this.local = local;
    const { connection } = this.link;
    if (!connection) return;
    if (this.lastSentStatus && this.lastSentStatus.connection !== connection) {
      this.videoStartTimeMs = this.lastSentStatus = null;
      this.stills.cancelRequest();
    }
    this.sendStatusIfChanged(connection);

    const video = this.outgoingVideoTrack;
    if (video) this.videoStartTimeMs ??= performance.now();
    const audio = this.isMediaAllowed ? local.audioTrack : null;
    const captureSize = local.videoTrack?.getSettings() ?? {};
    connection.setOutgoingMedia({ audio, video, captureSize, profile: this.selectSendProfile() });
    const audioReceiver = connection.getReceiver('audio');
    if (audioReceiver)
      audioReceiver.jitterBufferTarget = this.isBandwidthCritical ? CRITICAL_JITTER_BUFFER_MS : null;
  }

  async sendMessage(message: WireMessage, body?: Bytes): Promise<void> {
    const { connection } = this.link;
    if (!connection) return;
    if (!body && JSON.stringify(message).length <= MAX_CONTROL_MESSAGE_LENGTH) {
      return connection.sendControlMessage(message);
    }
    await this.runTransfer(() =>
      connection.bulkChannel.sendMessage(encodeBulkMessage(message, body), this.isLinkSlow),
    );
  }

  pollAudioLevel(): void {
    const [source] = this.link.connection?.getReceiver('audio')?.getSynchronizationSources() ?? [];
    const isAudible = this.link.state === 'connected' && this.remote.status.microphone;
    if (isAudible && (source?.audioLevel ?? 0) > SPEECH_LEVEL_THRESHOLD)
      this.lastSpeechTimeMs = performance.now();
    const speaking = performance.now() - this.lastSpeechTimeMs < SPEECH_HOLD_MS;
    if (speaking === this.speaking) return;
    this.speaking = speaking;
    this.options.onSpeakingChange();
  }

  /** Reconnects, sends a periodic still and samples the bandwidth, each when due. */
  async pollLink(): Promise<void> {
    this.link.reconnectIfNeeded();
    const connection = this.link.connection?.isOpen && this.isMediaAllowed ? this.link.connection : null;
    if (connection && this.isStillsOnly) this.stills.sendPeriodicStillIfDue().catch(console.warn);
    if (this.activeTransferCount > 0) return;

    // Firefox reports no estimate. Zero leaves the decision to the probes.
    const estimateKbps =
      connection && this.outgoingVideoTrack ? ((await connection.getEstimatedKbps()) ?? 0) : null;
    const manuallyCapped = this.statuses.some(({ lowBandwidth }) => lowBandwidth === 'manual');
    this.bandwidth.recordEstimate({ timeMs: performance.now(), estimateKbps, manuallyCapped });
  }

  /** Pauses the video while the link is congested, and otherwise starts a capacity probe when one is due. */
  pollCongestion(): void {
    const { connection } = this.link;
    if (!connection?.isOpen || !this.isMediaAllowed || this.activeTransferCount > 0) return;
    const isKnownSlow = this.isCapped || this.bandwidth.slowCapacityKbps !== null;
    connection.congestion.poll(isKnownSlow ? PING_INTERVAL_MS.slowLink : PING_INTERVAL_MS.fastLink);
    if (connection.congestion.isCongested) {
      this.bandwidth.recordCongestion(performance.now());
      this.syncOutgoingMedia();
    } else if (!this.isProbing && this.bandwidth.isProbeDue(performance.now())) {
      void this.probeCapacity(connection);
    }
  }

  close(): void {
    this.link.close();
    this.stills.cancelRequest();
  }

  private sendStatusIfChanged(connection: PeerConnection): void {
    const { status, mainFeedId } = this.local;
    const message: WireMessage = {
      kind: 'status',
      status,
      isBandwidthCritical: this.bandwidth.isCritical,
      showsThumbnail: mainFeedId !== null && mainFeedId !== this.userId,
    };
    const json = JSON.stringify(message);
    if (json !== this.lastSentStatus?.json) connection.sendControlMessage(message);
    this.lastSentStatus = { connection, json };
  }

  private selectSendProfile(): SendProfile {
    if (this.bandwidth.isAwaitingProbe) return SEND_PROFILES.critical;
    const profile = this.selectModeProfile();
    const { slowCapacityKbps } = this.bandwidth;
    return slowCapacityKbps === null ? profile : limitToCapacity(profile, slowCapacityKbps);
  }

  private selectModeProfile(): SendProfile {
    if (this.isCapped) return SEND_PROFILES.low;
    if (this.local.status.video === 'screen') return SEND_PROFILES.screen;
    if (this.remote.showsThumbnail) return SEND_PROFILES.thumbnail;
    const elapsedMs = this.videoStartTimeMs === null ? 0 : performance.now() - this.videoStartTimeMs;
    return elapsedMs < STARTUP_PROFILE_DURATION_MS ? SEND_PROFILES.startup : SEND_PROFILES.full;
  }

  private async runTransfer(transfer: () => Promise<unknown>): Promise<void> {
    if (!this.isLinkSlow) {
      await transfer();
      return;
    }
    this.activeTransferCount += 1;
    this.syncOutgoingMedia();
    try {
      await transfer();
    } finally {
      this.activeTransferCount -= 1;
      this.options.onChange();
    }
  }

  private async probeCapacity(connection: PeerConnection): Promise<void> {
    this.isProbing = true;
    const kbps = await connection.bulkChannel.probeCapacityKbps();
    this.isProbing = false;
    if (connection.isOpen) this.bandwidth.recordProbe(performance.now(), kbps);
    this.options.onChange();
  }

  private async handleMessage(message: WireMessage, body?: Bytes): Promise<void> {
    if (message.kind === 'status') {
      this.remote = message;
      this.syncOutgoingMedia();
      // In a later task, so that the tracks are attached before the app renders the change.
      return void setTimeout(this.options.onChange);
    }
    if (message.kind === 'still-request') return this.stills.handleRequest();
    if (message.kind === 'still-unavailable') return this.stills.cancelRequest();
    if (!this.isMediaAllowed) return;
    if (message.kind === 'image') return body && this.stills.handleImage(message, body);
    if (message.kind === 'app')
      this.options.onMessage({ topic: message.topic, payload: message.payload, fromId: this.userId });
  }
}
