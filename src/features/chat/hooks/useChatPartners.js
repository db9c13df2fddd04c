import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createChatPartnerLoader } from '../../../api/chats.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { queryKeys } from '../../../storage/queryKeys.js';

const STALE_TIME_MS = 30 * 60 * 1000;

const selectPartners = (results) => results.map(({ data }) => data ?? null);

/** Returns each summary's MemberCard, or null while it loads and for a closed or hidden partner. */
export function useChatPartners(summaries, queryOptions) {
  const apiClient = useApiClient();
  const isMemberActive = useMember().status === 'active';
  const loadChatPartner = useMemo(() => createChatPartnerLoader(apiClient), [apiClient]);
  return useQueries({
    queries: summaries.map(({ partnerId, state }) => {
      const isVisible = isMemberActive && state === 'active';
      return {
        queryKey: queryKeys.chatPartner(partnerId),
        queryFn: () => loadChatPartner(partnerId),
        // A null card can be from before the match, so it is never fresh.
        staleTime: (query) => (query.state.data ? STALE_TIME_MS : 0),
        enabled: isVisible,
        select: (partner) => (isVisible ? partner : null),
        ...queryOptions,
      };
    }),
    combine: selectPartners,
  });
}
