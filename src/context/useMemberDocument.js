import { useCallback, useEffect, useState } from 'react';
import { AUTH_TIMEOUT_MS } from '../api/auth.js';
import { subscribeToDocument } from '../api/snapshots.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { queryKeys } from '../storage/queryKeys.js';
import { useApiClient } from './ServicesContext.js';

/**
 * Listens to the users document of `memberId`. A listener never times out, so `isUnreachable`
 * reports a first snapshot that is overdue or cannot arrive.
 */
export function useMemberDocument(memberId) {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { data: member, refetch } = useLiveQuery({
    queryKey: queryKeys.ownDocument('users', memberId),
    subscribe: (onData, onError) =>
      subscribeToDocument(apiClient, `users/${memberId}`, onData, onError),
    isEnabled: memberId !== null,
  });
  const isLoading = memberId !== null && member === undefined;
  if (hasTimedOut && !isLoading) setHasTimedOut(false);

  useEffect(() => {
    if (!isLoading || !isOnline || hasTimedOut) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), AUTH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, isOnline, hasTimedOut]);

  const reloadMember = useCallback(() => {
    setHasTimedOut(false);
    refetch();
  }, [refetch]);

  return { member, isUnreachable: isLoading && (hasTimedOut || !isOnline), reloadMember };
}
