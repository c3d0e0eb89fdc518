import { randomUUID } from 'node:crypto';
import { notifyUser, type NotificationEvent } from '@nearhand/functions/reach/push/notify-user';
import { unregisterPushAddress } from '@nearhand/shared/reach';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createPlant, type Person, type Plant } from '../../dev/seed/plant';
import { seedThread } from '../../dev/seed/reach';
import {
  createMockContext,
  fetchNotifications,
  POLL_OPTIONS,
  readDocument,
  registerDevice,
} from './reach-helpers';

let plant: Plant;
beforeAll(async () => void (plant = await createPlant()));

describe('threads', () => {
  const pollThread = (threadId: string) =>
    expect.poll(() => readDocument(plant, `threads/${threadId}`), POLL_OPTIONS);
  const sendTwoMessages = (recipient: Person) =>
    seedThread(
      plant,
      ['technician', recipient],
      [
        { sender: 'technician', text: 'First', sentAt: 1000 },
        { sender: 'technician', text: 'Second', sentAt: Date.now() },
      ],
    );

  test('both users open the same thread', async () => {
    expect(await seedThread(plant, ['author', 'admin'])).toBe(await seedThread(plant, ['admin', 'author']));
  });

  test('messages update the preview and the unread count of the recipient', async () => {
    const { technician, expert } = plant.people;
    await pollThread(await sendTwoMessages('expert')).toMatchObject({
      lastMessage: { text: 'Second' },
      unread: { [technician.id]: 0, [expert.id]: 2 },
    });
  });

  test('a read receipt reduces the unread count', async () => {
    const threadId = await sendTwoMessages('expert2');
    const { id } = plant.people.expert2;
    await plant.db.doc(`threads/${threadId}/receipts/${id}`).set({ deliveredUpTo: 1000, readUpTo: 1000 });
    await pollThread(threadId).toMatchObject({ unread: { [id]: 1 } });
  });

  test('the recipient receives a push with the thread path', async () => {
    const token = await registerDevice(plant, 'author');
    const threadId = await sendTwoMessages('author');
    await expect
      .poll(() => fetchNotifications(token), POLL_OPTIONS)
      .toMatchObject([
        { kind: 'message', title: 'Demo Technician', body: 'Second', path: `messages/${threadId}` },
      ]);
  });
});

describe('notifyUser', () => {
  const token = randomUUID();
  let context: ReturnType<typeof createMockContext>;
  let event: NotificationEvent;
  const updateUser = (fields: object) => plant.db.doc(`users/${event.userId}`).update(fields);

  beforeEach(async () => {
    context = createMockContext(plant);
    event = {
      idempotencyKey: randomUUID(),
      orgId: plant.orgId,
      userId: plant.people.technician2.id,
      expiresAt: Date.now() + 3_600_000,
      buildNotification: (t) => ({
        kind: 'incoming-call',
        title: t('reach.incoming.title'),
        body: '',
        path: 'calls',
        tag: 'call-1',
      }),
    };
    await updateUser({ orgId: plant.orgId, active: true, language: 'en' });
    await registerDevice(plant, 'technician2', token);
  });

  test('sends once for a repeated event', async () => {
    await Promise.all([notifyUser(context, event), notifyUser(context, event)]);
    expect(context.sendPush).toHaveBeenCalledOnce();
  });

  test('sends again after a transient failure', async () => {
    context.sendPush.mockRejectedValueOnce(new Error('HTTP 503'));
    await expect(notifyUser(context, event)).rejects.toThrow('Push failed for 1 of 1 devices');
    await notifyUser(context, event);
    expect(context.sendPush).toHaveBeenCalledTimes(2);
  });

  test('stops sending to a token that the push service reports as unregistered', async () => {
    context.sendPush.mockResolvedValue('unregistered');
    await notifyUser(context, event);
    await notifyUser(context, { ...event, idempotencyKey: randomUUID() });
    expect(context.sendPush).toHaveBeenCalledOnce();
  });

  test("uses the recipient's language", async () => {
    await updateUser({ language: 'ar' });
    await notifyUser(context, event);
    expect(context.sendPush.mock.lastCall?.[1].title).toBe('مكالمة واردة');
  });

  test.each([
    ['another user has signed in on the device', () => registerDevice(plant, 'admin', token)],
    [
      'the device has signed out',
      () => plant.invokeAs('technician2', unregisterPushAddress, { address: { platform: 'android', token } }),
    ],
    ['the user has been removed', () => updateUser({ active: false })],
    ['the user has since joined another organisation', () => updateUser({ orgId: 'elsewhere' })],
    ['the event has expired', async () => context.now.mockReturnValue(event.expiresAt)],
  ])('sends nothing when %s', async (_title, arrange) => {
    await arrange();
    await notifyUser(context, event);
    expect(context.sendPush).not.toHaveBeenCalled();
  });
});
