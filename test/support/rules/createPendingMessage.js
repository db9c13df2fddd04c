import { serverTimestamp } from 'firebase/firestore';

/** The message document as a client creates it. */
export function createPendingMessage({ matchId, senderId, ...overrides }) {
  return {
    matchId,
    senderId,
    body: 'こんにちは',
    sentAt: serverTimestamp(),
    readAt: null,
    deliveryStatus: 'pending',
    readerIds: [senderId],
    ...overrides,
  };
}
