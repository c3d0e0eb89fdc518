import type { Source } from '../services/source.types';
import { subscribeWithRetry, type Subscription } from './live-subscription';
import { liveEntryChanged, liveEntryRemoved } from './live.slice';
import { selectMember } from './session.slice';
import { startListening, type AppThunk } from './store';

/** Resubscribing within this delay reuses the listener and costs no reads. */
const UNSUBSCRIBE_DELAY_MS = 5000;

interface SharedSubscription {
  subscription: Subscription;
  subscriberCount: number;
  unsubscribeTimer?: ReturnType<typeof setTimeout>;
}

const subscriptions = new Map<string, SharedSubscription>();

/** Keeps `state.live[source.key]` current until the returned function is called. */
export function watchSource(source: Source<unknown>): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { key } = source;
    const shared = subscriptions.get(key) ?? {
      subscriberCount: 0,
      subscription: subscribeWithRetry(source, selectMember(getState())?.id ?? '', (entry) =>
        dispatch(liveEntryChanged({ key, entry })),
      ),
    };
    subscriptions.set(key, shared);
    clearTimeout(shared.unsubscribeTimer);
    shared.subscriberCount += 1;

    return () => {
      shared.subscriberCount -= 1;
      if (shared.subscriberCount > 0 || subscriptions.get(key) !== shared) return;
      shared.unsubscribeTimer = setTimeout(() => {
        closeSubscription(key);
        dispatch(liveEntryRemoved(key));
      }, UNSUBSCRIBE_DELAY_MS);
    };
  };
}

export function retrySource(key: string): void {
  subscriptions.get(key)?.subscription.retry();
}

function closeSubscription(key: string): void {
  clearTimeout(subscriptions.get(key)?.unsubscribeTimer);
  subscriptions.get(key)?.subscription.stop();
  subscriptions.delete(key);
}

startListening({
  predicate: (_action, now, before) =>
    selectMember(before) !== null && selectMember(now)?.id !== selectMember(before)?.id,
  effect: () => [...subscriptions.keys()].forEach(closeSubscription),
});
