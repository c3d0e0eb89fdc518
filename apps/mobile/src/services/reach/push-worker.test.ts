import { expect, test, vi } from 'vitest';
import { registerPushHandlers, type PushScope } from './push-worker';

const notification = {
  kind: 'message',
  title: 'Demo Expert',
  body: 'On my way',
  path: 'messages/t1',
  tag: 'thread-t1',
};
const pushEvent = { data: { json: () => notification } };
const clickEvent = { notification: { data: notification.path, close: vi.fn() } };
const createWindowClient = (focused: boolean) => ({ focused, focus: vi.fn(), postMessage: vi.fn() });

/** Dispatches one event to a new worker scope, and waits for its `waitUntil` promise. */
async function dispatchEvent(
  eventType: string,
  event: object,
  windows: ReturnType<typeof createWindowClient>[],
) {
  const listeners = new Map<string, (event: never) => void>();
  const scope = {
    location: { origin: 'https://plant.test' },
    registration: { showNotification: vi.fn() },
    clients: { matchAll: async () => windows, openWindow: vi.fn() },
    addEventListener: (type, listener) => void listeners.set(type, listener),
  } satisfies PushScope;
  registerPushHandlers(scope);
  await new Promise((resolve) => listeners.get(eventType)?.({ ...event, waitUntil: resolve } as never));
  return scope;
}

test('a push shows a notification while no window is focused', async () => {
  const { registration } = await dispatchEvent('push', pushEvent, [createWindowClient(false)]);
  expect(registration.showNotification).toHaveBeenCalledWith(
    'Demo Expert',
    expect.objectContaining({ body: 'On my way', tag: 'thread-t1', data: 'messages/t1' }),
  );
});

test('a push shows no notification while a window is focused', async () => {
  const { registration } = await dispatchEvent('push', pushEvent, [createWindowClient(true)]);
  expect(registration.showNotification).not.toHaveBeenCalled();
});

test('a click with no open window opens one at the path', async () => {
  const { clients } = await dispatchEvent('notificationclick', clickEvent, []);
  expect(clients.openWindow).toHaveBeenCalledWith('https://plant.test/messages/t1');
});

test('a click posts the path to an open window', async () => {
  const client = createWindowClient(false);
  await dispatchEvent('notificationclick', clickEvent, [client]);
  expect(client.postMessage).toHaveBeenCalledWith({ openPath: 'messages/t1' });
});
