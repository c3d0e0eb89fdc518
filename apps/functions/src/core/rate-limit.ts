import { hash } from 'node:crypto';
import { AppError } from '@nearhand/shared/core';
import { Timestamp } from 'firebase-admin/firestore';
import type { CoreDependencies } from './dependencies';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

interface RateCounter {
  count: number;
  /** End of the fixed window, and the document's TTL. */
  deleteAt: Timestamp;
}

/** Increments the counter of `key` and throws once it exceeds `limit`. `key` is hashed: it may contain an address. */
export async function enforceRateLimit(
  { db, now }: Pick<CoreDependencies, 'db' | 'now'>,
  key: string,
  limit: RateLimit,
): Promise<void> {
  const reference = db.doc(`rateLimits/${hash('sha256', key)}`);
  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as RateCounter | undefined;
    const { count, deleteAt } =
      stored && stored.deleteAt.toMillis() > now()
        ? stored
        : { count: 0, deleteAt: Timestamp.fromMillis(now() + limit.windowMs) };
    if (count >= limit.maxCount) throw new AppError('resource-exhausted', 'common.errors.tooOften');
    transaction.set(reference, { count: count + 1, deleteAt });
  });
}
