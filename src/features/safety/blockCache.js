import { removeCachedMember } from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { closeCachedChat } from '../chat/chatCache.js';

/** Drops a blocked member from every cache, so that they are also absent offline. */
export function recordBlock(queryClient, memberId) {
  removeCachedMember(queryClient, memberId);
  closeCachedChat(queryClient, memberId);
  queryClient.invalidateQueries({ queryKey: queryKeys.likeSummary });
}
