import { AppError, createPermissionDeniedError, type Access, type User } from '@nearhand/shared/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { Caller } from './handler';

/** An ID token stays valid for an hour, so the user document is checked too: removal and demotion apply immediately. */
export async function authorizeCaller(
  db: Firestore,
  access: Access,
  request: CallableRequest<unknown>,
): Promise<Caller<Access>> {
  if (access === 'anyone') return { ipAddress: getClientIpAddress(request) };
  if (!request.auth) throw new AppError('unauthenticated', 'common.errors.signInAgain');

  const { uid, token } = request.auth;
  if (access === 'signed-in') {
    return {
      account: { uid, email: token.email?.toLowerCase() ?? '', emailVerified: token.email_verified === true },
    };
  }

  const member = (await db.doc(`users/${uid}`).get()).data() as User | undefined;
  if (!member?.active || member.orgId !== token.orgId) throw createPermissionDeniedError();
  if (!access.includes(member.role) || !access.includes(token.role)) throw createPermissionDeniedError();
  return { member };
}

/** Google's front end appends the client IP to `x-forwarded-for`. Earlier entries are client-supplied. */
function getClientIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'local';
}
