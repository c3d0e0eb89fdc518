import type { MediaState } from '@nearhand/shared/calls';
import { getActiveMembers, type CurrentCall } from '@nearhand/shared/reach';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { CallSession } from '../../services/calls/open-call-session';
import { showError } from '../../services/toast';
import { callAccepted } from '../../store/reach/call.actions';
import { startListening } from '../../store/store';
import { useCallActions } from '../reach/useCallActions';
import { usePreferences } from '../usePreferences';

/** Connects the call's state to its media session: the roster, joining, and the low-bandwidth flag. */
export function useCallParticipation(
  call: CurrentCall | null,
  callSession: CallSession | null,
  state: MediaState | null,
): void {
  const [preferences] = usePreferences();
  const { reportLowBandwidth } = useCallActions();
  const session = callSession?.session;

  const rosterKey = call
    ? getActiveMembers(call)
        .map(({ id }) => id)
        .join()
    : '';
  useEffect(() => void session?.setRoster(rosterKey.split(',')).catch(showError), [session, rosterKey]);

  const joinSession = useEffectEvent(({ session: joiningSession, initialDevices }: CallSession) => {
    if (joiningSession.getState().self.joined) return;
    const facing = call?.call.fieldId === call?.me.id ? 'environment' : 'user';
    joiningSession.setLowBandwidth(preferences.lowBandwidth).catch(showError);
    joiningSession.join({ ...initialDevices, facing }).catch(showError);
  });
  const hasJoined = call !== null && call.phase !== 'incoming';
  useEffect(() => {
    if (callSession && hasJoined) joinSession(callSession);
  }, [callSession, hasJoined]);
  // Joining on the press lets the peers start sending while the reply is written and the call screen renders.
  useEffect(() => {
    if (!callSession) return undefined;
    return startListening({ actionCreator: callAccepted, effect: () => joinSession(callSession) });
  }, [callSession]);

  const isActive = call?.phase === 'active';
  const isLowBandwidth = state !== null && state.self.lowBandwidth !== 'off';
  useEffect(() => {
    if (!session || !isActive) return;
    const sendReport = (): void => void reportLowBandwidth(isLowBandwidth).catch(console.warn);
    sendReport();
    // Each report is also a heartbeat. Android suspends the regular heartbeat timer in the background.
    return session.on('keepalive', () => {
      if (AppState.currentState === 'background') sendReport();
    });
  }, [session, isActive, isLowBandwidth, reportLowBandwidth]);
}
