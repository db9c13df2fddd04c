import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../storage/queryKeys.js';
import { navigateToChat } from '../navigateToChat.js';

/** Returns `openChat(summary)`. The chat starts from the row's summary, so it opens offline too. */
export function useOpenChat() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (summary) => {
    queryClient.setQueryData(queryKeys.chatSummary(summary.partnerId), summary);
    navigateToChat(navigation, summary.matchId);
  };
}
