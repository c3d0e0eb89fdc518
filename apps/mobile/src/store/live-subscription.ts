import { computeBackoffMs } from '@nearhand/shared/core';
import { getServerTime } from '../services/clock';
import { toAppError } from '../services/errors';
import type { Source } from '../services/source.types';
import { describeError, showError } from '../services/toast';
import { readCachedRecord, writeCachedRecord } from '../storage/offline/record-cache';
import type { LiveEntry } from './live.slice';

export interface Subscription {
  retry(): void;
  stop(): void;
}

/** Publishes the cached value of `source`, then its server values. Resubscribes with backoff after an error. */
export function subscribeWithRetry(
  source: Source<unknown>,
  userId: string,
  publish: (entry: LiveEntry) => void,
): Subscription {
  let entry: LiveEntry = { status: 'loading' };
  let serverResponded = false;
  let stopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  function setEntry(changed: LiveEntry): void {
    entry = changed;
    if (!stopped) publish(changed);
  }

  function handleValue(data: unknown, confirmed = true): void {
    if (confirmed) {
      serverResponded = true;
      failureCount = 0;
      setEntry({ status: 'ready', data });
      if (source.persist)
        writeCachedRecord(userId, source.key, { value: data, savedAt: getServerTime() }).catch(console.warn);
      return;
    }
    // Offline, Firestore emits an empty snapshot from its memory cache. That is not a confirmed empty result.
    const isEmpty = data === null || (Array.isArray(data) && data.length === 0);
    if (isEmpty) setEntry({ ...entry, status: entry.data === undefined ? 'offline' : entry.status });
    else if (entry.savedAt === undefined) setEntry({ status: 'ready', data });
  }

  function handleError(cause: unknown): void {
    const error = toAppError(cause);
    if (error.kind === 'permission-denied') {
      serverResponded = true;
      if (failureCount === 0) showError(error);
      setEntry({ status: 'error', error: describeError(error) });
    } else {
      if (error.kind === 'internal') console.error(cause);
      setEntry({
        ...entry,
        status: error.kind === 'unavailable' ? 'offline' : 'error',
        error: describeError(error),
      });
    }
    failureCount += 1;
    timer = setTimeout(connect, computeBackoffMs(failureCount));
  }

  function disconnect(): void {
    clearTimeout(timer);
    unsubscribe?.();
  }

  function connect(): void {
    disconnect();
    if (!stopped) unsubscribe = source.subscribe({ next: handleValue, error: handleError });
  }

  if (source.persist) {
    readCachedRecord(userId, source.key).then((cached) => {
      if (cached && !serverResponded)
        setEntry({ status: 'ready', data: cached.value, savedAt: cached.savedAt });
    }, console.warn);
  }
  connect();

  return {
    retry: connect,
    stop(): void {
      stopped = true;
      disconnect();
    },
  };
}
