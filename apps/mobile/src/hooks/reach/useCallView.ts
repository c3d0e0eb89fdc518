import { buildStoredCallView, type CallView } from '@nearhand/shared/reach';
import { useMemo } from 'react';
import { createCallSource } from '../../services/reach/call-history.api';
import { useLive, type Live } from '../useLive';
import { useLiveCalls } from './useLiveCalls';

/** The derived state while the user takes part in the call, and its stored state otherwise. */
export function useCallView(callId: string): Live<CallView | null> {
  const storedCall = useLive(createCallSource(callId));
  const { data: liveCalls, status } = useLiveCalls();
  const liveView = liveCalls?.views.find(({ call }) => call.id === callId);
  return useMemo(() => {
    if (liveView) return { status: 'ready', data: liveView, retry: storedCall.retry };
    if (status === 'loading') return { status, retry: storedCall.retry };
    return { ...storedCall, data: storedCall.data && buildStoredCallView(storedCall.data) };
  }, [liveView, status, storedCall]);
}
