import type { PushNotification } from '@nearhand/shared/reach';

interface WindowClient {
  focused: boolean;
  focus(): Promise<unknown>;
  postMessage(message: { openPath: string }): void;
}

interface WorkerEvents {
  push: { data: { json(): unknown } | null };
  notificationclick: { notification: { data: unknown; close(): void } };
}

/** The subset of `ServiceWorkerGlobalScope` that the push handlers use. */
export interface PushScope {
  location: { origin: string };
  registration: { showNotification(title: string, options: object): Promise<void> };
  clients: {
    matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<readonly WindowClient[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener<Type extends keyof WorkerEvents>(
    type: Type,
    listener: (event: WorkerEvents[Type] & { waitUntil(promise: Promise<unknown>): void }) => void,
  ): void;
}

/** Runs in the service worker, which receives push events even when no tab is open. */
export function registerPushHandlers(scope: PushScope): void {
  const listWindows = (): Promise<readonly WindowClient[]> =>
    scope.clients.matchAll({ type: 'window', includeUncontrolled: true });

  async function showNotification({ kind, title, body, path, tag }: PushNotification): Promise<void> {
    // A focused window rings or shows a toast instead.
    if ((await listWindows()).some(({ focused }) => focused)) return;
    await scope.registration.showNotification(title, {
      body,
      tag,
      data: path,
      dir: 'auto',
      icon: '/favicon.ico',
      renotify: true,
      requireInteraction: kind === 'incoming-call',
    });
  }

  async function openPath(path: string): Promise<unknown> {
    const [client] = await listWindows();
    if (!client) return scope.clients.openWindow(`${scope.location.origin}/${path}`);
    // `client.navigate` would reload the page and interrupt an active call.
    client.postMessage({ openPath: path });
    return client.focus();
  }

  scope.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(showNotification(event.data.json() as PushNotification));
  });
  scope.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openPath(String(event.notification.data)));
  });
}
