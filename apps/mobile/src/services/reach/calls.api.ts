import { AppError, type User } from '@nearhand/shared/core';
import { newCall, type Call, type CallParty, type CallPlan, type CallReply, type PartyStatus } from '@nearhand/shared/reach';
import { doc, serverTimestamp, setDoc, updateDoc, writeBatch, type DocumentReference, type PartialWithFieldValue } from 'firebase/firestore';
import { appParts } from '../../config/parts';
import { serverNow } from '../clock';
import { newId } from '../ids';
import type { Source } from '../source.types';
import { documentSource, fetchDocument, listSource, type Filter } from '../sources';
import { deviceId } from './device-id';

const PLACING_MS = 9000;

function partyOf(member: User, callId: string): DocumentReference {
  return doc(appParts().firebase.db, `calls/${callId}/parties/${member.id}`);
}

function partyFields(member: User, device: string, status: PartyStatus, hasJoined: boolean): PartialWithFieldValue<CallParty> {
  return {
    id: member.id,
    orgId: member.orgId,
    status,
    deviceId: device,
    lowBandwidth: false,
    changedAt: serverTimestamp(),
    seenAt: serverTimestamp(),
    ...(!hasJoined && { joinedAt: status === 'joined' ? serverTimestamp() : null }),
  };
}

/** A direct write, so that the ring waits on no function. Resolves once the server has it. */
export async function placeCall(member: User, plan: CallPlan): Promise<void> {
  const { db } = appParts().firebase;
  const device = await deviceId();
  const call = newCall(newId(), { ...member, deviceId: device }, plan, serverNow());
  const party = partyOf(member, call.id);
  const placed = writeBatch(db)
    .set(doc(db, `calls/${call.id}`), { ...call, startedAt: serverTimestamp() })
    .set(party, partyFields(member, device, 'joined', false))
    .commit();

  await new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      // The SDK sends the call when the link returns. A cancellation follows it, so that it does not ring then.
      setDoc(party, partyFields(member, device, 'left', true), { merge: true }).catch(console.warn);
      reject(new AppError('unavailable', 'common.errors.noConnection'));
    }, PLACING_MS);
    placed.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function sendReplies(member: User, replies: readonly CallReply[]): Promise<void> {
  const batch = writeBatch(appParts().firebase.db);
  for (const { to, status } of replies) {
    batch.set(partyOf(member, to.call.id), partyFields(member, to.deviceId, status, to.me.hasJoined), { merge: true });
  }
  return batch.commit();
}

/** With no change it is a heartbeat. */
export function touchParty(member: User, callId: string, change: Partial<Pick<CallParty, 'lowBandwidth' | 'deviceId'>> = {}): Promise<void> {
  return updateDoc(partyOf(member, callId), { ...change, seenAt: serverTimestamp() });
}

export function callSource(callId: string): Source<Call | null> {
  return documentSource(`calls/${callId}`);
}

export function fetchCall(callId: string): Promise<Call | null> {
  return fetchDocument(`calls/${callId}`);
}

function newestCalls(orgId: string, filter: Filter, limit: number): Source<Call[]> {
  return listSource({ path: 'calls', where: [['orgId', '==', orgId], filter], orderBy: [['startedAt', 'desc']], limit }, { keep: true });
}

export function callHistorySource(member: User, limit: number): Source<Call[]> {
  return newestCalls(member.orgId, ['participantIds', 'array-contains', member.id], limit);
}

export function assetCallsSource(orgId: string, assetId: string, limit: number): Source<Call[]> {
  return newestCalls(orgId, ['assetId', '==', assetId], limit);
}

export function callLogMarkSource(member: User): Source<{ seenUpTo: number } | null> {
  return documentSource(`callLogMarks/${member.id}`);
}

export function markCallLogSeen(member: User, seenUpTo: number): Promise<void> {
  return setDoc(doc(appParts().firebase.db, `callLogMarks/${member.id}`), { orgId: member.orgId, seenUpTo });
}
