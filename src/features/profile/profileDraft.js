import * as v from 'valibot';

export const PROFILE_DRAFT_NAME = 'profileDraft';

// Only types are checked: a draft may hold input that the profile schema would refuse.
export const profileDraftSchema = v.partial(
  v.object({
    intro: v.string(),
    heightCm: v.string(),
    occupation: v.string(),
    marriageIntent: v.nullable(v.string()),
    pastMarriageLessons: v.string(),
    partnerHopes: v.string(),
    childrenCount: v.nullable(v.number()),
    childrenAges: v.array(v.nullable(v.number())),
    livesWithChildren: v.nullable(v.boolean()),
    childPersonality: v.string(),
    childSupport: v.nullable(v.string()),
  }),
);

/** Returns the form's values for a profile document. An open member has no child fields. */
export function createFormValues(profile, eligibility) {
  return {
    intro: profile.intro,
    heightCm: String(profile.heightCm ?? ''),
    occupation: profile.occupation ?? '',
    marriageIntent: profile.marriageIntent,
    pastMarriageLessons: profile.pastMarriageLessons ?? '',
    partnerHopes: profile.partnerHopes ?? '',
    ...(eligibility === 'parent' && {
      childrenCount: profile.childrenCount,
      childrenAges: profile.childrenAges,
      livesWithChildren: profile.livesWithChildren,
      childPersonality: profile.childPersonality ?? '',
      childSupport: profile.childSupport,
    }),
  };
}

/** Returns the entries of `values` that `savedValues` has with a different value. */
export function selectChangedValues(values, savedValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        name in savedValues && JSON.stringify(value) !== JSON.stringify(savedValues[name]),
    ),
  );
}
