import { MAX_CANDIDATE_COUNT, type Handshake, type Size } from '@nearhand/shared/calls';
import pLimit from 'p-limit';
import { BulkChannel } from './bulk-channel';
import { CongestionDetector } from './congestion-detector';
import { buildVideoEncoding, setAudioPacketTime, type SendProfile } from './send-profile';
import { decodeBulkMessage, parseWireMessage, type Bytes, type WireMessage } from './wire-format';

type TrackKind = 'audio' | 'video';

export interface OutgoingMedia extends Record<TrackKind, MediaStreamTrack | null> {
  profile: SendProfile;
  /** Known before `video` may be sent, so that the encoder is configured while the call rings. */
  captureSize: Partial<Size>;
}

export interface ConnectionListener {
  /** The local description or candidate list changed. */
  onHandshakeChange(): void;
  onStateChange(): void;
  onMessage(message: WireMessage, body?: Bytes): void;
}

function sendIfOpen(channel: RTCDataChannel, message: WireMessage): void {
  if (channel.readyState === 'open') channel.send(JSON.stringify(message));
}

/** One RTCPeerConnection, negotiated once with an audio and a video transceiver whose tracks are replaced later. */
export class PeerConnection {
  readonly bulkChannel: BulkChannel;
  readonly congestion = new CongestionDetector((timeMs) =>
    sendIfOpen(this.pingChannel, { kind: 'ping', timeMs }),
  );
  private readonly connection: RTCPeerConnection;
  private readonly controlChannel: RTCDataChannel;
  private readonly pingChannel: RTCDataChannel;
  private readonly abortController = new AbortController();
  private readonly queues = { handshake: pLimit(1), audio: pLimit(1), video: pLimit(1) };
  /** The last applied sender parameters, as JSON. */
  private readonly appliedParameters = { audio: '', video: '' };
  private readonly localCandidates: string[] = [];
  private readonly remoteCandidates = new Set<string>();
  private localSdp: string | null = null;

  constructor(
    readonly round: number,
    private readonly isOfferer: boolean,
    configuration: RTCConfiguration,
    private readonly listener: ConnectionListener,
  ) {
    this.connection = new RTCPeerConnection({ ...configuration, bundlePolicy: 'max-bundle' });
    this.controlChannel = this.connection.createDataChannel('control', { negotiated: true, id: 0 });
    const bulkDataChannel = this.connection.createDataChannel('bulk', { negotiated: true, id: 1 });
    bulkDataChannel.binaryType = 'arraybuffer';
    this.pingChannel = this.connection.createDataChannel('ping', {
      negotiated: true,
      id: 2,
      ordered: false,
      maxRetransmits: 0,
    });
    this.bulkChannel = new BulkChannel(
      (packet) => {
        if (bulkDataChannel.readyState === 'open') bulkDataChannel.send(packet);
      },
      (bytes) => {
        const decoded = decodeBulkMessage(bytes);
        if (decoded) listener.onMessage(decoded.message, decoded.body);
      },
    );
    this.addEventListeners(bulkDataChannel);
    if (isOfferer) {
      this.connection.addTransceiver('audio');
      this.connection.addTransceiver('video');
      this.enqueueTask('handshake', () => this.createLocalDescription());
    }
  }

  get handshake(): Handshake | null {
    if (this.localSdp === null) return null;
    return { round: this.round, sdp: this.localSdp, candidates: [...this.localCandidates] };
  }

  get isOpen(): boolean {
    return this.connection.connectionState === 'connected' && this.controlChannel.readyState === 'open';
  }

  /** Idempotent: a repeated handshake adds only its new candidates. */
  applyRemoteHandshake({ sdp, candidates }: Handshake): void {
    this.enqueueTask('handshake', async () => {
      if (!this.connection.remoteDescription) {
        await this.connection.setRemoteDescription({ type: this.isOfferer ? 'answer' : 'offer', sdp });
        if (!this.isOfferer) {
          for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
          await this.createLocalDescription();
        }
      }
      const newCandidates = candidates.filter((candidate) => !this.remoteCandidates.has(candidate));
      newCandidates.forEach((candidate) => this.remoteCandidates.add(candidate));
      // One rejected candidate must not block the others.
      await Promise.allSettled(
        newCandidates.map((candidate) => this.connection.addIceCandidate({ candidate, sdpMLineIndex: 0 })),
      );
    });
  }

