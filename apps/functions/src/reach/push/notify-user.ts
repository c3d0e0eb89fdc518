import { hash } from 'node:crypto';
import type { User } from '@nearhand/shared/core';
import type { Translate } from '@nearhand/shared/i18n';
import { createTranslator } from '@nearhand/shared/translator';
import type { PushNotification } from '@nearhand/shared/reach';
import { GrpcStatus, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ReachContext } from '../reach-context.types';
import type { PushRegistration } from './addresses';

const MAX_DEVICE_COUNT = 10;
/** In code points. Keeps the payload under the 4 kB limit of FCM, APNs and Web Push. */
const MAX_BODY_LENGTH = 300;
export const NOTIFICATION_TTL_MS = 86_400_000;

export interface NotificationEvent {
  /** Triggers run at least once; each device is notified once per key. */
  idempotencyKey: string;
  /** The organisation of the event. A user who now belongs to another one is not notified. */
  orgId: string;
  userId: string;
  /** After this time the notification is neither sent nor queued by the push service. */
  expiresAt: number;
  buildNotification: (t: Translate) => PushNotification;
}

/** Pushes to every device of the user. Rejects after a transient failure, so that a retry reaches the remaining devices. */
export async function notifyUser(context: ReachContext, event: NotificationEvent): Promise<void> {
  const { db, now } = context;
  if (now() >= event.expiresAt) return;
  const registrations = await db
    .collection('pushTokens')
    .where('userId', '==', event.userId)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .get();
  if (registrations.empty) return;
  const user = (await db.doc(`users/${event.userId}`).get()).data() as User | undefined;
  if (!user?.active || user.orgId !== event.orgId) return;

  const fullNotification = event.buildNotification(createTranslator(user.language));
  const notification = {
    ...fullNotification,
    body: [...fullNotification.body].slice(0, MAX_BODY_LENGTH).join(''),
  };
  const results = await Promise.allSettled(
    registrations.docs.map((registration) => sendOnce(context, registration, event, notification)),
  );
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0)
    throw new AggregateError(errors, `Push failed for ${errors.length} of ${results.length} devices`);
}

async function sendOnce(
  { db, now, sendPush }: ReachContext,
  registration: QueryDocumentSnapshot,
  { idempotencyKey, expiresAt }: NotificationEvent,
  notification: PushNotification,
): Promise<void> {
  const logEntry = db.doc(`pushLog/${hash('sha256', `${idempotencyKey} ${registration.id}`)}`);
  try {
    await logEntry.create({ deleteAt: Timestamp.fromMillis(expiresAt) });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }

  try {
    const { address } = registration.data() as PushRegistration;
    const result = await sendPush(address, notification, Math.max(1, Math.ceil((expiresAt - now()) / 1000)));
    if (result === 'unregistered') await registration.ref.delete();
  } catch (error) {
    await logEntry.delete();
    throw error;
  }
}
