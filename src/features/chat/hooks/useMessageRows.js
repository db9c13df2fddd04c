import { MESSAGE_PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import { useEffect, useMemo } from 'react';
import { fetchOlderMessages, subscribeToMessages } from '../../../api/messages.js';
import { useApiClient } from '../../../context/ServicesContext.js';
import { useMember } from '../../../context/SessionContext.js';
import { useLiveList } from '../../../hooks/useLiveList.js';
import { queryKeys } from '../../../storage/queryKeys.js';
import { buildMessageRows } from '../buildMessageRows.js';
import { useQueueEntries, useSendQueue } from '../SendQueueContext.js';

/** Returns the chat's stored and queued messages as `rows`, and the `query` that pages them. */
export function useMessageRows(matchId) {
  const apiClient = useApiClient();
  const memberId = useMember().id;
  const sendQueue = useSendQueue();
  const allQueueEntries = useQueueEntries();
  const { query, items: messages } = useLiveList({
    queryKey: queryKeys.messages(matchId),
    subscribe: (onData, onError) => subscribeToMessages(apiClient, matchId, onData, onError),
    fetchOlder: (oldestId) => fetchOlderMessages(apiClient, matchId, oldestId),
    pageSize: MESSAGE_PAGE_SIZE,
    sortField: 'sentAt',
  });
  const hasOlderMessages = query.hasNextPage;

  useEffect(() => {
    sendQueue.confirmMessages(matchId, messages);
  }, [sendQueue, matchId, messages]);

  const rows = useMemo(() => {
    const queueEntries = allQueueEntries.filter((entry) => entry.matchId === matchId);
    return buildMessageRows({ messages, queueEntries, memberId, hasOlderMessages });
  }, [messages, allQueueEntries, matchId, memberId, hasOlderMessages]);

  return { query, rows };
}
