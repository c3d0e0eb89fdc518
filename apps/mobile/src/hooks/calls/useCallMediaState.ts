import { getJoinedFeeds, selectMainFeedId, type MediaSession, type MediaState } from '@nearhand/shared/calls';
import type { CurrentCall } from '@nearhand/shared/reach';
import { useCallback, useState, useSyncExternalStore } from 'react';
import type { CallSession } from '../../services/calls/open-call-session';
import { showError } from '../../services/toast';
import { saveDeviceChoice } from '../../storage/calls/device-choices';
import { useCallCaptures } from './useCallCaptures';
import type { CallControls, CallMedia } from './useCallMedia';
import { useCallParticipation } from './useCallParticipation';

/** A user's choice of main feed. It lapses when the automatic choice changes, as when a screen share starts. */
interface FeedPin {
  callId: string;
  automaticFeedId: string;
  userId: string;
}

function useSessionState(session: MediaSession | undefined): MediaState | null {
  const subscribe = useCallback(
    (onChange: () => void) => session?.on('state', onChange) ?? (() => undefined),
    [session],
  );
  return useSyncExternalStore(subscribe, () => session?.getState() ?? null);
}

function createDeviceControls({
  session,
  callId,
}: CallSession): Omit<CallControls, 'takePhoto' | 'setRecording'> {
  return {
    setMicrophone(enabled) {
      saveDeviceChoice(callId, 'microphone', enabled);
      return session.setMicrophone(enabled).catch(showError);
    },
    setCamera(enabled) {
      saveDeviceChoice(callId, 'camera', enabled);
      return session.setCamera(enabled).catch(showError);
    },
    flipCamera: () => session.flipCamera().catch(showError),
    setTorch: (enabled) => session.setTorch(enabled).catch(showError),
    setZoom: (value) => session.setZoom(value).catch(showError),
    setScreenShare: (enabled) => session.setScreenShare(enabled).catch(showError),
    setLowBandwidth: (enabled) => session.setLowBandwidth(enabled).catch(showError),
    setStillsOnly: (enabled) => session.setStillsOnly(enabled).catch(showError),
  };
}

function resolveMainFeed(
  { call }: CurrentCall,
  state: MediaState,
  pin: FeedPin | null,
): { automaticFeedId: string; mainFeedId: string } {
  const feeds = getJoinedFeeds(state);
  const automaticFeedId = selectMainFeedId(feeds, call.fieldId, null);
  const isPinValid = pin?.callId === call.id && pin.automaticFeedId === automaticFeedId;
  return {
    automaticFeedId,
    mainFeedId: selectMainFeedId(feeds, call.fieldId, isPinValid ? pin.userId : null),
  };
}

/** Builds the value of `CallMediaContext`. Null while there is no call, or while it only rings on this device. */
export function useCallMediaState(
  call: CurrentCall | null,
  callSession: CallSession | null,
): CallMedia | null {
  const state = useSessionState(callSession?.session);
  const [pin, setPin] = useState<FeedPin | null>(null);
  useCallParticipation(call, callSession, state);

  const source =
    call && call.phase !== 'incoming' && callSession && state
      ? { call, session: callSession.session, state, ...resolveMainFeed(call, state, pin) }
      : null;
  const { takePhoto, setRecording, remoteStill, dismissRemoteStill } = useCallCaptures(source);
  if (!source || !callSession) return null;

  const { automaticFeedId, ...media } = source;
  return {
    ...media,
    controls: { ...createDeviceControls(callSession), takePhoto, setRecording },
    pinFeed: (userId) => setPin({ callId: callSession.callId, automaticFeedId, userId }),
    remoteStill,
    dismissRemoteStill,
  };
}
