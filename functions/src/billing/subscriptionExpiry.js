import { isSubscriptionActive } from '../../domain/subscription.js';
import { notifyMember } from '../notifications/notifyMember.js';
import { toSubscription } from './subscriptions.js';

// The precondition fails if a renewal came after `snapshot` was read, so it is never overwritten.
function updateIfUnchanged(snapshot, changes) {
  return snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
}

export async function expireSubscription(snapshot) {
  await updateIfUnchanged(snapshot, { active: false, remindAt: null });
}

/** Clears `remindAt` before sending, so the member gets at most one reminder. */
export async function sendExpiryReminder(context, snapshot) {
  await updateIfUnchanged(snapshot, { remindAt: null });
  if (isSubscriptionActive(toSubscription(snapshot), context.now)) {
    await notifyMember(context, snapshot.id, { type: 'planExpiring' });
  }
}
