import type { Ref } from 'react';

export interface ScannerHandle {
  /** Resolves with a base64 JPEG of the current camera image. */
  takePhoto: () => Promise<string>;
}

/** The camera is open while the view is mounted. Mount it only with camera permission and screen focus. */
export interface ScannerViewProps {
  /** Called repeatedly while a QR, Data Matrix or Code 128 code is in view. Omit it to pause decoding. */
  onCode?: (text: string) => void;
  /** The camera is missing, busy or disconnected, or the decoder failed to load. */
  onError: () => void;
  /** Called when the camera is running and `takePhoto` can be used. */
  onReady?: (capabilities: { hasTorch: boolean }) => void;
  torchEnabled?: boolean;
  ref?: Ref<ScannerHandle>;
}
