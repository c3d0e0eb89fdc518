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

/** An area adds its slice with `slice.injectInto(rootReducer)`, and its state's type by augmenting this. */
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

/** Nothing of one person's stays in memory for the next. */
function reducer(before: RootState | undefined, action: UnknownAction): RootState {
  const after = rootReducer(before, action);
  const previousMember = before && selectMember(before);
  if (!previousMember || previousMember.id === selectMember(after)?.id) return after;
  return rootReducer({ session: after.session, preferences: after.preferences, live: {} }, action);
}

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // Both checks walk the whole state on every action, which a 500-step draft makes too slow to type in.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
  });
}
