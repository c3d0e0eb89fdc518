import type { User } from '@nearhand/shared/core';
import type { Call } from '@nearhand/shared/reach';
import { doc, setDoc } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import type { Source } from '../source.types';
import { createDocumentSource, createListSource, type Filter } from '../sources';

export function createCallSource(callId: string): Source<Call | null> {
  return createDocumentSource(`calls/${callId}`);
}

function createCallListSource(orgId: string, filters: Filter[], limit: number): Source<Call[]> {
  return createListSource(
    { path: 'calls', where: [['orgId', '==', orgId], ...filters], orderBy: [['startedAt', 'desc']], limit },
    { persist: true },
  );
}

export function createCallHistorySource(member: User, limit: number): Source<Call[]> {
  return createCallListSource(member.orgId, [['participantIds', 'array-contains', member.id]], limit);
}

export function createMissedCallsSource(member: User, limit: number): Source<Call[]> {
  return createCallListSource(member.orgId, [['missedIds', 'array-contains', member.id]], limit);
}

export function createAssetCallsSource(orgId: string, assetId: string, limit: number): Source<Call[]> {
  return createCallListSource(
    orgId,
    [
      ['assetId', '==', assetId],
      ['endReason', 'in', ['hung-up', 'lost']],
    ],
    limit,
  );
}

export function createHistoryCursorSource(member: User): Source<{ seenUpTo: number } | null> {
  return createDocumentSource(`callHistoryCursors/${member.id}`, { persist: true });
}

/** Marks the missed calls with `startedAt <= seenUpTo` as seen on all of the user's devices. */
export function writeHistoryCursor(member: User, seenUpTo: number): Promise<void> {
  return setDoc(doc(getAppDependencies().firebase.db, `callHistoryCursors/${member.id}`), {
    orgId: member.orgId,
    seenUpTo,
  });
}
