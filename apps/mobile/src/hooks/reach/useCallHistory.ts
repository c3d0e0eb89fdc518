import { getRequestState, isListedInHistory, type Call, type CallRequest } from '@nearhand/shared/reach';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  createCallHistorySource,
  createMissedCallsSource,
  writeHistoryCursor,
} from '../../services/reach/call-history.api';
import { createRequestsSource } from '../../services/reach/requests.api';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useAlerts } from './useAlerts';
import { useIsAppActive } from './useIsAppActive';

export const HISTORY_FILTERS = ['all', 'missed', 'requests'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

/** The rows of the Calls tab; `all` lists pending requests first. Marks missed calls as seen while visible. */
export function useCallHistory(filter: HistoryFilter, now: number): Paged<Call | CallRequest> {
  const member = useMember();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const requests = usePaged((limit) => createRequestsSource(member, limit));
  const calls = usePaged((limit) =>
    filter === 'missed' ? createMissedCallsSource(member, limit) : createCallHistorySource(member, limit),
  );

  const latestUnseenAt = useAlerts().unseenMissedCalls[0]?.startedAt ?? 0;
  // A write that is rolled back makes the calls unseen again, which would otherwise repeat it endlessly.
  const writtenUpToRef = useRef(0);
  useEffect(() => {
    if (!isVisible || latestUnseenAt <= writtenUpToRef.current) return;
    writtenUpToRef.current = latestUnseenAt;
    writeHistoryCursor(member, latestUnseenAt).catch(console.warn);
  }, [member, isVisible, latestUnseenAt]);

  if (filter === 'requests') return requests;
  if (filter === 'missed' || !calls.data) return calls;
  const pendingRequests = (requests.data ?? []).filter(
    (request) => getRequestState(request, now) === 'pending',
  );
  return { ...calls, data: [...pendingRequests, ...calls.data.filter(isListedInHistory)] };
}
