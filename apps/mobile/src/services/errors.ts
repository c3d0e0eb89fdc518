import { AppError, ERROR_KINDS, type ErrorKind } from '@nearhand/shared/core';
import type { MessageKey, MessageValues } from '@nearhand/shared/i18n';

interface CodedError {
  code?: unknown;
  details?: { messageKey?: MessageKey; values?: MessageValues };
}

const OFFLINE: [ErrorKind, MessageKey] = ['unavailable', 'common.errors.noConnection'];
const BY_CODE: Record<string, [ErrorKind, MessageKey]> = {
  'permission-denied': ['permission-denied', 'common.errors.notAllowed'],
  unauthenticated: ['unauthenticated', 'common.errors.signInAgain'],
  'not-found': ['not-found', 'common.errors.notFound'],
  'invalid-argument': ['invalid-argument', 'common.errors.invalidInput'],
  'resource-exhausted': ['resource-exhausted', 'common.errors.tooOften'],
  'too-many-requests': ['resource-exhausted', 'common.errors.tooOften'],
  unavailable: OFFLINE,
  'deadline-exceeded': OFFLINE,
  'network-request-failed': OFFLINE,
};

/** Converts any thrown value to an `AppError` with a translatable message. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code, details } = (error ?? {}) as CodedError;
  const name = String(code).replace(/^\w+\//, '');
  const kind = ERROR_KINDS.find((known) => known === name);
  if (kind && details?.messageKey) return new AppError(kind, details.messageKey, details.values);
  const [fallbackKind, messageKey] = BY_CODE[name] ?? ['internal', 'common.errors.unexpected'];
  return new AppError(fallbackKind, messageKey, {}, { cause: error });
}
