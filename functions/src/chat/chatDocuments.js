import { OperationError } from '../../domain/errors.js';

export function getChatSummaryReference(firestore, ownerId, partnerId) {
  return firestore.doc(`chatSummaries/${ownerId}_${partnerId}`);
}

/** Newest first. Pending and rejected messages are left out: only their sender has seen them. */
export function createDeliveredMessagesQuery(firestore, matchId) {
  return firestore
    .collection(`matches/${matchId}/messages`)
    .where('deliveryStatus', '==', 'delivered')
    .orderBy('sentAt', 'desc');
}

export function getPartnerId({ userA, userB }, memberId) {
  return memberId === userA ? userB : userA;
}

/** Returns the caller's partner in `matchId`, open or closed. */
export async function readPartnerId({ firestore, caller }, matchId) {
  const match = (await firestore.doc(`matches/${matchId}`).get()).data();
  if (match?.userA !== caller.uid && match?.userB !== caller.uid) {
    throw new OperationError('notFound', 'matchId is not a match of the caller');
  }
  return getPartnerId(match, caller.uid);
}
