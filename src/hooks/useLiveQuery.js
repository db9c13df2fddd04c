import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { subscribeWhenSignedIn } from '../api/session.js';
import { subscribeWithRetry } from '../api/subscribeWithRetry.js';
import { useApiClient } from '../context/ServicesContext.js';

/**
 * Mirrors a Firestore listener into the persisted query cache, so its data is available offline.
 * `subscribe(onData, onError)` returns an unsubscribe, and runs again when `queryKey` changes.
 */
export function useLiveQuery({ queryKey, subscribe, isEnabled = true }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const { data, dataUpdatedAt } = useQuery({ queryKey, queryFn: skipToken });
  const [failure, setFailure] = useState(null);
  const [restartCount, setRestartCount] = useState(0);
  const refetch = useCallback(() => setRestartCount((count) => count + 1), []);

  const startListener = useEffectEvent(() =>
    subscribeWithRetry(
      subscribe,
      (newData) => {
        queryClient.setQueryData(queryKey, newData);
        setFailure(null);
      },
      (error) => setFailure({ queryHash, error }),
    ),
  );

  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeWhenSignedIn(apiClient, () => startListener());
  }, [apiClient, queryHash, isEnabled, restartCount]);

  return {
    data,
    dataUpdatedAt,
    error: failure?.queryHash === queryHash ? failure.error : null,
    refetch,
  };
}
