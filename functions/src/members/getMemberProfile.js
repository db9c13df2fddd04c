import { maskContactDetails } from '../../domain/contactMasking.js';
import { createPairId } from '../../domain/pairId.js';
import { readRelationship } from '../likes/likeState.js';
import { buildPhotoImage } from '../media/photoFiles.js';
import { selectChildDetails } from './childDetails.js';
import { buildMemberCard, findSharedCommunityIds } from './memberCard.js';
import { buildMemberIndexEntry, isMemberListed } from './memberSearchIndex.js';
import { readMemberPhotos } from './memberSources.js';
import { readSharedFreeTimeSlots } from './sharedFreeTime.js';
import { createMemberUnavailableError, filterVisibleMembers } from './visibility.js';

const maskOptionalText = (text) => text && maskContactDetails(text);

async function readProfileSources(firestore, memberId) {
  const [[user, profile], photos] = await Promise.all([
    firestore.getAll(firestore.doc(`users/${memberId}`), firestore.doc(`profiles/${memberId}`)),
    readMemberPhotos(firestore, memberId),
  ]);
  return { memberId, user: user.data(), profile: profile.data(), photos };
}

async function buildMemberProfile(context, sources, { entry, likeState, isViewerVerified }) {
  const { mediaStore, caller } = context;
  const { memberId, user, profile, photos } = sources;
  const isMatched = likeState === 'matched';
  const approvedPhotos = photos.filter((photo) => photo.review === 'approved');
  return {
    ...(await buildMemberCard(context, entry, likeState)),
    photos: await Promise.all(approvedPhotos.map((photo) => buildPhotoImage(mediaStore, photo))),
    intro: maskContactDetails(profile.intro),
    heightCm: profile.heightCm,
    livesWithChildren: profile.livesWithChildren,
    pastMarriageLessons: maskOptionalText(profile.pastMarriageLessons),
    partnerHopes: maskOptionalText(profile.partnerHopes),
    childSupport: profile.childSupport,
    ...selectChildDetails(sources, { isViewerVerified, isMatched }),
    communityIds: user.communityIds,
    pinnedCommunityIds: user.pinnedCommunityIds,
    sharedCommunityIds: findSharedCommunityIds(caller, entry),
    sharedFreeTimeSlots: isMatched ? await readSharedFreeTimeSlots(context, memberId) : [],
    matchId: isMatched ? createPairId(caller.uid, memberId) : null,
  };
}

/** The caller's own id returns the profile as a verified member who is not a match gets it. */
export async function getMemberProfile(context, { memberId }) {
  const { firestore, caller } = context;
  const [sources, { likeState, hasLikedViewer }] = await Promise.all([
    readProfileSources(firestore, memberId),
    readRelationship(context, memberId),
  ]);
  const isSelf = memberId === caller.uid;
  if (!sources.profile || !(isSelf || isMemberListed(sources.user))) {
    throw createMemberUnavailableError();
  }

  const entry = buildMemberIndexEntry(sources);
  const visibleEntries = await filterVisibleMembers(context, [entry], { hasLikedViewer });
  if (visibleEntries.length === 0) throw createMemberUnavailableError();

  const isViewerVerified = isSelf || caller.user.idStatus === 'approved';
  return buildMemberProfile(context, sources, { entry, likeState, isViewerVerified });
}
