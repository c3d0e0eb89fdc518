import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the screen on while mounted. Browsers release the lock when the tab is hidden, and may refuse it. */
export function useScreenAwake(): void {
  const tag = useId();
  useEffect(() => {
    const acquireLock = (): void => void activateKeepAwakeAsync(tag).catch(() => undefined);
    acquireLock();
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && acquireLock(),
    );
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [tag]);
}
