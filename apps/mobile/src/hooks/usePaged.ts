import { useState } from 'react';
import type { Source } from '../services/source.types';
import { useLive, type Live } from './useLive';

export const PAGE_SIZE = 25;

export interface Paged<Item> extends Live<Item[]> {
  /** Undefined on the last page. */
  loadMore?: () => void;
}

/** A live list whose limit grows by `pageSize`, and resets when the source key changes. */
export function usePaged<Item>(
  createSource: (limit: number) => Source<Item[]> | null,
  pageSize = PAGE_SIZE,
): Paged<Item> {
  const query = createSource(pageSize)?.key;
  const [pagination, setPagination] = useState<{
    query?: string;
    limit: number;
    previousItems: Item[];
  } | null>(null);
  const current = pagination && pagination.query === query ? pagination : null;
  const limit = current?.limit ?? pageSize;

  const live = useLive(createSource(limit));
  const { data } = live;
  if (!data) return current ? { ...live, data: current.previousItems } : live;
  return data.length < limit
    ? live
    : { ...live, loadMore: () => setPagination({ query, limit: limit + pageSize, previousItems: data }) };
}
