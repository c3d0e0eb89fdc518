import type { Call, CallRequest, Thread } from '@nearhand/shared/reach';
import { createMissedCallsSource } from '../../services/reach/call-history.api';
import { createRequestsSource } from '../../services/reach/requests.api';
import { createThreadsSource } from '../../services/reach/threads.api';
import { PAGE_SIZE } from '../../services/sources';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

interface RecentActivity {
  threads: Live<Thread[]>;
  missedCalls: Live<Call[]>;
  requests: Live<CallRequest[]>;
}

/** The first page of each list. The Calls and Messages tabs share these subscriptions. */
export function useRecentActivity(): RecentActivity {
  const member = useMember();
  return {
    threads: useLive(createThreadsSource(member, PAGE_SIZE)),
    missedCalls: useLive(createMissedCallsSource(member, PAGE_SIZE)),
    requests: useLive(createRequestsSource(member, PAGE_SIZE)),
  };
}
