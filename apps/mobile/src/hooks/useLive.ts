import { useEffect, useMemo } from 'react';
import type { Source } from '../services/source.types';
import { retrySource, watchSource } from '../store/live';
import type { LiveEntry } from '../store/live.slice';
import { useAppDispatch, useAppSelector } from './useStore';

export interface Live<Value> extends LiveEntry<Value> {
  retry: () => void;
}

/** Subscribes to `source` while mounted. A null `source` stays in the `loading` status. */
export function useLive<Value>(source: Source<Value> | null): Live<Value> {
  const dispatch = useAppDispatch();
  const key = source?.key ?? '';
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `source` is recreated on every render; `key` identifies it.
  useEffect(() => (source ? dispatch(watchSource(source)) : undefined), [dispatch, key]);
  const entry = useAppSelector((state) => state.live[key]) as LiveEntry<Value> | undefined;
  return useMemo(() => ({ status: 'loading', ...entry, retry: () => retrySource(key) }), [entry, key]);
}
