import { RINGTONE_FILE, type PushAddress } from '@nearhand/shared/reach';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translations } from '../translations';
import type { PushChannel, PushSettings, PushStatus } from './push-channel.types';
import { RING_VIBRATION } from './ring-pattern';

function toAddress({ data }: Notifications.DevicePushToken): PushAddress {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** Android 13 asks for the permission only once a channel exists. On iOS these calls do nothing. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('calls', {
    name: translations.t('reach.push.callsChannel'),
    importance: Notifications.AndroidImportance.MAX,
    sound: RINGTONE_FILE,
    vibrationPattern: RING_VIBRATION,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
  });
  await Notifications.setNotificationChannelAsync('updates', { name: translations.t('reach.push.updatesChannel'), importance: Notifications.AndroidImportance.HIGH });
}

/** It sets no notification handler, so the system shows nothing over the open app, which has its own toasts. */
export function createPushChannel(_settings: PushSettings): PushChannel {
  return {
    async status(): Promise<PushStatus> {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return granted ? 'on' : canAskAgain ? 'off' : 'blocked';
    },
    async ask(): Promise<void> {
      await createChannels();
      await Notifications.requestPermissionsAsync();
    },
    async address(): Promise<PushAddress> {
      await createChannels();
      return toAddress(await Notifications.getDevicePushTokenAsync());
    },
    onAddressChanged(listener): () => void {
      const subscription = Notifications.addPushTokenListener((token) => listener(toAddress(token)));
      return () => subscription.remove();
    },
    onOpened(listener): () => void {
      function open(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      open(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    async forget(): Promise<void> {
      await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
    },
  };
}
