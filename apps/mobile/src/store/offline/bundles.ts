import type { User } from '@nearhand/shared/core';
import { createKeyedMutex } from '@nearhand/shared/offline';
import { loadSiteAssets } from '../../services/assets/offline-content';
import { getServerTime } from '../../services/clock';
import { createCatalogSource } from '../../services/instructions/instructions.api';
import { loadPublishedInstructions } from '../../services/instructions/offline-content';
import { downloadBundle } from '../../services/offline/download-bundle';
import type { LoadOptions, SourceLoader } from '../../services/offline/prefetch.types';
import type { Source } from '../../services/source.types';
import { describeError } from '../../services/toast';
import { readBundles, removeBundle } from '../../storage/offline/media-cache';
import { pruneCachedRecords } from '../../storage/offline/record-cache';
import type { LiveEntry } from '../live.slice';
import type { AppThunk } from '../store';
import { bundleChanged, bundleRemoved, type BundleStatus } from './bundles.slice';
import { getOfflineSession } from './offline-session';

const HOUR_MS = 60 * 60 * 1000;
const SITE_MAX_AGE_MS = 12 * HOUR_MS;
const RECORD_MAX_AGE_MS = 30 * 24 * HOUR_MS;

const runExclusive = createKeyedMutex();

/** A site includes the published instructions, because its assets cannot be worked on without them. */
function loadBundleContent(
  member: User,
  site: string | null,
  loadSource: SourceLoader,
): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState) => {
    // `usePrefetch` keeps the catalog subscribed, so reusing its value costs no reads.
    const loadWithLiveCatalog = <Value>(
      source: Source<Value>,
      options?: LoadOptions<Value>,
    ): Promise<Value> => {
      const live = getState().live[source.key] as LiveEntry<Value> | undefined;
      const isLiveCatalog = source.key === createCatalogSource(member).key && live?.savedAt === undefined;
      return loadSource(source, isLiveCatalog ? { ...options, value: live?.data } : options);
    };
    const assetKeys = site === null ? [] : await loadSiteAssets(member.orgId, site, loadSource);
    return [...(await loadPublishedInstructions(member, loadWithLiveCatalog)), ...assetKeys];
  };
}

/** Copies the stored bundles into the Redux state. */
export function loadBundles(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { member, signal } = await dispatch(getOfflineSession());
    for (const { site, isComplete, savedAt, sizeBytes } of await readBundles(member.id)) {
      if (!signal.aborted) dispatch(bundleChanged({ site, isComplete, savedAt, sizeBytes }));
    }
  };
}

/** Downloads `site`, or only the published instructions if it is null. A failure is stored in the bundle's `error`. */
export function saveBundle(site: string | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { member, signal } = await dispatch(getOfflineSession());
    const updateStatus = (changes: Partial<BundleStatus>): void => {
      if (!signal.aborted) dispatch(bundleChanged({ ...changes, site }));
    };
    await runExclusive(JSON.stringify(site), async () => {
      updateStatus({ error: null, progress: { completedCount: 0, totalCount: 0, sizeBytes: 0 } });
      await downloadBundle({
        userId: member.id,
        site,
        signal,
        loadContent: (loadSource) => dispatch(loadBundleContent(member, site, loadSource)),
        onProgress: (progress) => updateStatus({ progress }),
      }).catch((error: unknown) => updateStatus({ error: describeError(error) }));
      if (!signal.aborted) await dispatch(loadBundles());
      updateStatus({ progress: null });
    });
    // The site's download may have fetched the files that the instructions bundle was missing.
    if (site !== null && !signal.aborted) await dispatch(saveBundle(null));
  };
}

export function removeSite(site: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { member } = await dispatch(getOfflineSession());
    await runExclusive(JSON.stringify(site), () => removeBundle(member.id, site));
    dispatch(bundleRemoved(site));
  };
}

/** Updates the saved sites that are incomplete or older than SITE_MAX_AGE_MS. */
export function refreshSites(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { member, signal } = await dispatch(getOfflineSession());
    for (const { site, isComplete, savedAt } of await readBundles(member.id)) {
      const isOutdated = !isComplete || getServerTime() - savedAt > SITE_MAX_AGE_MS;
      if (site !== null && isOutdated && !signal.aborted) await dispatch(saveBundle(site));
    }
  };
}

/** Removes cached records that belong to no bundle and are older than RECORD_MAX_AGE_MS. */
export function expireCachedRecords(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { member } = await dispatch(getOfflineSession());
    const pinnedKeys = (await readBundles(member.id)).flatMap(({ sourceKeys }) => sourceKeys);
    await pruneCachedRecords(member.id, pinnedKeys, getServerTime() - RECORD_MAX_AGE_MS);
  };
}
