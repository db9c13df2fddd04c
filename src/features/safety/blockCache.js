import { removeCachedMember } from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { closeCachedChat } from '../chat/chatCache.js';

/** Moves a member from every cache to the blocked list, so that the block also shows offline. */
export function recordBlock(queryClient, { id: memberId, nickname }) {
  removeCachedMember(queryClient, memberId);
  closeCachedChat(queryClient, memberId);
  queryClient.setQueryData(queryKeys.blockedMembers, (members = []) =>
    members.some(({ id }) => id === memberId)
      ? members
      : [{ id: memberId, nickname, blockedAt: Date.now() }, ...members],
  );
}

export function recordUnblock(queryClient, memberId) {
  // The listener covers only the first page of the blocked list.
  queryClient.setQueryData(queryKeys.blockedMembers, (members) =>
    members?.filter(({ id }) => id !== memberId),
  );
  queryClient.invalidateQueries({ queryKey: queryKeys.memberLists });
  queryClient.invalidateQueries({ queryKey: queryKeys.likeSummary });
}
