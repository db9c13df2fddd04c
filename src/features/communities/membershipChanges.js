import { queryKeys } from '../../storage/queryKeys.js';

/** Returns the lists and counts that the server will have once `pendingChanges` succeed. */
export function applyPendingChanges({ communityIds, pinnedCommunityIds }, pendingChanges) {
  const joinedIds = new Set(communityIds);
  const memberCountsById = {};
  let pinnedIds = pinnedCommunityIds;
  for (const { operation, input, expectedMemberCount } of pendingChanges) {
    if (operation === 'setPinnedCommunities') {
      pinnedIds = input.communityIds;
      continue;
    }
    if (operation === 'joinCommunity') joinedIds.add(input.communityId);
    else joinedIds.delete(input.communityId);
    memberCountsById[input.communityId] = expectedMemberCount;
  }
  return {
    joinedIds: [...joinedIds],
    pinnedIds: pinnedIds.filter((communityId) => joinedIds.has(communityId)),
    memberCountsById,
  };
}

/** Stores a response at once, because the user listener and the next catalog fetch lag behind it. */
export function storeMembershipResult(queryClient, { memberId, communityId, result }) {
  const { memberCount, ...lists } = result;
  queryClient.setQueryData(
    queryKeys.ownDocument('users', memberId),
    (member) => member && { ...member, ...lists },
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.memberProfiles });
  if (!communityId) return;

  const applyCount = (community) =>
    community.id === communityId ? { ...community, memberCount } : community;
  queryClient.setQueryData(
    queryKeys.communities,
    (catalog) => catalog && { ...catalog, communities: catalog.communities.map(applyCount) },
  );
  // Every cached card has a count of shared communities; only this list is refetched right away.
  queryClient.invalidateQueries({ queryKey: queryKeys.memberLists, refetchType: 'none' });
  queryClient.invalidateQueries({ queryKey: queryKeys.communityMembers(communityId) });
}
