import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { DownloadProgress } from '../../services/offline/download-bundle';
import type { OfflineBundle } from '../../storage/offline/media-cache';
import { rootReducer } from '../store';
import { storageWarningChanged } from './offline.slice';

export interface BundleStatus extends Pick<OfflineBundle, 'site' | 'isComplete' | 'savedAt' | 'sizeBytes'> {
  /** Non-null while downloading. */
  progress: DownloadProgress | null;
  /** Translated message of the last failed download. */
  error: string | null;
}

const DEFAULT_STATUS = { isComplete: false, savedAt: 0, sizeBytes: 0, progress: null, error: null };

const bundlesSlice = createSlice({
  name: 'offlineBundles',
  initialState: [] as BundleStatus[],
  reducers: {
    bundleChanged(bundles, { payload }: PayloadAction<Pick<BundleStatus, 'site'> & Partial<BundleStatus>>) {
      const existing = bundles.find(({ site }) => site === payload.site);
      if (existing) Object.assign(existing, payload);
      else bundles.push({ ...DEFAULT_STATUS, ...payload });
    },
    bundleRemoved: (bundles, { payload }: PayloadAction<string>) =>
      bundles.filter(({ site }) => site !== payload),
  },
  extraReducers: (builder) =>
    builder.addCase(storageWarningChanged, (bundles, { payload }) => {
      if (payload === 'cacheEvicted') for (const bundle of bundles) bundle.isComplete = false;
    }),
  selectors: {
    selectBundles: (bundles) => bundles,
    selectBundle: (bundles, site: string | null) => bundles.find((bundle) => bundle.site === site),
  },
});

declare module '../store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface FeatureSlices extends WithSlice<typeof bundlesSlice> {}
}

export const { bundleChanged, bundleRemoved } = bundlesSlice.actions;
export const { selectBundles, selectBundle } = bundlesSlice.injectInto(rootReducer).selectors;
