import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';

/** Browsers and iPads may refuse the lock. The layout then falls back to a single column in portrait. */
export function useLandscapeLock(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
    return () => void unlockAsync().catch(() => undefined);
  }, [isEnabled]);
}
