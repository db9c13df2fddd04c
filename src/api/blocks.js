import { PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { fetchDocumentsAfter } from './fetchDocumentsAfter.js';
import { subscribeToQuery } from './snapshots.js';

function createBlocksQuery({ firestore, auth }) {
  return query(
    collection(firestore, 'blocks'),
    where('blockerId', '==', auth.currentUser.uid),
    orderBy('createdAt', 'desc'),
    limit(PAGE_SIZE),
  );
}

function toBlockedMember({ blockedId, blockedNickname, createdAt }) {
  return { id: blockedId, nickname: blockedNickname, blockedAt: createdAt };
}

/** Listens to the most recently blocked members, as `{ id, nickname, blockedAt }`. */
export function subscribeToBlockedMembers(apiClient, onData, onError) {
  const handleBlocks = (blocks) => onData(blocks.map(toBlockedMember));
  return subscribeToQuery(createBlocksQuery(apiClient), handleBlocks, onError);
}

export async function fetchOlderBlockedMembers(apiClient, oldestMemberId) {
  const blockId = `${apiClient.auth.currentUser.uid}_${oldestMemberId}`;
  const cursorReference = doc(apiClient.firestore, 'blocks', blockId);
  const blocks = await fetchDocumentsAfter(createBlocksQuery(apiClient), cursorReference);
  return blocks.map(toBlockedMember);
}
