import { subscribeToNotifications } from '../api/notifications.js';

/** The PushService of a build without a push adapter: it delivers only while the app is open. */
export function createPushService(apiClient) {
  return {
    register: async () => 'granted',
    onReceive: (listener) => subscribeToNotifications(apiClient, listener),
  };
}
