import type { Facing, MediaState, Rect, Size } from './media-state.types';
import type { IceServer, Signalling } from './signalling';

export interface StillImage extends Size {
  /** A `data:` URL. */
  uri: string;
  mimeType: string;
}

export interface Recording {
  /** A `blob:` URL in a browser, a file on a phone. */
  uri: string;
  mimeType: string;
  durationSec: number;
}

/** One participant's video rectangle, in points from the surface's top left. Later tiles are drawn on top. */
export interface Tile extends Rect {
  userId: string;
  mirrored: boolean;
  radius: number;
}

export interface JoinOptions {
  facing: Facing;
  camera: boolean;
  microphone: boolean;
}

export interface PeerMessage {
  topic: string;
  /** Untrusted input from another device: validate it before use. */
  payload: unknown;
  /** Taken from the connection that delivered the message, so the sender cannot forge it. */
  fromId: string;
}

/** Arguments and results are plain JSON, so that an implementation can run inside a web view. */
export interface MediaCommands {
  /** The users allowed to connect: everyone who has joined or is being rung. */
  setRoster(userIds: string[]): Promise<void>;
  /** Opens the camera and microphone and starts sending. Until then the connections carry no media. */
  join(options: JoinOptions): Promise<void>;
  setMicrophone(enabled: boolean): Promise<void>;
  setCamera(enabled: boolean): Promise<void>;
  flipCamera(): Promise<void>;
  setTorch(enabled: boolean): Promise<void>;
  setZoom(value: number): Promise<void>;
  setScreenShare(enabled: boolean): Promise<void>;
  setLowBandwidth(enabled: boolean): Promise<void>;
  setStillsOnly(enabled: boolean): Promise<void>;
  setTiles(tiles: Tile[]): Promise<void>;
  /**
   * To everyone connected now, or to one of them. Messages of up to 8 kB arrive in order. Larger ones, up to
   * 4 MB, take a second, paced channel, so that they delay neither speech nor small messages.
   */
  send(topic: string, payload: unknown, toId?: string): Promise<void>;
  /** The frame of `userId`'s video that this device currently shows, as a JPEG. */
  grabFrame(userId: string): Promise<StillImage>;
  /** A full-resolution frame from `userId`'s camera. For a remote camera, a `preview` event fires first. */
  takeStill(userId: string): Promise<StillImage>;
  /** Records the first tile's video with every participant's audio. */
  startRecording(): Promise<void>;
  stopRecording(): Promise<Recording | null>;
  /** These three are used through `openFrameWorker`. */
  startWorker(workerId: number, userId: string, source: string): Promise<void>;
  postToWorker(workerId: number, message: unknown): Promise<void>;
  stopWorker(workerId: number): Promise<void>;
  close(): Promise<void>;
}

export interface MediaEvents {
  state(state: MediaState): void;
  /** The other participants who are speaking. It changes too often to be part of `state`. */
  speakers(userIds: string[]): void;
  message(message: PeerMessage): void;
  preview(picture: StillImage): void;
  worker(workerId: number, message: unknown): void;
  /** Fires every `KEEPALIVE_INTERVAL_MS`, also while Android has suspended the backgrounded app's own timers. */
  keepalive(): void;
}

/** The real-time media of one call on one device. */
export interface MediaSession extends MediaCommands {
  /** The same object until the next `state` event. */
  getState(): MediaState;
  /** Returns the unsubscribe function. */
  on<Name extends keyof MediaEvents>(name: Name, listener: MediaEvents[Name]): () => void;
}

export interface MediaSessionOptions {
  userId: string;
  /** Unique per session, which distinguishes a reload or a second device of the same user. */
  endpointId: string;
  iceServers: IceServer[];
  /** Sends everything through TURN, for networks that forbid direct paths. */
  relayOnly: boolean;
  signalling: Signalling;
}
