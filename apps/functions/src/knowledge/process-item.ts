import {
  chunkPassages,
  UnreadableFileError,
  type JobStage,
  type KnowledgeItem,
  type ProcessingJob,
} from '@nearhand/shared/knowledge';
import { logger } from 'firebase-functions';
import { removeFiles } from '../offline/remove-files';
import type { Analysis, AnalysisDependencies } from './analysis/analysis.types';
import { listItemKeys } from './item-files';
import { writeChunk, writeIndexedItem } from './item-records';
import { failJob, updateIfCurrent, type JobReference, type ProcessingItem } from './job-state';
import { getItemRef } from './references';

export const MAX_ATTEMPT_COUNT = 3;
const HEARTBEAT_INTERVAL_MS = 3000;

type WorkerDependencies = AnalysisDependencies & { now: () => number };

interface Heartbeat {
  reportProgress: (stage: JobStage, progress: number) => void;
  stop: () => void;
}

function claimJob({ db, now }: WorkerDependencies, reference: JobReference): Promise<ProcessingItem | null> {
  return updateIfCurrent(db, reference, (transaction, item) => {
    const attemptCount = item.job.attemptCount + 1;
    const job: ProcessingJob = {
      ...item.job,
      attemptCount,
      stage: 'extracting',
      progress: 0,
      heartbeatAt: now(),
    };
    transaction.update(getItemRef(db, item.id), { job });
    return { ...item, job };
  });
}

/** Writes the latest progress every `HEARTBEAT_INTERVAL_MS`, with at most one write in flight. */
function startHeartbeat({ db, now }: WorkerDependencies, claim: JobReference): Heartbeat {
  let latestProgress: Partial<ProcessingJob> = {};
  let isWriting = false;
  const timer = setInterval(async () => {
    if (isWriting) return;
    isWriting = true;
    await updateIfCurrent(db, claim, (transaction, item) => {
      transaction.update(getItemRef(db, item.id), {
        job: { ...item.job, ...latestProgress, heartbeatAt: now() },
      });
    }).catch((error: unknown) => logger.warn(`Heartbeat failed for itemId=${claim.itemId}`, error));
    isWriting = false;
  }, HEARTBEAT_INTERVAL_MS);
  return {
    reportProgress(stage, progress): void {
      latestProgress = { stage, progress };
    },
    stop: () => clearInterval(timer),
  };
}

async function storeAnalysis(
  { db, now }: WorkerDependencies,
  claim: JobReference,
  analysis: Analysis,
): Promise<void> {
  const chunks = chunkPassages(analysis.passages);
  const chunkStarts = chunks.map(([first]) => ({
    page: first?.page ?? null,
    startSec: first?.startSec ?? null,
  }));
  await updateIfCurrent(db, claim, (transaction, item) => {
    const result: KnowledgeItem = {
      ...item,
      ...analysis.itemFields,
      chunkStarts,
      state: 'review',
      job: null,
      updatedAt: now(),
    };
    chunks.forEach((passages, index) => writeChunk(transaction, db, result, index, passages));
    writeIndexedItem(transaction, db, result, chunks);
  });
}

/**
 * The task handler: moves an item from `processing` to `review` or `failed`. It rethrows a transient error so that
 * the queue retries, up to `MAX_ATTEMPT_COUNT` attempts.
 */
export async function processItem(dependencies: WorkerDependencies, reference: JobReference): Promise<void> {
  const { db, files } = dependencies;
  const item = await claimJob(dependencies, reference);
  if (!item) return;
  const claim = { ...reference, attemptCount: item.job.attemptCount };
  // Every earlier attempt crashed without reaching the `catch` below, for example by running out of memory.
  if (claim.attemptCount > MAX_ATTEMPT_COUNT) return failJob(db, claim, 'interrupted');

  const heartbeat = startHeartbeat(dependencies, claim);
  try {
    const { analyzeItem } = await import('./analysis/analyze-item');
    const analysis = await analyzeItem(dependencies, item, heartbeat.reportProgress);
    await storeAnalysis(dependencies, claim, analysis);
    const wasDeleted = !(await getItemRef(db, item.id).get()).exists;
    if (wasDeleted) await removeFiles(files, listItemKeys({ ...item, ...analysis.itemFields }));
  } catch (error) {
    if (error instanceof UnreadableFileError) return await failJob(db, claim, error.reason);
    if (claim.attemptCount < MAX_ATTEMPT_COUNT) throw error;
    logger.error(`Processing failed for itemId=${item.id} after ${MAX_ATTEMPT_COUNT} attempts`, error);
    await failJob(db, claim, 'interrupted');
  } finally {
    heartbeat.stop();
  }
}
