import type { KnowledgeItem, ProcessingJob } from './knowledge.types';

/** A running worker writes a heartbeat every few seconds. */
const HEARTBEAT_TIMEOUT_MS = 5 * 60_000;
const QUEUE_TIMEOUT_MS = 60 * 60_000;

export function isJobStalled(job: ProcessingJob, now: number): boolean {
  return now - job.heartbeatAt > (job.stage === 'queued' ? QUEUE_TIMEOUT_MS : HEARTBEAT_TIMEOUT_MS);
}

export function canRetryItem({ state, job }: Pick<KnowledgeItem, 'state' | 'job'>, now: number): boolean {
  return state === 'failed' || (job !== null && isJobStalled(job, now));
}

/** Whether processing has stored the item's text, fields and chapters. */
export function isProcessed({ state }: Pick<KnowledgeItem, 'state'>): boolean {
  return state === 'review' || state === 'published';
}
