import type { MessageKey, MessageValues } from '../i18n/message.types';

/** A subset of Firebase's error codes, so `kind` passes through a callable unchanged. */
export const ERROR_KINDS = [
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'aborted',
  'resource-exhausted',
  'unavailable',
  'internal',
] as const;
export type ErrorKind = (typeof ERROR_KINDS)[number];

/** A user-facing error. `messageKey` and `values` are translated where the error is displayed. */
export class AppError extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly messageKey: MessageKey,
    readonly values: MessageValues = {},
    options?: ErrorOptions,
  ) {
    super(messageKey, options);
    this.name = 'AppError';
  }
}

export function createNotConfiguredError(setting: string): AppError {
  return new AppError('failed-precondition', 'common.errors.notSetUp', { setting });
}

export function createPermissionDeniedError(): AppError {
  return new AppError('permission-denied', 'common.errors.notAllowed');
}

export function createNotFoundError(): AppError {
  return new AppError('not-found', 'common.errors.notFound');
}
