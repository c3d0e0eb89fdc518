import { AppError } from '@nearhand/shared/core';
import { warn as logWarning } from 'firebase-functions/logger';
import type { CoreDependencies } from '../../core/dependencies';
import { requireSetting } from '../../core/settings';
import type { PushSender } from './push.types';

/** Routes each address to FCM, APNs or Web Push. Each client library is imported on first use. */
export function createPlatformSender({
  settings,
  now,
}: Pick<CoreDependencies, 'settings' | 'now'>): PushSender {
  // Cached, because APNs requires reuse of the connection and the provider token.
  let apnsSender: Promise<PushSender> | undefined;

  async function loadApnsSender(): Promise<PushSender> {
    const token = {
      key: Buffer.from(requireSetting(settings, 'APNS_PRIVATE_KEY')),
      keyId: requireSetting(settings, 'APNS_KEY_ID'),
      teamId: requireSetting(settings, 'APNS_TEAM_ID'),
    };
    const bundleId = requireSetting(settings, 'APNS_BUNDLE_ID');
    const { default: apn } = await import('@parse/node-apn');
    const { createApnsSender } = await import('./apns-sender');
    return createApnsSender(
      new apn.Provider({ token, production: settings.APNS_ENVIRONMENT !== 'sandbox' }),
      bundleId,
      now,
    );
  }

  const sendToPlatform: PushSender = async (address, notification, ttlSeconds) => {
    switch (address.platform) {
      case 'android': {
        const { getMessaging } = await import('firebase-admin/messaging');
        const { createFcmSender } = await import('./fcm-sender');
        return createFcmSender(getMessaging())(address, notification, ttlSeconds);
      }
      case 'ios': {
        apnsSender ??= loadApnsSender();
        return (await apnsSender)(address, notification, ttlSeconds);
      }
      case 'web': {
        const vapidDetails = {
          publicKey: requireSetting(settings, 'VAPID_PUBLIC_KEY'),
          privateKey: requireSetting(settings, 'VAPID_PRIVATE_KEY'),
          subject: requireSetting(settings, 'APP_URL'),
        };
        const { createWebPushSender } = await import('./web-push-sender');
        return createWebPushSender({ vapidDetails })(address, notification, ttlSeconds);
      }
    }
  };

  return async (address, notification, ttlSeconds) => {
    try {
      return await sendToPlatform(address, notification, ttlSeconds);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      logWarning(`Push to ${address.platform} is disabled: setting ${error.values.setting} is missing`);
      return 'rejected';
    }
  };
}
