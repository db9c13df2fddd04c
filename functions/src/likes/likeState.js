import { createPairId } from '../../domain/pairId.js';
import { buildMemberCard } from '../members/memberCard.js';

export function getLikeReference(firestore, fromId, toId) {
  return firestore.collection('likes').doc(`${fromId}_${toId}`);
}

export function getMatchReference(firestore, firstMemberId, secondMemberId) {
  return firestore.collection('matches').doc(createPairId(firstMemberId, secondMemberId));
}

function deriveLikeState({ sentLike, receivedLike, match }) {
  if (match?.exists) return match.get('state') === 'active' ? 'matched' : 'closed';
  if (sentLike?.exists) return 'sent';
  return receivedLike?.exists ? 'received' : 'none';
}

/** Reads how the caller and `memberId` stand: `{ likeState, hasLikedViewer }`. */
export async function readRelationship({ firestore, caller }, memberId, transaction) {
  const [sentLike, receivedLike, match] = await (transaction ?? firestore).getAll(
    getLikeReference(firestore, caller.uid, memberId),
    getLikeReference(firestore, memberId, caller.uid),
    getMatchReference(firestore, caller.uid, memberId),
  );
  const likeState = deriveLikeState({ sentLike, receivedLike, match });
  return { likeState, hasLikedViewer: likeState === 'received' || likeState === 'matched' };
}

/**
 * Builds the cards of a list with like buttons, for at most 30 entries. Only the caller's own
 * likes are read, so the cost does not grow with the likes received and no card is 'received'.
 */
export async function buildCardsWithLikeState(context, entries) {
  if (entries.length === 0) return [];
  const { firestore, caller } = context;
  const memberIds = entries.map(({ memberId }) => memberId);
  const { docs: sentLikes } = await firestore
    .collection('likes')
    .where('fromId', '==', caller.uid)
    .where('toId', 'in', memberIds)
    .get();

  return Promise.all(
    entries.map(async (entry) => {
      const sentLike = sentLikes.find((like) => like.get('toId') === entry.memberId);
      const match =
        sentLike?.get('state') === 'matched'
          ? await getMatchReference(firestore, caller.uid, entry.memberId).get()
          : undefined;
      return buildMemberCard(context, entry, deriveLikeState({ sentLike, match }));
    }),
  );
}
