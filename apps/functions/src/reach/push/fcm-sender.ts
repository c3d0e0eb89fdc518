import { channelOf } from '@nearhand/shared/reach';
import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';
import { error as logError } from 'firebase-functions/logger';
import type { PushSender } from './push.types';

const PASSING_FAULTS = ['server-unavailable', 'internal-error', 'message-rate-exceeded', 'unknown-error'];

export function createFcmSender(messaging: Messaging): PushSender {
  return async ({ token }, notice, lifetimeSec) => {
    try {
      await messaging.send({
        token,
        notification: { title: notice.title, body: notice.body },
        data: { path: notice.path },
        android: {
          priority: 'high',
          ttl: lifetimeSec * 1000,
          notification: { channelId: channelOf(notice), tag: notice.tag },
        },
      });
      return 'sent';
    } catch (error) {
      if (!(error instanceof FirebaseMessagingError) || PASSING_FAULTS.some((code) => error.hasCode(code))) throw error;
      // INVALID_ARGUMENT also covers a faulty payload, for which a good token must not be dropped.
      const isMalformed = error.hasCode('invalid-argument') && error.message.includes('registration token');
      if (isMalformed || error.hasCode('registration-token-not-registered')) return 'gone';
      logError('FCM refused a notification', error);
      return 'refused';
    }
  };
}
