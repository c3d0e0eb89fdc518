import { RINGTONE_FILE } from '@nearhand/shared/reach';
import apn from '@parse/node-apn';
import { error as logError } from 'firebase-functions/logger';
import type { PushSender } from './push.types';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'Unregistered', 'ExpiredToken'];

export function createApnsSender(provider: apn.Provider, bundleId: string, now: () => number): PushSender {
  return async ({ token }, notification, ttlSeconds) => {
    const request = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      expiry: Math.floor(now() / 1000) + ttlSeconds,
      collapseId: notification.tag,
      alert: { title: notification.title, body: notification.body },
      sound: notification.kind === 'incoming-call' ? RINGTONE_FILE : 'default',
      // expo-notifications exposes only the `body` key of the payload as `content.data`.
      payload: { body: { path: notification.path } },
    });
    const [failure] = (await provider.send(request, token)).failed;
    if (!failure) return 'sent';

    const status = Number(failure.status);
    const reason = failure.response?.reason ?? '';
    if (INVALID_TOKEN_REASONS.includes(reason)) return 'unregistered';
    if (!status || status === 429 || status >= 500)
      throw new Error(`APNs is unavailable: status ${status}, reason "${reason}"`, { cause: failure.error });
    logError('APNs rejected a notification', { status, reason });
    return 'rejected';
  };
}
