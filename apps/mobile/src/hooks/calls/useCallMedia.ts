import type { MediaSession, MediaState, StillImage } from '@nearhand/shared/calls';
import type { CurrentCall } from '@nearhand/shared/reach';
import { createContext, useContext } from 'react';

/** None of these rejects: a failure is shown as a toast. */
export interface CallControls extends Pick<
  MediaSession,
  | 'setMicrophone'
  | 'setCamera'
  | 'flipCamera'
  | 'setTorch'
  | 'setZoom'
  | 'setScreenShare'
  | 'setLowBandwidth'
  | 'setStillsOnly'
> {
  /** Saves a full-resolution frame of the main feed as a capture. */
  takePhoto(): Promise<void>;
  setRecording(enabled: boolean): Promise<void>;
}

/** The progress of a photo from another participant's camera. */
export type RemoteStill =
  { status: 'requested' } | { status: 'preview' | 'saving' | 'saved'; image: StillImage };

export interface CallMedia {
  call: CurrentCall;
  session: MediaSession;
  state: MediaState;
  controls: CallControls;
  /** The user whose video is shown large. */
  mainFeedId: string;
  pinFeed(userId: string): void;
  remoteStill: RemoteStill | null;
  dismissRemoteStill(): void;
}

export const CallMediaContext = createContext<CallMedia | null>(null);

/** Null unless this device has placed or accepted a call that is still live. */
export function useOptionalCallMedia(): CallMedia | null {
  return useContext(CallMediaContext);
}

export function useCallMedia(): CallMedia {
  const media = useOptionalCallMedia();
  if (!media) throw new Error('useCallMedia requires a live call. Render the component inside CallGate.');
  return media;
}
