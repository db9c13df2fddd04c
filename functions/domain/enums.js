export const LANGUAGES = ['ja', 'en'];
export const GENDERS = ['female', 'male'];
export const ELIGIBILITIES = ['parent', 'open'];
export const ONBOARDING_STEPS = ['photos', 'profile', 'communities', 'verification', 'done'];
export const VISIBILITIES = ['all', 'verified', 'private'];
export const CHILD_DETAILS_AUDIENCES = ['verified', 'matches'];

export const MARRIAGE_INTENTS = ['soon', 'someday', 'partnership', 'undecided'];
export const CHILD_SUPPORT_STATUSES = ['pays', 'receives', 'none', 'undisclosed'];
export const PROFILE_TEXT_FIELDS = [
  'intro',
  'occupation',
  'childPersonality',
  'pastMarriageLessons',
  'partnerHopes',
];
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const DAY_PERIODS = ['morning', 'afternoon', 'evening'];

export const COMMUNITY_CATEGORIES = ['children', 'hobby', 'values'];
export const ID_DOCUMENT_TYPES = ['drivingLicence', 'passport', 'residenceCard', 'myNumberCard'];
export const NOTIFICATION_TOGGLES = ['likes', 'matches', 'messages', 'reviews'];
export const REPORT_REASONS = ['minor', 'harassment', 'fake', 'spam', 'other'];

// Preset codes of a moderator's `{ code, note }` reason. The code 'other' requires a note.
export const PHOTO_REJECT_REASONS = [
  'showsChild',
  'faceNotVisible',
  'personalDetails',
  'inappropriate',
  'other',
];
export const ID_REJECT_REASONS = [
  'unreadable',
  'birthDateMismatch',
  'faceMismatch',
  'unsupportedDocument',
  'underAge',
  'other',
];
export const PROPOSAL_REJECT_REASONS = ['duplicate', 'selectsChildren', 'inappropriate', 'other'];
export const SANCTION_REASONS = ['childSafety', 'harassment', 'fakeProfile', 'spam', 'other'];
