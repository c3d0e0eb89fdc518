import { createLiveCallsSource, type LiveCalls } from '../../services/reach/live-calls.api';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

export function useLiveCalls(): Live<LiveCalls> {
  return useLive(createLiveCallsSource(useMember()));
}
