import {
  closeMemberMatches,
  createMemberMatchesQuery,
  getMatchSummaryReferences,
} from '../chat/closeMatch.js';
import { deleteQueryResults, drainQuery, iterateQuery } from '../database/queries.js';
import { removePhotoFiles } from '../media/photoFiles.js';
import { removeIdImages } from '../moderation/idReview.js';
import { createReportsAgainstQuery, stripReport } from '../safety/reportCases.js';

// `[collectionName, fieldName]`: documents to delete, and ids to clear in documents that stay.
const DELETED_REFERENCES = [
  ['likes', 'fromId'],
  ['likes', 'toId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['communityProposals', 'proposerId'],
  ['notifications', 'userId'],
  ['rateLimits', 'userId'],
  ['auditLog', 'targetId'],
];
const CLEARED_REFERENCES = [
  // A receipt stays so that it cannot be applied again, and a ban so that it cannot be evaded.
  ['receipts', 'userId'],
  ['bannedEmails', 'userId'],
  ['auditLog', 'moderatorId'],
];

function createReferenceQuery(firestore, [collectionName, fieldName], memberId) {
  return firestore.collection(collectionName).where(fieldName, '==', memberId);
}

/** Closes every match first, which stops new messages and clears the partners' badges. */
export async function eraseChats({ firestore }, memberId) {
  await closeMemberMatches(firestore, memberId);
  for await (const match of iterateQuery(createMemberMatchesQuery(firestore, memberId))) {
    await deleteQueryResults(match.ref.collection('messages'));
    await deleteQueryResults(
      firestore.collection('notifications').where('payload.matchId', '==', match.id),
    );
    // The match goes last: it is how a repeated erasure finds the messages.
    const batch = firestore.batch().delete(match.ref);
    for (const reference of getMatchSummaryReferences(firestore, match.data()))
      batch.delete(reference);
    await batch.commit();
  }
}

/** Removes each file before the document that holds its key. */
export async function eraseFiles(context, memberId) {
  const { firestore, mediaStore } = context;
  const iterateOwned = (collectionName) =>
    iterateQuery(createReferenceQuery(firestore, [collectionName, 'userId'], memberId));

  for await (const photo of iterateOwned('photos')) {
    await removePhotoFiles(mediaStore, photo.get('storageKey'));
    await photo.ref.delete();
  }
  for await (const submission of iterateOwned('idSubmissions')) {
    await removeIdImages(context, submission);
    await submission.ref.delete();
  }
}

/** An open report against the member keeps its evidence until a moderator decides it. */
export async function anonymizeReports({ firestore }, memberId) {
  await drainQuery(
    createReferenceQuery(firestore, ['reports', 'reporterId'], memberId),
    (batch, report) =>
      batch.update(report.ref, {
        reporterId: null,
        note: null,
        messages: report.get('messages').filter(({ isFromTarget }) => isFromTarget),
      }),
  );
  await drainQuery(
    createReportsAgainstQuery(firestore, memberId).where('state', 'in', ['actioned', 'dismissed']),
    (batch, report) => batch.set(report.ref, stripReport(report.data())),
  );
}

export async function eraseReferences({ firestore }, memberId) {
  for (const reference of DELETED_REFERENCES) {
    await deleteQueryResults(createReferenceQuery(firestore, reference, memberId));
  }
  for (const reference of CLEARED_REFERENCES) {
    const [, fieldName] = reference;
    await drainQuery(createReferenceQuery(firestore, reference, memberId), (batch, snapshot) =>
      batch.update(snapshot.ref, { [fieldName]: null }),
    );
  }
}

export async function eraseOwnDocuments({ firestore }, memberId) {
  const batch = firestore.batch();
  for (const collectionName of ['profiles', 'settings', 'subscriptions', 'users']) {
    batch.delete(firestore.doc(`${collectionName}/${memberId}`));
  }
  await batch.commit();
}
