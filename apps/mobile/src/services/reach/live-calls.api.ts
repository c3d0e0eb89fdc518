import type { User } from '@nearhand/shared/core';
import {
  buildCallView,
  routeCalls,
  type Call,
  type CallParty,
  type CallRouting,
  type CallView,
} from '@nearhand/shared/reach';
import { collection, onSnapshot, type QueryDocumentSnapshot, type QuerySnapshot } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import { getServerTime } from '../clock';
import type { Source, SourceObserver } from '../source.types';
import { buildQuery, readRecord } from '../sources';
import { getDeviceId } from './device-id';
import { readPendingRecord } from './read-pending-record';

const MAX_LIVE_CALL_COUNT = 10;
/** Timeouts change the derived state without a snapshot, so it is also recomputed at this interval. */
const RECOMPUTE_INTERVAL_MS = 1000;
/** When a user is removed from a call, its parties listener can fail this long before the calls query updates. */
const PARTIES_ERROR_DELAY_MS = 3000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface LiveCalls extends CallRouting {
  /** The user's calls whose stored state is live. Their derived state can already be final. */
  views: CallView[];
}

interface CallSubscription {
  call: Call;
  /** Null until the first server snapshot. */
  parties: CallParty[] | null;
  unsubscribe: () => void;
}

export function createLiveCallsSource(member: User): Source<LiveCalls> {
  return {
    key: `liveCalls ${member.id}`,
    subscribe(observer): () => void {
      const subscription = getDeviceId().then(
        (deviceId) => subscribeToCalls(member, deviceId, observer),
        observer.error,
      );
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },
  };
}

function isPendingJoin(party: QueryDocumentSnapshot): boolean {
  return party.get('status') === 'joined' && party.get('joinedAt') === null;
}

function subscribeToCalls(member: User, deviceId: string, observer: SourceObserver<LiveCalls>): () => void {
  const subscriptions = new Map<string, CallSubscription>();
  let previousJson = '';

  function emitIfChanged(): void {
    const entries = [...subscriptions.values()];
    // A new call rings before its parties load. An active call and automatic replies need the parties.
    const views = entries
      .filter(({ call, parties }) => parties !== null || call.state === 'ringing')
      .map(({ call, parties }) => buildCallView(call, parties ?? [], getServerTime()));
    // The first value is complete, so that a reload during a call never reports "no call".
    if (previousJson === '' && views.length < entries.length) return;
    const routing = routeCalls(views, member.id, deviceId);
    const replies = entries.every(({ parties }) => parties !== null) ? routing.replies : [];
    const liveCalls = { ...routing, replies, views };
    const json = JSON.stringify(liveCalls);
    if (json === previousJson) return;
    previousJson = json;
    observer.next(liveCalls);
  }

  function subscribeToParties(call: Call): () => void {
    return onSnapshot(
      collection(getAppDependencies().firebase.db, `calls/${call.id}/parties`),
      LISTEN_OPTIONS,
      ({ docs, metadata }) => {
        const subscription = subscriptions.get(call.id);
        if (!subscription || (metadata.fromCache && !subscription.parties)) return;
        // With several callees, only the server timestamp decides who accepted first.
        const parties = call.calleeIds.length > 1 ? docs.filter((party) => !isPendingJoin(party)) : docs;
        subscription.parties = parties.map(readPendingRecord<CallParty>);
        emitIfChanged();
      },
      (error) =>
        setTimeout(() => subscriptions.has(call.id) && observer.error(error), PARTIES_ERROR_DELAY_MS),
    );
  }

  function setCalls(calls: Call[]): void {
    for (const [callId, { unsubscribe }] of subscriptions) {
      if (calls.some(({ id }) => id === callId)) continue;
      unsubscribe();
      subscriptions.delete(callId);
    }
    for (const call of calls) {
      const existing = subscriptions.get(call.id);
      if (existing) existing.call = call;
      else subscriptions.set(call.id, { call, parties: null, unsubscribe: subscribeToParties(call) });
    }
  }

  function handleCallsSnapshot({ docs }: QuerySnapshot): void {
    // The rules deny reads under a call until the server has stored the call document.
    setCalls(docs.filter(({ metadata }) => !metadata.hasPendingWrites).map(readRecord<Call>));
    emitIfChanged();
  }

  const query = buildQuery({
    path: 'calls',
    where: [
      ['orgId', '==', member.orgId],
      ['participantIds', 'array-contains', member.id],
      ['state', 'in', ['ringing', 'active']],
    ],
    orderBy: [['startedAt', 'desc']],
    limit: MAX_LIVE_CALL_COUNT,
  });
  const unsubscribe = onSnapshot(query, LISTEN_OPTIONS, handleCallsSnapshot, observer.error);
  const timer = setInterval(() => subscriptions.size > 0 && emitIfChanged(), RECOMPUTE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
    setCalls([]);
  };
}
