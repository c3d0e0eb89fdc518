import { useEffect } from 'react';
import { cacheRecentMedia } from '../../services/offline/stored-media';
import { getOfflineSession } from '../../store/offline/offline-session';
import { useAppDispatch } from '../useStore';
import { useConnection } from './useConnection';

/** Downloads `storageKeys` in the background, so that a recently viewed record opens offline with its media. */
export function useCacheMedia(storageKeys: readonly string[]): void {
  const dispatch = useAppDispatch();
  const { online } = useConnection();
  // Joined, so that a new array with the same keys does not restart the effect.
  const joinedKeys = storageKeys.join(' ');
  useEffect(() => {
    if (!online || !joinedKeys) return;
    const cacheFiles = async (): Promise<void> => {
      const { member, signal } = await dispatch(getOfflineSession());
      for (const key of joinedKeys.split(' ')) await cacheRecentMedia(member.id, key, signal);
    };
    cacheFiles().catch(console.warn);
  }, [dispatch, joinedKeys, online]);
}
