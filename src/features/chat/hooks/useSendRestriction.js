import { getSendRestriction } from '@hidamari/functions/domain/sendRestriction.js';
import { useMember } from '../../../context/SessionContext.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useSubscription } from '../../membership/hooks/useSubscription.js';

/** Returns the errorCode that locks the composer, 'loading' until that is known, or null. */
export function useSendRestriction(matchState) {
  const user = useMember();
  const isOnline = useIsOnline();
  const { subscription, isActive, query } = useSubscription();
  // useSubscription has compared endsAt with the clock, and renders again when the result changes.
  const restriction = getSendRestriction({
    user,
    matchState,
    subscription: isActive ? subscription : null,
    now: 0,
  });
  const isSubscriptionLoading = subscription === undefined && isOnline && !query.error;
  return restriction === 'subscriptionRequired' && isSubscriptionLoading ? 'loading' : restriction;
}
