import { queryKeys } from './queryKeys.js';

/** Applies `mapItems` to each page of every cached list under `queryKey`. */
export function mapCachedItems(queryClient, queryKey, mapItems) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data } = query.state;
    if (!data) continue;
    const pages = data.pages.map((page) => ({ ...page, items: mapItems(page.items) }));
    // Unlike setQueryData, setState keeps dataUpdatedAt, so a stale list is still refetched.
    query.setState({ data: { ...data, pages } });
  }
}

/** Returns the member's card from any cached list, or undefined. */
export function findCachedMember(queryClient, memberId) {
  const cards = queryClient
    .getQueriesData({ queryKey: queryKeys.memberLists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((member) => member.id === memberId);
  // Only the Likes tab reports a received like; a search card of the same member says 'none'.
  return cards.find(({ likeState }) => likeState === 'received') ?? cards[0];
}

export function updateCachedMember(queryClient, memberId, changes) {
  const applyChanges = (member) => (member?.id === memberId ? { ...member, ...changes } : member);
  mapCachedItems(queryClient, queryKeys.memberLists, (members) => members.map(applyChanges));
  queryClient.setQueryData(queryKeys.memberProfile(memberId), applyChanges);
}

/** Drops a member who is no longer visible from every cached list and profile. */
export function removeCachedMember(queryClient, memberId) {
  // A response that is already in flight could still contain the member.
  queryClient.cancelQueries({ queryKey: queryKeys.memberLists });
  mapCachedItems(queryClient, queryKeys.memberLists, (members) =>
    members.filter((member) => member.id !== memberId),
  );
  queryClient.removeQueries({ queryKey: queryKeys.memberProfile(memberId) });
}
