import { randomUUID } from 'node:crypto';
import { apiOperations } from '@hidamari/functions/src/api/apiOperations.js';
import { runOperation } from '@hidamari/functions/src/api/runOperation.js';
import { uploadOperations } from '@hidamari/functions/src/api/uploadOperations.js';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createServerServices } from '../createServerServices.js';
import { createFakeServicesClient } from '../fakeServices/createFakeServicesClient.js';
import { getPorts } from '../ports.js';
import { LOOPBACK_HOST, PROJECT_ID } from '../settings.js';

const operations = { ...apiOperations, ...uploadOperations };

/** Runs the real handlers in this process, on a running stack's emulators and fake services. */
export function connectBackend({ host = LOOPBACK_HOST, ports = getPorts() } = {}) {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  const auth = getAuth(app);
  const services = createServerServices(createFakeServicesClient({ host, ports }));
  const dependencies = { firestore, auth, ...services };

  async function callOperation(uid, operation, input, now = new Date()) {
    const { email, customClaims } = await auth.getUser(uid);
    const token = { uid, email, auth_time: Math.floor(now / 1000), ...customClaims };
    const authData = { uid, token };
    return runOperation({ operations, dependencies, authData, operation, input, now });
  }

  return {
    ports,
    firestore,
    auth,
    dependencies,
    callOperation,
    createContext: (now = new Date()) => ({ ...dependencies, now }),
    close: () => deleteApp(app),
  };
}
