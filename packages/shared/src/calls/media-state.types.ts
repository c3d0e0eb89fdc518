export type Facing = 'user' | 'environment';

export type DeviceKind = 'camera' | 'microphone';

/** Why a capture device did not open. The call continues without that track. */
export type DeviceError = 'denied' | 'missing' | 'busy';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface Zoom {
  min: number;
  max: number;
  value: number;
}

/** The device state that each participant sends to the others. */
export interface DeviceStatus {
  /** False while ringing. No media is sent to or from a device that has not joined. */
  joined: boolean;
  microphone: boolean;
  video: 'camera' | 'screen' | 'off';
  facing: Facing;
  cameraCount: number;
  /** Null where the camera has none. */
  torch: boolean | null;
  zoom: Zoom | null;
  lowBandwidth: 'off' | 'manual' | 'auto';
  stillsOnly: boolean;
  recording: boolean;
}

export interface Feed extends DeviceStatus {
  userId: string;
  /** The intrinsic video size. Null until the first frame is decoded. */
  frameSize: Size | null;
}

export interface PeerFeed extends Feed {
  connectionState: 'connecting' | 'connected' | 'reconnecting';
}

export interface MediaState {
  self: Feed;
  peers: PeerFeed[];
  deviceErrors: Record<DeviceKind | 'screen', DeviceError | null>;
  canShareScreen: boolean;
  /** Under 100 kbps, where audio with stills serves better than video. */
  stillsRecommended: boolean;
  /** The same user has since joined from another window or device, which replaces this session. */
  superseded: boolean;
}
