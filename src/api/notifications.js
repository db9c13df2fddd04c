import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeToQuery } from './snapshots.js';
import { subscribeWithRetry } from './subscribeWithRetry.js';

const INBOX_WINDOW_SIZE = 5;

/** Calls `onPayload` for each notification that reaches the member's inbox from now on. */
export function subscribeToNotifications(apiClient, onPayload) {
  const newestNotifications = query(
    collection(apiClient.firestore, 'notifications'),
    where('userId', '==', apiClient.auth.currentUser.uid),
    orderBy('createdAt', 'desc'),
    limit(INBOX_WINDOW_SIZE),
  );
  // The first snapshot is the baseline, so the result does not depend on the phone's clock.
  // The baseline outlives a restart of the listener, which then reports what it missed.
  let newestCreatedAt = null;

  function handleNotifications(notifications) {
    const baseline = newestCreatedAt;
    newestCreatedAt = Math.max(baseline ?? 0, notifications[0]?.createdAt ?? 0);
    if (baseline === null) return;
    const arrivals = notifications.filter(({ createdAt }) => createdAt > baseline).reverse();
    for (const { payload } of arrivals) onPayload(payload);
  }

  return subscribeWithRetry(
    (onData, onError) => subscribeToQuery(newestNotifications, onData, onError),
    handleNotifications,
  );
}
