import { OperationError } from '../../domain/errors.js';
import { readMemberEmail } from '../members/authUsers.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { notifyMember } from '../notifications/notifyMember.js';
import { readPage } from '../paging/readPage.js';
import { createPendingIdSubmissionsQuery, removeIdImages } from '../verification/idSubmissions.js';
import { writeAuditEntry } from './auditLog.js';
import { readModeratedMember, readProfilePhoto } from './memberViews.js';
import { writeSanction } from './sanctions.js';
import { assertUndecided, readTargetSources } from './targets.js';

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

/** An ID that shows a minor also suspends the member, who would otherwise stay visible to adults. */
async function writeIdStatus(context, transaction, sources, { idStatus, reason }) {
  const changes = { idStatus, idRejectReason: reason };
  writeUserChanges(context.firestore, transaction, sources, changes);
  if (reason?.code !== 'underAge' || sources.user.status !== 'active') return;
  const email = await readMemberEmail(context, sources.memberId);
  writeSanction(context, transaction, { sources, email, status: 'suspended', reason });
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
    await writeIdStatus(context, transaction, sources, { idStatus: decision, reason });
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
    await writeIdStatus(context, transaction, sources, { idStatus: 'rejected', reason });
    writeAuditEntry(context, transaction, {
      action: 'revokeIdApproval',
      targetId: memberId,
      reason,
    });
  });
  await notifyMember(context, memberId, { type: 'idReview' });
}
