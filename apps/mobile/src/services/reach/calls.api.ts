import { AppError, type User } from '@nearhand/shared/core';
import {
  createCall,
  type CallParty,
  type CallPlan,
  type CallReply,
  type PartyStatus,
} from '@nearhand/shared/reach';
import {
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
  type DocumentReference,
  type PartialWithFieldValue,
} from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import { getServerTime } from '../clock';
import { generateId } from '../ids';
import { getDeviceId } from './device-id';

const CREATE_CALL_TIMEOUT_MS = 15_000;

function getPartyReference(member: User, callId: string): DocumentReference {
  return doc(getAppDependencies().firebase.db, `calls/${callId}/parties/${member.id}`);
}

function buildPartyFields(
  member: User,
  deviceId: string,
  status: PartyStatus,
  hasJoined: boolean,
): PartialWithFieldValue<CallParty> {
  return {
    id: member.id,
    orgId: member.orgId,
    status,
    deviceId,
    lowBandwidth: false,
    changedAt: serverTimestamp(),
    seenAt: serverTimestamp(),
    ...(!hasJoined && { joinedAt: status === 'joined' ? serverTimestamp() : null }),
  };
}

/** Writes the call directly, so that ringing does not wait for a function. Resolves on server acknowledgement. */
export async function writeCall(member: User, plan: CallPlan): Promise<void> {
  const { db } = getAppDependencies().firebase;
  const deviceId = await getDeviceId();
  const call = createCall(generateId(), { ...member, deviceId }, plan, getServerTime());
  const partyReference = getPartyReference(member, call.id);
  const commit = writeBatch(db)
    .set(doc(db, `calls/${call.id}`), { ...call, startedAt: serverTimestamp() })
    .set(partyReference, buildPartyFields(member, deviceId, 'joined', false))
    .commit();

  await new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      // The SDK still sends the batch after reconnecting, so a cancellation is queued behind it.
      setDoc(partyReference, buildPartyFields(member, deviceId, 'left', true), { merge: true }).catch(
        console.warn,
      );
      reject(new AppError('unavailable', 'common.errors.noConnection'));
    }, CREATE_CALL_TIMEOUT_MS);
    commit.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function writeReplies(member: User, replies: readonly CallReply[]): Promise<void> {
  const batch = writeBatch(getAppDependencies().firebase.db);
  for (const { to, status } of replies) {
    batch.set(
      getPartyReference(member, to.call.id),
      buildPartyFields(member, to.deviceId, status, to.me.hasJoined),
      { merge: true },
    );
  }
  return batch.commit();
}

/** Every update refreshes `seenAt`, so an empty `changes` is a heartbeat. */
export function updateParty(
  member: User,
  callId: string,
  changes: Partial<Pick<CallParty, 'lowBandwidth' | 'deviceId'>> = {},
): Promise<void> {
  return updateDoc(getPartyReference(member, callId), { ...changes, seenAt: serverTimestamp() });
}
