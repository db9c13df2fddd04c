import * as v from 'valibot';

import { computeAgeInJst } from '../age.js';
import { ELIGIBILITIES, GENDERS, LANGUAGES } from '../enums.js';
import { MAX_AGE, MAX_NICKNAME_LENGTH, MIN_AGE } from '../limits.js';
import { PREFECTURE_IDS } from '../prefectures.js';
import { isBlankText } from '../text.js';
import { termsConsentSchema } from './account.js';

function isCalendarDate(text) {
  // Date rolls 30 February over to March, so only the round trip proves that the day exists.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

function findBirthDateIssue(birthDate, now) {
  if (birthDate === '') return 'birthDateRequired';
  if (!isCalendarDate(birthDate)) return 'birthDateInvalid';
  const age = computeAgeInJst(birthDate, now);
  if (age < MIN_AGE) return 'birthDateUnderAge';
  return age > MAX_AGE ? 'birthDateOverAge' : null;
}

function createBirthDateSchema(now) {
  return v.pipe(
    v.string('birthDateRequired'),
    v.check(
      (birthDate) => findBirthDateIssue(birthDate, now) === null,
      ({ input }) => findBirthDateIssue(input, now),
    ),
  );
}

const nicknameSchema = v.pipe(
  v.string('nicknameRequired'),
  v.transform((nickname) => nickname.replace(/[\t\n\r]+/g, ' ').trim()),
  v.check((nickname) => !isBlankText(nickname), 'nicknameRequired'),
  v.maxLength(MAX_NICKNAME_LENGTH, 'nicknameTooLong'),
);

export const eligibilitySchema = v.object({
  eligibility: v.picklist(ELIGIBILITIES, 'eligibilityRequired'),
  acceptsChildren: v.literal(true, 'acceptsChildrenRequired'),
});

function createIdentityEntries(now) {
  return {
    gender: v.picklist(GENDERS, 'genderRequired'),
    birthDate: createBirthDateSchema(now),
    nickname: nicknameSchema,
    prefecture: v.picklist(PREFECTURE_IDS, 'prefectureRequired'),
  };
}

/** The Basic info step of sign-up. */
export function createBasicInfoSchema(now) {
  return v.object({
    ...createIdentityEntries(now),
    livesWithChildren: v.nullish(v.boolean(), null),
  });
}

/** The input of `updateBasicInfo`. */
export function createBasicInfoUpdateSchema(now) {
  return v.object({
    ...createIdentityEntries(now),
    eligibility: eligibilitySchema.entries.eligibility,
  });
}

/** The input of `createMember`. */
export function createRegistrationSchema(now) {
  return v.object({
    ...eligibilitySchema.entries,
    ...createBasicInfoSchema(now).entries,
    hasAcceptedTerms: termsConsentSchema,
    language: v.picklist(LANGUAGES),
  });
}
