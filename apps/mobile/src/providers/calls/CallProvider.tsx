import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AcceptedCall } from '../../components/calls/AcceptedCall';
import { SurfaceProvider } from '../../components/calls/SurfacePortal';
import { MinimizedCall } from '../../components/calls/MinimizedCall';
import { useBackgroundCall } from '../../hooks/calls/useBackgroundCall';
import { useCallEndedToast } from '../../hooks/calls/useCallEndedToast';
import { CallMediaContext, useCallMedia } from '../../hooks/calls/useCallMedia';
import { useCallMediaState } from '../../hooks/calls/useCallMediaState';
import { useCallSession } from '../../hooks/calls/useCallSession';
import { RemoteControlContext } from '../../hooks/calls/useRemoteControl';
import { useRemoteControlState } from '../../hooks/calls/useRemoteControlState';
import { useSaveRecording } from '../../hooks/calls/useSaveRecording';
import { useScreenAwake } from '../../hooks/calls/useScreenAwake';
import { useCurrentCall } from '../../hooks/reach/useCurrentCall';
import { usePreferences } from '../../hooks/usePreferences';
import { preloadScreens } from '../../navigation/screen-cache';
import { useCurrentScreen } from '../../navigation/useCurrentScreen';

/** Mounted from placing or accepting a call until it ends. */
function OngoingCall(): ReactNode {
  useScreenAwake();
  useBackgroundCall(useCallMedia().state.self);
  const [{ handsFree }] = usePreferences();
  return useCurrentScreen() === 'Call' || handsFree ? null : <MinimizedCall />;
}

/** Owns the media of the current call, above the navigator, so that the call continues on every screen. */
export function CallProvider({ children }: PropsWithChildren): ReactNode {
  const currentCall = useCurrentCall();
  const callId = currentCall?.call.id ?? null;
  const { callSession, restartSession } = useCallSession(currentCall?.call ?? null, useSaveRecording());
  // A session outlives its call while it saves a recording.
  const currentSession = callSession?.callId === callId ? callSession : null;
  const media = useCallMediaState(currentCall, currentSession);
  const remoteControl = useRemoteControlState(media);
  useCallEndedToast(currentCall?.phase === 'active' ? callId : null);

  useEffect(() => {
    // Loads the call screen's code while the call rings.
    if (callId) preloadScreens();
  }, [callId]);

  function handleCrash(): void {
    void callSession?.session.close();
    restartSession();
  }

  return (
    <CallMediaContext value={media}>
      <RemoteControlContext value={remoteControl}>
        <SurfaceProvider surface={callSession && <callSession.Surface onCrash={handleCrash} />}>
          {children}
          {currentCall?.phase === 'incoming' && (
            <AcceptedCall key={callId} incomingCall={currentCall} callSession={currentSession} />
          )}
          {media && !media.state.superseded && <OngoingCall />}
        </SurfaceProvider>
      </RemoteControlContext>
    </CallMediaContext>
  );
}
