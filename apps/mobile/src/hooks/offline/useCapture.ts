import type { Capture, CaptureContext, CaptureType } from '@nearhand/shared/offline';
import { useMemo } from 'react';
import type { RawMedia } from '../../services/offline/camera';
import { addCapture, takeCapture } from '../../store/offline/outbox';
import { useAppDispatch } from '../useStore';

/** Both resolve once the capture is in the outbox, and reject with an `AppError`. */
interface CaptureActions {
  /** Opens the system camera. Resolves with null if the user cancels or denies the camera permission. */
  takeCapture: (type: CaptureType, context: CaptureContext) => Promise<Capture | null>;
  addCapture: (media: RawMedia, context: CaptureContext, captureId?: string) => Promise<Capture>;
}

export function useCapture(): CaptureActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      takeCapture: (type, context) => dispatch(takeCapture(type, context)),
      addCapture: (media, context, captureId) => dispatch(addCapture(media, context, captureId)),
    }),
    [dispatch],
  );
}
