import { hash } from 'node:crypto';
import { unregisterPushAddress, registerPushAddress, type PushAddress } from '@nearhand/shared/reach';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { defineHandler } from '../../core/handler';

/** The app re-registers at every start, so only unused registrations reach this TTL. */
const REGISTRATION_TTL_MS = 60 * 86_400_000;

export interface PushRegistration {
  orgId: string;
  userId: string;
  address: PushAddress;
  registeredAt: number;
  deleteAt: Timestamp;
}

/** Keyed by token, so the next user who signs in on a device overwrites its registration. */
function getRegistrationReference(db: Firestore, { token }: PushAddress): DocumentReference {
  return db.doc(`pushTokens/${hash('sha256', token)}`);
}

export const addressHandlers = [
  defineHandler(registerPushAddress, async ({ address }, { db, member, now }) => {
    const registration: PushRegistration = {
      orgId: member.orgId,
      userId: member.id,
      address,
      registeredAt: now(),
      deleteAt: Timestamp.fromMillis(now() + REGISTRATION_TTL_MS),
    };
    await getRegistrationReference(db, address).set(registration);
  }),

  defineHandler(unregisterPushAddress, async ({ address }, { db }) => {
    await getRegistrationReference(db, address).delete();
  }),
];
