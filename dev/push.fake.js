/** The server half of PushService as a log in this process's memory. */
export function createInMemoryPushService() {
  const pushes = [];

  return {
    async send(userId, payload) {
      pushes.push({ userId, payload, sentAt: Date.now() });
    },
    listSent: (userId) => pushes.filter((push) => !userId || push.userId === userId),
  };
}

/** The server half of PushService, logging to the fake services server. */
export function createFakePushSender(fakeServicesClient) {
  return { send: fakeServicesClient.sendPush };
}

/** The app half of PushService. */
export function createFakePushService({ fakeState, eventFeed }) {
  return {
    register: async () => (fakeState.getState().areNotificationsDenied ? 'denied' : 'granted'),
    onReceive: (listener) =>
      eventFeed.subscribe(({ pushes }) => {
        const { areNotificationsDenied, isOffline } = fakeState.getState();
        if (areNotificationsDenied || isOffline) return;
        pushes.forEach(({ payload }) => listener(payload));
      }),
  };
}
