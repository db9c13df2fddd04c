const RETRY_DELAY_MS = 1000;

/** Long-polls the fake services server for one member's commands and pushes. */
export function createEventFeed(fakeServicesClient) {
  const listeners = new Set();
  let abortController;

  async function pollEvents(userId, signal) {
    let cursor;
    while (!signal.aborted) {
      const event = await fakeServicesClient
        .pollEvents({ userId, cursor }, signal)
        .catch(() => null);
      if (signal.aborted) return;
      if (event) {
        cursor = event.cursor;
        listeners.forEach((listener) => listener(event));
      } else {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }

  const stopPolling = () => abortController?.abort();

  return {
    startPolling(userId) {
      stopPolling();
      abortController = new AbortController();
      pollEvents(userId, abortController.signal);
    },
    stopPolling,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
