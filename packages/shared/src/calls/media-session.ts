import type { MediaSession } from './media-session.types';
import type { DeviceStatus, Feed, MediaState } from './media-state.types';

export const IDLE_DEVICE: DeviceStatus = {
  joined: false,
  microphone: false,
  video: 'off',
  facing: 'user',
  cameraCount: 0,
  torch: null,
  zoom: null,
  lowBandwidth: 'off',
  stillsOnly: false,
  recording: false,
};

export function idleMediaState(userId: string): MediaState {
  return {
    self: { ...IDLE_DEVICE, userId, picture: null },
    peers: [],
    faults: { camera: null, microphone: null },
    canShareScreen: false,
    stillsAdvised: false,
    movedAway: false,
  };
}

export function feedsOf({ self, peers }: MediaState): Feed[] {
  return [self, ...peers.filter((peer) => peer.joined)];
}

/** Listens to one topic of `session.send`. Returns the function that stops listening. */
export function subscribe(
  session: Pick<MediaSession, 'on'>,
  topic: string,
  listener: (payload: unknown, fromId: string) => void,
): () => void {
  return session.on('message', (message) => {
    if (message.topic === topic) listener(message.payload, message.fromId);
  });
}
