import { hash } from 'node:crypto';
import type { User } from '@nearhand/shared/core';
import { translatorFor, type Translate } from '@nearhand/shared/i18n';
import type { Notice } from '@nearhand/shared/reach';
import { GrpcStatus, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ReachParts } from '../reach-parts';
import type { PushRegistration } from './addresses';

const MOST_DEVICES = 10;
/** Keeps any alphabet under the 4 kB that all three channels allow. */
const LONGEST_BODY = 300;
export const NOTICE_LIFETIME_MS = 86_400_000;

export interface Occasion {
  /** Names what happened. Triggers can run twice, and each device hears of a key once. */
  key: string;
  userId: string;
  /** After this the notice is of no use: it is neither sent nor kept for a device that is off. */
  until: number;
  compose: (t: Translate) => Notice;
}

/** Rejects if a channel was unavailable, so that the caller's retry reaches the devices that were left out. */
export async function notify(parts: ReachParts, occasion: Occasion): Promise<void> {
  const { db, now } = parts;
  if (now() >= occasion.until) return;
  const devices = await db.collection('pushTokens').where('userId', '==', occasion.userId).orderBy('registeredAt', 'desc').limit(MOST_DEVICES).get();
  if (devices.empty) return;
  const user = (await db.doc(`users/${occasion.userId}`).get()).data() as User | undefined;
  if (!user?.active) return;

  const composed = occasion.compose(translatorFor(user.language));
  const notice = { ...composed, body: [...composed.body].slice(0, LONGEST_BODY).join('') };
  const results = await Promise.allSettled(devices.docs.map((device) => sendOnce(parts, device, occasion, notice)));
  const faults = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
  if (faults.length > 0) throw new AggregateError(faults, 'A push channel was unavailable');
}

async function sendOnce({ db, now, push }: ReachParts, device: QueryDocumentSnapshot, { key, until }: Occasion, notice: Notice): Promise<void> {
  const claim = db.doc(`pushLog/${hash('sha256', `${key} ${device.id}`)}`);
  try {
    await claim.create({ deleteAt: Timestamp.fromMillis(until) });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }

  try {
    const { address } = device.data() as PushRegistration;
    const outcome = await push(address, notice, Math.max(1, Math.ceil((until - now()) / 1000)));
    if (outcome === 'gone') await device.ref.delete();
  } catch (error) {
    await claim.delete();
    throw error;
  }
}
