import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { liveSlice } from './live.slice';
import { preferencesSlice } from './preferences.slice';
import { selectMember, sessionSlice } from './session.slice';

/** A feature registers its slice with `slice.injectInto(rootReducer)` and augments this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface FeatureSlices {}

export const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  liveSlice,
).withLazyLoadedSlices<FeatureSlices>();

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const listeners = createListenerMiddleware();
export const startListening = listeners.startListening.withTypes<RootState, AppDispatch>();

/** Resets every slice except session and preferences when the signed-in user changes. */
function reducer(before: RootState | undefined, action: UnknownAction): RootState {
  const after = rootReducer(before, action);
  const previousMember = before && selectMember(before);
  if (!previousMember || previousMember.id === selectMember(after)?.id) return after;
  return rootReducer({ session: after.session, preferences: after.preferences, live: {} }, action);
}

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // Both checks traverse the state on every action, which causes input lag with 500-step drafts.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
  });
}
