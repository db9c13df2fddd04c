const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Runs `subscribe(onData, onError)` and returns an unsubscribe. Firestore ends a listener on
 * error, so it is restarted with exponential backoff.
 */
export function subscribeWithRetry(subscribe, onData, onError) {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;
  let unsubscribe = subscribe(handleData, handleError);

  function handleData(data) {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onData(data);
  }

  function handleError(error) {
    retryTimer = setTimeout(() => {
      unsubscribe = subscribe(handleData, handleError);
    }, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onError?.(error);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
