import {
  createIdleMediaState,
  KEEPALIVE_INTERVAL_MS,
  type DeviceStatus,
  type JoinOptions,
  type MediaEvents,
  type MediaSession,
  type MediaState,
  type PeerFeed,
  type Recording,
  type Size,
  type StillImage,
  type Tile,
} from '@nearhand/shared/calls';
import { createNanoEvents } from 'nanoevents';
import { CallRecorder } from './call-recorder';
import type { CaptureHardware } from './capture-hardware';
import { FeedPlayer } from './feed-player';
import { FrameFeeder } from './frame-feeder';
import { copyVideoFrame, encodeImage, FULL_QUALITY_ENCODING } from './images';
import { LocalDevices } from './local-devices';

export interface RemoteFeed {
  feed: Omit<PeerFeed, 'frameSize'>;
  audioTrack: MediaStreamTrack | null;
  videoTrack: MediaStreamTrack | null;
}

export interface TransportState extends Pick<MediaState, 'stillsRecommended' | 'superseded'> {
  remoteFeeds: RemoteFeed[];
  isBandwidthLow: boolean;
}

const RESUME_PLAYBACK_INTERVAL_MS = 500;

/** The local half of a media session: capture, playback and recording. A subclass provides the transport. */
export abstract class DeviceSession implements MediaSession {
  /** Contains every video element. The caller attaches it to the document. */
  readonly element = document.createElement('div');
  protected readonly events = createNanoEvents<MediaEvents>();
  protected readonly devices: LocalDevices;
  protected readonly players = new Map<string, FeedPlayer>();
  private readonly feeders = new Map<number, FrameFeeder>();
  private readonly timers: ReturnType<typeof setInterval>[] = [];
  private readonly settings = { joined: false, lowBandwidth: false, stillsOnly: false };
  private recorder: CallRecorder | null = null;
  private tiles: Tile[] = [];
  private state: MediaState;
  private closed = false;

  constructor(
    protected readonly userId: string,
    private readonly hardware: CaptureHardware,
  ) {
    this.element.style.cssText = 'position:absolute;inset:0;overflow:hidden;isolation:isolate';
    this.devices = new LocalDevices(hardware, () => this.syncState());
    this.state = createIdleMediaState(userId);
    this.startTimer(
      () => this.players.forEach((player) => player.resumePlayback()),
      RESUME_PLAYBACK_INTERVAL_MS,
    );
    this.startTimer(() => this.events.emit('keepalive'), KEEPALIVE_INTERVAL_MS);
  }

  abstract setRoster(userIds: string[]): Promise<void>;
  abstract send(topic: string, payload: unknown, toId?: string): Promise<void>;
  protected abstract getTransportState(): TransportState;
  /** Applies the current local tracks and `status` to the transport. */
  protected abstract syncOutgoingMedia(status: DeviceStatus): void;
  protected abstract fetchRemoteStill(userId: string): Promise<StillImage>;
  protected abstract closeTransport(): void;

  getState(): MediaState {
    return this.state;
  }

  on<Name extends keyof MediaEvents>(name: Name, listener: MediaEvents[Name]): () => void {
    return this.events.on(name, listener);
  }

  async join({ facing, camera, microphone }: JoinOptions): Promise<void> {
    // Announce first, so that peers start sending while the local camera is still opening.
    this.updateSettings({ joined: true });
    await Promise.all([this.devices.setCamera(camera, facing), this.devices.setMicrophone(microphone)]);
  }

  async setMicrophone(enabled: boolean): Promise<void> {
    if (this.settings.joined) await this.devices.setMicrophone(enabled);
  }

  async setCamera(enabled: boolean): Promise<void> {
    if (this.settings.joined) await this.devices.setCamera(enabled);
  }

  async setScreenShare(enabled: boolean): Promise<void> {
    if (this.settings.joined) await this.devices.setScreenShare(enabled);
  }

  flipCamera(): Promise<void> {
    return this.devices.flipCamera();
  }

  setTorch(enabled: boolean): Promise<void> {
    return this.devices.setTorch(enabled);
  }

  setZoom(value: number): Promise<void> {
    return this.devices.setZoom(value);
  }

  async setLowBandwidth(lowBandwidth: boolean): Promise<void> {
    this.updateSettings({ lowBandwidth });
  }

  async setStillsOnly(stillsOnly: boolean): Promise<void> {
    this.updateSettings({ stillsOnly });
  }

  async setTiles(tiles: Tile[]): Promise<void> {
    this.tiles = tiles;
    this.syncState();
  }

  async grabFrame(userId: string): Promise<StillImage> {
    const frame = this.copyFrame(userId);
    if (!frame) throw new Error(`No video frame is available for userId ${userId}`);
    return encodeImage(frame, FULL_QUALITY_ENCODING);
  }

  takeStill(userId: string): Promise<StillImage> {
    return userId === this.userId ? this.grabFrame(userId) : this.fetchRemoteStill(userId);
  }

