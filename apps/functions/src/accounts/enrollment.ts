import {
  acceptInvitation,
  createOrganisation,
  getEnrollmentOptions,
  type Invitation,
} from '@nearhand/shared/accounts';
import { AppError, createPermissionDeniedError, type Organisation } from '@nearhand/shared/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { findOpenInvitations } from './invitations';
import { isOrganisationCreator } from './organisation-creators';
import { syncCustomClaims, writeUser } from './user-records';

async function assertNotMember(transaction: Transaction, db: Firestore, userId: string): Promise<void> {
  const user = await transaction.get(db.doc(`users/${userId}`));
  if (user.get('active')) throw new AppError('already-exists', 'accounts.errors.alreadyMember');
}

export const enrollmentHandlers = [
  defineHandler(getEnrollmentOptions, async (_input, context) => {
    const { email, emailVerified } = context.account;
    if (!emailVerified) return { emailVerified, canCreateOrganisation: false, invitations: [] };
    const invitations = await findOpenInvitations(context, email);
    return {
      emailVerified,
      canCreateOrganisation: isOrganisationCreator(context.settings, email),
      invitations: invitations.map(({ id, organisationName, name, role, inviterName }) => ({
        id,
        organisationName,
        name,
        role,
        inviterName,
      })),
    };
  }),

  defineHandler(createOrganisation, async ({ organisationName, name, language }, context) => {
    const { db, now, settings } = context;
    const { uid, email, emailVerified } = context.account;
    if (!emailVerified || !isOrganisationCreator(settings, email)) throw createPermissionDeniedError();

    await db.runTransaction(async (transaction) => {
      await assertNotMember(transaction, db, uid);
      const reference = db.collection('organisations').doc();
      const createdAt = now();
      const member = { id: uid, orgId: reference.id, name, email, language, active: true, createdAt };
      transaction.create(reference, {
        id: reference.id,
        name: organisationName,
        createdAt,
      } satisfies Organisation);
      writeUser(transaction, db, { ...member, role: 'admin', skills: [] });
      writeAuditEntry(transaction, { db, now, member }, 'accounts.audit.organisationCreated', {
        name: organisationName,
      });
    });
    await syncCustomClaims(context, uid);
  }),

  defineHandler(acceptInvitation, async ({ invitationId, name, language }, context) => {
    const { db, now } = context;
    const { uid, email, emailVerified } = context.account;
    if (!emailVerified) throw createPermissionDeniedError();

    await db.runTransaction(async (transaction) => {
      const reference = db.doc(`invitations/${invitationId}`);
      const invitation = (await transaction.get(reference)).data() as Invitation | undefined;
      if (invitation?.email !== email || invitation.expiresAt <= now()) {
        throw new AppError('not-found', 'accounts.errors.invitationInvalid');
      }
      await assertNotMember(transaction, db, uid);
      const { orgId, role, skills } = invitation;
      const member = { id: uid, orgId, name, email, role, skills, language, active: true, createdAt: now() };
      writeUser(transaction, db, member);
      transaction.delete(reference);
      writeAuditEntry(transaction, { db, now, member }, 'accounts.audit.joined', { email, role });
    });
    await syncCustomClaims(context, uid);
  }),
];
