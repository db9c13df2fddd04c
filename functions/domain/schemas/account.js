import * as v from 'valibot';

import { MIN_PASSWORD_LENGTH } from '../limits.js';

const MAX_EMAIL_LENGTH = 254;

/** Folds the width, case and surrounding spaces that a Japanese keyboard adds. */
export function normalizeEmail(email) {
  return email.normalize('NFKC').trim().toLowerCase();
}

export const emailSchema = v.pipe(
  v.string('emailRequired'),
  v.transform(normalizeEmail),
  v.nonEmpty('emailRequired'),
  v.maxLength(MAX_EMAIL_LENGTH, 'emailInvalid'),
  v.rfcEmail('emailInvalid'),
  v.regex(/@.+\./, 'emailInvalid'),
);

export const currentPasswordSchema = v.pipe(
  v.string('passwordRequired'),
  v.nonEmpty('passwordRequired'),
);

export const newPasswordSchema = v.pipe(
  currentPasswordSchema,
  v.minLength(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
);

export const termsConsentSchema = v.literal(true, 'termsRequired');

export const signUpSchema = v.object({
  email: emailSchema,
  password: newPasswordSchema,
  hasAcceptedTerms: termsConsentSchema,
});

export const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

export const passwordResetSchema = v.object({ email: emailSchema });
