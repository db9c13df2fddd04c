import { connectAuthEmulator, onAuthStateChanged } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createApiClient } from '../src/api/createApiClient.js';
import { createFakeBillingService } from './billing.fake.js';
import { createEventFeed } from './fakeServices/createEventFeed.js';
import { createFakeServicesClient } from './fakeServices/createFakeServicesClient.js';
import { createFakeState } from './fakeState.js';
import { installFakeNetwork } from './network.fake.js';
import { getPorts } from './ports.js';
import { createFakePushService } from './push.fake.js';
import { FIREBASE_CONFIG, LOOPBACK_HOST } from './settings.js';

/** Builds the app's `services` on the emulators and the fakes at `host`. */
export function createDevApp({
  host = LOOPBACK_HOST,
  ports = getPorts(),
  authPersistence,
  appName,
  initialFakeState,
}) {
  const getOrigin = (port) => `http://${host}:${port}`;
  const apiClient = createApiClient({ firebaseConfig: FIREBASE_CONFIG, authPersistence, appName });
  connectAuthEmulator(apiClient.auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(apiClient.firestore, host, ports.firestore);
  connectFunctionsEmulator(apiClient.functions, host, ports.functions);

  const fakeServicesClient = createFakeServicesClient({ host, ports });
  const fakeState = createFakeState(initialFakeState);
  const eventFeed = createEventFeed(fakeServicesClient);
  const getUserId = () => apiClient.auth.currentUser?.uid;

  const disposers = [
    installFakeNetwork({
      fakeState,
      firestore: apiClient.firestore,
      emulatorOrigins: [ports.auth, ports.firestore, ports.functions].map(getOrigin),
      unreachableUrl: `${fakeServicesClient.baseUrl}/unreachable`,
    }),
    eventFeed.subscribe(({ state }) => fakeState.setServerState(state)),
    onAuthStateChanged(apiClient.auth, (user) => eventFeed.startPolling(user?.uid)),
    eventFeed.stopPolling,
  ];

  return {
    services: {
      apiClient,
      billingService: createFakeBillingService({ fakeState, fakeServicesClient, getUserId }),
      pushService: createFakePushService({ fakeState, eventFeed }),
      crashReporter: { captureException: (error) => console.error(error) },
      appInfo: { version: 'development', supportEmail: 'support@example.com' },
    },
    fakeState,
    fakeServicesClient,
    dispose: () => disposers.forEach((disposer) => disposer()),
  };
}
