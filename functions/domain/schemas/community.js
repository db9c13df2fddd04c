import * as v from 'valibot';
import { COVER_GRADIENT_COUNT, PROPOSAL_COVER_ART_NAMES } from '../communityCovers.js';
import { maskContactDetails } from '../contactMasking.js';
import { COMMUNITY_CATEGORIES } from '../enums.js';
import { MAX_COMMUNITY_DESCRIPTION_LENGTH, MAX_COMMUNITY_NAME_LENGTH } from '../limits.js';
import { isBlankText } from '../text.js';

function createPublicTextSchema({ maxLength, requiredCode, tooLongCode }) {
  return v.pipe(
    v.string(requiredCode),
    v.trim(),
    v.check((text) => !isBlankText(text), requiredCode),
    v.maxLength(maxLength, tooLongCode),
    v.check((text) => maskContactDetails(text) === text, 'communityContactDetails'),
  );
}

const nameSchema = v.pipe(
  createPublicTextSchema({
    maxLength: MAX_COMMUNITY_NAME_LENGTH,
    requiredCode: 'communityNameRequired',
    tooLongCode: 'communityNameTooLong',
  }),
  v.transform((name) => name.replace(/\s+/g, ' ')),
);

const descriptionSchema = createPublicTextSchema({
  maxLength: MAX_COMMUNITY_DESCRIPTION_LENGTH,
  requiredCode: 'communityDescriptionRequired',
  tooLongCode: 'communityDescriptionTooLong',
});

const categorySchema = v.picklist(COMMUNITY_CATEGORIES, 'communityCategoryRequired');

const coverSchema = v.object({
  art: v.picklist(PROPOSAL_COVER_ART_NAMES, 'communityCoverRequired'),
  gradientIndex: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(COVER_GRADIENT_COUNT - 1),
  ),
});

/** What a member writes, in one language. */
export const communityProposalSchema = v.object({
  name: nameSchema,
  category: categorySchema,
  description: descriptionSchema,
  cover: coverSchema,
});

/** A moderator's edit of a proposal, in both languages. */
export const communityEditSchema = v.object({
  name: v.object({ ja: nameSchema, en: nameSchema }),
  category: categorySchema,
  description: v.object({ ja: descriptionSchema, en: descriptionSchema }),
  cover: coverSchema,
});
