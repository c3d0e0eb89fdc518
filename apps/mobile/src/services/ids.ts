import uuid from 'react-native-uuid';

/** Client-generated ids work offline and make repeated writes idempotent. */
export function generateId(): string {
  return uuid.v4();
}
