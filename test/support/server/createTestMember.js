import { randomUUID } from 'node:crypto';

import {
  createPhotoStorageKey,
  createThumbnailKey,
} from '../../../functions/src/media/photoFiles.js';
import { writeMemberSearchIndex } from '../../../functions/src/members/memberSearchIndex.js';
import { buildNewMemberDocuments } from '../../../functions/src/members/newMemberDocuments.js';

export const TEST_REGISTRATION = {
  eligibility: 'parent',
  acceptsChildren: true,
  gender: 'female',
  birthDate: '1990-04-01',
  nickname: 'Aoi',
  prefecture: 'tokyo',
  livesWithChildren: null,
  hasAcceptedTerms: true,
  language: 'en',
};

export function createTestIdentity() {
  const uid = randomUUID().replaceAll('-', '');
  return { uid, email: `${uid}@example.com` };
}

async function createTestPhoto({ mediaStore, now }, memberId, review, order) {
  const id = randomUUID();
  const storageKey = createPhotoStorageKey(memberId, id);
  await mediaStore.upload(storageKey, Buffer.from('image'));
  await mediaStore.upload(createThumbnailKey(storageKey), Buffer.from('thumbnail'));
  const thumbhash = 'dGh1bWJoYXNo';
  return {
    id,
    userId: memberId,
    storageKey,
    order,
    review,
    rejectReason: null,
    thumbhash,
    createdAt: now,
  };
}

/**
 * Writes a member directly, by default a verified mother who has finished sign-up. `overrides`
 * holds fields of the user document, plus `profile`, `settings` and `photoReviews`.
 */
export async function createTestMember(context, overrides = {}) {
  const { firestore, auth, now } = context;
  const { profile, settings, photoReviews = ['approved'], ...userFields } = overrides;
  const { uid, email } = createTestIdentity();
  const documents = buildNewMemberDocuments(uid, { ...TEST_REGISTRATION, ...userFields }, now);
  const photos = await Promise.all(
    photoReviews.map((review, order) => createTestPhoto(context, uid, review, order)),
  );
  const photoIds = photos.map(({ id }) => id);
  const sources = {
    memberId: uid,
    user: {
      ...documents.user,
      idStatus: 'approved',
      visibility: 'all',
      onboardingStep: 'done',
      photoIds,
      ...userFields,
    },
    profile: { ...documents.profile, ...profile },
    photos,
  };

  const batch = firestore
    .batch()
    .set(firestore.doc(`users/${uid}`), sources.user)
    .set(firestore.doc(`profiles/${uid}`), sources.profile)
    .set(firestore.doc(`settings/${uid}`), { ...documents.settings, ...settings });
  photos.forEach(({ id, ...photo }) => batch.set(firestore.doc(`photos/${id}`), photo));
  writeMemberSearchIndex(firestore, batch, sources);
  await Promise.all([batch.commit(), auth.createUser({ uid, email })]);

  const claims = sources.user.role === 'moderator' ? { role: 'moderator' } : {};
  if (claims.role) await auth.setCustomUserClaims(uid, claims);
  return { uid, email, claims, photoIds };
}
