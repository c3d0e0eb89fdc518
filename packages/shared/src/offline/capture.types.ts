export type CaptureType = 'photo' | 'video';
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

/** The records a capture belongs to. Fixed when the camera opens, so later navigation cannot reassign it. */
export interface CaptureContext {
  runId?: string | null;
  stepId?: string | null;
  callId?: string | null;
  assetId?: string | null;
  /** Display name in the outbox list, e.g. "Bearing check · PMP-014". */
  label?: string | null;
}

/** `captures/{id}`. Only `takerId` may write it. */
export interface Capture extends Required<CaptureContext> {
  id: string;
  orgId: string;
  takerId: string;
  takerName: string;
  type: CaptureType;
  storageKey: string;
  /** File size in bytes. */
  size: number;
  /** JPEG `data:` URL. Stored inline so that it renders offline and before the upload completes. */
  thumbnail: string | null;
  durationSec: number | null;
  lat: number | null;
  lng: number | null;
  takenAt: number;
  uploadState: UploadState;
}
