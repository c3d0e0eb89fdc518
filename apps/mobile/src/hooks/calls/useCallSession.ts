import { ICE_SETTINGS_MAX_AGE_MS, type MediaSession } from '@nearhand/shared/calls';
import { computeBackoffMs } from '@nearhand/shared/core';
import type { Call } from '@nearhand/shared/reach';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { getIceSettings } from '../../services/calls/ice-settings.api';
import { openCallSession, type CallSession } from '../../services/calls/open-call-session';
import { showError } from '../../services/toast';
import { useMember } from '../useMember';

const MAX_RETRY_DELAY_MS = 5000;

/** Keeps the ICE settings cached, so that a ring does not wait for a function call. */
function useIceSettingsPrefetch(userId: string): void {
  useEffect(() => {
    // A failure is reported when a call needs the settings.
    const prefetchSettings = (): void => void getIceSettings(userId, 0).catch(() => undefined);
    prefetchSettings();
    const timer = setInterval(prefetchSettings, ICE_SETTINGS_MAX_AGE_MS);
    return () => clearInterval(timer);
  }, [userId]);
}

/**
 * Holds one media session for as long as `call` rings or runs on this device. `onBeforeClose` finishes before
 * that session closes.
 */
export function useCallSession(
  call: Call | null,
  onBeforeClose: (session: MediaSession, call: Call) => Promise<void>,
): { callSession: CallSession | null; restartSession: () => void } {
  const { id: userId, orgId } = useMember();
  const [callSession, setCallSession] = useState<CallSession | null>(null);
  const [restartCount, restartSession] = useReducer((count: number) => count + 1, 0);
  const callId = call?.id;
  useIceSettingsPrefetch(userId);

  const createCloser = useEffectEvent(() => async (closing: CallSession): Promise<void> => {
    if (call) await onBeforeClose(closing.session, call).catch(showError);
    await closing.close();
    setCallSession((current) => (current === closing ? null : current));
  });

  useEffect(() => {
    if (!callId) return;
    const closeSession = createCloser();
    let opened: CallSession | undefined;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const openSession = async (failureCount: number): Promise<void> => {
      try {
        opened = await openCallSession({ id: userId, orgId }, callId);
        if (isCancelled) await opened.close();
        else setCallSession(opened);
      } catch (error) {
        if (isCancelled) return;
        if (failureCount === 0) showError(error);
        const delayMs = computeBackoffMs(failureCount + 1, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(() => void openSession(failureCount + 1), delayMs);
      }
    };
    void openSession(0);

    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
      if (opened) void closeSession(opened);
    };
  }, [callId, userId, orgId, restartCount]);

  return { callSession, restartSession };
}
