import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from './snapshots.js';

const ACTIVE = where('state', '==', 'active');
const NEWEST_FIRST = orderBy('updatedAt', 'desc');

const CONSTRAINTS_BY_LIST_NAME = {
  newMatches: [ACTIVE, where('hasMessages', '==', false), NEWEST_FIRST],
  conversations: [ACTIVE, where('hasMessages', '==', true), NEWEST_FIRST],
  closed: [where('state', '==', 'closed'), NEWEST_FIRST],
  unread: [where('unreadCount', '>', 0)],
};

/** Listens to the first `chatCount` chat summaries of 'newMatches', 'conversations', 'closed' or 'unread'. */
export function subscribeToChats(apiClient, { listName, chatCount }, onData, onError) {
  const summariesQuery = query(
    collection(apiClient.firestore, 'chatSummaries'),
    where('ownerId', '==', apiClient.auth.currentUser.uid),
    ...CONSTRAINTS_BY_LIST_NAME[listName],
    limit(chatCount),
  );
  return subscribeToQuery(summariesQuery, onData, onError);
}

export function subscribeToChatSummary(apiClient, partnerId, onData, onError) {
  const path = `chatSummaries/${apiClient.auth.currentUser.uid}_${partnerId}`;
  return subscribeToDocument(apiClient, path, onData, onError);
}
