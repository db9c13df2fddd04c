import { PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { fetchDocumentsAfter } from './fetchDocumentsAfter.js';
import { callOperation } from './operations.js';
import { subscribeToDocument, subscribeToQuery } from './snapshots.js';

// The badge shows "99+" from 100, so further chats cannot change it.
const MAX_UNREAD_CHAT_COUNT = 100;

const ACTIVE = where('state', '==', 'active');
const NEWEST_PAGE = [orderBy('updatedAt', 'desc'), limit(PAGE_SIZE)];

const CONSTRAINTS_BY_LIST_NAME = {
  newMatches: [ACTIVE, where('hasMessages', '==', false), ...NEWEST_PAGE],
  conversations: [ACTIVE, where('hasMessages', '==', true), ...NEWEST_PAGE],
  closed: [where('state', '==', 'closed'), ...NEWEST_PAGE],
  unread: [where('unreadCount', '>', 0), limit(MAX_UNREAD_CHAT_COUNT)],
};

function createChatsQuery(apiClient, listName) {
  return query(
    collection(apiClient.firestore, 'chatSummaries'),
    where('ownerId', '==', apiClient.auth.currentUser.uid),
    ...CONSTRAINTS_BY_LIST_NAME[listName],
  );
}

/** Listens to the newest chat summaries of 'newMatches', 'conversations', 'closed' or 'unread'. */
export function subscribeToChats(apiClient, listName, onData, onError) {
  return subscribeToQuery(createChatsQuery(apiClient, listName), onData, onError);
}

export function fetchOlderChats(apiClient, listName, oldestSummaryId) {
  const cursorReference = doc(apiClient.firestore, 'chatSummaries', oldestSummaryId);
  return fetchDocumentsAfter(createChatsQuery(apiClient, listName), cursorReference);
}

export function subscribeToChatSummary(apiClient, partnerId, onData, onError) {
  const path = `chatSummaries/${apiClient.auth.currentUser.uid}_${partnerId}`;
  return subscribeToDocument(apiClient, path, onData, onError);
}

/**
 * Returns `loadChatPartner(memberId)`, which resolves to the MemberCard, or to null for a hidden
 * member. Calls made in the same tick share one request per page.
 */
export function createChatPartnerLoader(apiClient) {
  let openBatch = null;

  function createBatch() {
    const memberIds = [];
    const response = new Promise((resolve) => setTimeout(resolve)).then(() => {
      if (openBatch?.memberIds === memberIds) openBatch = null;
      return callOperation(apiClient, 'getChatPartners', { memberIds });
    });
    return { memberIds, response };
  }

  return async function loadChatPartner(memberId) {
    if (!openBatch || openBatch.memberIds.length === PAGE_SIZE) openBatch = createBatch();
    openBatch.memberIds.push(memberId);
    const { items } = await openBatch.response;
    return items.find(({ id }) => id === memberId) ?? null;
  };
}
