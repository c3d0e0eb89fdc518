import { z } from 'zod';
import { ADMIN_ROLES, defineOperation, idSchema, ROLES } from '../core';
import { LANGUAGES } from '../i18n/message.types';
import {
  emailSchema,
  MAX_NAME_LENGTH,
  MAX_RECIPIENT_COUNT,
  nameSchema,
  newPasswordSchema,
  roleSchema,
  signInCodeSchema,
  skillsSchema,
} from './accounts.schema';
import type { EnrollmentOptions } from './invitation.types';

const languageSchema = z.enum(LANGUAGES);

/** Responds identically for known and unknown addresses. */
export const requestSignInCode = defineOperation()({
  name: 'accounts.requestSignInCode',
  access: 'anyone',
  input: z.strictObject({ email: emailSchema, language: languageSchema }),
});

/** Exchanges an e-mailed code for a Firebase custom token. With `newPassword`, it also resets the password. */
export const redeemSignInCode = defineOperation<{ customToken: string }>()({
  name: 'accounts.redeemSignInCode',
  access: 'anyone',
  input: z.strictObject({
    email: emailSchema,
    code: signInCodeSchema,
    newPassword: newPasswordSchema.optional(),
  }),
});

/** Marks the caller's address as verified. Needed for SSO providers that do not assert `email_verified`. */
export const verifyEmail = defineOperation()({
  name: 'accounts.verifyEmail',
  access: 'signed-in',
  input: z.strictObject({ code: signInCodeSchema }),
});

/** Copies `orgId` and `role` from the caller's user document to their custom claims. */
export const refreshClaims = defineOperation()({
  name: 'accounts.refreshClaims',
  access: 'signed-in',
  input: z.strictObject({}),
});

export const getEnrollmentOptions = defineOperation<EnrollmentOptions>()({
  name: 'accounts.getEnrollmentOptions',
  access: 'signed-in',
  input: z.strictObject({}),
});

export const createOrganisation = defineOperation()({
  name: 'accounts.createOrganisation',
  access: 'signed-in',
  input: z.strictObject({ organisationName: nameSchema, name: nameSchema, language: languageSchema }),
});

export const acceptInvitation = defineOperation()({
  name: 'accounts.acceptInvitation',
  access: 'signed-in',
  input: z.strictObject({ invitationId: idSchema, name: nameSchema, language: languageSchema }),
});

export const inviteUsers = defineOperation<{ invitedCount: number; existingMemberEmails: string[] }>()({
  name: 'accounts.inviteUsers',
  access: ADMIN_ROLES,
  input: z.strictObject({
    recipients: z
      .array(z.strictObject({ email: emailSchema, name: z.string().max(MAX_NAME_LENGTH) }))
      .min(1)
      .max(MAX_RECIPIENT_COUNT),
    role: roleSchema,
    skills: skillsSchema,
    language: languageSchema,
  }),
});

export const resendInvitation = defineOperation()({
  name: 'accounts.resendInvitation',
  access: ADMIN_ROLES,
  input: z.strictObject({ invitationId: idSchema }),
});

export const withdrawInvitation = defineOperation()({
  name: 'accounts.withdrawInvitation',
  access: ADMIN_ROLES,
  input: z.strictObject({ invitationId: idSchema }),
});

/** Fails with `aborted` unless the stored role equals `expectedRole`, so a stale form cannot undo a demotion. */
export const updateUser = defineOperation()({
  name: 'accounts.updateUser',
  access: ADMIN_ROLES,
  input: z.strictObject({
    userId: idSchema,
    name: nameSchema,
    skills: skillsSchema,
    role: roleSchema,
    expectedRole: roleSchema,
  }),
});

export const removeUser = defineOperation()({
  name: 'accounts.removeUser',
  access: ADMIN_ROLES,
  input: z.strictObject({ userId: idSchema }),
});

export const updateProfile = defineOperation()({
  name: 'accounts.updateProfile',
  access: ROLES,
  input: z.strictObject({ name: nameSchema, skills: skillsSchema, language: languageSchema }).partial(),
});
