import { getMatchReference } from './likeState.js';

function buildChatSummary({ owner, partner, matchId, now }) {
  return {
    ownerId: owner.memberId,
    partnerId: partner.memberId,
    matchId,
    partnerNickname: partner.nickname,
    state: 'active',
    lastMessage: null,
    hasMessages: false,
    updatedAt: now,
    unreadCount: 0,
    sentCount: 0,
    isMuted: false,
  };
}

/** Creates the match of two search index entries and each member's chat summary. */
export function writeMatch({ firestore, now }, transaction, firstEntry, secondEntry) {
  const [userA, userB] = [firstEntry.memberId, secondEntry.memberId].sort();
  const reference = getMatchReference(firestore, userA, userB);
  const matchId = reference.id;
  transaction.create(reference, {
    userA,
    userB,
    createdAt: now,
    state: 'active',
    chatChannelId: matchId,
  });

  for (const [owner, partner] of [
    [firstEntry, secondEntry],
    [secondEntry, firstEntry],
  ]) {
    transaction.set(
      firestore.doc(`chatSummaries/${owner.memberId}_${partner.memberId}`),
      buildChatSummary({ owner, partner, matchId, now }),
    );
  }
}
