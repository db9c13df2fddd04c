import { Filter } from 'firebase-admin/firestore';

import { getChatSummaryReference, readPartnerId } from './chatDocuments.js';

export function createMemberMatchesQuery(firestore, memberId) {
  return firestore
    .collection('matches')
    .where(Filter.or(Filter.where('userA', '==', memberId), Filter.where('userB', '==', memberId)));
}

export function getMatchSummaryReferences(firestore, { userA, userB }) {
  return [
    getChatSummaryReference(firestore, userA, userB),
    getChatSummaryReference(firestore, userB, userA),
  ];
}

/** Closes the match if it is active. An unmatch, a block and a removal write the same fields. */
export function writeMatchClosure(firestore, transaction, matchSnapshot) {
  if (matchSnapshot.get('state') !== 'active') return;
  transaction.update(matchSnapshot.ref, { state: 'closed' });
  for (const summaryReference of getMatchSummaryReferences(firestore, matchSnapshot.data())) {
    transaction.update(summaryReference, { state: 'closed', unreadCount: 0 });
  }
}

function closeMatchById(firestore, matchId) {
  return firestore.runTransaction(async (transaction) => {
    const matchSnapshot = await transaction.get(firestore.doc(`matches/${matchId}`));
    writeMatchClosure(firestore, transaction, matchSnapshot);
  });
}

export async function closeMemberMatches(firestore, memberId) {
  const activeMatches = await createMemberMatchesQuery(firestore, memberId)
    .where('state', '==', 'active')
    .get();
  await Promise.all(activeMatches.docs.map(({ id }) => closeMatchById(firestore, id)));
}

export async function closeMatch(context, { matchId }) {
  await readPartnerId(context, matchId);
  await closeMatchById(context.firestore, matchId);
}
