import { AppError, type User } from '@nearhand/shared/core';
import { Timestamp, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

/** For documents that an app stamps with the server's time: their timestamps become milliseconds. */
export function readStamped<Doc>(snapshot: DocumentSnapshot): Doc {
  const fields = Object.entries<unknown>(snapshot.data() ?? {});
  return {
    ...Object.fromEntries(fields.map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value])),
    id: snapshot.id,
  } as Doc;
}

/** Someone else who is still in the member's organisation. */
export async function readColleague(db: Firestore, member: Pick<User, 'id' | 'orgId'>, userId: string): Promise<User> {
  const user = (await db.doc(`users/${userId}`).get()).data() as User | undefined;
  if (!user?.active || user.orgId !== member.orgId || userId === member.id) {
    throw new AppError('not-found', 'reach.errors.noSuchColleague');
  }
  return user;
}
