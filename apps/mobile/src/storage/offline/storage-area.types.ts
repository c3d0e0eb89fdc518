/** Data that exists only on this device: the outbox, and camera files that are not processed yet. */
export type DurableArea = 'outbox' | 'intake';

/** Copies of server data, which can be evicted and fetched again. */
export type CacheArea = 'media' | 'records';

/** Every user has a separate set of areas. */
export type StorageArea = DurableArea | CacheArea;
