import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Mirrors a Firestore listener into the persisted query cache, so its data is available offline.
 * `subscribe(onData, onError)` returns an unsubscribe, and runs again when `queryKey` changes.
 * Firestore ends a listener on error; it is restarted with exponential backoff.
 */
export function useLiveQuery({ queryKey, subscribe, isEnabled = true }) {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const { data, dataUpdatedAt } = useQuery({ queryKey, queryFn: skipToken });
  const [failure, setFailure] = useState(null);
  const [restartCount, setRestartCount] = useState(0);

  const startListener = useEffectEvent((onSuccess, onError) =>
    subscribe((newData) => {
      queryClient.setQueryData(queryKey, newData);
      onSuccess();
    }, onError),
  );

  useEffect(() => {
    if (!isEnabled) return undefined;
    let retryDelayMs = INITIAL_RETRY_DELAY_MS;
    let retryTimer;
    let unsubscribe = startListener(handleSuccess, handleError);

    function handleSuccess() {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      setFailure(null);
    }

    function handleError(error) {
      setFailure({ queryHash, error });
      retryTimer = setTimeout(() => {
        unsubscribe = startListener(handleSuccess, handleError);
      }, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [queryHash, isEnabled, restartCount]);

  return {
    data,
    dataUpdatedAt,
    error: failure?.queryHash === queryHash ? failure.error : null,
    refetch: () => setRestartCount((count) => count + 1),
  };
}
