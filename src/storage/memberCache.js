import { queryKeys } from './queryKeys.js';

/**
 * Applies `mapData` to every query under `queryKey`. A fetch in flight would overwrite the result
 * with older data, so `mapData` runs again when that fetch resolves, and must be idempotent.
 */
function patchQueries(queryClient, queryKey, mapData) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const patchData = () => {
      // Unlike setQueryData, setState keeps dataUpdatedAt, so stale data is still refetched.
      if (query.state.data) query.setState({ data: mapData(query.state.data) });
    };
    patchData();
    if (query.state.fetchStatus !== 'idle') query.promise.then(patchData, patchData);
  }
}

function mapCachedItems(queryClient, queryKey, mapItems) {
  patchQueries(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: mapItems(page.items) })),
  }));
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
  const applyChanges = (member) => (member.id === memberId ? { ...member, ...changes } : member);
  mapCachedItems(queryClient, queryKeys.memberLists, (members) => members.map(applyChanges));
  patchQueries(queryClient, queryKeys.memberProfile(memberId), applyChanges);
}

/** Drops the member's card from the lists under `queryKey`, and recounts the received likes. */
export function removeCachedCard(queryClient, memberId, queryKey = queryKeys.memberLists) {
  mapCachedItems(queryClient, queryKey, (members) => members.filter(({ id }) => id !== memberId));
  queryClient.invalidateQueries({ queryKey: queryKeys.likeSummary });
}

/** Drops a member who is no longer visible from every cached list and profile. */
export function removeCachedMember(queryClient, memberId) {
  removeCachedCard(queryClient, memberId);
  queryClient.removeQueries({ queryKey: queryKeys.memberProfile(memberId) });
}
