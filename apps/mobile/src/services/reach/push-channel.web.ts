import { pushAddressSchema, type PushAddress } from '@nearhand/shared/reach';
import type { PushChannel, PushSettings, PushStatus } from './push-channel.types';

export function createPushChannel({ vapidPublicKey }: PushSettings): PushChannel {
  // Safari on a phone has push only for an app on the home screen, and no browser has it on plain HTTP.
  const workers = 'PushManager' in window && 'serviceWorker' in navigator ? navigator.serviceWorker : null;

  return {
    async status(): Promise<PushStatus> {
      if (!workers) return 'unavailable';
      if (!vapidPublicKey) return 'not-set-up';
      return ({ granted: 'on', default: 'off', denied: 'blocked' } as const)[Notification.permission];
    },
    async ask(): Promise<void> {
      await Notification.requestPermission();
    },
    async address(): Promise<PushAddress> {
      const { pushManager } = await navigator.serviceWorker.ready;
      const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: vapidPublicKey });
      const { endpoint, keys } = subscription.toJSON();
      return pushAddressSchema.parse({ platform: 'web', token: endpoint, keys });
    },
    // A page is never told of a changed subscription. The next start registers the new one.
    onAddressChanged: () => () => undefined,
    onOpened(listener): () => void {
      const receive = ({ data }: MessageEvent<{ openPath?: string } | null>): void => {
        if (data?.openPath) listener(data.openPath);
      };
      workers?.addEventListener('message', receive);
      return () => workers?.removeEventListener('message', receive);
    },
    async forget(): Promise<void> {
      const registration = await workers?.getRegistration();
      if (!registration) return;
      await (await registration.pushManager.getSubscription())?.unsubscribe();
      for (const notification of await registration.getNotifications()) notification.close();
    },
  };
}
