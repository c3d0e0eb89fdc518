import type { ObservableValue } from '@nearhand/shared/marks';
import { useSyncExternalStore } from 'react';

export function useObservable<Value>({ subscribe, get }: ObservableValue<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Re-renders only when the result of `select` changes. `select` must not allocate its result. */
export function useObservableSelector<Value, Selected>(
  { subscribe, get }: ObservableValue<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(subscribe, () => select(get()));
}
