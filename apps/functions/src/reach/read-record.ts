import { AppError, type User } from '@nearhand/shared/core';
import { Timestamp, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

/** Reads a client-written document, converting its top-level server timestamps to milliseconds. */
export function readRecord<Doc>(snapshot: DocumentSnapshot): Doc {
  const fields = Object.entries<unknown>(snapshot.data() ?? {});
  return {
    ...Object.fromEntries(
      fields.map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value]),
    ),
    id: snapshot.id,
  } as Doc;
}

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
