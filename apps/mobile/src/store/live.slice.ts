import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `offline` and `error` describe the newest attempt. Data from before it stays, unless the server refused. */
export interface LiveEntry<Value = unknown> {
  status: 'loading' | 'ready' | 'offline' | 'error';
  data?: Value;
  /** Set while `data` is the copy kept on the device: when it was saved. */
  savedAt?: number;
  error?: string;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState: {} as Record<string, LiveEntry>,
  reducers: {
    liveEntryChanged(entries, { payload }: PayloadAction<{ key: string; entry: LiveEntry }>) {
      entries[payload.key] = payload.entry;
    },
    liveEntryRemoved(entries, { payload: key }: PayloadAction<string>) {
      Reflect.deleteProperty(entries, key);
    },
  },
});

export const { liveEntryChanged, liveEntryRemoved } = liveSlice.actions;
