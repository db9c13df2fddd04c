import * as v from 'valibot';

import {
  CHILD_DETAILS_AUDIENCES,
  CHILD_SUPPORT_STATUSES,
  MARRIAGE_INTENTS,
  VISIBILITIES,
} from '../enums.js';
import { FREE_TIME_SLOTS } from '../freeTime.js';
import {
  MAX_CHILD_AGE,
  MAX_CHILDREN_COUNT,
  MAX_HEIGHT_CM,
  MAX_INTRO_LENGTH,
  MAX_OCCUPATION_LENGTH,
  MAX_PARENT_TEXT_LENGTH,
  MIN_HEIGHT_CM,
} from '../limits.js';
import { createBlankChildFields } from '../profile.js';
import { isBlankText } from '../text.js';
import { createOptionalIntegerSchema, createOptionalTextSchema } from './common.js';

const parentTextSchema = createOptionalTextSchema(MAX_PARENT_TEXT_LENGTH, 'parentTextTooLong');

const commonEntries = {
  intro: v.pipe(
    v.nullish(v.string(), ''),
    v.maxLength(MAX_INTRO_LENGTH, 'introTooLong'),
    v.transform((intro) => (isBlankText(intro) ? '' : intro)),
  ),
  heightCm: createOptionalIntegerSchema(MIN_HEIGHT_CM, MAX_HEIGHT_CM, 'heightInvalid'),
  occupation: createOptionalTextSchema(MAX_OCCUPATION_LENGTH, 'occupationTooLong'),
  marriageIntent: v.nullish(v.picklist(MARRIAGE_INTENTS), null),
  pastMarriageLessons: parentTextSchema,
  partnerHopes: parentTextSchema,
  freeTimeSlots: v.pipe(
    v.nullish(v.array(v.picklist(FREE_TIME_SLOTS)), []),
    v.transform((slots) => FREE_TIME_SLOTS.filter((slot) => slots.includes(slot))),
  ),
};

const parentProfileSchema = v.pipe(
  v.object({
    ...commonEntries,
    childrenCount: createOptionalIntegerSchema(1, MAX_CHILDREN_COUNT, 'childrenCountInvalid'),
    childrenAges: v.nullish(
      v.array(createOptionalIntegerSchema(0, MAX_CHILD_AGE, 'childAgeInvalid')),
      [],
    ),
    livesWithChildren: v.nullish(v.boolean(), null),
    childPersonality: parentTextSchema,
    childSupport: v.nullish(v.picklist(CHILD_SUPPORT_STATUSES), null),
  }),
  v.transform((profile) => ({
    ...profile,
    childrenAges: Array.from(
      { length: profile.childrenCount ?? 0 },
      (_, childIndex) => profile.childrenAges[childIndex] ?? null,
    ),
  })),
);

const openProfileSchema = v.pipe(
  v.object(commonEntries),
  v.transform((profile) => ({ ...profile, ...createBlankChildFields('open') })),
);

/** Turns form values into the editable fields of `profiles/{uid}`, as the rules accept them. */
export function getProfileSchema(eligibility) {
  return eligibility === 'parent' ? parentProfileSchema : openProfileSchema;
}

export const privacySettingsSchema = v.object({
  visibility: v.nullish(v.picklist(VISIBILITIES, 'visibilityRequired')),
  childDetailsAudience: v.nullish(v.picklist(CHILD_DETAILS_AUDIENCES)),
});