  async startRecording(): Promise<void> {
    if (this.closed) return;
    this.recorder ??= new CallRecorder(() => this.players.get(this.mainFeedId ?? this.userId));
    this.syncState();
  }

  async stopRecording(): Promise<Recording | null> {
    const { recorder } = this;
    this.recorder = null;
    this.syncState();
    return recorder ? recorder.stop() : null;
  }

  async startWorker(workerId: number, userId: string, source: string): Promise<void> {
    if (this.closed) return;
    const emitMessage = (message: unknown): void => this.events.emit('worker', workerId, message);
    this.feeders.set(workerId, new FrameFeeder(source, () => this.players.get(userId), emitMessage));
  }

  async postToWorker(workerId: number, message: unknown): Promise<void> {
    this.feeders.get(workerId)?.postMessage(message);
  }

  async stopWorker(workerId: number): Promise<void> {
    this.feeders.get(workerId)?.close();
    this.feeders.delete(workerId);
  }

  async close(): Promise<void> {
    if (this.closed) return;
    this.closed = true;
    this.events.events = {};
    this.timers.forEach((timer) => clearInterval(timer));
    this.closeTransport();
    this.devices.close();
    for (const resources of [this.feeders, this.players]) {
      resources.forEach((resource) => resource.close());
      resources.clear();
    }
    this.element.remove();
    const discardedRecording = await this.stopRecording();
    if (discardedRecording) URL.revokeObjectURL(discardedRecording.uri);
  }

  protected get mainFeedId(): string | null {
    return this.tiles[0]?.userId ?? null;
  }

  /** Runs `callback` every `intervalMs` until the session closes. */
  protected startTimer(callback: () => void, intervalMs: number): void {
    this.timers.push(setInterval(callback, intervalMs));
  }

  protected copyFrame(userId: string): HTMLCanvasElement | null {
    const player = this.players.get(userId);
    return player?.frameSize ? copyVideoFrame(player.video) : null;
  }

  /** Recomputes what is sent, played and reported. Idempotent, and called after every change. */
  protected syncState(): void {
    if (this.closed) return;
    const { remoteFeeds, isBandwidthLow, stillsRecommended, superseded } = this.getTransportState();
    if (superseded) this.devices.close();
    const automaticMode = isBandwidthLow ? 'auto' : 'off';
    const status: DeviceStatus = {
      ...this.devices.status,
      ...this.settings,
      lowBandwidth: this.settings.lowBandwidth ? 'manual' : automaticMode,
      recording: this.recorder !== null,
    };
    this.syncOutgoingMedia(status);
    this.syncPlayers(status.joined ? remoteFeeds.filter(({ feed }) => feed.joined) : []);

    const getFrameSize = (userId: string): Size | null => this.players.get(userId)?.frameSize ?? null;
    const state: MediaState = {
      self: { ...status, userId: this.userId, frameSize: getFrameSize(this.userId) },
      peers: remoteFeeds.map(({ feed }) => ({ ...feed, frameSize: getFrameSize(feed.userId) })),
      deviceErrors: this.devices.errors,
      canShareScreen: this.hardware.screen !== null,
      stillsRecommended,
      superseded,
    };
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    this.events.emit('state', state);
  }

  private updateSettings(change: Partial<typeof this.settings>): void {
    Object.assign(this.settings, change);
    this.syncState();
  }

  private syncPlayers(remoteFeeds: RemoteFeed[]): void {
    for (const [userId, player] of this.players) {
      if (userId === this.userId || remoteFeeds.some(({ feed }) => feed.userId === userId)) continue;
      player.close();
      this.players.delete(userId);
    }
    this.getOrCreatePlayer(this.userId).setVideoTrack(this.devices.videoTrack);
    for (const { feed, audioTrack, videoTrack } of remoteFeeds) {
      const player = this.getOrCreatePlayer(feed.userId);
      player.setAudioTrack(audioTrack);
      const shouldKeepStill = player.isShowingStill && (feed.stillsOnly || this.settings.stillsOnly);
      if (feed.video === 'off') player.setVideoTrack(null);
      else if (!shouldKeepStill) player.setVideoTrack(videoTrack);
    }
    this.applyTiles();
    const audioTracks = [this.devices.audioTrack, ...remoteFeeds.map(({ audioTrack }) => audioTrack)];
    this.recorder?.setAudioTracks(audioTracks.filter((track) => track !== null));
  }

  private getOrCreatePlayer(userId: string): FeedPlayer {
    const existingPlayer = this.players.get(userId);
    if (existingPlayer) return existingPlayer;
    const player = new FeedPlayer(userId, () => this.syncState());
    this.players.set(userId, player);
    this.element.append(player.video);
    return player;
  }

  private applyTiles(): void {
    for (const [userId, player] of this.players) {
      const index = this.tiles.findIndex((tile) => tile.userId === userId);
      player.setTile(this.tiles[index], index);
    }
  }
}
