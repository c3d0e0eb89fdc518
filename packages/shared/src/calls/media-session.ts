import type { MediaSession } from './media-session.types';
import type { DeviceStatus, Feed, MediaState } from './media-state.types';

export const KEEPALIVE_INTERVAL_MS = 30_000;
export const MAX_RECORDING_DURATION_MS = 5 * 60_000;

export const IDLE_DEVICE_STATUS: DeviceStatus = {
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

export function createIdleMediaState(userId: string): MediaState {
  return {
    self: { ...IDLE_DEVICE_STATUS, userId, frameSize: null },
    peers: [],
    deviceErrors: { camera: null, microphone: null, screen: null },
    canShareScreen: false,
    stillsRecommended: false,
    superseded: false,
  };
}

export function getJoinedFeeds({ self, peers }: MediaState): Feed[] {
  return [self, ...peers.filter((peer) => peer.joined)];
}

/** Resolves once `userId`'s video has a frame, or after `timeoutMs`. Resolves at once if no video is expected. */
export function waitForFirstFrame(
  session: Pick<MediaSession, 'on' | 'getState'>,
  userId: string,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = session.on('state', checkState);
    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    function checkState({ peers }: MediaState): void {
      const feed = peers.find((peer) => peer.userId === userId);
      if (!feed || feed.video === 'off' || feed.frameSize) finishWaiting();
    }
    checkState(session.getState());
  });
}

/** Subscribes to one topic of `session.send`. Returns the unsubscribe function. */
export function subscribeToTopic(
  session: Pick<MediaSession, 'on'>,
  topic: string,
  listener: (payload: unknown, fromId: string) => void,
): () => void {
  return session.on('message', (message) => {
    if (message.topic === topic) listener(message.payload, message.fromId);
  });
}
