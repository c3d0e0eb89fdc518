import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../storage/preferences.types';
import { sessionChanged } from './session.slice';

const initialState: Preferences = {
  theme: 'system',
  textScale: 1,
  reducedMotion: false,
  language: 'en',
  handsFree: false,
  lowBandwidth: false,
  shareLocation: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (preferences, { payload: { status } }) => {
      if (status === 'signed-out' || status === 'removed') preferences.shareLocation = false;
    }),
});

export const { preferencesChanged } = preferencesSlice.actions;
