import { hash } from 'node:crypto';
import {
  INVITATION_TTL_DAYS,
  inviteUsers,
  resendInvitation,
  withdrawInvitation,
  type Invitation,
} from '@nearhand/shared/accounts';
import type { Organisation } from '@nearhand/shared/core';
import type { Firestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import type { CoreDependencies } from '../core/dependencies';
import { defineHandler } from '../core/handler';
import { enforceRateLimit, type RateLimit } from '../core/rate-limit';
import { requireOrgRecord } from '../core/records';
import { requireSetting } from '../core/settings';
import { requireMailSettings } from '../mail/smtp-mailer';
import type { InvitationMailTask } from './invitation-mail';
import { queryActiveUsersByEmail } from './user-records';

const INVITATION_TTL_MS = INVITATION_TTL_DAYS * 86_400_000;
const REQUESTS_PER_ORGANISATION: RateLimit = { maxCount: 100, windowMs: 3_600_000 };

export async function findOpenInvitations(
  { db, now }: Pick<CoreDependencies, 'db' | 'now'>,
  email: string,
): Promise<Invitation[]> {
  const { docs } = await db.collection('invitations').where('email', '==', email).limit(20).get();
  return docs.map((snapshot) => snapshot.data() as Invitation).filter(({ expiresAt }) => expiresAt > now());
}

async function findMemberEmails(db: Firestore, orgId: string, emails: string[]): Promise<string[]> {
  const results = await Promise.all(
    emails.map((email) => queryActiveUsersByEmail(db, email).where('orgId', '==', orgId).get()),
  );
  return results.flatMap(({ docs }) => docs.map((user) => user.get('email') as string));
}

async function assertCanSendInvitations(dependencies: CoreDependencies, orgId: string): Promise<void> {
  requireMailSettings(dependencies.settings);
  requireSetting(dependencies.settings, 'APP_URL');
  await enforceRateLimit(dependencies, `invitations:${orgId}`, REQUESTS_PER_ORGANISATION);
}

function enqueueInvitationMail({ enqueueTask }: CoreDependencies, invitationId: string): Promise<void> {
  return enqueueTask('sendInvitationMail', { invitationId } satisfies InvitationMailTask);
}

export const invitationHandlers = [
  defineHandler(inviteUsers, async ({ recipients, ...sharedFields }, context) => {
    const { db, now, member } = context;
    const { orgId } = member;
    await assertCanSendInvitations(context, orgId);

    const organisation = (await db.doc(`organisations/${orgId}`).get()).data() as Organisation;
    const namesByEmail = new Map(recipients.map(({ email, name }) => [email, name]));
    const existingMemberEmails = await findMemberEmails(db, orgId, [...namesByEmail.keys()]);
    const invitations = [...namesByEmail]
      .filter(([email]) => !existingMemberEmails.includes(email))
      .map(([email, name]): Invitation => ({
        ...sharedFields,
        // A deterministic id makes a second invitation to the same address replace the first.
        id: hash('sha256', `${orgId}:${email}`),
        orgId,
        organisationName: organisation.name,
        email,
        name,
        inviterName: member.name,
        mailState: 'queued',
        createdAt: now(),
        expiresAt: now() + INVITATION_TTL_MS,
      }));

    const batch = db.batch();
    for (const invitation of invitations) {
      const { id, email, role } = invitation;
      batch.set(db.doc(`invitations/${id}`), invitation);
      writeAuditEntry(batch, context, 'accounts.audit.invited', { email, role });
    }
    await batch.commit();
    await Promise.all(invitations.map(({ id }) => enqueueInvitationMail(context, id)));
    return { invitedCount: invitations.length, existingMemberEmails };
  }),

  defineHandler(resendInvitation, async ({ invitationId }, context) => {
    const { db, now, member } = context;
    const reference = db.doc(`invitations/${invitationId}`);
    await assertCanSendInvitations(context, member.orgId);
    await db.runTransaction(async (transaction) => {
      const { email } = requireOrgRecord<Invitation>(await transaction.get(reference), member.orgId);
      transaction.update(reference, { mailState: 'queued', expiresAt: now() + INVITATION_TTL_MS });
      writeAuditEntry(transaction, context, 'accounts.audit.invitationResent', { email });
    });
    await enqueueInvitationMail(context, invitationId);
  }),

  defineHandler(withdrawInvitation, async ({ invitationId }, context) => {
    const { db, member } = context;
    const reference = db.doc(`invitations/${invitationId}`);
    await db.runTransaction(async (transaction) => {
      const { email } = requireOrgRecord<Invitation>(await transaction.get(reference), member.orgId);
      transaction.delete(reference);
      writeAuditEntry(transaction, context, 'accounts.audit.invitationWithdrawn', { email });
    });
  }),
];
