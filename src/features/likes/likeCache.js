import {
  mapCachedItems,
  removeCachedMember,
  updateCachedMember,
} from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';

export function removeReceivedLike(queryClient, memberId) {
  mapCachedItems(queryClient, queryKeys.receivedLikes, (members) =>
    members.filter(({ id }) => id !== memberId),
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.likeSummary });
}

/** Applies the response of `createLike` to the cache. */
export function recordLike(queryClient, memberId, { remainingLikeCount, match }) {
  queryClient.setQueryData(
    queryKeys.likeSummary,
    (summary) => summary && { ...summary, remainingLikeCount },
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.sentLikes });
  if (!match) return;
  updateCachedMember(queryClient, memberId, { likeState: 'matched' });
  removeReceivedLike(queryClient, memberId);
  // A match can reveal child details and shared free time.
  queryClient.invalidateQueries({ queryKey: queryKeys.memberProfile(memberId) });
}

/** Undoes the optimistic update of a like that failed with `errorCode`. */
export function revertLike(queryClient, member, errorCode) {
  updateCachedMember(queryClient, member.id, { likeState: member.likeState });
  if (errorCode === 'memberUnavailable') removeCachedMember(queryClient, member.id);
  queryClient.invalidateQueries({ queryKey: queryKeys.likeSummary });
}
