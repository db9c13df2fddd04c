import { isSubscriptionActive } from './subscription.js';

/**
 * Returns the errorCode that stops `user` from sending a message, or null if nothing does.
 * `canSendMessage` in firestore.rules mirrors this function.
 */
export function getSendRestriction({ user, matchState, subscription, now }) {
  if (user?.status === 'suspended') return 'accountSuspended';
  if (user?.status !== 'active') return 'accountUnavailable';
  if (matchState !== 'active') return 'matchClosed';
  if (user.idStatus !== 'approved') return 'idVerificationRequired';
  if (user.gender !== 'female' && !isSubscriptionActive(subscription, now)) {
    return 'subscriptionRequired';
  }
  return null;
}
