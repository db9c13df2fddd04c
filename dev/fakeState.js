export const DEFAULT_FAKE_STATE = {
  isOffline: false,
  shouldFailUploads: false,
  isCameraDenied: false,
  arePhotosDenied: false,
  areNotificationsDenied: false,
  billingOutcome: 'purchased',
};

/**
 * The commands in force for one app instance: the fake services server's state for the signed-in
 * member, with this instance's own overrides on top.
 */
export function createFakeState(initialOverrides = {}) {
  const listeners = new Set();
  let serverState = DEFAULT_FAKE_STATE;
  let overrides = initialOverrides;

  const getState = () => ({ ...serverState, ...overrides });
  const notifyListeners = () => listeners.forEach((listener) => listener(getState()));

  return {
    getState,
    setServerState(state) {
      serverState = state;
      notifyListeners();
    },
    setOverrides(changes) {
      overrides = { ...overrides, ...changes };
      notifyListeners();
    },
    /** Calls `listener` with the current value of `key` and again whenever it changes. */
    subscribe(key, listener) {
      let lastValue = getState()[key];
      const handleState = (state) => {
        if (state[key] === lastValue) return;
        lastValue = state[key];
        listener(lastValue);
      };
      listeners.add(handleState);
      listener(lastValue);
      return () => listeners.delete(handleState);
    },
  };
}
