import { getHeartbeatIntervalMs } from '@nearhand/shared/reach';
import { useCallback, useEffect, useRef } from 'react';
import { createOwnOfflinePresenceSource, writePresence } from '../../services/reach/presence.api';
import { preventSuspension } from '../../services/reach/prevent-suspension';
import { useBeforeSignOut } from '../accounts/useSignOut';
import { useConnection } from '../offline/useConnection';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { useIsAppActive } from './useIsAppActive';

/** Publishes the user's presence for as long as the app runs. */
export function usePresenceHeartbeat(isBusy: boolean): void {
  const member = useMember();
  const { online } = useConnection();
  const isAppActive = useIsAppActive();
  const signedOutAt = useLive(createOwnOfflinePresenceSource(member)).data?.[0]?.lastSeen;
  const isSigningOutRef = useRef(false);

  const sendHeartbeat = useCallback(() => {
    if (online && !isSigningOutRef.current)
      writePresence(member, isBusy ? 'busy' : 'online').catch(console.warn);
  }, [member, online, isBusy]);

  // `isAppActive` restarts the interval, because timers do not run in a suspended app.
  useEffect(() => {
    sendHeartbeat();
    const timer = setInterval(sendHeartbeat, getHeartbeatIntervalMs(member.role));
    return () => clearInterval(timer);
  }, [sendHeartbeat, member.role, isAppActive]);

  // Overrides the `offline` that a sign-out on another device wrote. Only once, since a rollback restores it.
  const overriddenAtRef = useRef<number>(undefined);
  useEffect(() => {
    if (signedOutAt === undefined || signedOutAt === overriddenAtRef.current) return;
    overriddenAtRef.current = signedOutAt;
    sendHeartbeat();
  }, [signedOutAt, sendHeartbeat]);

  useEffect(() => preventSuspension(), []);

  useBeforeSignOut(
    useCallback(async () => {
      isSigningOutRef.current = true;
      if (online) await writePresence(member, 'offline');
    }, [member, online]),
  );
}
