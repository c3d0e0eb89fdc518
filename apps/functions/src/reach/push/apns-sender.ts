import { RINGTONE_FILE } from '@nearhand/shared/reach';
import apn from '@parse/node-apn';
import { error as logError } from 'firebase-functions/logger';
import type { PushSender } from './push.types';

const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'Unregistered', 'ExpiredToken'];

export function createApnsSender(provider: apn.Provider, bundleId: string, now: () => number): PushSender {
  return async ({ token }, notice, lifetimeSec) => {
    const notification = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      expiry: Math.floor(now() / 1000) + lifetimeSec,
      collapseId: notice.tag,
      alert: { title: notice.title, body: notice.body },
      sound: notice.kind === 'incoming-call' ? RINGTONE_FILE : 'default',
      // expo-notifications hands the app only what stands under `body`.
      payload: { body: { path: notice.path } },
    });
    const [failure] = (await provider.send(notification, token)).failed;
    if (!failure) return 'sent';

    const status = Number(failure.status);
    const reason = failure.response?.reason ?? '';
    if (DEAD_TOKEN_REASONS.includes(reason)) return 'gone';
    if (!status || status === 429 || status >= 500) throw new Error(`APNs is unavailable ${reason}`, { cause: failure.error });
    logError('APNs refused a notification', { status, reason });
    return 'refused';
  };
}
