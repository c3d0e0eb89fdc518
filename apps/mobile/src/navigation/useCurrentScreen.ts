import { useSyncExternalStore } from 'react';
import { navigationRef } from './navigation-ref';
import type { ScreenName } from './params.types';

function subscribe(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** Returns the focused screen's name, for components outside the navigator. */
export function useCurrentScreen(): ScreenName | undefined {
  return useSyncExternalStore(subscribe, () => {
    const name: string | undefined = navigationRef.isReady()
      ? navigationRef.getCurrentRoute()?.name
      : undefined;
    return name === 'Home' ? 'Assets' : (name as ScreenName | undefined);
  });
}
