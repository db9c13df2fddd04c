import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { getChatSummaryReference, readPartnerId } from './chatDocuments.js';

const BATCH_SIZE = 200;

/** Sets `readAt` on the partner's messages and resets the count, with no lock to stall delivery. */
export async function markMessagesRead(context, { matchId }) {
  const { firestore, caller, now } = context;
  const partnerId = await readPartnerId(context, matchId);
  const summaryReference = getChatSummaryReference(firestore, caller.uid, partnerId);
  const unreadQuery = firestore
    .collection(`matches/${matchId}/messages`)
    .where('senderId', '==', partnerId)
    .where('deliveryStatus', '==', 'delivered')
    .where('readAt', '==', null)
    .select()
    .limit(BATCH_SIZE);

  // The repeated query also finds a message delivered just before the count was reset.
  let unreadMessages = await unreadQuery.get();
  do {
    const batch = firestore.batch().update(summaryReference, { unreadCount: 0 });
    for (const { ref } of unreadMessages.docs) batch.update(ref, { readAt: now });
    await ignoreNotFound(batch.commit());
    unreadMessages = await unreadQuery.get();
  } while (!unreadMessages.empty);
}
