import { needsAttention } from '@nearhand/shared/offline';
import {
  selectStorageWarning,
  selectUnsentEntries,
  storageWarningChanged,
  type StorageWarning,
} from '../../store/offline/offline.slice';
import { useAppDispatch, useAppSelector } from '../useStore';

interface SyncWarnings {
  /** Some entry is `failed` or `rejected`. */
  hasFailures: boolean;
  storageWarning: StorageWarning | null;
  dismissStorageWarning: () => void;
}

export function useSyncWarnings(): SyncWarnings {
  const dispatch = useAppDispatch();
  return {
    hasFailures: useAppSelector((state) => selectUnsentEntries(state).some(needsAttention)),
    storageWarning: useAppSelector(selectStorageWarning),
    dismissStorageWarning: () => void dispatch(storageWarningChanged(null)),
  };
}
