import type { Run } from '@nearhand/shared/instructions';
import {
  buildEntryId,
  isUnsent,
  toCapture,
  type OutboxEntry,
  type OutboxSnapshot,
} from '@nearhand/shared/offline';
import { createSelector, createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { ConnectionState } from '../../services/offline/connection-monitor';
import type { PermissionKind } from '../../services/offline/permission.types';
import { rootReducer, type RootState } from '../store';

export type StorageWarning = 'storageLow' | 'cacheEvicted';

interface OfflineState {
  /** Null until the first reachability check completes. */
  connection: ConnectionState | null;
  /** Null until the outbox is loaded from storage. */
  outbox: OutboxSnapshot | null;
  storageWarning: StorageWarning | null;
  /** Only permissions that were requested since sign-in. */
  permissions: Partial<Record<PermissionKind, 'granted' | 'denied'>>;
}

const initialState: OfflineState = { connection: null, outbox: null, storageWarning: null, permissions: {} };
const EMPTY_OUTBOX: OutboxSnapshot = { entries: [], progress: {}, unreadableCount: 0 };

const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<ConnectionState>) {
      state.connection = payload;
    },
    outboxChanged(state, { payload }: PayloadAction<OutboxSnapshot>) {
      state.outbox = payload;
    },
    outboxUnavailable(state) {
      state.outbox = EMPTY_OUTBOX;
    },
    storageWarningChanged(state, { payload }: PayloadAction<StorageWarning | null>) {
      state.storageWarning = payload;
    },
    permissionChanged(state, { payload }: PayloadAction<{ kind: PermissionKind; granted: boolean }>) {
      state.permissions[payload.kind] = payload.granted ? 'granted' : 'denied';
    },
  },
  selectors: {
    selectConnection: (state) => state.connection,
    selectIsOnline: (state) => state.connection === null || state.connection === 'online',
    selectIsOutboxLoaded: (state) => state.outbox !== null,
    selectOutbox: (state) => state.outbox ?? EMPTY_OUTBOX,
    selectStorageWarning: (state) => state.storageWarning,
    selectPermissions: (state) => state.permissions,
  },
});

declare module '../store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface FeatureSlices extends WithSlice<typeof offlineSlice> {}
}

export const {
  connectionChanged,
  outboxChanged,
  outboxUnavailable,
  storageWarningChanged,
  permissionChanged,
} = offlineSlice.actions;
export const {
  selectConnection,
  selectIsOnline,
  selectIsOutboxLoaded,
  selectOutbox,
  selectStorageWarning,
  selectPermissions,
} = offlineSlice.injectInto(rootReducer).selectors;

function selectEntries(state: RootState): OutboxEntry[] {
  return selectOutbox(state).entries;
}

export function selectEntry(
  state: RootState,
  kind: OutboxEntry['kind'],
  recordId: string,
): OutboxEntry | undefined {
  const entryId = buildEntryId(kind, recordId);
  return selectEntries(state).find(({ id }) => id === entryId);
}

export const selectUnsentEntries = createSelector(selectEntries, (entries) => entries.filter(isUnsent));

export const selectLocalRuns = createSelector(selectEntries, (entries): Run[] =>
  entries
    .flatMap((entry) => (entry.kind === 'run' ? [entry.run] : []))
    .sort((a, b) => b.startedAt - a.startedAt),
);

export const selectLocalCaptures = createSelector(selectOutbox, ({ entries, progress }) =>
  entries.flatMap((entry) => (entry.kind === 'capture' ? [toCapture(entry, progress)] : [])),
);
