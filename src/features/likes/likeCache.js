import {
  removeCachedCard,
  removeCachedMember,
  updateCachedMember,
} from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';

export function removeReceivedLike(queryClient, memberId) {
  removeCachedCard(queryClient, memberId, queryKeys.receivedLikes);
}

/** Applies the response of `createLike` to the cache. */
export function recordLike(queryClient, memberId, { remainingLikeCount, match }) {
  queryClient.setQueryData(
    queryKeys.likeSummary,
    (summary) => summary && { ...summary, remainingLikeCount },
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.sentLikes });
  // A fetch that began after the optimistic update can have replaced it.
  updateCachedMember(queryClient, memberId, { likeState: match ? 'matched' : 'sent' });
  if (!match) return;
  removeReceivedLike(queryClient, memberId);
  // A match can reveal child details and shared free time.
  queryClient.invalidateQueries({ queryKey: queryKeys.memberProfile(memberId) });
}

/** Undoes the optimistic update of a like that failed with `errorCode`. */
export function revertLike(queryClient, member, errorCode) {
  updateCachedMember(queryClient, member.id, { likeState: member.likeState });
  if (errorCode === 'memberUnavailable') removeCachedMember(queryClient, member.id);
  // A request whose response was lost may still have stored the like.
  for (const queryKey of [queryKeys.likeSummary, queryKeys.receivedLikes, queryKeys.sentLikes]) {
    queryClient.invalidateQueries({ queryKey });
  }
}
