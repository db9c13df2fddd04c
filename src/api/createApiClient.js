import { FUNCTIONS_REGION } from '@hidamari/functions/domain/region.js';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the Firebase handles that every other function in this directory takes first. */
export function createApiClient({ firebaseConfig, authPersistence, appName }) {
  const app = initializeApp(firebaseConfig, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
