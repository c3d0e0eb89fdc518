import type { MediaState } from '@nearhand/shared/calls';
import { getActiveMembers, type CurrentCall } from '@nearhand/shared/reach';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { CallSession } from '../../services/calls/open-call-session';
import { showError } from '../../services/toast';
import { useCallActions } from '../reach/useCallActions';
import { useJoinSession } from './useJoinSession';

/** Connects the call's state to its media session: the roster, joining, and the low-bandwidth flag. */
export function useCallParticipation(
  call: CurrentCall | null,
  callSession: CallSession | null,
  state: MediaState | null,
): void {
  const { reportLowBandwidth } = useCallActions();
  const session = callSession?.session;

  const rosterKey = call
    ? getActiveMembers(call)
        .map(({ id }) => id)
        .join()
    : '';
  useEffect(() => void session?.setRoster(rosterKey.split(',')).catch(showError), [session, rosterKey]);

  const joinSession = useEffectEvent(useJoinSession(call));
  const hasJoined = call !== null && call.phase !== 'incoming';
  useEffect(() => {
    if (callSession && hasJoined) joinSession(callSession.session, callSession.initialDevices);
  }, [callSession, hasJoined]);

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
