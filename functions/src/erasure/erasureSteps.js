import {
  closeMemberMatches,
  createMemberMatchesQuery,
  getMatchSummaryReferences,
} from '../chat/closeMatch.js';
import { deleteQueryResults, drainQuery, iterateQuery } from '../database/queries.js';
import { removePhotoFiles } from '../media/photoFiles.js';
import { deleteUploadDocument } from '../media/uploadDocuments.js';
import { createReportsAgainstQuery, stripReport } from '../safety/reportCases.js';
import { removeIdImages } from '../verification/idSubmissions.js';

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
    await deleteUploadDocument(context, firestore.batch(), photo.ref).commit();
  }
  for await (const submission of iterateOwned('idSubmissions')) {
    await removeIdImages(context, submission);
    await deleteUploadDocument(context, firestore.batch(), submission.ref).commit();
  }
}

// A transaction, so that it cannot restore messages that the target's erasure has just stripped.
function anonymizeFiledReport(firestore, reference) {
  return firestore.runTransaction(async (transaction) => {
    const messages = (await transaction.get(reference)).get('messages');
    if (!messages) return;
    transaction.update(reference, {
      reporterId: null,
      note: null,
      messages: messages.filter(({ isFromTarget }) => isFromTarget),
    });
  });
}

/** An open report against the member keeps its evidence until a moderator decides it. */
export async function anonymizeReports({ firestore }, memberId) {
  const filedQuery = createReferenceQuery(firestore, ['reports', 'reporterId'], memberId).select();
  for await (const { ref } of iterateQuery(filedQuery)) await anonymizeFiledReport(firestore, ref);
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
