import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { countDocuments } from '../database/queries.js';
import { buildMemberCards } from '../members/memberCard.js';
import { readVisibleMembers } from '../members/visibility.js';
import { readPage } from '../paging/readPage.js';
import { readRemainingLikeCount } from './dailyLikeLimit.js';
import { getLikeReference } from './likeState.js';

const NEWEST_FIRST = [['createdAt', 'desc']];

function createPendingLikesQuery({ firestore, caller }, callerFieldName) {
  return firestore
    .collection('likes')
    .where(callerFieldName, '==', caller.uid)
    .where('state', '==', 'pending');
}

function createReceivedLikesQuery(context) {
  return createPendingLikesQuery(context, 'toId').where('isSkipped', '==', false);
}

function readVisibleSenders(context, likes) {
  const senderIds = likes.map((like) => like.get('fromId'));
  return readVisibleMembers(context, senderIds, { hasLikedViewer: true });
}

export async function listReceivedLikes(context, { cursor }) {
  const { items: entries, nextCursor } = await readPage(context, {
    listName: 'receivedLikes',
    query: createReceivedLikesQuery(context),
    orderBy: NEWEST_FIRST,
    cursor,
    selectItems: (likes) => readVisibleSenders(context, likes),
  });
  return { items: await buildMemberCards(context, entries, 'received'), nextCursor };
}

export async function listSentLikes(context, { cursor }) {
  const { items: entries, nextCursor } = await readPage(context, {
    listName: 'sentLikes',
    query: createPendingLikesQuery(context, 'fromId'),
    orderBy: NEWEST_FIRST,
    cursor,
    selectItems: (likes) =>
      readVisibleMembers(
        context,
        likes.map((like) => like.get('toId')),
      ),
  });
  return { items: await buildMemberCards(context, entries, 'sent'), nextCursor };
}

// Exact up to one page. Beyond it, hidden senders are counted, which keeps the cost constant.
async function countReceivedLikes(context) {
  const query = createReceivedLikesQuery(context);
  let scannedCount = 0;
  const { items: entries, nextCursor } = await readPage(context, {
    listName: 'receivedLikes',
    query,
    orderBy: NEWEST_FIRST,
    selectItems(likes) {
      scannedCount += likes.length;
      return readVisibleSenders(context, likes);
    },
  });
  if (nextCursor === null) return entries.length;
  const totalCount = await countDocuments(query);
  return entries.length + Math.max(0, totalCount - scannedCount);
}

export async function getLikeSummary(context) {
  const [receivedCount, remainingLikeCount] = await Promise.all([
    countReceivedLikes(context),
    readRemainingLikeCount(context),
  ]);
  return { receivedCount, remainingLikeCount };
}

/** Drops a received like from the caller's list. The sender sees no change. */
export async function skipLike({ firestore, caller }, { memberId }) {
  const reference = getLikeReference(firestore, memberId, caller.uid);
  await ignoreNotFound(reference.update({ isSkipped: true }));
}
