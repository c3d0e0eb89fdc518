import type { Facing, MediaState, Rect, Size } from './media-state.types';
import type { IceServer, Signalling } from './signalling';

export interface Picture extends Size {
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

/** Where one participant's picture is drawn, in points from the surface's top left. Later tiles lie on top. */
export interface Tile extends Rect {
  userId: string;
  mirrored: boolean;
  radius: number;
}

export interface PeerMessage {
  topic: string;
  /** From another device: parse it before use. */
  payload: unknown;
  /** Known from the connection it came by, so it cannot be forged. */
  fromId: string;
}

/** Arguments and results are plain JSON, so that a version can live on the far side of a web view. */
export interface MediaCommands {
  /** Who may be connected: everyone in the call or being rung. */
  setRoster(userIds: string[]): Promise<void>;
  /** Opens the camera and microphone and lets media flow. Until then only the connection is prepared. */
  join(devices: { facing: Facing; camera: boolean; microphone: boolean }): Promise<void>;
  setMicrophone(on: boolean): Promise<void>;
  setCamera(on: boolean): Promise<void>;
  flipCamera(): Promise<void>;
  setTorch(on: boolean): Promise<void>;
  setZoom(value: number): Promise<void>;
  setScreenShare(on: boolean): Promise<void>;
  setLowBandwidth(on: boolean): Promise<void>;
  setStillsOnly(on: boolean): Promise<void>;
  arrange(tiles: Tile[]): Promise<void>;
  /**
   * To everyone connected now, or to one of them. Messages of up to 8 kB arrive in order. Larger ones, up to
   * 4 MB, take a second, paced channel, so that they delay neither speech nor small messages.
   */
  send(topic: string, payload: unknown, toId?: string): Promise<void>;
  /** That participant's picture as this device shows it now, as a JPEG. */
  grabFrame(userId: string): Promise<Picture>;
  /** A sharp picture from that participant's own camera. From another's, a `preview` event comes first. */
  takeStill(userId: string): Promise<Picture>;
  /** Records the first tile's picture, with every voice. */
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
  message(message: PeerMessage): void;
  preview(picture: Picture): void;
  worker(workerId: number, message: unknown): void;
}

/** The live side of one call on one device. */
export interface MediaSession extends MediaCommands {
  /** The same object until the next `state` event. */
  getState(): MediaState;
  /** Returns the function that stops listening. */
  on<Name extends keyof MediaEvents>(name: Name, listener: MediaEvents[Name]): () => void;
}

export interface MediaSessionOptions {
  userId: string;
  /** New for every session, so that a reload or a second device is told apart. */
  endpointId: string;
  iceServers: IceServer[];
  /** Sends everything through TURN, for networks that forbid direct paths. */
  relayOnly: boolean;
  signalling: Signalling;
}
