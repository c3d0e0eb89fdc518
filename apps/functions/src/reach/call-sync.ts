import { isDeepStrictEqual } from 'node:util';
import {
  buildCallView,
  isCallLive,
  RING_TIMEOUT_MS,
  toStoredCallState,
  type Call,
  type CallParty,
  type CallView,
} from '@nearhand/shared/reach';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { sendCallNotifications } from './call-notifications';
import type { ReachContext } from './reach-context.types';
import { readRecord } from '../core/records';
import { scheduleTask, type TaskPayloads } from './schedule-task';

const CHECK_INTERVAL_MS = 60_000;

/** Reads the parties outside any transaction, so that an answer never waits for a lock. */
export async function loadCallView(callSnapshot: DocumentSnapshot, now: number): Promise<CallView> {
  const parties = await callSnapshot.ref.collection('parties').get();
  return buildCallView(readRecord<Call>(callSnapshot), parties.docs.map(readRecord<CallParty>), now);
}

/** Stores the derived state on the call document. Idempotent; every party change triggers another run. */
export function syncCallState({ db, now }: ReachContext, callId: string): Promise<CallView | null> {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.doc(`calls/${callId}`));
    if (!snapshot.exists) return null;
    const view = await loadCallView(snapshot, now());
    const { call } = view;
    const storedState = toStoredCallState(view);
    if (isDeepStrictEqual(call, { ...call, ...storedState })) return view;

    transaction.update(snapshot.ref, storedState);
    if (call.requestId && call.answeredAt === null && view.answeredAt !== null) {
      transaction.update(db.doc(`callRequests/${call.requestId}`), { state: 'accepted', callId });
    }
    return view;
  });
}

/** The rules require the host's party document with every new call, so this also handles call creation. */
export async function handlePartyWrite(
  context: ReachContext,
  callId: string,
  previous: CallParty | null,
  party: CallParty,
): Promise<void> {
  const isHeartbeat = previous?.changedAt === party.changedAt && previous.lowBandwidth === party.lowBandwidth;
  if (isHeartbeat) return;
  const view = await syncCallState(context, callId);
  if (!view) return;
  if (previous === null && party.id === view.call.hostId && isCallLive(view.state)) {
    await scheduleTask(context, 'checkCall', {
      callId,
      dueAt: view.call.startedAt + RING_TIMEOUT_MS,
      recurring: true,
    });
  }
  await sendCallNotifications(context, view);
}

/** Applies the ring timeout and the heartbeat timeout, neither of which causes a document write. */
export async function checkCall(context: ReachContext, task: TaskPayloads['checkCall']): Promise<void> {
  if (context.now() < task.dueAt) return;
  const view = await syncCallState(context, task.callId);
  if (!view) return;
  if (task.recurring && isCallLive(view.state)) {
    await scheduleTask(context, 'checkCall', { ...task, dueAt: context.now() + CHECK_INTERVAL_MS });
  } else {
    await sendCallNotifications(context, view);
  }
}
