import { randomUUID } from 'node:crypto';
import {
  redeemSignInCode,
  requestSignInCode,
  SIGN_IN_CODE_TTL_MINUTES,
  verifyEmail,
} from '@nearhand/shared/accounts';
import type { Language } from '@nearhand/shared/i18n';
import { createTranslator } from '@nearhand/shared/translator';
import type { Auth } from 'firebase-admin/auth';
import type { CoreDependencies } from '../core/dependencies';
import { defineHandler } from '../core/handler';
import { enforceRateLimit, type RateLimit } from '../core/rate-limit';
import { requireMailSettings } from '../mail/smtp-mailer';
import { findOpenInvitations } from './invitations';
import { isOrganisationCreator } from './organisation-creators';
import { consumeCode, generateCode, storeCode } from './sign-in-codes';
import { queryActiveUsersByEmail } from './user-records';

const HOUR_MS = 3_600_000;
const REQUESTS_PER_EMAIL: RateLimit = { maxCount: 5, windowMs: HOUR_MS };
// A whole shift can share one public IP address.
const REQUESTS_PER_IP_ADDRESS: RateLimit = { maxCount: 300, windowMs: HOUR_MS };
const ATTEMPTS_PER_IP_ADDRESS: RateLimit = { maxCount: 600, windowMs: HOUR_MS };

export interface SignInCodeTask {
  email: string;
  language: Language;
}

async function isKnownAddress(dependencies: CoreDependencies, email: string): Promise<boolean> {
  const [users, invitations] = await Promise.all([
    queryActiveUsersByEmail(dependencies.db, email).get(),
    findOpenInvitations(dependencies, email),
  ]);
  return !users.empty || invitations.length > 0 || isOrganisationCreator(dependencies.settings, email);
}

/** Runs as a task, so neither the latency nor an SMTP error of the request reveals whether `email` is known. */
export async function sendSignInCode(
  dependencies: CoreDependencies,
  { email, language }: SignInCodeTask,
): Promise<void> {
  if (!(await isKnownAddress(dependencies, email))) {
    // No valid input matches a UUID. Storing one makes a failed attempt take as long as for a known address.
    return storeCode(dependencies, email, randomUUID());
  }
  const code = generateCode();
  await storeCode(dependencies, email, code);
  const t = createTranslator(language);
  await dependencies.mailer.send({
    to: email,
    language,
    subject: t('accounts.codeMail.subject'),
    paragraphs: [t('accounts.codeMail.body', { minutes: SIGN_IN_CODE_TTL_MINUTES })],
    highlight: code,
    footnote: t('accounts.codeMail.footnote'),
  });
}

/** Returns the uid of the verified account for `email`, creating the account if necessary. */
async function ensureVerifiedAccount(auth: Auth, email: string): Promise<string> {
  const [existing] = (await auth.getUsers([{ email }])).users;
  if (existing?.emailVerified) return existing.uid;
  // Anyone can register an unverified account for any address. Its credentials must not survive verification.
  if (existing) await auth.deleteUser(existing.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export const signInHandlers = [
  defineHandler(requestSignInCode, async (task, context) => {
    requireMailSettings(context.settings);
    await enforceRateLimit(context, `code-request-ip:${context.ipAddress}`, REQUESTS_PER_IP_ADDRESS);
    await enforceRateLimit(context, `code-request-email:${task.email}`, REQUESTS_PER_EMAIL);
    await context.enqueueTask('sendSignInCode', task satisfies SignInCodeTask);
  }),

  defineHandler(redeemSignInCode, async ({ email, code, newPassword }, context) => {
    await enforceRateLimit(context, `code-attempt-ip:${context.ipAddress}`, ATTEMPTS_PER_IP_ADDRESS);
    await consumeCode(context, email, code);
    const uid = await ensureVerifiedAccount(context.auth, email);
    if (newPassword) await context.auth.updateUser(uid, { password: newPassword });
    return { customToken: await context.auth.createCustomToken(uid) };
  }),

  defineHandler(verifyEmail, async ({ code }, context) => {
    const { uid, email } = context.account;
    await consumeCode(context, email, code);
    // `email` is set too, because the account's address may have changed since the ID token was issued.
    await context.auth.updateUser(uid, { email, emailVerified: true });
  }),
];
