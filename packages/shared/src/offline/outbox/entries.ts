import { z } from 'zod';
import type { Capture, UploadState } from '../capture.types';
import {
  OUTBOX_FORMAT_VERSION,
  type CaptureEntry,
  type DeliveryState,
  type OutboxEntry,
} from './outbox.types';

export const PENDING_STATE: DeliveryState = { status: 'pending', failureCount: 0, lastError: null };
export const SENT_STATE: DeliveryState = { status: 'sent', failureCount: 0, lastError: null };

const envelopeSchema = z.object({
  version: z.literal(OUTBOX_FORMAT_VERSION),
  id: z.string(),
  sequence: z.number(),
  kind: z.enum(['run', 'capture']),
});

export function isReadableEntry(value: unknown): value is OutboxEntry {
  return envelopeSchema.safeParse(value).success;
}

export function buildEntryId(kind: OutboxEntry['kind'], recordId: string): string {
  return `${kind}-${recordId}`;
}

/** A run can be saved again while an earlier revision is in flight; that result must not apply to the new one. */
export function hasSamePayload(a: OutboxEntry, b: OutboxEntry): boolean {
  return a.kind === 'run' && b.kind === 'run' ? a.run.revision === b.run.revision : a.id === b.id;
}

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.status !== 'sent';
}

export function needsAttention(entry: OutboxEntry): boolean {
  return entry.status === 'failed' || entry.status === 'rejected';
}

function getUploadState(entry: CaptureEntry, isUploading: boolean): UploadState {
  if (entry.status === 'pending') return isUploading ? 'uploading' : 'queued';
  return entry.status === 'sent' ? 'done' : 'failed';
}

export function toCapture(entry: CaptureEntry, progress: Record<string, number>): Capture {
  return { ...entry.capture, uploadState: getUploadState(entry, entry.id in progress) };
}
