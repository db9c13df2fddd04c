import { subscribeToChats } from '../../../api/chats.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useStartup } from '../../../context/StartupContext.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { queryKeys } from '../../../storage/queryKeys.js';

// The badge shows "99+" from 100, so further chats cannot change it.
const UNREAD_LIST = { listName: 'unread', chatCount: 100 };

export function useUnreadMessageCount() {
  const apiClient = useApiClient();
  const { data: summaries = [] } = useLiveQuery({
    queryKey: queryKeys.chatList(UNREAD_LIST.listName),
    subscribe: (onData, onError) => subscribeToChats(apiClient, UNREAD_LIST, onData, onError),
    isEnabled: useStartup().isStartupComplete,
  });
  return summaries.reduce((total, { unreadCount }) => total + unreadCount, 0);
}
