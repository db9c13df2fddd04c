import { computeAgeInJst } from '../../domain/age.js';
import { buildPhotoImage } from '../media/photoFiles.js';
import { readMemberPhotos } from '../members/memberSources.js';
import { buildOwnPhoto } from '../photos/listOwnPhotos.js';
import { createReportsAgainstQuery } from '../safety/reportCases.js';
import { isMemberPresent } from './targets.js';

const MAX_LISTED_REPORT_COUNT = 50;

/** What a moderator sees of a user document, or null once its erasure has begun. */
export function buildModeratedMember(userSnapshot, now) {
  const user = userSnapshot.data();
  if (!isMemberPresent(user)) return null;
  return {
    id: userSnapshot.id,
    nickname: user.nickname,
    // A staff account has no birth date.
    age: user.birthDate && computeAgeInJst(user.birthDate, now),
    birthDate: user.birthDate,
    gender: user.gender,
    prefecture: user.prefecture,
    eligibility: user.eligibility,
    role: user.role,
    status: user.status,
    statusReason: user.statusReason,
    idStatus: user.idStatus,
    createdAt: user.createdAt.toMillis(),
  };
}

export async function readModeratedMember({ firestore, now }, memberId) {
  return buildModeratedMember(await firestore.doc(`users/${memberId}`).get(), now);
}

/** The member's first photo that was not rejected, or null. */
export async function readProfilePhoto({ firestore, mediaStore }, memberId) {
  const photos = await readMemberPhotos(firestore, memberId);
  const photo = photos.find(({ review }) => review !== 'rejected');
  return photo ? buildPhotoImage(mediaStore, photo) : null;
}

export function buildModeratedPhotos(mediaStore, photos) {
  return Promise.all(
    photos.map(async (photo) => ({
      ...(await buildOwnPhoto(mediaStore, photo)),
      createdAt: photo.createdAt.toMillis(),
    })),
  );
}

// The reporter's id is left out: a decision does not need it.
function buildReportItem(snapshot) {
  const { reason, note, state, isReporterVerified, reportedIntro, messages, createdAt } =
    snapshot.data();
  return {
    id: snapshot.id,
    reason,
    note,
    state,
    isReporterVerified,
    reportedIntro,
    messages: messages.map((message) => ({ ...message, sentAt: message.sentAt.toMillis() })),
    createdAt: createdAt.toMillis(),
  };
}

async function readReportItems(query, direction) {
  const reports = await query.orderBy('createdAt', direction).limit(MAX_LISTED_REPORT_COUNT).get();
  return reports.docs.map(buildReportItem);
}

/** The member with their unmasked profile, every photo, and the open and decided reports. */
export async function readMemberRecord(context, memberId) {
  const { firestore, mediaStore } = context;
  const reportsQuery = createReportsAgainstQuery(firestore, memberId);
  const [member, profile, photos, reports, history] = await Promise.all([
    readModeratedMember(context, memberId),
    firestore.doc(`profiles/${memberId}`).get(),
    readMemberPhotos(firestore, memberId),
    readReportItems(reportsQuery.where('state', '==', 'open'), 'asc'),
    readReportItems(reportsQuery.where('state', 'in', ['actioned', 'dismissed']), 'desc'),
  ]);
  return {
    member,
    profile: profile.data() ?? null,
    photos: await buildModeratedPhotos(mediaStore, photos),
    reports,
    history,
  };
}
