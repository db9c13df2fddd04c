import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { sendMessage } from '../../api/messages.js';
import { useApiClient } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { createSendQueue } from './sendQueue.js';

const SendQueueContext = createContext(null);

/** Holds the queue above the screens, so that sending continues after the member leaves a chat. */
export function SendQueueProvider({ children }) {
  const apiClient = useApiClient();
  const { member, memberStorage } = useSession();
  const [sendQueue] = useState(() =>
    createSendQueue({
      storage: memberStorage,
      sendMessage: (message) => sendMessage(apiClient, { ...message, senderId: member.id }),
    }),
  );
  useEffect(() => sendQueue.stopSending, [sendQueue]);
  return <SendQueueContext value={sendQueue}>{children}</SendQueueContext>;
}

export function useSendQueue() {
  return useContext(SendQueueContext);
}

/** Returns `select(entries)`, which must be a primitive or `entries` itself. */
export function useQueueEntries(select = (entries) => entries) {
  const { subscribeToEntries, getEntries } = useSendQueue();
  return useSyncExternalStore(subscribeToEntries, () => select(getEntries()));
}
