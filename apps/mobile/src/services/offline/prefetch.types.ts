import type { Source } from '../source.types';

export interface LoadOptions<Value> {
  /** The source's value never changes, so a cached copy is reused without a read. */
  immutable?: boolean;
  /** Caches this value under the source's key without a read. */
  value?: Value;
}

/** Fetches `source` once and caches the result under its key, where `useLive` finds it offline. */
export type SourceLoader = <Value>(source: Source<Value>, options?: LoadOptions<Value>) => Promise<Value>;
