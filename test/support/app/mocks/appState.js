const listeners = new Set();

export const appStateMock = {
  currentState: 'active',
  addEventListener(eventType, listener) {
    if (eventType === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function setAppState(appState) {
  appStateMock.currentState = appState;
  listeners.forEach((listener) => listener(appState));
}
