import { useQueryClient } from '@tanstack/react-query';
import { subscribeToChatSummary } from '../../../api/chats.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { syncCachedChat } from '../chatCache.js';
import { getPartnerId } from '../getPartnerId.js';

/** Listens to the member's summary of `matchId`; `data` is null once the chat is deleted. */
export function useChatSummary(matchId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const partnerId = getPartnerId(matchId, useMember().id);

  function subscribeAndSync(onData, onError) {
    function handleSummary(summary) {
      onData(summary);
      syncCachedChat(queryClient, partnerId, summary);
    }
    return subscribeToChatSummary(apiClient, partnerId, handleSummary, onError);
  }

  return useLiveQuery({ queryKey: queryKeys.chatSummary(partnerId), subscribe: subscribeAndSync });
}
