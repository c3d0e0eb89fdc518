import { createHash } from 'node:crypto';
import { AppError } from '@nearhand/shared/core';
import { Timestamp } from 'firebase-admin/firestore';
import type { CoreDependencies } from './dependencies';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Counts one use of `subject`, and refuses past the rate. The subject is hashed: it may hold an address. */
export async function enforceRateLimit(
  { db, now }: Pick<CoreDependencies, 'db' | 'now'>,
  key: string,
  limit: RateLimit,
): Promise<void> {
  const reference = db.doc(`rateLimits/${createHash('sha256').update(key).digest('hex')}`);
  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as
      { count: number; deleteAt: Timestamp } | undefined;
    const { count, deleteAt } =
      stored && stored.deleteAt.toMillis() > now()
        ? stored
        : { count: 0, deleteAt: Timestamp.fromMillis(now() + limit.windowMs) };
    if (count >= limit.maxCount) throw new AppError('resource-exhausted', 'common.errors.tooOften');
    transaction.set(reference, { count: count + 1, deleteAt });
  });
}
