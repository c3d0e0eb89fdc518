export type Facing = 'user' | 'environment';

/** Why a camera or microphone did not open. The call goes on without it. */
export type DeviceFault = 'denied' | 'missing' | 'busy';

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

/** What each participant tells the others about their own device. */
export interface DeviceStatus {
  /** False while it only rings. Nothing is sent to or from a device that has not joined. */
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
  /** The picture's own size, once its first frame is here. */
  picture: Size | null;
}

export interface PeerFeed extends Feed {
  link: 'connecting' | 'connected' | 'reconnecting';
  speaking: boolean;
}

export interface MediaState {
  self: Feed;
  peers: PeerFeed[];
  faults: { camera: DeviceFault | null; microphone: DeviceFault | null };
  canShareScreen: boolean;
  /** Under 100 kbps, where audio with stills serves better than video. */
  stillsAdvised: boolean;
  /** The same person has since joined from another window or device, which now carries the call. */
  movedAway: boolean;
}
