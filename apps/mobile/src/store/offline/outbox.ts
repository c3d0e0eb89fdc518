import type { Run } from '@nearhand/shared/instructions';
import type { Capture, CaptureContext, CaptureType } from '@nearhand/shared/offline';
import type { RawMedia } from '../../services/offline/camera';
import { devicePermissions } from '../../services/offline/permissions';
import { getFreeBytes } from '../../storage/offline/device-storage';
import { RESERVED_BYTES } from '../../storage/offline/media-cache';
import type { AppThunk } from '../store';
import { getOfflineSession } from './offline-session';
import { selectStorageWarning, storageWarningChanged } from './offline.slice';
import { requestPermission } from './permissions';

export function saveRun(run: Run): AppThunk<Promise<void>> {
  return async (dispatch) => (await dispatch(getOfflineSession())).outbox.saveRun(run);
}

/** Retries `entryId`, or every unsent entry if omitted. */
export function retryOutbox(entryId?: string): AppThunk<Promise<void>> {
  return async (dispatch) => (await dispatch(getOfflineSession())).outbox.retry(entryId);
}

export function discardRejectedEntry(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch) => (await dispatch(getOfflineSession())).outbox.discardRejected(entryId);
}

export function checkFreeSpace(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isLow = (await getFreeBytes()) < RESERVED_BYTES;
    // An eviction warning stays until the user dismisses it.
    if (selectStorageWarning(getState()) !== 'cacheEvicted')
      dispatch(storageWarningChanged(isLow ? 'storageLow' : null));
  };
}

/** Resolves with null if the user cancels or denies the camera. A denied microphone only makes a video silent. */
export function takeCapture(type: CaptureType, context: CaptureContext): AppThunk<Promise<Capture | null>> {
  return async (dispatch) => {
    for (const kind of devicePermissions.requiredForCapture[type]) {
      const granted = await dispatch(requestPermission(kind));
      if (!granted && kind === 'camera') return null;
    }
    dispatch(checkFreeSpace()).catch(console.warn);
    return (await dispatch(getOfflineSession())).intake.takeCapture(type, context);
  };
}

export function addCapture(
  media: RawMedia,
  context: CaptureContext,
  captureId?: string,
): AppThunk<Promise<Capture>> {
  return async (dispatch) => {
    dispatch(checkFreeSpace()).catch(console.warn);
    return (await dispatch(getOfflineSession())).intake.addCapture(media, context, captureId);
  };
}
