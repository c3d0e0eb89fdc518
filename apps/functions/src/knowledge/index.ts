import type { Asset } from '@nearhand/shared/assets';
import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { FeatureModule } from '../core/handler';
import { readRecord } from '../core/records';
import { syncAssetLinks } from './asset-links';
import { editItemHandler } from './edit-item';
import { createItemHandler, deleteItemHandler, retryItemHandler, setStateHandler } from './item-lifecycle';
import { failStalledJobs, PROCESSING_QUEUE, type JobReference } from './job-state';
import { MAX_ATTEMPT_COUNT, processItem } from './process-item';
import { saveCallHandler } from './save-call';
import { searchHandler } from './search';
import { acceptSuggestionHandler, discardSuggestionHandler, generateSuggestionsHandler } from './suggestions';

const ASSET_TRIGGER = { document: 'assets/{assetId}', retry: true };

export const knowledgeModule: FeatureModule = {
  handlers: [
    createItemHandler,
    saveCallHandler,
    retryItemHandler,
    editItemHandler,
    setStateHandler,
    deleteItemHandler,
    searchHandler,
    generateSuggestionsHandler,
    acceptSuggestionHandler,
    discardSuggestionHandler,
  ],
  createJobs: (dependencies) => ({
    [PROCESSING_QUEUE]: onTaskDispatched<JobReference>(
      {
        memory: '4GiB',
        cpu: 4,
        concurrency: 1,
        timeoutSeconds: 1800,
        // The extra delivery marks the item as failed when every attempt has crashed.
        retryConfig: { maxAttempts: MAX_ATTEMPT_COUNT + 1, minBackoffSeconds: 5 },
        rateLimits: { maxConcurrentDispatches: 10 },
      },
      ({ data }) => processItem(dependencies, data),
    ),
    failStalledKnowledge: onSchedule('every 10 minutes', () => failStalledJobs(dependencies)),
    // Two triggers instead of `onDocumentWritten`, so that an import of new assets invokes neither.
    updateAssetLinks: onDocumentUpdated(ASSET_TRIGGER, async ({ data }) => {
      if (data) await syncAssetLinks(dependencies.db, readRecord(data.before), readRecord<Asset>(data.after));
    }),
    removeAssetLinks: onDocumentDeleted(ASSET_TRIGGER, async ({ data }) => {
      if (data) await syncAssetLinks(dependencies.db, readRecord(data), null);
    }),
  }),
};
