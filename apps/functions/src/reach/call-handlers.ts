import { AppError, createPermissionDeniedError, type User } from '@nearhand/shared/core';
import {
  addToCall,
  getActiveMembers,
  MAX_PARTICIPANTS,
  RING_TIMEOUT_MS,
  saveCallOutcome,
  type CallView,
} from '@nearhand/shared/reach';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { defineHandler } from '../core/handler';
import { enforceRateLimit } from '../core/rate-limit';
import { requireOrgRecord } from '../core/records';
import { sendCallNotifications } from './call-notifications';
import { loadCallView, syncCallState } from './call-sync';
import { requireColleague } from './require-colleague';
import { scheduleTask } from './schedule-task';

const ADD_RATE_LIMIT = { maxCount: 30, windowMs: 3_600_000 };

/** Rejects unless `member` has joined the call at some time. */
async function requireJoinedCall(snapshot: DocumentSnapshot, member: User, now: number): Promise<CallView> {
  requireOrgRecord(snapshot, member.orgId);
  const view = await loadCallView(snapshot, now);
  if (!view.members.some(({ id, hasJoined }) => id === member.id && hasJoined))
    throw createPermissionDeniedError();
  return view;
}

export const callHandlers = [
  defineHandler(addToCall, async ({ callId, userId }, context) => {
    const { db, member, now } = context;
    const addedUser = await requireColleague(db, member, userId);
    await enforceRateLimit(context, `addToCall ${member.id}`, ADD_RATE_LIMIT);
    const reference = db.doc(`calls/${callId}`);

    await db.runTransaction(async (transaction) => {
      const view = await requireJoinedCall(await transaction.get(reference), member, now());
      const activeIds = getActiveMembers(view).map(({ id }) => id);
      if (view.state !== 'active' || !activeIds.includes(member.id)) {
        throw new AppError('failed-precondition', 'reach.errors.callOver');
      }
      if (activeIds.includes(userId)) return;
      if (activeIds.length >= MAX_PARTICIPANTS) {
        throw new AppError('failed-precondition', 'reach.errors.callFull', { max: MAX_PARTICIPANTS });
      }
      transaction.update(reference, {
        participantIds: [...new Set([...view.members.map(({ id }) => id), userId])],
        names: { ...view.call.names, [userId]: addedUser.name },
        addedAt: { ...view.call.addedAt, [userId]: now() },
      });
    });
    await scheduleTask(context, 'checkCall', { callId, dueAt: now() + RING_TIMEOUT_MS, recurring: false });
    const view = await syncCallState(context, callId);
    // The added user's open app already rings, so a push failure does not fail the operation.
    if (view) await sendCallNotifications(context, view).catch(logError);
  }),

  defineHandler(saveCallOutcome, ({ callId, outcome }, { db, member, now }) =>
    db.runTransaction(async (transaction) => {
      const reference = db.doc(`calls/${callId}`);
      await requireJoinedCall(await transaction.get(reference), member, now());
      transaction.update(reference, { outcome: outcome || null });
    }),
  ),
];
