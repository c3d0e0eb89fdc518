import { computeStageLayout, selectMainFeedId, waitForFirstFrame } from '@nearhand/shared/calls';
import type { CurrentCall } from '@nearhand/shared/reach';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useJoinSession } from '../../hooks/calls/useJoinSession';
import { useBeforeAccept } from '../../hooks/reach/useBeforeAccept';
import type { CallSession } from '../../services/calls/open-call-session';
import { showError } from '../../services/toast';
import { useTheme } from '../../theme';
import { ConnectingPlaceholder } from './ConnectingPlaceholder';
import { MediaSurfaceOutlet } from './MediaSurfaceOutlet';

const FIRST_FRAME_TIMEOUT_MS = 600;
/** Lets the first frame be painted before the call screen's render occupies the thread. */
const PAINT_DELAY_MS = 50;

interface AcceptedCallProps {
  incomingCall: CurrentCall;
  callSession: CallSession | null;
}

/**
 * Shows the caller's video from the press of Accept until the call screen replaces it. Opening the devices and
 * writing the acceptance, which makes both devices render their call screens, wait for the first frame.
 */
export function AcceptedCall({ incomingCall, callSession }: AcceptedCallProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { direction } = useTheme();
  const joinSession = useJoinSession(incomingCall);
  const [isAccepted, setIsAccepted] = useState(false);

  const feeds = callSession?.session.getState().peers.filter(({ joined }) => joined) ?? [];
  const mainFeedId = selectMainFeedId(feeds, incomingCall.call.fieldId, null);

  useBeforeAccept(async () => {
    setIsAccepted(true);
    if (!callSession) return;
    const { session, initialDevices } = callSession;
    joinSession(session, { camera: false, microphone: false });
    await waitForFirstFrame(session, mainFeedId, FIRST_FRAME_TIMEOUT_MS);
    await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
    session.setMicrophone(initialDevices.microphone).catch(showError);
    session.setCamera(initialDevices.camera).catch(showError);
  });

  if (!isAccepted) return null;
  const frame = { width, height, direction, thumbnailsTop: null };
  const { tiles } = computeStageLayout(frame, feeds, mainFeedId, incomingCall.me.id);
  return (
    <View testID="accepted-call" style={StyleSheet.absoluteFill}>
      <ConnectingPlaceholder call={incomingCall} />
      {callSession && <MediaSurfaceOutlet session={callSession.session} tiles={tiles} />}
    </View>
  );
}
