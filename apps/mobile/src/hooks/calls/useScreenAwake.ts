import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const KEEP_AWAKE_TAG = 'call';

/** Keeps the screen on while mounted. Browsers release the lock when the tab is hidden, and may refuse it. */
export function useScreenAwake(): void {
  useEffect(() => {
    const acquireLock = (): void => void activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    acquireLock();
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && acquireLock(),
    );
    return () => {
      subscription.remove();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    };
  }, []);
}
