import { AppError, type User } from '@nearhand/shared/core';
import { translatorFor } from '@nearhand/shared/i18n';
import { describeSubject, joinPath, requestStateAt, type CallRequest, type EmailState } from '@nearhand/shared/reach';
import { appLink, type Settings } from '../core/settings';
import type { Mail } from '../mail/mail.types';
import type { ReachParts } from './reach-parts';
import { readColleague } from './read-record';

const RETRY_AFTER_SEC = [15, 60, 300, 900, 3600];
/** Longer than any one exchange with the mail server. */
const ATTEMPT_SEC = 120;

/** Sends a request's e-mail if it is due, and says where it stands. Of two callers at once, only one sends. */
export async function mailRequest(parts: ReachParts, requestId: string): Promise<EmailState> {
  const { db, now, mailer, settings, enqueue } = parts;
  const reference = db.doc(`callRequests/${requestId}`);
  const { request, isMine } = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as CallRequest | undefined;
    const isDue = stored !== undefined && requestStateAt(stored, now()) === 'pending' && now() >= (stored.emailDueAt ?? Infinity);
    if (isDue) transaction.update(reference, { emailState: 'sending', emailAttempts: stored.emailAttempts + 1, emailDueAt: now() + ATTEMPT_SEC * 1000 });
    return { request: stored, isMine: isDue };
  });
  if (!request || !isMine) return request?.emailState ?? 'failed';

  try {
    const recipient = await readColleague(db, { id: request.fromId, orgId: request.orgId }, request.toId);
    await mailer.send(composeMail(request, recipient, settings));
  } catch (error) {
    // A missing setting or a removed person does not mend itself, and the sender is told which it is.
    const isLasting = error instanceof AppError && error.kind !== 'unavailable';
    const waitSec = isLasting ? undefined : RETRY_AFTER_SEC[request.emailAttempts];
    if (waitSec === undefined) {
      await reference.update({ emailState: 'failed', emailDueAt: null });
      if (isLasting) throw error;
      return 'failed';
    }
    await reference.update({ emailState: 'retrying', emailDueAt: now() + waitSec * 1000 });
    await enqueue('tendRequest', { requestId }, waitSec + 1);
    return 'retrying';
  }
  await reference.update({ emailState: 'sent', emailSentAt: now(), emailDueAt: null });
  return 'sent';
}

function composeMail(request: CallRequest, recipient: User, settings: Settings): Mail {
  const t = translatorFor(recipient.language);
  const name = request.fromName;
  const about = describeSubject(request, t);
  return {
    to: recipient.email,
    language: recipient.language,
    subject: request.assetTag ? t('reach.mail.subjectWithAsset', { name, tag: request.assetTag }) : t('reach.notice.request', { name }),
    paragraphs: [t('reach.mail.body', { name }), ...(about ? [about] : [])],
    highlight: request.note || undefined,
    action: { label: t('reach.join.action'), url: appLink(settings, joinPath(request.id)) },
    footnote: t('reach.mail.footnote'),
  };
}
