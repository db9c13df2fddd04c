import { DAY_MS } from '@hidamari/functions/domain/durations.js';
import { isSubscriptionActive } from '@hidamari/functions/domain/subscription.js';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useMember } from '../../../context/SessionContext.js';
import { useOwnDocument } from '../../../hooks/useOwnDocument.js';

function subscribeToExpiry(endsAt, onChange) {
  let timer;
  function checkExpiry() {
    clearTimeout(timer);
    onChange();
    const remainingMs = endsAt - Date.now();
    // setTimeout overflows after 24.8 days, so the delay is capped and the check repeats.
    if (remainingMs > 0) timer = setTimeout(checkExpiry, Math.min(remainingMs, DAY_MS));
  }
  checkExpiry();
  // Timers are paused while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(checkExpiry);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/**
 * `subscription` is undefined while loading and null if there is none; women have none.
 * `isActive` changes to false at `endsAt`, without a write on the server.
 */
export function useSubscription() {
  const isMale = useMember().gender === 'male';
  const query = useOwnDocument('subscriptions', { isEnabled: isMale });
  const subscription = isMale ? query.data : null;
  const endsAt = subscription?.endsAt ?? 0;
  const isActive = useSyncExternalStore(
    useCallback((onChange) => subscribeToExpiry(endsAt, onChange), [endsAt]),
    () => isSubscriptionActive(subscription, Date.now()),
  );
  return { subscription, isActive, query };
}
