import { refreshClaims, removeUser, updateProfile, updateUser } from '@nearhand/shared/accounts';
import { AppError, createNotFoundError, type User } from '@nearhand/shared/core';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../core/audit';
import type { CoreDependencies } from '../core/dependencies';
import { defineHandler } from '../core/handler';
import { requireOrgRecord } from '../core/records';
import { syncCustomClaims, writeUser } from './user-records';

type Context = CoreDependencies & { member: User };

async function readActiveUser(
  transaction: Transaction,
  { db, member }: Context,
  userId: string,
): Promise<User> {
  const user = requireOrgRecord<User>(await transaction.get(db.doc(`users/${userId}`)), member.orgId);
  if (!user.active) throw createNotFoundError();
  return user;
}

/** Reads the admins inside `transaction`, so two admins cannot remove each other concurrently. */
async function assertNotLastAdmin(transaction: Transaction, { db }: Context, user: User): Promise<void> {
  if (user.role !== 'admin') return;
  const admins = await transaction.get(
    db
      .collection('users')
      .where('orgId', '==', user.orgId)
      .where('active', '==', true)
      .where('role', '==', 'admin')
      .limit(2),
  );
  if (admins.size < 2) throw new AppError('failed-precondition', 'accounts.errors.lastAdmin');
}

function auditUserChanges(transaction: Transaction, context: Context, previous: User, updated: User): void {
  const { name, role } = updated;
  const skills = updated.skills.join(', ');
  if (name !== previous.name) {
    writeAuditEntry(transaction, context, 'accounts.audit.renamed', { name, previousName: previous.name });
  }
  if (role !== previous.role) {
    writeAuditEntry(transaction, context, 'accounts.audit.roleChanged', {
      name,
      role,
      previousRole: previous.role,
    });
  }
  if (skills !== previous.skills.join(', ')) {
    const messageKey = skills ? 'accounts.audit.skillsChanged' : 'accounts.audit.skillsCleared';
    writeAuditEntry(transaction, context, messageKey, { name, skills });
  }
}

export const userHandlers = [
  defineHandler(refreshClaims, (_input, context) => syncCustomClaims(context, context.account.uid)),

  defineHandler(updateProfile, (changes, context) =>
    context.db.runTransaction(async (transaction) => {
      const previous = await readActiveUser(transaction, context, context.member.id);
      const updated = { ...previous, ...changes };
      writeUser(transaction, context.db, updated);
      auditUserChanges(transaction, context, previous, updated);
    }),
  ),

  defineHandler(updateUser, async ({ userId, expectedRole, ...changes }, context) => {
    await context.db.runTransaction(async (transaction) => {
      const previous = await readActiveUser(transaction, context, userId);
      if (previous.role !== expectedRole) throw new AppError('aborted', 'accounts.errors.roleConflict');
      if (changes.role !== 'admin') await assertNotLastAdmin(transaction, context, previous);
      const updated = { ...previous, ...changes };
      writeUser(transaction, context.db, updated);
      auditUserChanges(transaction, context, previous, updated);
    });
    await syncCustomClaims(context, userId);
  }),

  // The document and the Auth account remain: a re-invited user keeps their id, history and unsent work.
  defineHandler(removeUser, async ({ userId }, context) => {
    await context.db.runTransaction(async (transaction) => {
      const user = await readActiveUser(transaction, context, userId);
      await assertNotLastAdmin(transaction, context, user);
      writeUser(transaction, context.db, { ...user, active: false });
      writeAuditEntry(transaction, context, 'accounts.audit.removed', { name: user.name, email: user.email });
    });
    await syncCustomClaims(context, userId);
    await context.auth.revokeRefreshTokens(userId);
  }),
];
