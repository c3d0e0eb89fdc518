import { useSyncExternalStore } from 'react';
import { navigationRef } from './navigation-ref';
import type { ScreenName } from './params.types';

function subscribe(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** The name of the screen in front, for parts of the app that stand outside the screens. */
export function useCurrentScreen(): ScreenName | undefined {
  return useSyncExternalStore(subscribe, () => {
    const name: string | undefined = navigationRef.isReady()
      ? navigationRef.getCurrentRoute()?.name
      : undefined;
    return name === 'Home' ? 'Assets' : (name as ScreenName | undefined);
  });
}
