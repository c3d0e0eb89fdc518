import { AppError, type User } from '@nearhand/shared/core';
import { createTranslator } from '@nearhand/shared/translator';
import {
  buildJoinPath,
  describeSubject,
  getRequestState,
  type CallRequest,
  type EmailState,
} from '@nearhand/shared/reach';
import { error as logError } from 'firebase-functions/logger';
import { buildAppUrl, type Settings } from '../core/settings';
import type { Mail } from '../mail/mail.types';
import type { ReachContext } from './reach-context.types';
import { requireColleague } from './require-colleague';
import { scheduleTask } from './schedule-task';

const RETRY_DELAYS_MS = [15_000, 60_000, 300_000, 900_000, 3_600_000];
/** Longer than the SMTP timeouts of one attempt. */
const LEASE_MS = 120_000;

/** Sends the request's e-mail if `emailDueAt` has passed. A lease lets only one concurrent caller send. */
export async function sendRequestEmailIfDue(context: ReachContext, requestId: string): Promise<EmailState> {
  const { db, now, mailer, settings } = context;
  const reference = db.doc(`callRequests/${requestId}`);
  const leaseExpiresAt = now() + LEASE_MS;
  const { request, hasLease } = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as CallRequest | undefined;
    const isDue =
      stored !== undefined &&
      getRequestState(stored, now()) === 'pending' &&
      now() >= (stored.emailDueAt ?? Infinity);
    if (isDue) {
      transaction.update(reference, {
        emailState: 'sending',
        emailAttempts: stored.emailAttempts + 1,
        emailDueAt: leaseExpiresAt,
      });
    }
    return { request: stored, hasLease: isDue };
  });
  if (!request || !hasLease) return request?.emailState ?? 'failed';

  // Recovers the e-mail if this instance terminates during the attempt.
  await scheduleTask(context, 'checkRequest', { requestId, dueAt: leaseExpiresAt }).catch(logError);
  try {
    const recipient = await requireColleague(db, { id: request.fromId, orgId: request.orgId }, request.toId);
    await mailer.send(buildRequestMail(request, recipient, settings));
  } catch (error) {
    return handleSendFailure(context, request, error);
  }
  await reference.update({ emailState: 'sent', emailSentAt: now(), emailDueAt: null });
  return 'sent';
}

/** Schedules a retry after a transient error. Rethrows a permanent one, such as a missing setting. */
async function handleSendFailure(
  context: ReachContext,
  request: CallRequest,
  error: unknown,
): Promise<EmailState> {
  const reference = context.db.doc(`callRequests/${request.id}`);
  const isPermanent = error instanceof AppError && error.kind !== 'unavailable';
  const retryDelayMs = RETRY_DELAYS_MS[request.emailAttempts];
  if (isPermanent || retryDelayMs === undefined) {
    await reference.update({ emailState: 'failed', emailDueAt: null });
    if (isPermanent) throw error;
    return 'failed';
  }
  const dueAt = context.now() + retryDelayMs;
  await reference.update({ emailState: 'retrying', emailDueAt: dueAt });
  await scheduleTask(context, 'checkRequest', { requestId: request.id, dueAt });
  return 'retrying';
}

function buildRequestMail(request: CallRequest, recipient: User, settings: Settings): Mail {
  const t = createTranslator(recipient.language);
  const name = request.fromName;
  return {
    to: recipient.email,
    language: recipient.language,
    subject: request.assetTag
      ? t('reach.mail.subjectWithAsset', { name, tag: request.assetTag })
      : t('reach.notification.request', { name }),
    paragraphs: [t('reach.mail.body', { name }), describeSubject(request, t)].filter(Boolean),
    highlight: request.note || undefined,
    action: { label: t('reach.join.action'), url: buildAppUrl(settings, buildJoinPath(request.id)) },
    footnote: t('reach.mail.footnote'),
  };
}
