import { hash } from 'node:crypto';
import { dropPushAddress, registerPushAddress, type PushAddress } from '@nearhand/shared/reach';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { handle } from '../../core/handler';

/** The app renews its address at every start, so one left this long belongs to no device in use. */
const KEPT_MS = 60 * 86_400_000;

export interface PushRegistration {
  orgId: string;
  userId: string;
  address: PushAddress;
  registeredAt: number;
  deleteAt: Timestamp;
}

/** One document for each device, so that the next person to sign in on it takes it over. */
function registrationOf(db: Firestore, { token }: PushAddress): DocumentReference {
  return db.doc(`pushTokens/${hash('sha256', token)}`);
}

export const addressHandlers = [
  handle(registerPushAddress, async ({ address }, { db, member, now }) => {
    const registration: PushRegistration = {
      orgId: member.orgId,
      userId: member.id,
      address,
      registeredAt: now(),
      deleteAt: Timestamp.fromMillis(now() + KEPT_MS),
    };
    await registrationOf(db, address).set(registration);
  }),

  handle(dropPushAddress, async ({ address }, { db }) => {
    await registrationOf(db, address).delete();
  }),
];
