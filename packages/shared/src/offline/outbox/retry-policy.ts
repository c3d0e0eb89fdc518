import { AppError, type ErrorKind } from '../../core';
import type { DeliveryState, OutboxEntry } from './outbox.types';

export const MAX_RETRY_COUNT = 5;

const PERMANENT_ERROR_KINDS: readonly ErrorKind[] = [
  'permission-denied',
  'invalid-argument',
  'not-found',
  'already-exists',
];

/** An expired sign-in or a missing server setting is unrelated to the entry, so it consumes no retry. */
const UNCOUNTED_ERROR_KINDS: readonly ErrorKind[] = ['unauthenticated', 'failed-precondition'];

/** Returns the state of `entry` after an attempt failed with `error` while the server was reachable. */
export function getStateAfterFailure(entry: OutboxEntry, error: unknown): DeliveryState {
  const { kind, messageKey, values } =
    error instanceof AppError ? error : new AppError('internal', 'offline.errors.notSent');
  const lastError = { messageKey, values };
  const { failureCount } = entry;
  if (PERMANENT_ERROR_KINDS.includes(kind)) return { status: 'rejected', failureCount, lastError };
  if (UNCOUNTED_ERROR_KINDS.includes(kind)) return { status: 'pending', failureCount, lastError };

  // Runs are a few kilobytes and retry indefinitely. File uploads are capped to save battery and data.
  const isExhausted = entry.kind === 'capture' && failureCount >= MAX_RETRY_COUNT;
  return { status: isExhausted ? 'failed' : 'pending', failureCount: failureCount + 1, lastError };
}
