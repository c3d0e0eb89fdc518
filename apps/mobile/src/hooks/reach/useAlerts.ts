import { getRequestState, type Call, type CallRequest, type Thread } from '@nearhand/shared/reach';
import { createHistoryCursorSource } from '../../services/reach/call-history.api';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { useNow } from '../useNow';
import { useRecentActivity } from './useRecentActivity';

export interface Alerts {
  /** Pending requests addressed to the user. */
  pendingRequests: CallRequest[];
  unseenMissedCalls: Call[];
  unreadThreads: Thread[];
}

export function useAlerts(): Alerts {
  const member = useMember();
  const now = useNow();
  const { threads, missedCalls, requests } = useRecentActivity();
  const cursor = useLive(createHistoryCursorSource(member)).data;
  const seenUpTo = cursor === undefined ? Infinity : (cursor?.seenUpTo ?? 0);
  return {
    pendingRequests: (requests.data ?? []).filter(
      (request) => request.toId === member.id && getRequestState(request, now) === 'pending',
    ),
    unseenMissedCalls: (missedCalls.data ?? []).filter(({ startedAt }) => startedAt > seenUpTo),
    unreadThreads: (threads.data ?? []).filter(({ unread }) => (unread[member.id] ?? 0) > 0),
  };
}
