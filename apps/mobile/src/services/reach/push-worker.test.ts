import { expect, test, vi } from 'vitest';
import { handlePush, type PushScope } from './push-worker';

const notice = { kind: 'message', title: 'Demo Expert', body: 'On my way', path: 'messages/one', tag: 'thread-one' };

function workerWith(...focus: boolean[]) {
  const listeners = new Map<string, (event: never) => void>();
  const windows = focus.map((focused) => ({ focused, focus: vi.fn(), postMessage: vi.fn() }));
  const scope: PushScope = {
    location: { origin: 'https://plant.test' },
    registration: { showNotification: vi.fn() },
    clients: { matchAll: async () => windows, openWindow: vi.fn() },
    addEventListener: (type, listener) => listeners.set(type, listener),
  };
  handlePush(scope);
  const emit = (type: string, event: object) => new Promise((waitUntil) => listeners.get(type)?.({ ...event, waitUntil } as never));
  return {
    scope,
    windows,
    push: () => emit('push', { data: { json: () => notice } }),
    tap: () => emit('notificationclick', { notification: { data: notice.path, close: vi.fn() } }),
  };
}

test('shows a notice unless the app is in front', async () => {
  const [behind, inFront] = [workerWith(false), workerWith(false, true)];
  await Promise.all([behind.push(), inFront.push()]);
  expect(behind.scope.registration.showNotification).toHaveBeenCalledWith('Demo Expert', expect.objectContaining({ body: 'On my way', data: 'messages/one' }));
  expect(inFront.scope.registration.showNotification).not.toHaveBeenCalled();
});

test('a tap with no tab open starts the app on the right screen', async () => {
  const { scope, tap } = workerWith();
  await tap();
  expect(scope.clients.openWindow).toHaveBeenCalledWith('https://plant.test/messages/one');
});

test('a tap steers an open tab without reloading it', async () => {
  const { scope, windows, tap } = workerWith(false);
  await tap();
  expect(windows[0]?.postMessage).toHaveBeenCalledWith({ openPath: 'messages/one' });
  expect(windows[0]?.focus).toHaveBeenCalled();
  expect(scope.clients.openWindow).not.toHaveBeenCalled();
});
