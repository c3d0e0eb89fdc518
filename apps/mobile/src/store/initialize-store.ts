import { LANGUAGES } from '@nearhand/shared/i18n';
import { getLocales } from 'expo-localization';
import { watchSession } from '../services/accounts/session.api';
import { restoreClockOffset } from '../services/clock';
import { i18n, setLanguage } from '../services/i18n';
import type { Preferences } from '../storage/preferences.types';
import { createStoredValue } from '../storage/stored-value';
import { preferencesChanged } from './preferences.slice';
import { restoreHome } from './restore-home';
import { sessionChanged } from './session.slice';
import { startListening, type AppThunk } from './store';

const storedPreferences = createStoredValue<Partial<Preferences>>('preferences');

startListening({
  predicate: (_action, now, before) => now.preferences !== before.preferences,
  effect: async (_action, { getState }) => {
    const { preferences } = getState();
    await storedPreferences.write(preferences);
    if (i18n.language !== preferences.language) await setLanguage(preferences.language);
  },
});

/** Restores state from local storage only, so startup does not wait for the network. */
export function initializeStore(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [stored] = await Promise.all([
      storedPreferences.read(),
      restoreClockOffset(),
      dispatch(restoreHome()).catch(console.warn),
    ]);
    const language = LANGUAGES.find((known) => known === getLocales()[0]?.languageCode) ?? 'en';
    dispatch(preferencesChanged({ language, ...stored }));
    await watchSession((session) => dispatch(sessionChanged(session)));
  };
}
