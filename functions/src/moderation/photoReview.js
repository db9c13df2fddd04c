import { OperationError } from '../../domain/errors.js';
import { revokePhotoUrls } from '../media/photoFiles.js';
import { writeMemberSearchIndex } from '../members/memberSearchIndex.js';
import { readMemberPhotos } from '../members/memberSources.js';
import { notifyMember } from '../notifications/notifyMember.js';
import { readPage } from '../paging/readPage.js';
import { writeAuditEntry } from './auditLog.js';
import { buildModeratedPhotos, readModeratedMember } from './memberViews.js';
import { assertUndecided, readTargetSources } from './targets.js';

export function createPendingPhotosQuery(firestore) {
  return firestore.collection('photos').where('review', '==', 'pending');
}

function compareQueueOrder(first, second) {
  return (
    first.createdAt.toMillis() - second.createdAt.toMillis() || (first.id < second.id ? -1 : 1)
  );
}

/** A member's group takes the position of their oldest pending photo, so it is listed once. */
async function buildPhotoGroup(context, candidate) {
  const memberId = candidate.get('userId');
  const photos = await readMemberPhotos(context.firestore, memberId);
  const pendingPhotos = photos.filter(({ review }) => review === 'pending').sort(compareQueueOrder);
  if (pendingPhotos[0]?.id !== candidate.id) return null;
  const member = await readModeratedMember(context, memberId);
  return (
    member && { member, photos: await buildModeratedPhotos(context.mediaStore, pendingPhotos) }
  );
}

export function listPendingPhotos(context, { cursor }) {
  return readPage(context, {
    listName: 'pendingPhotos',
    query: createPendingPhotosQuery(context.firestore),
    orderBy: [['createdAt', 'asc']],
    cursor,
    selectItems: async (candidates) => {
      const groups = candidates.map((candidate) => buildPhotoGroup(context, candidate));
      return (await Promise.all(groups)).filter(Boolean);
    },
  });
}

async function changePhotoReview(context, { photoId, expectedReviews, review, reason, action }) {
  const { firestore, mediaStore } = context;
  const previousPhoto = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`photos/${photoId}`));
    if (!snapshot.exists) throw new OperationError('notFound', 'photoId does not exist');
    assertUndecided('review', snapshot.get('review'), expectedReviews);
    const sources = await readTargetSources(context, transaction, snapshot.get('userId'));

    const photos = sources.photos.map((photo) =>
      photo.id === photoId ? { ...photo, review } : photo,
    );
    transaction.update(snapshot.ref, { review, rejectReason: reason });
    writeMemberSearchIndex(firestore, transaction, { ...sources, photos });
    writeAuditEntry(context, transaction, {
      action,
      targetId: sources.memberId,
      reason,
      details: { photoId },
    });
    return snapshot.data();
  });
  // Other members hold URLs of a photo that was approved.
  if (previousPhoto.review === 'approved') {
    await revokePhotoUrls(mediaStore, previousPhoto.storageKey);
  }
  await notifyMember(context, previousPhoto.userId, { type: 'photoReview' });
}

export function decidePhoto(context, { photoId, decision, reason }) {
  return changePhotoReview(context, {
    photoId,
    expectedReviews: ['pending'],
    review: decision,
    reason,
    action: decision === 'approved' ? 'approvePhoto' : 'rejectPhoto',
  });
}

export function takeDownPhoto(context, { photoId, reason }) {
  return changePhotoReview(context, {
    photoId,
    expectedReviews: ['pending', 'approved'],
    review: 'rejected',
    reason,
    action: 'takeDownPhoto',
  });
}
