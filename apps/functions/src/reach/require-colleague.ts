import { AppError, type User } from '@nearhand/shared/core';
import type { Firestore } from 'firebase-admin/firestore';

/** Rejects unless `userId` is another active user in the organisation of `member`. */
export async function requireColleague(
  db: Firestore,
  member: Pick<User, 'id' | 'orgId'>,
  userId: string,
): Promise<User> {
  const user = (await db.doc(`users/${userId}`).get()).data() as User | undefined;
  if (!user?.active || user.orgId !== member.orgId || userId === member.id) {
    throw new AppError('not-found', 'reach.errors.noSuchColleague');
  }
  return user;
}
