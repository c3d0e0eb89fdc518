import type { User } from '@nearhand/shared/core';
import { isLive, sortCalls, viewCall, type Call, type CallParty, type CallView, type Switchboard } from '@nearhand/shared/reach';
import { collection, onSnapshot, type QueryDocumentSnapshot, type QuerySnapshot } from 'firebase/firestore';
import { appParts } from '../../config/parts';
import { serverNow } from '../clock';
import type { Source, SourceObserver } from '../source.types';
import { toQuery } from '../sources';
import { deviceId } from './device-id';
import { readStamped } from './read-stamped';

const MOST_LIVE_CALLS = 10;
const TICK_MS = 1000;
/** How long a refusal may run ahead of the news that this person is no longer part of the call. */
const REFUSAL_GRACE_MS = 3000;
const WITH_METADATA = { includeMetadataChanges: true };

export interface LiveSwitchboard extends Switchboard {
  /** Calls that are over, though the server has not stored that yet. */
  justEnded: CallView[];
}

interface Followed {
  call: Call;
  /** Null until they have loaded. */
  parties: CallParty[] | null;
  stop: () => void;
}

export function switchboardSource(member: User): Source<LiveSwitchboard> {
  return {
    key: `switchboard ${member.id}`,
    subscribe(observer): () => void {
      const started = deviceId().then((device) => followCalls(member, device, observer), observer.fail);
      return () => void started.then((stop) => stop?.());
    },
  };
}

function followCalls(member: User, device: string, observer: SourceObserver<LiveSwitchboard>): () => void {
  const followed = new Map<string, Followed>();
  let published = '';

  function publish(): void {
    const calls = [...followed.values()];
    // A new call rings before its party documents arrive. Nothing is answered for the person until they have.
    const views = calls.filter(({ call, parties }) => parties ?? call.state === 'ringing').map(({ call, parties }) => viewCall(call, parties ?? [], serverNow()));
    const sorted = sortCalls(views, member.id, device);
    const replies = calls.every(({ parties }) => parties) ? sorted.replies : [];
    const board = { ...sorted, replies, justEnded: views.filter(({ state }) => !isLive(state)) };
    const text = JSON.stringify(board);
    if (text !== published) observer.next(board);
    published = text;
  }

  function followParties(call: Call): () => void {
    // Where several people are rung, only the server can say whether an answer came first.
    const counts = (party: QueryDocumentSnapshot): boolean =>
      call.calleeIds.length === 1 || party.get('status') !== 'joined' || party.get('joinedAt') !== null;

    return onSnapshot(
      collection(appParts().firebase.db, `calls/${call.id}/parties`),
      WITH_METADATA,
      ({ docs, metadata }) => {
        const entry = followed.get(call.id);
        if (!entry || (metadata.fromCache && !entry.parties)) return;
        entry.parties = docs.filter(counts).map(readStamped<CallParty>);
        publish();
      },
      (error) => setTimeout(() => followed.has(call.id) && observer.fail(error), REFUSAL_GRACE_MS),
    );
  }

  function keepOnly(calls: Call[]): void {
    for (const [id, { stop }] of followed) {
      if (calls.some((call) => call.id === id)) continue;
      stop();
      followed.delete(id);
    }
  }

  function receive({ docs }: QuerySnapshot): void {
    // Nothing under a call can be read until the server has the call itself.
    const calls = docs.filter(({ metadata }) => !metadata.hasPendingWrites).map(readStamped<Call>);
    keepOnly(calls);
    for (const call of calls) followed.set(call.id, { ...(followed.get(call.id) ?? { parties: null, stop: followParties(call) }), call });
    publish();
  }

  const liveCalls = toQuery({
    path: 'calls',
    where: [['orgId', '==', member.orgId], ['participantIds', 'array-contains', member.id], ['state', 'in', ['ringing', 'active']]],
    orderBy: [['startedAt', 'desc']],
    limit: MOST_LIVE_CALLS,
  });
  const unsubscribe = onSnapshot(liveCalls, WITH_METADATA, receive, observer.fail);
  const ticker = setInterval(() => followed.size > 0 && publish(), TICK_MS);
  return () => {
    unsubscribe();
    clearInterval(ticker);
    keepOnly([]);
  };
}
