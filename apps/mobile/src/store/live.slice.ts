import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `status` describes the latest attempt. Earlier `data` is retained unless permission was denied. */
export interface LiveEntry<Value = unknown> {
  status: 'loading' | 'ready' | 'offline' | 'error';
  data?: Value;
  /** The cache timestamp. Set only while `data` comes from the cache. */
  savedAt?: number;
  error?: string;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState: {} as Record<string, LiveEntry>,
  reducers: {
    liveEntryChanged(entries, { payload }: PayloadAction<{ key: string; entry: LiveEntry }>) {
      // Immer skips a frozen value, and would otherwise traverse all of its data on every change.
      entries[payload.key] = Object.freeze(payload.entry);
    },
    liveEntryRemoved(entries, { payload: key }: PayloadAction<string>) {
      Reflect.deleteProperty(entries, key);
    },
  },
});

export const { liveEntryChanged, liveEntryRemoved } = liveSlice.actions;
