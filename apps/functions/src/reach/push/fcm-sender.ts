import { getAndroidChannel } from '@nearhand/shared/reach';
import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';
import { error as logError } from 'firebase-functions/logger';
import type { PushSender } from './push.types';

const TRANSIENT_ERROR_CODES = [
  'server-unavailable',
  'internal-error',
  'message-rate-exceeded',
  'unknown-error',
];

export function createFcmSender(messaging: Messaging): PushSender {
  return async ({ token }, notification, ttlSeconds) => {
    try {
      await messaging.send({
        token,
        notification: { title: notification.title, body: notification.body },
        data: { path: notification.path },
        android: {
          priority: 'high',
          ttl: ttlSeconds * 1000,
          notification: { channelId: getAndroidChannel(notification), tag: notification.tag },
        },
      });
      return 'sent';
    } catch (error) {
      if (
        !(error instanceof FirebaseMessagingError) ||
        TRANSIENT_ERROR_CODES.some((code) => error.hasCode(code))
      )
        throw error;
      // INVALID_ARGUMENT is also returned for an invalid payload, which must not unregister the token.
      const isMalformed = error.hasCode('invalid-argument') && error.message.includes('registration token');
      if (isMalformed || error.hasCode('registration-token-not-registered')) return 'unregistered';
      logError('FCM rejected a notification', error);
      return 'rejected';
    }
  };
}
