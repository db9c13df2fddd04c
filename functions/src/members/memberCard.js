import { getActivityLabel } from '../../domain/activity.js';
import { computeAgeInJst } from '../../domain/age.js';
import { buildPhotoImage } from '../media/photoFiles.js';

export function findSharedCommunityIds(caller, { memberId, communityIds }) {
  if (memberId === caller.uid) return [];
  return communityIds.filter((communityId) => caller.user.communityIds.includes(communityId));
}

/** The allow list of what the caller learns from an index entry. */
export async function buildMemberCard({ mediaStore, now, caller }, entry, likeState) {
  return {
    id: entry.memberId,
    nickname: entry.nickname,
    age: computeAgeInJst(entry.birthDate, now),
    gender: entry.gender,
    prefecture: entry.prefecture,
    eligibility: entry.eligibility,
    childrenCount: entry.childrenCount,
    occupation: entry.occupation,
    marriageIntent: entry.marriageIntent,
    introExcerpt: entry.introExcerpt,
    isVerified: entry.isVerified,
    activity: getActivityLabel(entry.lastActiveAt.toDate(), now),
    photo: entry.photo && (await buildPhotoImage(mediaStore, entry.photo)),
    sharedCommunityCount: findSharedCommunityIds(caller, entry).length,
    isSelf: entry.memberId === caller.uid,
    ...(likeState && { likeState }),
  };
}

/** Builds cards that all have the same `likeState`, or none when it is omitted. */
export function buildMemberCards(context, entries, likeState) {
  return Promise.all(entries.map((entry) => buildMemberCard(context, entry, likeState)));
}
