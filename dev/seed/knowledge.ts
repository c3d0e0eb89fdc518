import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { buildItemKey } from '@nearhand/functions/knowledge/item-files';
import { buildNewItem } from '@nearhand/functions/knowledge/item-records';
import { createJob, type JobReference } from '@nearhand/functions/knowledge/job-state';
import {
  createKnowledgeItem,
  editKnowledgeItem,
  setKnowledgeState,
  type KnowledgeItem,
  type ProcessingJob,
} from '@nearhand/shared/knowledge';
import { ROOT_DIRECTORY } from '../stack/environment';
import { getDemoAssetId } from './assets';
import { buildManualPdf } from './demo-manual';
import { getFileStore } from './offline';
import type { Plant } from './plant';

/** Three drawn scenes with synthetic narration, 22 seconds long. */
export const DEMO_VIDEO_PATH = join(ROOT_DIRECTORY, 'dev/seed/media/shaft-seal.mp4');

async function storeSourceFile(
  plant: Plant,
  fileName: string,
  content: Uint8Array | string,
): Promise<{ itemId: string; storageKey: string }> {
  const itemId = randomUUID();
  const storageKey = buildItemKey({ id: itemId, orgId: plant.orgId }, `source${extname(fileName)}`);
  await getFileStore(plant).write(storageKey, Buffer.from(content));
  return { itemId, storageKey };
}

/** Stores `content` and registers it as the author. Returns the item id without waiting for processing. */
export async function uploadKnowledge(
  plant: Plant,
  fileName: string,
  content: Uint8Array | string,
): Promise<string> {
  const { itemId, storageKey } = await storeSourceFile(plant, fileName, content);
  await plant.invokeAs('author', createKnowledgeItem, { itemId, storageKey, fileName });
  return itemId;
}

/** Stores a processing item without queueing its task, so that the caller can run the worker itself. */
export async function createUnqueuedJob(
  plant: Plant,
  fileName: string,
  content: Uint8Array | string,
  jobFields: Partial<ProcessingJob> = {},
): Promise<JobReference> {
  const { itemId, storageKey } = await storeSourceFile(plant, fileName, content);
  const job = { ...createJob(Date.now()), ...jobFields };
  const item = buildNewItem(
    { id: itemId, title: fileName, fileName, storageKey, job },
    plant.people.author,
    Date.now(),
  );
  await plant.db.doc(`knowledgeItems/${itemId}`).set(item);
  return { itemId, jobId: job.id };
}

/** Resolves with the item once it has left the `processing` state. */
export function waitUntilProcessed({ db }: Plant, itemId: string): Promise<KnowledgeItem> {
  return new Promise((resolve, reject) => {
    const unsubscribe = db.doc(`knowledgeItems/${itemId}`).onSnapshot((snapshot) => {
      const item = snapshot.data() as KnowledgeItem | undefined;
      if (!item || item.state === 'processing') return;
      unsubscribe();
      resolve(item);
    }, reject);
  });
}

/** Waits for processing, links `assetIds` and publishes. */
export async function publishKnowledge(plant: Plant, itemId: string, assetIds: string[] = []): Promise<void> {
  const { revision } = await waitUntilProcessed(plant, itemId);
  for (const assetId of assetIds) {
    await plant.invokeAs('author', editKnowledgeItem, {
      itemId,
      edit: { kind: 'asset', assetId, isLinked: true },
    });
  }
  await plant.invokeAs('author', setKnowledgeState, {
    itemId,
    state: 'published',
    revision: revision + assetIds.length,
  });
}

/** Publishes the demo manual, linked to the demo pump. */
export async function seedKnowledge(plant: Plant): Promise<void> {
  const manualId = await uploadKnowledge(plant, 'Pump service manual.pdf', await buildManualPdf());
  await publishKnowledge(plant, manualId, [getDemoAssetId(plant)]);
}

/** Uploads the demo video, which reaches review in the background. */
export async function seedDemoVideo(plant: Plant): Promise<void> {
  await uploadKnowledge(plant, 'Replacing the shaft seal of PMP-014.mp4', await readFile(DEMO_VIDEO_PATH));
}
