import { pushAddressSchema, type PushAddress } from '@nearhand/shared/reach';
import type { PushChannel, PushSettings, PushStatus } from './push-channel.types';

export function createPushChannel({ vapidPublicKey }: PushSettings): PushChannel {
  // Push is unavailable on insecure origins, and in iOS Safari outside a home-screen app.
  const serviceWorker =
    'PushManager' in window && 'serviceWorker' in navigator ? navigator.serviceWorker : null;

  return {
    async getStatus(): Promise<PushStatus> {
      if (!serviceWorker) return 'unsupported';
      if (!vapidPublicKey) return 'not-configured';
      return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    },
    async requestPermission(): Promise<void> {
      await Notification.requestPermission();
    },
    async getAddress(): Promise<PushAddress> {
      const { pushManager } = await navigator.serviceWorker.ready;
      const subscription = await pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey: vapidPublicKey,
      });
      const { endpoint, keys } = subscription.toJSON();
      return pushAddressSchema.parse({ platform: 'web', token: endpoint, keys });
    },
    // Pages receive no subscription-change event. The next start registers the new address.
    addAddressListener: () => () => undefined,
    addTapListener(listener): () => void {
      const handleMessage = ({ data }: MessageEvent<{ openPath?: string } | null>): void => {
        if (data?.openPath) listener(data.openPath);
      };
      serviceWorker?.addEventListener('message', handleMessage);
      return () => serviceWorker?.removeEventListener('message', handleMessage);
    },
    async unregister(): Promise<void> {
      const registration = await serviceWorker?.getRegistration();
      if (!registration) return;
      await (await registration.pushManager.getSubscription())?.unsubscribe();
      for (const notification of await registration.getNotifications()) notification.close();
    },
  };
}
