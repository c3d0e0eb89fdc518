export type CaptureType = 'photo' | 'video';
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

/** What a capture is evidence for. It is fixed when the camera opens, whatever the screen does meanwhile. */
export interface CaptureContext {
  runId?: string | null;
  stepId?: string | null;
  callId?: string | null;
  assetId?: string | null;
  /** Names the job in the list of what is waiting, such as "Bearing check · PMP-014". */
  label?: string | null;
}

/** `captures/{id}`, written only by the person who took it. */
export interface Capture extends Required<CaptureContext> {
  id: string;
  orgId: string;
  takerId: string;
  takerName: string;
  type: CaptureType;
  storageKey: string;
  size: number;
  /** A small JPEG as a `data:` address. It travels with the record, so it shows before the file arrives and offline. */
  thumbnail: string | null;
  durationSec: number | null;
  lat: number | null;
  lng: number | null;
  takenAt: number;
  uploadState: UploadState;
}
