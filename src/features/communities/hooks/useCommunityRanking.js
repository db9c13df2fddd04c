import { recommendCommunities } from '@hidamari/functions/domain/communityRecommendations.js';
import { createBlankProfile } from '@hidamari/functions/domain/profile.js';
import { useCallback, useMemo, useState } from 'react';
import { useMember } from '../../../context/SessionContext.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOwnDocument } from '../../../hooks/useOwnDocument.js';

/**
 * Orders the catalog by recommendation and by popularity. The order is fixed until `resetRanking`,
 * so that joining a community does not move or remove its card.
 */
export function useCommunityRanking({ communities, communitiesById }, joinedIds) {
  const member = useMember();
  const isOnline = useIsOnline();
  const profileQuery = useOwnDocument('profiles');
  const [ranking, setRanking] = useState(null);

  const isProfileLoading = profileQuery.data === undefined && isOnline && !profileQuery.error;
  if (!ranking && communities.length > 0 && !isProfileLoading) {
    const user = { ...member, communityIds: joinedIds };
    const profile = profileQuery.data ?? createBlankProfile(user.eligibility);
    setRanking({
      recommendedIds: recommendCommunities({ communities, user, profile }).map(({ id }) => id),
      memberCountsById: Object.fromEntries(
        communities.map(({ id, memberCount }) => [id, memberCount]),
      ),
    });
  }

  const orderedLists = useMemo(() => {
    const getRankedCount = ({ id }) => ranking?.memberCountsById[id] ?? 0;
    return {
      recommendedCommunities: ranking?.recommendedIds.map((id) => communitiesById[id]) ?? [],
      popularCommunities: [...communities].sort(
        (first, second) => getRankedCount(second) - getRankedCount(first),
      ),
    };
  }, [ranking, communities, communitiesById]);
  const resetRanking = useCallback(() => setRanking(null), []);

  return { ...orderedLists, isRanked: ranking !== null, resetRanking };
}
