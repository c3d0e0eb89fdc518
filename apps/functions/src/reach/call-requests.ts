import { hash } from 'node:crypto';
import { describeSubject, fieldPerson, joinPath, REQUEST_LIFETIME_MS, requestCall, requestStateAt, type CallRequest } from '@nearhand/shared/reach';
import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { handle } from '../core/handler';
import { spend } from '../core/rate-limit';
import { ownRecord } from '../core/records';
import { notify } from './push/notify';
import type { ReachParts } from './reach-parts';
import { readColleague } from './read-record';
import { mailRequest } from './request-mail';

/** The same words to the same person within this time are one request, and one e-mail. */
const SAME_REQUEST_MS = 10 * 60_000;
const REQUEST_RATE = { most: 30, perMs: 3_600_000 };

export const requestCallHandler = handle(requestCall, async ({ toId, note, assetId, runId, job }, context) => {
  const { db, member, now } = context;
  const recipient = await readColleague(db, member, toId);
  const asset = assetId === null ? null : ownRecord<{ orgId: string; tag: string }>(await db.doc(`assets/${assetId}`).get(), member.orgId);
  await spend(context, `requestCall ${member.id}`, REQUEST_RATE);

  const createdAt = now();
  const request = await fileOnce(context, {
    id: db.collection('callRequests').doc().id,
    orgId: member.orgId,
    fromId: member.id,
    fromName: member.name,
    toId,
    toName: recipient.name,
    memberIds: [member.id, toId],
    fieldId: fieldPerson(member, recipient).id,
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
    mailRequest(context, request.id),
    // The e-mail is the promise. Readers judge expiry by the deadline, and a notification is a bonus.
    context.enqueue('tendRequest', { requestId: request.id }, Math.ceil((request.expiresAt - now()) / 1000) + 1).catch(logError),
    announce(context, request).catch(logError),
  ]);
  return { requestId: request.id, emailState };
});

/** Gives back the earlier request where this one only repeats it. A repeat sends an unsent e-mail at once. */
function fileOnce({ db, now }: ReachParts, request: CallRequest): Promise<CallRequest> {
  const { fromId, toId, assetId, note } = request;
  const latest = db.doc(`latestCallRequests/${hash('sha256', JSON.stringify([fromId, toId, assetId, note]))}`);
  return db.runTransaction(async (transaction) => {
    const earlierId = (await transaction.get(latest)).get('requestId') as string | undefined;
    const earlier = earlierId ? ((await transaction.get(db.doc(`callRequests/${earlierId}`))).data() as CallRequest | undefined) : undefined;
    const isRepeat = earlier && requestStateAt(earlier, now()) === 'pending' && now() - (earlier.emailSentAt ?? now()) < SAME_REQUEST_MS;
    if (!isRepeat) {
      transaction.create(db.doc(`callRequests/${request.id}`), request);
      transaction.set(latest, { requestId: request.id, deleteAt: Timestamp.fromMillis(request.expiresAt) });
      return request;
    }
    if (earlier.emailState === 'retrying' || earlier.emailState === 'failed') {
      transaction.update(db.doc(`callRequests/${earlier.id}`), { emailAttempts: 0, emailDueAt: now() });
    }
    return earlier;
  });
}

function announce(parts: ReachParts, request: CallRequest): Promise<void> {
  return notify(parts, {
    key: `call-request ${request.id}`,
    userId: request.toId,
    until: request.expiresAt,
    compose: (t) => ({
      kind: 'call-request',
      title: t('reach.notice.request', { name: request.fromName }),
      body: [describeSubject(request, t), request.note].filter(Boolean).join('\n') || t('reach.notice.tapToCallBack'),
      path: joinPath(request.id),
      tag: `request-${request.id}`,
    }),
  });
}

/** Does whatever has fallen due on a request: its expiry, or another try at its e-mail. */
export async function tendRequest(parts: ReachParts, requestId: string): Promise<void> {
  const reference = parts.db.doc(`callRequests/${requestId}`);
  await parts.db.runTransaction(async (transaction) => {
    const request = (await transaction.get(reference)).data() as CallRequest | undefined;
    const state = request && requestStateAt(request, parts.now());
    if (state !== request?.state) transaction.update(reference, { state });
  });
  await mailRequest(parts, requestId);
}
