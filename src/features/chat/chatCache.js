import { queryKeys } from '../../storage/queryKeys.js';

function findCachedChat(queryClient, partnerId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.chats })
    .flatMap(([, data]) => data ?? [])
    .find((summary) => summary.partnerId === partnerId);
}

/** Moves the chat with `memberId` to Closed chats in the cache, ahead of the listeners. */
export function closeCachedChat(queryClient, memberId) {
  const summary = findCachedChat(queryClient, memberId);
  queryClient.setQueriesData({ queryKey: queryKeys.chatLists }, (summaries) =>
    summaries?.filter(({ partnerId }) => partnerId !== memberId),
  );
  queryClient.setQueryData(queryKeys.chatPartner(memberId), null);
  if (!summary) return;

  const closedSummary = { ...summary, state: 'closed', unreadCount: 0 };
  queryClient.setQueryData(queryKeys.chatSummary(memberId), closedSummary);
  queryClient.setQueryData(queryKeys.chatList('closed'), (summaries = []) => [
    closedSummary,
    ...summaries,
  ]);
}
