import { subscribeToChats } from '../../../api/chats.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useStartup } from '../../../context/StartupContext.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { queryKeys } from '../../../storage/queryKeys.js';

export function useUnreadMessageCount() {
  const apiClient = useApiClient();
  const { data: summaries = [] } = useLiveQuery({
    queryKey: queryKeys.chatList('unread'),
    subscribe: (onData, onError) => subscribeToChats(apiClient, 'unread', onData, onError),
    isEnabled: useStartup().isStartupComplete,
  });
  return summaries.reduce((total, { unreadCount }) => total + unreadCount, 0);
}
