import type { PushAddress } from '@nearhand/shared/reach';
import { error as logError } from 'firebase-functions/logger';
import { sendNotification, WebPushError, type RequestOptions } from 'web-push';
import type { PushSender } from './push.types';

const TIMEOUT_MS = 10_000;

export function createWebPushSender(
  options: Pick<RequestOptions, 'vapidDetails' | 'agent'>,
): PushSender<Extract<PushAddress, { platform: 'web' }>> {
  return async ({ token: endpoint, keys }, notification, ttlSeconds) => {
    try {
      await sendNotification({ endpoint, keys }, JSON.stringify(notification), {
        ...options,
        TTL: ttlSeconds,
        urgency: 'high',
        timeout: TIMEOUT_MS,
      });
      return 'sent';
    } catch (error) {
      if (!(error instanceof WebPushError) || error.statusCode === 429 || error.statusCode >= 500)
        throw error;
      if (error.statusCode === 404 || error.statusCode === 410) return 'unregistered';
      logError('A push service rejected a notification', { status: error.statusCode, body: error.body });
      return 'rejected';
    }
  };
}
