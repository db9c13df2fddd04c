import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorCode } from '../../../api/errorCodes.js';
import { callOperation } from '../../../api/operations.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { findCachedMember, removeCachedCard } from '../../../storage/memberCache.js';
import { queryKeys } from '../../../storage/queryKeys.js';

/**
 * Returns `{ card, profile, isUnavailable, query }`. `card` comes from a cached list until
 * `profile` has loaded. Both are null for a member who is blocked, hidden, suspended or deleted.
 */
export function useMemberProfile(memberId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  async function fetchProfile() {
    try {
      return await callOperation(apiClient, 'getMemberProfile', { memberId });
    } catch (error) {
      if (getErrorCode(error) !== 'memberUnavailable') throw error;
      removeCachedCard(queryClient, memberId);
      // Null replaces the cached profile; a query that fails would keep it, also on disk.
      return null;
    }
  }

  const query = useQuery({
    queryKey: queryKeys.memberProfile(memberId),
    queryFn: fetchProfile,
    staleTime: 0,
  });
  const profile = query.data;
  const cachedCard = findCachedMember(queryClient, memberId);
  // A list that shows the member again, as after an unblock, is newer than a cached null.
  const isUnavailable = profile === null && !cachedCard;
  return { card: profile ?? cachedCard ?? null, profile, isUnavailable, query };
}
