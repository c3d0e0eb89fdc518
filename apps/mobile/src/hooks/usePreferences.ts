import { useCallback } from 'react';
import type { Preferences } from '../storage/preferences.types';
import { preferencesChanged } from '../store/preferences.slice';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePreferences(): [Preferences, (updatePreferences: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  const updatePreferences = useCallback(
    (changed: Partial<Preferences>) => void dispatch(preferencesChanged(changed)),
    [dispatch],
  );
  return [useAppSelector((state) => state.preferences), updatePreferences];
}
