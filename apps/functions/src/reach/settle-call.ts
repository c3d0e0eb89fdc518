import { isDeepStrictEqual } from 'node:util';
import { CALLS_PATH, describeSubject, isLive, RING_MS, settlementOf, viewCall, type Call, type CallParty, type CallView } from '@nearhand/shared/reach';
import { NOTICE_LIFETIME_MS, notify, type Occasion } from './push/notify';
import type { ReachParts } from './reach-parts';
import { readStamped } from './read-record';

const WATCH_EVERY_MS = 60_000;

export interface CallWatch {
  callId: string;
  dueAt: number;
  /** The watch that starts with a call goes on until the call ends. One for an added person runs once. */
  repeats: boolean;
}

/** Stores what the party documents add up to. Running it twice, or late, is harmless. */
function settleCall({ db, now }: ReachParts, callId: string): Promise<CallView | null> {
  const reference = db.doc(`calls/${callId}`);
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) return null;
    // Read without a lock, so that nobody's answer waits on this. A later answer starts a run of its own.
    const parties = await reference.collection('parties').get();
    const call = readStamped<Call>(snapshot);
    const view = viewCall(call, parties.docs.map(readStamped<CallParty>), now());
    const settlement = settlementOf(view);
    if (isDeepStrictEqual(call, { ...call, ...settlement })) return view;

    transaction.update(reference, settlement);
    if (call.requestId && call.answeredAt === null && view.answeredAt !== null) {
      transaction.update(db.doc(`callRequests/${call.requestId}`), { state: 'accepted', callId });
    }
    return view;
  });
}

export async function followCall(parts: ReachParts, callId: string): Promise<void> {
  const view = await settleCall(parts, callId);
  if (view) await announce(parts, view);
}

/** A call is created together with its host's party document, so this also hears of every new call. */
export async function followParty(parts: ReachParts, callId: string, before: CallParty | null, after: CallParty): Promise<void> {
  const isHeartbeat = before?.changedAt === after.changedAt && before.lowBandwidth === after.lowBandwidth;
  const view = isHeartbeat ? null : await settleCall(parts, callId);
  if (!view) return;
  const isNewCall = before === null && after.id === view.call.hostId;
  await Promise.all([
    announce(parts, view),
    isNewCall && scheduleWatch(parts, { callId, dueAt: view.call.startedAt + RING_MS, repeats: true }),
  ]);
}

/** Looks at a call when nobody's app does: a ring that ran out, or people who vanished. */
export async function watchCall(parts: ReachParts, watch: CallWatch): Promise<void> {
  if (parts.now() < watch.dueAt) return;
  const view = await settleCall(parts, watch.callId);
  if (!view) return;
  if (watch.repeats && isLive(view.state)) await scheduleWatch(parts, { ...watch, dueAt: parts.now() + WATCH_EVERY_MS });
  else await announce(parts, view);
}

export function scheduleWatch({ enqueue, now }: ReachParts, watch: CallWatch): Promise<void> {
  // The extra second covers a difference between the queue's clock and ours.
  return enqueue('watchCall', watch, Math.max(0, Math.ceil((watch.dueAt - now()) / 1000)) + 1);
}

async function announce(parts: ReachParts, view: CallView): Promise<void> {
  const ringing = view.members.filter(({ status }) => status === 'ringing');
  const occasions = [
    ...ringing.map(({ id }) => callOccasion('incoming-call', view.call, id)),
    ...settlementOf(view).missedIds.map((id) => callOccasion('missed-call', view.call, id)),
  ];
  await Promise.all(occasions.map((occasion) => notify(parts, occasion)));
}

function callOccasion(kind: 'incoming-call' | 'missed-call', call: Call, userId: string): Occasion {
  const rungAt = call.addedAt[userId] ?? call.startedAt;
  const isRinging = kind === 'incoming-call';
  return {
    key: `${kind} ${call.id} ${rungAt}`,
    userId,
    until: rungAt + (isRinging ? RING_MS : NOTICE_LIFETIME_MS),
    compose: (t) => ({
      kind,
      title: t(isRinging ? 'reach.notice.calling' : 'reach.notice.missed', { name: call.names[call.hostId] }),
      body: describeSubject(call, t) || t(isRinging ? 'reach.notice.tapToAnswer' : 'reach.notice.tapToCallBack'),
      path: CALLS_PATH,
      tag: `call-${call.id}`,
    }),
  };
}
