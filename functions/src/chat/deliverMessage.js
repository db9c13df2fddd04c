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

// Read outside the transaction: locking documents that every delivery writes stalls it for seconds.
async function readDeliveryState(context, { matchReference, messageReference }) {
  const { firestore } = context;
  const [matchSnapshot, messageSnapshot] = await firestore.getAll(matchReference, messageReference);
  if (!matchSnapshot.exists || messageSnapshot.get('deliveryStatus') !== 'pending') return null;

  const message = messageSnapshot.data();
  const recipientId = getPartnerId(matchSnapshot.data(), message.senderId);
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

/** Resolves to true if this call delivered the message. */
function deliverOrReject({ firestore, now }, { matchReference, messageReference }, deliveryState) {
  const { senderId } = deliveryState.message;
  return firestore.runTransaction(async (transaction) => {
    const [message, match, sender, subscription] = await transaction.getAll(
      messageReference,
      matchReference,
      firestore.doc(`users/${senderId}`),
      getSubscriptionReference(firestore, senderId),
    );
    // Triggers are at-least-once; skip unless deliveryStatus is still 'pending'.
    if (message.get('deliveryStatus') !== 'pending') return false;

    const restriction = getSendRestriction({
      user: sender.data(),
      matchState: match.get('state'),
      subscription: toSubscription(subscription),
      now,
    });
    const errorCode =
      restriction ?? (deliveryState.usage.remainingCount > 0 ? null : 'messageRateLimited');
    if (errorCode) {
      transaction.update(messageReference, { deliveryStatus: 'rejected', errorCode });
      return false;
    }
    writeDelivery(transaction, messageReference, deliveryState);
    return true;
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
  const references = {
    matchReference,
    messageReference: matchReference.collection('messages').doc(messageId),
  };
  const deliveryState = await readDeliveryState(context, references);
  if (!deliveryState || !(await deliverOrReject(context, references, deliveryState))) return;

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
