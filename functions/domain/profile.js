/** Returns the blank values of the fields about a member's own children. */
export function createBlankChildFields(eligibility) {
  return {
    childrenCount: eligibility === 'open' ? 0 : null,
    childrenAges: [],
    livesWithChildren: null,
    childPersonality: null,
    childSupport: null,
  };
}

/** Returns the editable fields of a profile that has nothing filled in. */
export function createBlankProfile(eligibility) {
  return {
    intro: '',
    heightCm: null,
    occupation: null,
    marriageIntent: null,
    pastMarriageLessons: null,
    partnerHopes: null,
    freeTimeSlots: [],
    ...createBlankChildFields(eligibility),
  };
}

/** Gender and birth date are what a moderator compares with the ID, so they lock with it. */
export function isIdentityLocked(user) {
  return user.idStatus === 'pending' || user.idStatus === 'approved';
}
