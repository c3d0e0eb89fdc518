import { ANDROID_CHANNELS, RINGTONE_FILE, type PushAddress } from '@nearhand/shared/reach';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PushChannel, PushSettings, PushStatus } from './push-channel.types';
import { RING_VIBRATION_PATTERN } from './ring-pattern';

function toAddress({ data }: Notifications.DevicePushToken): PushAddress {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** Android 13 shows the permission prompt only after a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNELS.calls, {
    name: i18n.t('reach.push.callsChannel'),
    importance: Notifications.AndroidImportance.MAX,
    sound: RINGTONE_FILE,
    vibrationPattern: RING_VIBRATION_PATTERN,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNELS.updates, {
    name: i18n.t('reach.push.updatesChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** No notification handler is set, so the OS displays nothing in the foreground, where the app shows toasts. */
export function createPushChannel(_settings: PushSettings): PushChannel {
  return {
    async getStatus(): Promise<PushStatus> {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission(): Promise<void> {
      await createAndroidChannels();
      await Notifications.requestPermissionsAsync();
    },
    async getAddress(): Promise<PushAddress> {
      await createAndroidChannels();
      return toAddress(await Notifications.getDevicePushTokenAsync());
    },
    addAddressListener(listener): () => void {
      const subscription = Notifications.addPushTokenListener((token) => listener(toAddress(token)));
      return () => subscription.remove();
    },
    addTapListener(listener): () => void {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    async unregister(): Promise<void> {
      await Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
