import { MINUTE_MS } from '../../domain/durations.js';
import { expireSubscription, sendExpiryReminder } from '../billing/subscriptionExpiry.js';
import { deliverMessage } from '../chat/deliverMessage.js';
import { iterateQuery } from '../database/queries.js';
import { eraseMember } from '../erasure/eraseMember.js';
import { createAbandonedCleanupsQuery, finishFileCleanup } from '../media/fileCleanup.js';
import { finishRemoval } from '../moderation/sanctions.js';
import { removeIdImages } from '../verification/idSubmissions.js';

// A younger pending message is left to its trigger.
const STUCK_MESSAGE_AGE_MS = MINUTE_MS;

function listTasks(context) {
  const { firestore, now } = context;
  const subscriptions = firestore.collection('subscriptions');
  return [
    {
      query: firestore
        .collectionGroup('messages')
        .where('deliveryStatus', '==', 'pending')
        .where('sentAt', '<=', new Date(now.getTime() - STUCK_MESSAGE_AGE_MS))
        .orderBy('sentAt'),
      handleDocument: (message) =>
        deliverMessage(context, { matchId: message.get('matchId'), messageId: message.id }),
    },
    {
      query: subscriptions.where('active', '==', true).where('endsAt', '<=', now),
      handleDocument: expireSubscription,
    },
    {
      query: subscriptions.where('remindAt', '<=', now),
      handleDocument: (subscription) => sendExpiryReminder(context, subscription),
    },
    {
      query: firestore.collection('idSubmissions').where('isImageRemovalPending', '==', true),
      handleDocument: (submission) => removeIdImages(context, submission),
    },
    {
      query: firestore.collection('users').where('isRemovalPending', '==', true),
      handleDocument: ({ id }) => finishRemoval(context, id),
    },
    {
      query: firestore.collection('erasures'),
      handleDocument: ({ id }) => eraseMember(context, id),
    },
    {
      query: createAbandonedCleanupsQuery(context),
      handleDocument: (cleanup) => finishFileCleanup(context, cleanup.ref, cleanup.data()),
    },
  ];
}

/**
 * Expires subscriptions, sends their reminders and finishes interrupted work. A failing document
 * does not stop the others: the run rejects at its end, and the next run tries it again.
 */
export async function runMaintenance(context) {
  const errors = [];
  for (const { query, handleDocument } of listTasks(context)) {
    for await (const snapshot of iterateQuery(query)) {
      await handleDocument(snapshot).catch((error) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `maintenance failed for ${errors.length} documents`);
  }
}
