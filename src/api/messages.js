import { MESSAGE_PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { fetchDocumentsAfter } from './fetchDocumentsAfter.js';
import { subscribeToQuery } from './snapshots.js';

const SEND_TIMEOUT_MS = 10_000;

function getMessagesCollection(apiClient, matchId) {
  return collection(apiClient.firestore, 'matches', matchId, 'messages');
}

function createMessagesQuery(apiClient, matchId) {
  return query(
    getMessagesCollection(apiClient, matchId),
    where('readerIds', 'array-contains', apiClient.auth.currentUser.uid),
    orderBy('sentAt', 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
}

/** Listens to the newest page of messages, newest first. */
export function subscribeToMessages(apiClient, matchId, onData, onError) {
  return subscribeToQuery(createMessagesQuery(apiClient, matchId), onData, onError);
}

export function fetchOlderMessages(apiClient, matchId, oldestMessageId) {
  const cursorReference = doc(getMessagesCollection(apiClient, matchId), oldestMessageId);
  return fetchDocumentsAfter(createMessagesQuery(apiClient, matchId), cursorReference);
}

/**
 * Creates the pending message unless an earlier attempt with the same `id` did. A transaction
 * fails offline, whereas `setDoc` would be sent after reconnecting. After a timeout the write can
 * still commit.
 */
export function sendMessage(apiClient, { id, matchId, senderId, body }) {
  const reference = doc(getMessagesCollection(apiClient, matchId), id);

  async function createIfMissing(transaction) {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, {
      matchId,
      senderId,
      body,
      sentAt: serverTimestamp(),
      readAt: null,
      deliveryStatus: 'pending',
      readerIds: [senderId],
    });
  }

  const write = runTransaction(apiClient.firestore, createIfMissing, { maxAttempts: 1 });
  return pTimeout(write, { milliseconds: SEND_TIMEOUT_MS });
}
