import { randomUUID } from 'node:crypto';
import {
  isJobStalled,
  type FailureReason,
  type KnowledgeItem,
  type ProcessingJob,
} from '@nearhand/shared/knowledge';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { CoreDependencies } from '../core/dependencies';
import { getItemRef } from './references';

export const PROCESSING_QUEUE = 'processKnowledge';
const MAX_SWEEP_COUNT = 500;

/** Identifies a job. With `attemptCount` it identifies one worker's claim on that job. */
export interface JobReference {
  itemId: string;
  jobId: string;
  attemptCount?: number;
}

export type ProcessingItem = KnowledgeItem & { job: ProcessingJob };

export function createJob(now: number): ProcessingJob {
  return { id: randomUUID(), attemptCount: 0, stage: 'queued', progress: 0, heartbeatAt: now };
}

/**
 * Runs `update` in a transaction only if `reference` still names the item's job, and returns null otherwise. Every
 * write of a worker goes through here, so a duplicate or superseded worker cannot overwrite an author's edits.
 */
export function updateIfCurrent<Result>(
  db: Firestore,
  { itemId, jobId, attemptCount }: JobReference,
  update: (transaction: Transaction, item: ProcessingItem) => Result,
): Promise<Result | null> {
  return db.runTransaction(async (transaction) => {
    const item = (await transaction.get(getItemRef(db, itemId))).data() as KnowledgeItem | undefined;
    if (item?.job?.id !== jobId) return null;
    if (attemptCount !== undefined && attemptCount !== item.job.attemptCount) return null;
    return update(transaction, { ...item, job: item.job });
  });
}

export async function failJob(db: Firestore, reference: JobReference, failure: FailureReason): Promise<void> {
  await updateIfCurrent(db, reference, (transaction, item) => {
    transaction.update(getItemRef(db, item.id), { state: 'failed', failure, job: null });
  });
}

/** If the queue rejects the task, the item is marked as failed so that its author can retry. */
export async function enqueueJob(
  { db, enqueueTask }: Pick<CoreDependencies, 'db' | 'enqueueTask'>,
  reference: JobReference,
): Promise<void> {
  try {
    await enqueueTask(PROCESSING_QUEUE, reference);
  } catch (error) {
    logger.error(`Failed to enqueue itemId=${reference.itemId}`, error);
    await failJob(db, reference, 'interrupted');
  }
}

/** Fails the jobs whose worker crashed on its last attempt, or whose task was lost. */
export async function failStalledJobs({ db, now }: Pick<CoreDependencies, 'db' | 'now'>): Promise<void> {
  const oldestJobs = await db
    .collection('knowledgeItems')
    .orderBy('job.heartbeatAt')
    .limit(MAX_SWEEP_COUNT)
    .get();
  for (const snapshot of oldestJobs.docs) {
    const { job } = snapshot.data() as ProcessingItem;
    if (!isJobStalled(job, now())) continue;
    await failJob(db, { itemId: snapshot.id, jobId: job.id, attemptCount: job.attemptCount }, 'interrupted');
  }
}