  getReceiver(kind: TrackKind): RTCRtpReceiver | undefined {
    return this.getTransceiver(kind)?.receiver;
  }

  sendControlMessage(message: WireMessage): void {
    sendIfOpen(this.controlChannel, message);
  }

  setOutgoingMedia({ audio, video, profile, captureSize }: OutgoingMedia): void {
    this.enqueueTask('video', () => {
      const { width = profile.maxLongSide, height = profile.maxShortSide } = captureSize;
      const encoding = buildVideoEncoding(profile, { width, height });
      return this.configureSender('video', video, encoding, profile.degradation);
    });
    this.enqueueTask('audio', () =>
      this.configureSender('audio', audio, { maxBitrate: profile.audioKbps * 1000 }),
    );
  }

  async getEstimatedKbps(): Promise<number | null> {
    const report = await this.connection.getStats();
    const entries = [...report.values()] as RTCTransportStats[];
    const pairId = entries.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
    const pair = report.get(pairId ?? '') as RTCIceCandidatePairStats | undefined;
    return pair?.availableOutgoingBitrate === undefined ? null : pair.availableOutgoingBitrate / 1000;
  }

  close(): void {
    this.abortController.abort();
    this.bulkChannel.close();
    this.connection.close();
  }

  private addEventListeners(bulkDataChannel: RTCDataChannel): void {
    const { signal } = this.abortController;
    const handleStateChange = (): void => this.listener.onStateChange();
    const handleCandidate = ({ candidate }: RTCPeerConnectionIceEvent): void => {
      if (!candidate?.candidate || this.localCandidates.length >= MAX_CANDIDATE_COUNT) return;
      this.localCandidates.push(candidate.candidate);
      this.listener.onHandshakeChange();
    };
    const handleMessage = ({ data }: MessageEvent<unknown>): void => {
      if (data instanceof ArrayBuffer) return this.bulkChannel.handlePacket(new Uint8Array(data));
      const message = parseWireMessage(String(data));
      if (message?.kind === 'ping') sendIfOpen(this.pingChannel, { ...message, kind: 'pong' });
      else if (message?.kind === 'pong') this.congestion.handlePong(message.timeMs);
      else if (message) this.listener.onMessage(message);
    };
    this.connection.addEventListener('icecandidate', handleCandidate, { signal });
    this.connection.addEventListener('connectionstatechange', handleStateChange, { signal });
    this.controlChannel.addEventListener('open', handleStateChange, { signal });
    this.controlChannel.addEventListener('close', handleStateChange, { signal });
    for (const channel of [this.controlChannel, bulkDataChannel, this.pingChannel]) {
      channel.addEventListener('message', handleMessage, { signal });
    }
  }

  private async createLocalDescription(): Promise<void> {
    await this.connection.setLocalDescription();
    this.localSdp = setAudioPacketTime(this.connection.localDescription?.sdp ?? '');
    this.listener.onHandshakeChange();
  }

  /** Applies `encoding` before attaching `track`, so that no frame is sent above the limits. */
  private async configureSender(
    kind: TrackKind,
    track: MediaStreamTrack | null,
    encoding: RTCRtpEncodingParameters,
    degradationPreference?: RTCDegradationPreference,
  ): Promise<void> {
    const sender = this.getTransceiver(kind)?.sender;
    if (!sender) return;
    if (!track && sender.track) await sender.replaceTrack(null);
    const serialized = JSON.stringify([encoding, degradationPreference]);
    if (serialized !== this.appliedParameters[kind]) {
      const parameters = sender.getParameters();
      const encodings = parameters.encodings.map((current) => ({ ...current, ...encoding }));
      await sender.setParameters({ ...parameters, encodings, degradationPreference });
      this.appliedParameters[kind] = serialized;
    }
    if (sender.track !== track) await sender.replaceTrack(track);
  }

  private getTransceiver(kind: TrackKind): RTCRtpTransceiver | undefined {
    return this.connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind);
  }

  /** Failures are only logged: a connection that does not open is replaced, and senders are reconfigured each second. */
  private enqueueTask(queueName: keyof typeof this.queues, task: () => Promise<void>): void {
    const { signal } = this.abortController;
    this.queues[queueName](() => (signal.aborted ? undefined : task())).catch((error: unknown) => {
      if (!signal.aborted)
        console.warn(`The ${queueName} task of connection round ${this.round} failed`, error);
    });
  }
}
