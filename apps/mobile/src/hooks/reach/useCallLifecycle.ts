import {
  getRingStartTime,
  PARTY_HEARTBEAT_MS,
  type CallReply,
  type CurrentCall,
} from '@nearhand/shared/reach';
import { useCallback, useEffect, useRef } from 'react';
import { navigationRef } from '../../navigation/navigation-ref';
import { useCurrentScreen } from '../../navigation/useCurrentScreen';
import { updateParty, writeReplies } from '../../services/reach/calls.api';
import { startRingback, startRingtone } from '../../services/reach/ringer';
import { useBeforeSignOut } from '../accounts/useSignOut';
import { useMember } from '../useMember';

/** Runs the side effects of the current call: sounds, navigation, heartbeats and automatic replies. */
export function useCallLifecycle(current: CurrentCall | null, replies: readonly CallReply[]): void {
  const member = useMember();
  const isNavigationReady = useCurrentScreen() !== undefined;
  const phase = current?.phase;
  const joinedCall = phase === 'incoming' ? null : current;
  const joinedCallId = joinedCall?.call.id;

  useEffect(() => {
    if (phase === 'incoming') return startRingtone();
    return phase === 'outgoing' ? startRingback() : undefined;
  }, [phase]);

  useEffect(() => {
    if (joinedCallId && isNavigationReady)
      navigationRef.navigate('Call', { callId: joinedCallId }, { pop: true });
  }, [joinedCallId, isNavigationReady]);

  useEffect(() => {
    if (!joinedCallId) return undefined;
    const timer = setInterval(
      () => updateParty(member, joinedCallId).catch(console.warn),
      PARTY_HEARTBEAT_MS,
    );
    return () => clearInterval(timer);
  }, [member, joinedCallId]);

  // A denied write is rolled back, which produces the same replies again. The key prevents a retry loop.
  const sentRepliesKeyRef = useRef('');
  useEffect(() => {
    const key = replies
      .map(({ to, status }) => `${to.call.id} ${getRingStartTime(to.call, member.id)} ${status}`)
      .join();
    if (!key || key === sentRepliesKeyRef.current) return;
    sentRepliesKeyRef.current = key;
    writeReplies(member, replies).catch(console.warn);
  }, [member, replies]);

  useBeforeSignOut(
    useCallback(async () => {
      if (joinedCall) await writeReplies(member, [{ to: joinedCall, status: 'left' }]);
    }, [member, joinedCall]),
  );
}
