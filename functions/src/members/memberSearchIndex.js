import { maskContactDetails } from '../../domain/contactMasking.js';
import { REPORT_COUNT_TO_HIDE } from '../../domain/limits.js';
import { CHILDREN_COUNT_FILTERS } from '../../domain/schemas/search.js';
import { createExcerpt } from '../../domain/text.js';
import { readMemberSources } from './memberSources.js';

const INTRO_EXCERPT_LENGTH = 80;

export function getMemberIndexReference(firestore, memberId) {
  return firestore.collection('memberSearchIndex').doc(memberId);
}

/** Only a listed member has an index entry, and only a member with one is shown to others. */
export function isMemberListed(user) {
  return user?.status === 'active' && user.role === 'member' && user.onboardingStep === 'done';
}

/** One field for gender and visibility, so that neither multiplies the composite indexes. */
export function createSearchSegment(gender, visibility) {
  return `${gender}:${visibility}`;
}

/** Projects the result of `readMemberSources`. All text in the entry is already masked. */
export function buildMemberIndexEntry({ memberId, user, profile, photos, openReportCount = 0 }) {
  const mainPhoto = photos.find((photo) => photo.review === 'approved');
  const isSearchable = openReportCount < REPORT_COUNT_TO_HIDE;
  return {
    memberId,
    searchSegment: isSearchable ? createSearchSegment(user.gender, user.visibility) : null,
    visibility: user.visibility,
    gender: user.gender,
    birthDate: user.birthDate,
    nickname: maskContactDetails(user.nickname),
    prefecture: user.prefecture,
    eligibility: user.eligibility,
    isVerified: user.idStatus === 'approved',
    communityIds: user.communityIds,
    lastActiveAt: user.lastActiveAt,
    childrenCount: profile.childrenCount,
    childrenCountFilter:
      profile.childrenCount && Math.min(profile.childrenCount, CHILDREN_COUNT_FILTERS.at(-1)),
    occupation: profile.occupation && maskContactDetails(profile.occupation),
    marriageIntent: profile.marriageIntent,
    introExcerpt: createExcerpt(maskContactDetails(profile.intro), INTRO_EXCERPT_LENGTH),
    photo: mainPhoto ? { storageKey: mainPhoto.storageKey, thumbhash: mainPhoto.thumbhash } : null,
  };
}

/**
 * Sets or deletes the entry through `writer`, a transaction or batch. `sources` is the result of
 * `readMemberSources` with the transaction's own changes applied.
 */
export function writeMemberSearchIndex(firestore, writer, sources) {
  const reference = getMemberIndexReference(firestore, sources.memberId);
  if (isMemberListed(sources.user) && sources.profile) {
    writer.set(reference, buildMemberIndexEntry(sources));
  } else {
    writer.delete(reference);
  }
}

/** Applies `changes` (plain values) to the user document and the index entry together. */
export function writeUserChanges(firestore, writer, sources, changes) {
  writer.update(firestore.collection('users').doc(sources.memberId), changes);
  writeMemberSearchIndex(firestore, writer, { ...sources, user: { ...sources.user, ...changes } });
}

/** Rebuilds the entry from the current documents, so a late or repeated trigger is harmless. */
export function syncMemberSearchIndex({ firestore }, memberId) {
  return firestore.runTransaction(async (transaction) => {
    const sources = await readMemberSources(firestore, transaction, memberId);
    writeMemberSearchIndex(firestore, transaction, sources);
  });
}
