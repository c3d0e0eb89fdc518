import { INVITATION_TTL_DAYS, type Invitation } from '@nearhand/shared/accounts';
import { createTranslator } from '@nearhand/shared/translator';
import type { CoreDependencies } from '../core/dependencies';
import { buildAppUrl, type Settings } from '../core/settings';
import type { Mail } from '../mail/mail.types';

export interface InvitationMailTask {
  invitationId: string;
}

function buildInvitationMail(invitation: Invitation, settings: Settings): Mail {
  const { email, language, organisationName, inviterName, role } = invitation;
  const t = createTranslator(language);
  return {
    to: email,
    language,
    subject: t('accounts.invitationMail.subject', { organisationName }),
    paragraphs: [
      t('accounts.invitationMail.body', { inviterName, organisationName, role: t(`common.roles.${role}`) }),
      t('accounts.invitationMail.howTo', { email }),
    ],
    action: {
      label: t('accounts.invitationMail.action'),
      url: buildAppUrl(settings, `/?${new URLSearchParams({ invited: email })}`),
    },
    footnote: t('accounts.invitationMail.footnote', { days: INVITATION_TTL_DAYS }),
  };
}

export async function sendInvitationMail(
  { db, mailer, settings }: CoreDependencies,
  { invitationId }: InvitationMailTask,
): Promise<void> {
  const reference = db.doc(`invitations/${invitationId}`);
  const invitation = (await reference.get()).data() as Invitation | undefined;
  // The invitation was withdrawn, or the task was delivered twice.
  if (!invitation || invitation.mailState === 'sent') return;

  try {
    await mailer.send(buildInvitationMail(invitation, settings));
  } catch (error) {
    await reference.update({ mailState: 'failed' });
    throw error;
  }
  await reference.update({ mailState: 'sent' });
}
