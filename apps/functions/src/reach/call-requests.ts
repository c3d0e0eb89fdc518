import { hash } from 'node:crypto';
import {
  buildJoinPath,
  describeSubject,
  getRequestState,
  REQUEST_LIFETIME_MS,
  requestCall,
  selectFieldUser,
  type CallRequest,
} from '@nearhand/shared/reach';
import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { defineHandler } from '../core/handler';
import { enforceRateLimit } from '../core/rate-limit';
import { requireOrgRecord } from '../core/records';
import { notifyUser } from './push/notify-user';
import type { ReachContext } from './reach-context.types';
import { requireColleague } from './require-colleague';
import { sendRequestEmailIfDue } from './request-mail';
import { scheduleTask } from './schedule-task';

/** Requests with the same sender, recipient, asset and note within this window are deduplicated. */
const DEDUPLICATION_WINDOW_MS = 10 * 60_000;
const REQUEST_RATE_LIMIT = { maxCount: 30, windowMs: 3_600_000 };

export const requestCallHandler = defineHandler(
  requestCall,
  async ({ toId, note, assetId, runId, job }, context) => {
    const { db, member, now } = context;
    const recipient = await requireColleague(db, member, toId);
    const asset =
      assetId === null
        ? null
        : requireOrgRecord<{ orgId: string; tag: string }>(
            await db.doc(`assets/${assetId}`).get(),
            member.orgId,
          );
    await enforceRateLimit(context, `requestCall ${member.id}`, REQUEST_RATE_LIMIT);

    const createdAt = now();
    const request = await getOrCreateRequest(context, {
      id: db.collection('callRequests').doc().id,
      orgId: member.orgId,
      fromId: member.id,
      fromName: member.name,
      toId,
      toName: recipient.name,
      memberIds: [member.id, toId],
      fieldId: selectFieldUser(member, recipient).id,
      assetId,
      assetTag: asset?.tag ?? null,
      runId,
      job,
      note,
      state: 'pending',
      emailState: 'sending',
      emailAttempts: 0,
      emailDueAt: createdAt,
      emailSentAt: null,
      callId: null,
      createdAt,
      expiresAt: createdAt + REQUEST_LIFETIME_MS,
    });

    const [emailState] = await Promise.all([
      sendRequestEmailIfDue(context, request.id),
      // Best effort: readers derive expiry from `expiresAt`, and the e-mail carries the same link as the push.
      scheduleTask(context, 'checkRequest', { requestId: request.id, dueAt: request.expiresAt }).catch(
        logError,
      ),
      sendRequestNotification(context, request).catch(logError),
    ]);
    return { requestId: request.id, emailState };
  },
);

/** Returns the existing request when `request` duplicates it, and makes its unsent e-mail due immediately. */
function getOrCreateRequest({ db, now }: ReachContext, request: CallRequest): Promise<CallRequest> {
  const { fromId, toId, assetId, note } = request;
  const indexReference = db.doc(
    `latestCallRequests/${hash('sha256', JSON.stringify([fromId, toId, assetId, note]))}`,
  );
  return db.runTransaction(async (transaction) => {
    const previousId = (await transaction.get(indexReference)).get('requestId') as string | undefined;
    const previous = previousId
      ? ((await transaction.get(db.doc(`callRequests/${previousId}`))).data() as CallRequest | undefined)
      : undefined;
    if (!previous || !isReusable(previous, now())) {
      transaction.create(db.doc(`callRequests/${request.id}`), request);
      transaction.set(indexReference, {
        requestId: request.id,
        deleteAt: Timestamp.fromMillis(request.expiresAt),
      });
      return request;
    }
    if (previous.emailState === 'retrying' || previous.emailState === 'failed') {
      transaction.update(db.doc(`callRequests/${previous.id}`), { emailAttempts: 0, emailDueAt: now() });
    }
    return previous;
  });
}

function isReusable(request: CallRequest, now: number): boolean {
  if (getRequestState(request, now) !== 'pending') return false;
  return request.emailSentAt === null || now - request.emailSentAt < DEDUPLICATION_WINDOW_MS;
}

function sendRequestNotification(context: ReachContext, request: CallRequest): Promise<void> {
  return notifyUser(context, {
    idempotencyKey: `call-request ${request.id}`,
    orgId: request.orgId,
    userId: request.toId,
    expiresAt: request.expiresAt,
    buildNotification: (t) => ({
      kind: 'call-request',
      title: t('reach.notification.request', { name: request.fromName }),
      body:
        [describeSubject(request, t), request.note].filter(Boolean).join('\n') ||
        t('reach.notification.tapToCallBack'),
      path: buildJoinPath(request.id),
      tag: `request-${request.id}`,
    }),
  });
}

/** Stores the request's expiry, or retries its e-mail, whichever is due. */
export async function checkRequest(context: ReachContext, requestId: string): Promise<void> {
  const reference = context.db.doc(`callRequests/${requestId}`);
  await context.db.runTransaction(async (transaction) => {
    const request = (await transaction.get(reference)).data() as CallRequest | undefined;
    const state = request && getRequestState(request, context.now());
    if (state !== request?.state) transaction.update(reference, { state });
  });
  await sendRequestEmailIfDue(context, requestId);
}
