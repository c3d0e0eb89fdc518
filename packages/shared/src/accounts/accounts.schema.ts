import { z } from 'zod';
import { ROLES, toWesternDigits } from '../core';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const INVITATION_TTL_DAYS = 14;
export const MAX_RECIPIENT_COUNT = 100;
export const MAX_NAME_LENGTH = 80;
const MAX_SKILL_COUNT = 20;
const MAX_SKILL_LENGTH = 40;
const MIN_PASSWORD_LENGTH = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('accounts.errors.invalidEmail'));

/** Names appear in e-mail subjects and notifications, so line breaks and control characters become spaces. */
export const nameSchema = z
  .string()
  .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .min(1)
  .max(MAX_NAME_LENGTH);

export const roleSchema = z.enum(ROLES);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'accounts.errors.passwordTooShort')
  .max(200);

/** Accepts the code as it is pasted or typed: with spaces, dashes or Arabic digits. */
export const signInCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => toWesternDigits(code).replace(/\D/g, ''))
  .length(SIGN_IN_CODE_LENGTH, 'accounts.errors.codeLength');

export const skillsSchema = z
  .array(z.string().trim())
  .max(MAX_SKILL_COUNT, 'accounts.errors.skillLimits')
  .refine(
    (skills) => skills.every((skill) => skill.length > 0 && skill.length <= MAX_SKILL_LENGTH),
    'accounts.errors.skillLimits',
  );

/** The form representation of `skillsSchema`: one text field, separated by Latin or Arabic commas. */
export const skillsTextSchema = z
  .string()
  .transform((text) => [...new Set(text.split(/[,;\n،؛]/).map((skill) => skill.trim()))].filter(Boolean))
  .pipe(skillsSchema);
