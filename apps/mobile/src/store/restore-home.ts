import { storedMember } from '../services/accounts/session.api';
import { createAssetCatalogSource, createHomeAssetsSource } from '../services/assets/assets.api';
import { readCachedRecord } from '../storage/offline/record-cache';
import { liveEntryChanged } from './live.slice';
import type { AppThunk } from './store';

/** Loads Home's cached records into the store, so that its first render already has them. */
export function restoreHome(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const member = await storedMember.read();
    if (!member) return;
    const sources = [createHomeAssetsSource(member.orgId), createAssetCatalogSource(member.orgId)];
    await Promise.all(
      sources.map(async ({ key }) => {
        const cached = await readCachedRecord(member.id, key);
        if (!cached) return;
        dispatch(
          liveEntryChanged({ key, entry: { status: 'ready', data: cached.value, savedAt: cached.savedAt } }),
        );
      }),
    );
  };
}
