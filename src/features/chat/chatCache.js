import { removeCachedMember, updateCachedMember } from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';

const OPEN_LIST_NAMES = ['newMatches', 'conversations', 'unread'];

function findCachedChat(queryClient, partnerId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.chats })
    .flatMap(([, data]) => data ?? [])
    .find((summary) => summary.partnerId === partnerId);
}

function removeFromLists(queryClient, listNames, partnerId) {
  for (const listName of listNames) {
    queryClient.setQueryData(queryKeys.chatList(listName), (summaries) =>
      summaries?.filter((summary) => summary.partnerId !== partnerId),
    );
  }
}

function removeOpenChat(queryClient, partnerId) {
  removeFromLists(queryClient, OPEN_LIST_NAMES, partnerId);
  // A response that is already in flight could still contain the photo.
  queryClient.cancelQueries({ queryKey: queryKeys.chatPartner(partnerId) });
  queryClient.setQueryData(queryKeys.chatPartner(partnerId), null);
  updateCachedMember(queryClient, partnerId, { likeState: 'closed' });
  // The profile can hold child details and shared free time that only a match may see.
  queryClient.resetQueries({ queryKey: queryKeys.memberProfile(partnerId) });
}

/** Moves the chat with `memberId` to Closed chats in the cache, ahead of the listeners. */
export function closeCachedChat(queryClient, memberId) {
  const summary = findCachedChat(queryClient, memberId);
  removeOpenChat(queryClient, memberId);
  if (!summary) return;

  const closedSummary = { ...summary, state: 'closed', unreadCount: 0 };
  queryClient.setQueryData(queryKeys.chatSummary(memberId), closedSummary);
  queryClient.setQueryData(queryKeys.chatList('closed'), (summaries = []) =>
    summaries.some(({ id }) => id === summary.id) ? summaries : [closedSummary, ...summaries],
  );
}

/**
 * Applies the open chat's `summary` to the lists, whose listeners cover only the first page.
 * A null `summary` means that the partner deleted their account.
 */
export function syncCachedChat(queryClient, partnerId, summary) {
  if (summary?.state !== 'active') removeOpenChat(queryClient, partnerId);
  if (!summary) {
    removeFromLists(queryClient, ['closed'], partnerId);
    removeCachedMember(queryClient, partnerId);
    return;
  }
  if (summary.hasMessages) removeFromLists(queryClient, ['newMatches'], partnerId);
  const { unreadCount, isMuted } = summary;
  queryClient.setQueryData(queryKeys.chatList('conversations'), (summaries) =>
    summaries?.map((entry) =>
      entry.id === summary.id ? { ...entry, unreadCount, isMuted } : entry,
    ),
  );
}
