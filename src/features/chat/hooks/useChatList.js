import { PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchOlderChats, subscribeToChats } from '../../../api/chats.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useLiveList } from '../../../hooks/useLiveList.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { useChatPartners } from './useChatPartners.js';

/** A live, paged list of `{ id, summary, partner }` for 'newMatches', 'conversations' or 'closed'. */
export function useChatList(listName) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const list = useLiveList({
    queryKey: queryKeys.chatList(listName),
    subscribe: (onData, onError) => subscribeToChats(apiClient, listName, onData, onError),
    fetchOlder: (oldestId) => fetchOlderChats(apiClient, listName, oldestId),
    pageSize: PAGE_SIZE,
    sortField: 'updatedAt',
  });
  const summaries = list.items;
  const partners = useChatPartners(summaries);
  const items = useMemo(
    () =>
      summaries.map((summary, index) => ({ id: summary.id, summary, partner: partners[index] })),
    [summaries, partners],
  );

  async function refreshChats() {
    await queryClient.invalidateQueries({ queryKey: queryKeys.chatPartners });
    return list.refresh();
  }

  return { query: list.query, items, refresh: refreshChats };
}
