import { FieldValue } from 'firebase-admin/firestore';

import { maskContactDetails } from '../../domain/contactMasking.js';
import { MESSAGE_COUNT_TO_UNMASK } from '../../domain/limits.js';
import { getSendRestriction } from '../../domain/sendRestriction.js';
import { incrementRateLimitUsage, readRateLimitUsage } from '../api/rateLimits.js';
import { getSubscriptionReference, toSubscription } from '../billing/subscriptions.js';
import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { notifyMember } from '../notifications/notifyMember.js';
import {
  createDeliveredMessagesQuery,
  getChatSummaryReference,
  getPartnerId,
} from './chatDocuments.js';

function createPreviewFields({ body, senderId, sentAt }) {
  return { lastMessage: { body, senderId, sentAt }, hasMessages: true, updatedAt: sentAt };
}

// Not through the transaction: locking documents that every delivery writes stalls it for seconds.
async function readDeliveryState(firestore, message, recipientId) {
  const [[senderSummary, recipientSummary], usage] = await Promise.all([
    firestore.getAll(
      getChatSummaryReference(firestore, message.senderId, recipientId),
      getChatSummaryReference(firestore, recipientId, message.senderId),
    ),
    // Counted in the minute of sending, so that a backlog delivered at once is not refused.
    readRateLimitUsage({ firestore, now: message.sentAt.toDate() }, message.senderId, 'messages'),
  ]);
  return { message, recipientId, senderSummary, recipientSummary, usage };
}

function writeDelivery(transaction, messageReference, deliveryState) {
  const { message, recipientId, senderSummary, recipientSummary, usage } = deliveryState;
  const shouldMask = [senderSummary, recipientSummary].some(
    (summary) => summary.get('sentCount') < MESSAGE_COUNT_TO_UNMASK,
  );
  const body = shouldMask ? maskContactDetails(message.body) : message.body;
  const previewFields = createPreviewFields({ ...message, body });

  transaction.update(messageReference, {
    body,
    isMasked: body !== message.body,
    deliveryStatus: 'delivered',
    readerIds: [message.senderId, recipientId],
  });
  transaction.update(senderSummary.ref, { ...previewFields, sentCount: FieldValue.increment(1) });
  transaction.update(recipientSummary.ref, {
    ...previewFields,
    unreadCount: FieldValue.increment(1),
  });
  incrementRateLimitUsage(transaction, usage);
}

/** Resolves to the delivery state if this call delivered the message, and otherwise to null. */
function deliverOrReject({ firestore, now }, matchSnapshot, messageSnapshot) {
  const senderId = messageSnapshot.get('senderId');
  const recipientId = getPartnerId(matchSnapshot.data(), senderId);
  return firestore.runTransaction(async (transaction) => {
    const [[message, match, sender, subscription], deliveryState] = await Promise.all([
      transaction.getAll(
        messageSnapshot.ref,
        matchSnapshot.ref,
        firestore.doc(`users/${senderId}`),
        getSubscriptionReference(firestore, senderId),
      ),
      readDeliveryState(firestore, messageSnapshot.data(), recipientId),
    ]);
    // Triggers are at-least-once; skip unless deliveryStatus is still 'pending'.
    if (message.get('deliveryStatus') !== 'pending') return null;

    const restriction = getSendRestriction({
      user: sender.data(),
      matchState: match.get('state'),
      subscription: toSubscription(subscription),
      now,
    });
    const errorCode =
      restriction ?? (deliveryState.usage.remainingCount > 0 ? null : 'messageRateLimited');
    if (errorCode) {
      transaction.update(message.ref, { deliveryStatus: 'rejected', errorCode });
      return null;
    }
    writeDelivery(transaction, message.ref, deliveryState);
    return deliveryState;
  });
}

/**
 * Triggers are unordered, so a delivery can overwrite the preview of a newer message. Every writer
 * checks after its write, which leaves the newest message in place without locking the summaries.
 */
async function restoreNewestPreview(firestore, { matchId, messageId }, summaries) {
  const newestQuery = createDeliveredMessagesQuery(firestore, matchId).limit(1);
  let previewedId = messageId;
  for (;;) {
    const [newest] = (await newestQuery.get()).docs;
    if (!newest || newest.id === previewedId) return;
    const batch = firestore.batch();
    for (const { ref } of summaries) batch.update(ref, createPreviewFields(newest.data()));
    await ignoreNotFound(batch.commit());
    previewedId = newest.id;
  }
}

/** Delivers a pending message to its recipient, or marks it rejected with an errorCode. */
export async function deliverMessage(context, { matchId, messageId }) {
  const matchReference = context.firestore.doc(`matches/${matchId}`);
  const [match, message] = await context.firestore.getAll(
    matchReference,
    matchReference.collection('messages').doc(messageId),
  );
  if (!match.exists || message.get('deliveryStatus') !== 'pending') return;
  const deliveryState = await deliverOrReject(context, match, message);
  if (!deliveryState) return;

  const { recipientId, senderSummary, recipientSummary } = deliveryState;
  await Promise.all([
    restoreNewestPreview(context.firestore, { matchId, messageId }, [
      senderSummary,
      recipientSummary,
    ]),
    !recipientSummary.get('isMuted') &&
      notifyMember(context, recipientId, { type: 'message', matchId }),
  ]);
}
