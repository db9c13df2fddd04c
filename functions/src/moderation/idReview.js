import { OperationError } from '../../domain/errors.js';
import { ignoreNotFound } from '../api/ignoreNotFound.js';
import { buildPhotoImage } from '../media/photoFiles.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { readMemberPhotos } from '../members/memberSources.js';
import { notifyMember } from '../notifications/notifyMember.js';
import { readPage } from '../paging/readPage.js';
import { writeAuditEntry } from './auditLog.js';
import { readModeratedMember } from './memberViews.js';
import { assertUndecided, readTargetSources } from './targets.js';

export function createPendingIdSubmissionsQuery(firestore) {
  return firestore.collection('idSubmissions').where('decision', '==', null);
}

async function readProfilePhoto({ firestore, mediaStore }, memberId) {
  const photos = await readMemberPhotos(firestore, memberId);
  const photo = photos.find(({ review }) => review !== 'rejected');
  return photo ? buildPhotoImage(mediaStore, photo) : null;
}

async function buildSubmissionItem(context, snapshot) {
  const { userId, documentType, docKey, selfieKey, submittedAt } = snapshot.data();
  const [member, profilePhoto, documentUrl, selfieUrl] = await Promise.all([
    readModeratedMember(context, userId),
    readProfilePhoto(context, userId),
    context.mediaStore.getUrl(docKey),
    context.mediaStore.getUrl(selfieKey),
  ]);
  const item = { id: snapshot.id, member, profilePhoto, documentType, documentUrl, selfieUrl };
  return { ...item, submittedAt: submittedAt.toMillis() };
}

export function listIdSubmissions(context, { cursor }) {
  return readPage(context, {
    listName: 'idSubmissions',
    query: createPendingIdSubmissionsQuery(context.firestore),
    orderBy: [['submittedAt', 'asc']],
    cursor,
    selectItems: async (snapshots) => {
      const items = snapshots.map((snapshot) => buildSubmissionItem(context, snapshot));
      return (await Promise.all(items)).filter(({ member }) => member);
    },
  });
}

export async function removeIdImages({ mediaStore }, submission) {
  await Promise.all(
    ['docKey', 'selfieKey'].map((field) => mediaStore.remove(submission.get(field))),
  );
  await ignoreNotFound(submission.ref.update({ isImageRemovalPending: false }));
}

export async function decideIdSubmission(context, { submissionId, decision, reason }) {
  const { firestore, now } = context;
  const submission = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`idSubmissions/${submissionId}`));
    if (!snapshot.exists) throw new OperationError('notFound', 'submissionId does not exist');
    assertUndecided('decision', snapshot.get('decision'), [null]);
    const sources = await readTargetSources(context, transaction, snapshot.get('userId'));

    // The flag lets maintenance remove the images if this call stops after the commit.
    transaction.update(snapshot.ref, {
      decision,
      reason,
      decidedAt: now,
      isImageRemovalPending: true,
    });
    writeUserChanges(firestore, transaction, sources, {
      idStatus: decision,
      idRejectReason: reason,
    });
    writeAuditEntry(context, transaction, {
      action: decision === 'approved' ? 'approveId' : 'rejectId',
      targetId: sources.memberId,
      reason,
      details: { submissionId },
    });
    return snapshot;
  });
  await Promise.all([
    notifyMember(context, submission.get('userId'), { type: 'idReview' }),
    removeIdImages(context, submission),
  ]);
}

export async function revokeIdApproval(context, { memberId, reason }) {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const sources = await readTargetSources(context, transaction, memberId);
    assertUndecided('idStatus', sources.user.idStatus, ['approved']);
    writeUserChanges(firestore, transaction, sources, {
      idStatus: 'rejected',
      idRejectReason: reason,
    });
    writeAuditEntry(context, transaction, {
      action: 'revokeIdApproval',
      targetId: memberId,
      reason,
    });
  });
  await notifyMember(context, memberId, { type: 'idReview' });
}
