import { buildSearchTokens, type User } from '@nearhand/shared/core';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { CoreDependencies } from '../core/dependencies';

export function queryActiveUsersByEmail(db: Firestore, email: string): Query {
  return db.collection('users').where('email', '==', email).where('active', '==', true).limit(1);
}

/** Writes the whole user document and rebuilds its search tokens. */
export function writeUser(transaction: Transaction, db: Firestore, user: Omit<User, 'searchTokens'>): void {
  const searchTokens = buildSearchTokens(user.name, user.email, ...user.skills);
  transaction.set(db.doc(`users/${user.id}`), { ...user, searchTokens } satisfies User);
}

/** The user document is the source of truth; the custom claims mirror it. */
export async function syncCustomClaims(
  { db, auth }: Pick<CoreDependencies, 'db' | 'auth'>,
  userId: string,
): Promise<void> {
  const user = (await db.doc(`users/${userId}`).get()).data() as User | undefined;
  await auth.setCustomUserClaims(userId, user?.active ? { orgId: user.orgId, role: user.role } : null);
}
