import { redeemSignInCode, requestSignInCode, verifyEmail } from '@nearhand/shared/accounts';
import { AppError } from '@nearhand/shared/core';
import type { Language, MessageKey } from '@nearhand/shared/i18n';
import { FirebaseError } from 'firebase/app';
import {
  linkWithCredential,
  OAuthProvider,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type Auth,
  type OAuthCredential,
  type UserCredential,
} from 'firebase/auth';
import { getAppDependencies } from '../../config/dependencies';
import type { SsoProvider } from '../../config/sso-providers';
import { toAppError } from '../errors';
import { invokeOperation } from '../invoke-operation';
import { runSsoFlow } from './sso';

const SSO_CANCELLED_CODES = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
];

/** An SSO credential that Firebase links only after the owner of `email` signs in by another method. */
let pendingLink: { email: string; credential: OAuthCredential } | null = null;

function getAuth(): Auth {
  return getAppDependencies().firebase.auth;
}

/** Keeps network, rate-limit and configuration errors. Every other failure gets `messageKey`. */
function toSignInError(cause: unknown, messageKey: MessageKey): AppError {
  const error = toAppError(cause);
  return error.kind === 'internal' ? new AppError('unauthenticated', messageKey, {}, { cause }) : error;
}

async function linkPendingCredential({ user }: UserCredential): Promise<void> {
  const link = pendingLink;
  pendingLink = null;
  // The user is already signed in, so an expired credential must not fail the sign-in.
  if (link?.email === user.email) await linkWithCredential(user, link.credential).catch(console.warn);
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  try {
    await linkPendingCredential(await signInWithEmailAndPassword(getAuth(), email, password));
  } catch (error) {
    throw toSignInError(error, 'accounts.errors.wrongPassword');
  }
}

export function sendSignInCode(email: string, language: Language): Promise<void> {
  return invokeOperation(requestSignInCode, { email, language });
}

export async function signInWithCode(email: string, code: string, newPassword?: string): Promise<void> {
  const { customToken } = await invokeOperation(redeemSignInCode, { email, code, newPassword });
  await linkPendingCredential(await signInWithCustomToken(getAuth(), customToken));
}

export async function signInWithSso(provider: SsoProvider): Promise<void> {
  try {
    await runSsoFlow(getAuth(), provider);
  } catch (error) {
    if (error instanceof FirebaseError && SSO_CANCELLED_CODES.includes(error.code)) return;
    if (error instanceof FirebaseError && error.code === 'auth/account-exists-with-different-credential') {
      const credential = OAuthProvider.credentialFromError(error);
      pendingLink = credential && { credential, email: String(error.customData?.email).toLowerCase() };
      throw new AppError('already-exists', 'accounts.errors.ssoNeedsLink', { provider: provider.label });
    }
    throw toSignInError(error, 'accounts.errors.ssoFailed');
  }
}

export async function verifyEmailWithCode(code: string): Promise<void> {
  await invokeOperation(verifyEmail, { code });
  // Forces a new ID token, which carries `email_verified`.
  await getAuth().currentUser?.getIdToken(true);
}
