import { AppError, notAllowed } from '@nearhand/shared/core';
import { addToCall, MOST_IN_CALL, RING_MS, saveCallOutcome, seatedMembers, viewCall, type Call, type CallParty, type CallView } from '@nearhand/shared/reach';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { handle } from '../core/handler';
import { spend } from '../core/rate-limit';
import { ownRecord } from '../core/records';
import { readColleague, readStamped } from './read-record';
import { followCall, scheduleWatch } from './settle-call';

const ADD_RATE = { most: 30, perMs: 3_600_000 };

async function readView(transaction: Transaction, reference: DocumentReference, orgId: string, now: number): Promise<CallView> {
  const snapshot = await transaction.get(reference);
  ownRecord(snapshot, orgId);
  const parties = await reference.collection('parties').get();
  return viewCall(readStamped<Call>(snapshot), parties.docs.map(readStamped<CallParty>), now);
}

export const callHandlers = [
  handle(addToCall, async ({ callId, userId }, context) => {
    const { db, member, now } = context;
    const added = await readColleague(db, member, userId);
    await spend(context, `addToCall ${member.id}`, ADD_RATE);
    const reference = db.doc(`calls/${callId}`);

    await db.runTransaction(async (transaction) => {
      const view = await readView(transaction, reference, member.orgId, now());
      if (!view.members.some(({ id, hasJoined }) => id === member.id && hasJoined)) throw notAllowed();
      const seatedIds = seatedMembers(view).map(({ id }) => id);
      if (view.state !== 'active' || !seatedIds.includes(member.id)) throw new AppError('failed-precondition', 'reach.errors.callOver');
      if (seatedIds.includes(userId)) return;
      if (seatedIds.length >= MOST_IN_CALL) throw new AppError('failed-precondition', 'reach.errors.callFull', { most: MOST_IN_CALL });
      transaction.update(reference, {
        participantIds: [...new Set([...view.members.map(({ id }) => id), userId])],
        names: { ...view.call.names, [userId]: added.name },
        addedAt: { ...view.call.addedAt, [userId]: now() },
      });
    });
    await scheduleWatch(context, { callId, dueAt: now() + RING_MS, repeats: false });
    // Their open app rings already. A push channel that is down must not make this look failed.
    await followCall(context, callId).catch(logError);
  }),

  handle(saveCallOutcome, ({ callId, outcome }, { db, member, now }) =>
    db.runTransaction(async (transaction) => {
      const reference = db.doc(`calls/${callId}`);
      const { members } = await readView(transaction, reference, member.orgId, now());
      if (!members.some(({ id, hasJoined }) => id === member.id && hasJoined)) throw notAllowed();
      transaction.update(reference, { outcome: outcome || null });
    }),
  ),
];
