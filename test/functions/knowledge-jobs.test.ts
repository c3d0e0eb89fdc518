import { enqueueJob, failStalledJobs, type JobReference } from '@nearhand/functions/knowledge/job-state';
import { MAX_ATTEMPT_COUNT, processItem } from '@nearhand/functions/knowledge/process-item';
import { editKnowledgeItem, retryKnowledgeItem, type ProcessingJob } from '@nearhand/shared/knowledge';
import type { FileStore } from '@nearhand/shared/offline';
import { beforeAll, expect, test } from 'vitest';
import { createUnqueuedJob, waitUntilProcessed } from '../../dev/seed/knowledge';
import { getFileStore } from '../../dev/seed/offline';
import { createPlant, type Plant } from '../../dev/seed/plant';
import { createReviewItem, PROCEDURE_TEXT } from './knowledge-helpers';

const TEN_MINUTES_MS = 600_000;
const UNREACHABLE_STORE = { download: () => Promise.reject(new Error('Connection reset')) };

let plant: Plant;
beforeAll(async () => {
  plant = await createPlant();
});

const createTextJob = (jobFields?: Partial<ProcessingJob>) =>
  createUnqueuedJob(plant, 'Notes.txt', PROCEDURE_TEXT, jobFields);
const runWorker = (job: JobReference, fileOverrides: Partial<FileStore> = {}) =>
  processItem({ db: plant.db, now: Date.now, files: { ...getFileStore(plant), ...fileOverrides } }, job);
const readItem = async ({ itemId }: JobReference) =>
  (await plant.db.doc(`knowledgeItems/${itemId}`).get()).data();

test('a mislabelled upload fails with that reason', async () => {
  expect(await createReviewItem(plant, 'Plain text', 'Manual.pdf')).toMatchObject({
    state: 'failed',
    failure: 'mislabelled',
  });
});

test.each([
  ['missing', null],
  ['tooLarge', 3 * 1024 * 1024],
])('a job fails as %s, without downloading, when the stored size is %s', async (failure, size) => {
  const job = await createTextJob();
  await runWorker(job, { ...UNREACHABLE_STORE, getSize: async () => size });
  expect(await readItem(job)).toMatchObject({ state: 'failed', failure });
});

test('the attempt after a transient error completes the job', async () => {
  const job = await createTextJob();
  await expect(runWorker(job, UNREACHABLE_STORE)).rejects.toThrow('Connection reset');
  await runWorker(job);
  expect(await readItem(job)).toMatchObject({ state: 'review', job: null });
});

test('a transient error on the last attempt fails the item', async () => {
  const job = await createTextJob({ attemptCount: MAX_ATTEMPT_COUNT - 1 });
  await runWorker(job, UNREACHABLE_STORE);
  expect(await readItem(job)).toMatchObject({ state: 'failed', failure: 'interrupted' });
});

test('the delivery after every attempt has crashed fails the item', async () => {
  const job = await createTextJob({ attemptCount: MAX_ATTEMPT_COUNT });
  await runWorker(job);
  expect(await readItem(job)).toMatchObject({ state: 'failed', failure: 'interrupted' });
});

test('a task that the queue rejects fails the item', async () => {
  const job = await createTextJob();
  await enqueueJob({ db: plant.db, enqueueTask: () => Promise.reject(new Error('Queue unavailable')) }, job);
  expect(await readItem(job)).toMatchObject({ state: 'failed', failure: 'interrupted' });
});

test("a slow duplicate worker does not overwrite an author's edit", async () => {
  const job = await createTextJob();
  const field = { name: 'maker', label: null, value: 'Acme', page: null, startSec: null } as const;
  await runWorker(job, {
    async download(key, path) {
      await runWorker(job);
      await plant.invokeAs('author', editKnowledgeItem, {
        itemId: job.itemId,
        edit: { kind: 'field', previous: null, next: field },
      });
      await getFileStore(plant).download(key, path);
    },
  });
  expect(await readItem(job)).toMatchObject({ extracted: { fields: [field] } });
});

test('a worker does not recreate an item that was deleted while it ran', async () => {
  const job = await createTextJob();
  await runWorker(job, {
    async download(key, path) {
      await getFileStore(plant).download(key, path);
      await plant.db.doc(`knowledgeItems/${job.itemId}`).delete();
    },
  });
  expect(await readItem(job)).toBeUndefined();
});

test.each([
  ['transcribing', 'failed'],
  ['queued', 'processing'],
] as const)('ten minutes without a heartbeat while %s leaves the item %s', async (stage, state) => {
  const job = await createTextJob({ stage, heartbeatAt: Date.now() - TEN_MINUTES_MS });
  await failStalledJobs({ db: plant.db, now: Date.now });
  expect(await readItem(job)).toMatchObject({ state });
});

test('retrying a failed item processes it again', async () => {
  const job = await createTextJob({ attemptCount: MAX_ATTEMPT_COUNT });
  await runWorker(job);
  await plant.invokeAs('author', retryKnowledgeItem, { itemId: job.itemId });
  expect(await waitUntilProcessed(plant, job.itemId)).toMatchObject({ state: 'review', failure: null });
});
