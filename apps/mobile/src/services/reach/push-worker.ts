import type { Notice } from '@nearhand/shared/reach';

interface AppWindow {
  focused: boolean;
  focus(): Promise<unknown>;
  postMessage(message: { openPath: string }): void;
}

interface WorkerEvents {
  push: { data: { json(): unknown } | null };
  notificationclick: { notification: { data: unknown; close(): void } };
}

/** The part of a service worker's global scope that notifications need. */
export interface PushScope {
  location: { origin: string };
  registration: { showNotification(title: string, options: object): Promise<void> };
  clients: {
    matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<readonly AppWindow[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener<Type extends keyof WorkerEvents>(type: Type, listener: (event: WorkerEvents[Type] & { waitUntil(work: Promise<unknown>): void }) => void): void;
}

/** Runs in the service worker, which a browser wakes for a push even when no tab is open. */
export function handlePush(scope: PushScope): void {
  const appWindows = (): Promise<readonly AppWindow[]> => scope.clients.matchAll({ type: 'window', includeUncontrolled: true });

  async function show({ kind, title, body, path, tag }: Notice): Promise<void> {
    // The app in front shows a toast or rings by itself.
    if ((await appWindows()).some(({ focused }) => focused)) return;
    await scope.registration.showNotification(title, { body, tag, data: path, dir: 'auto', icon: '/favicon.ico', renotify: true, requireInteraction: kind === 'incoming-call' });
  }

  async function open(path: string): Promise<unknown> {
    const [appWindow] = await appWindows();
    if (!appWindow) return scope.clients.openWindow(`${scope.location.origin}/${path}`);
    // Loading the address instead would drop a call in progress.
    appWindow.postMessage({ openPath: path });
    return appWindow.focus();
  }

  scope.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(show(event.data.json() as Notice));
  });
  scope.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(String(event.notification.data)));
  });
}
