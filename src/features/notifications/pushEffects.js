import { StackActions } from '@react-navigation/native';
import { updateCachedMember } from '../../storage/memberCache.js';
import { queryKeys } from '../../storage/queryKeys.js';
import { getPartnerId } from '../chat/getPartnerId.js';
import { navigateToChat } from '../chat/navigateToChat.js';

const LIKE_KEYS = [queryKeys.likeSummary, queryKeys.receivedLikes, queryKeys.memberProfiles];

const openTab = (screen) => (navigation) =>
  navigation.dispatch(StackActions.popTo('Tabs', { screen }));
const openScreen = (routeName) => (navigation) => navigation.navigate(routeName);
const openChat = (navigation, { matchId }) => navigateToChat(navigation, matchId);

/** Per push type: the banner's icon, the screen it opens, and the queries that it makes stale. */
export const EFFECTS_BY_PUSH_TYPE = {
  like: { icon: 'heart', open: openTab('Likes'), staleKeys: LIKE_KEYS },
  match: { icon: 'sparkles', open: openChat, staleKeys: [...LIKE_KEYS, queryKeys.sentLikes] },
  message: { icon: 'chatbubble', open: openChat, staleKeys: [] },
  photoReview: {
    icon: 'images',
    open: openScreen('Photos'),
    staleKeys: [queryKeys.ownPhotos, queryKeys.memberProfiles],
  },
  idReview: {
    icon: 'shield-checkmark',
    open: openScreen('Verification'),
    staleKeys: [queryKeys.memberLists, queryKeys.memberProfiles],
  },
  proposalReview: {
    icon: 'people',
    open: openScreen('OwnProposals'),
    staleKeys: [queryKeys.communities, queryKeys.ownProposals],
  },
  planExpiring: { icon: 'ribbon', open: openScreen('Membership'), staleKeys: [] },
};

export function invalidateQueriesForPush(queryClient, memberId, { type, matchId }) {
  if (type === 'match') {
    updateCachedMember(queryClient, getPartnerId(matchId, memberId), {
      likeState: 'matched',
      matchId,
    });
  }
  for (const queryKey of EFFECTS_BY_PUSH_TYPE[type].staleKeys) {
    queryClient.invalidateQueries({ queryKey });
  }
}
