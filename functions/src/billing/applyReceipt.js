import { createHash } from 'node:crypto';

import { OperationError } from '../../domain/errors.js';
import { DAY_MS } from '../../domain/durations.js';
import {
  calculateSubscriptionEnd,
  EXPIRY_REMINDER_DAY_COUNT,
  findSubscriptionPlan,
  isSubscriptionActive,
} from '../../domain/subscription.js';
import { assertActive } from '../api/access.js';
import { getSubscriptionReference, toSubscription } from './subscriptions.js';

// Hashed, because a store's id may contain '/' and the record outlives the member's account.
function getReceiptReference(firestore, receiptId) {
  return firestore.doc(`receipts/${createHash('sha256').update(receiptId).digest('hex')}`);
}

function buildSubscription({ userId, plan, currentSubscription, now }) {
  const startsAt = isSubscriptionActive(currentSubscription, now)
    ? currentSubscription.endsAt
    : now;
  const endsAt = calculateSubscriptionEnd({ plan, currentEndsAt: startsAt, now });
  const remindAt = new Date(endsAt.getTime() - EXPIRY_REMINDER_DAY_COUNT * DAY_MS);
  return { userId, plan, startsAt, endsAt, active: true, remindAt };
}

/** Verifies a store receipt and extends the caller's subscription, once per receipt. */
export async function applyReceipt({ firestore, receiptVerifier, caller, now }, { receipt }) {
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase || !findSubscriptionPlan(purchase.plan)) {
    throw new OperationError('receiptInvalid', 'receipt is not a verified purchase of a plan');
  }

  return firestore.runTransaction(async (transaction) => {
    const [user, appliedReceipt, subscriptionSnapshot] = await transaction.getAll(
      firestore.doc(`users/${caller.uid}`),
      getReceiptReference(firestore, purchase.receiptId),
      getSubscriptionReference(firestore, caller.uid),
    );
    assertActive({ user: user.data() });
    const currentSubscription = toSubscription(subscriptionSnapshot);

    if (appliedReceipt.exists) {
      if (appliedReceipt.get('userId') !== caller.uid) {
        throw new OperationError('receiptAlreadyUsed', 'receipt was applied to another account');
      }
      const { plan, endsAt } = currentSubscription;
      return { plan, endsAt: endsAt.getTime(), wasAlreadyApplied: true };
    }

    const { plan } = purchase;
    const subscription = buildSubscription({ userId: caller.uid, plan, currentSubscription, now });
    transaction.create(appliedReceipt.ref, { userId: caller.uid, plan, appliedAt: now });
    transaction.set(subscriptionSnapshot.ref, subscription);
    return { plan, endsAt: subscription.endsAt.getTime(), wasAlreadyApplied: false };
  });
}
