import { useState } from 'react';
import type { Source } from '../services/source.types';
import { PAGE_SIZE } from '../services/sources';
import { useLive, type Live } from './useLive';

export interface Paged<Item> extends Live<Item[]> {
  /** Undefined on the last page. */
  loadMore?: () => void;
}

/**
 * A live list whose limit starts at `pageSize`, and resets when the source key changes. A new limit reads the whole
 * list again, so `loadMore` doubles it, which keeps the total reads linear in the number of rows.
 */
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
    : { ...live, loadMore: () => setPagination({ query, limit: 2 * limit, previousItems: data }) };
}
