import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { region as selectV1Region } from 'firebase-functions/v1';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION } from '../domain/region.js';
import { apiOperations } from './api/apiOperations.js';
import { createCallableHandler } from './api/createCallableHandler.js';
import { deliverMessage } from './chat/deliverMessage.js';
import { eraseMember } from './erasure/eraseMember.js';
import { runMaintenance } from './maintenance/runMaintenance.js';
import { serveMedia } from './media/serveMedia.js';
import { syncMemberSearchIndex } from './members/memberSearchIndex.js';

const LONG_TIMEOUT_SECONDS = 540;

/**
 * Returns the deployed functions. `createServices({ firestore })` runs on an instance's first
 * invocation, because the values of `secrets` are not available during deployment.
 */
export function createFunctions({ createServices, secrets = [] }) {
  const app = initializeApp();
  const options = { region: FUNCTIONS_REGION, secrets };

  let dependencies;
  function getDependencies() {
    const firestore = getFirestore(app);
    dependencies ??= { firestore, auth: getAuth(app), ...createServices({ firestore }) };
    return dependencies;
  }
  const createContext = () => ({ ...getDependencies(), now: new Date() });

  return {
    handleApiRequest: onCall(
      { ...options, memory: '512MiB', timeoutSeconds: LONG_TIMEOUT_SECONDS },
      createCallableHandler({ loadOperations: () => apiOperations, getDependencies }),
    ),

    // Decoding a 64-megapixel image takes hundreds of megabytes, hence the low concurrency.
    handleUploadRequest: onCall(
      { ...options, memory: '2GiB', concurrency: 4 },
      createCallableHandler({
        // Imported on demand to keep sharp out of the other functions' cold starts.
        loadOperations: async () => (await import('./api/uploadOperations.js')).uploadOperations,
        getDependencies,
      }),
    ),

    serveMedia: onRequest({ ...options, memory: '512MiB' }, (request, response) =>
      serveMedia(createContext(), request, response),
    ),

    deliverMessage: onDocumentCreated(
      { ...options, document: 'matches/{matchId}/messages/{messageId}', retry: true },
      ({ params }) => deliverMessage(createContext(), params),
    ),

    syncMemberSearchIndex: onDocumentWritten(
      { ...options, document: 'profiles/{memberId}', retry: true },
      ({ params }) => syncMemberSearchIndex(createContext(), params.memberId),
    ),

    // A first-generation trigger, which limits the runtime in firebase.json to nodejs22.
    handleAuthUserDeleted: selectV1Region(FUNCTIONS_REGION)
      .runWith({ secrets, failurePolicy: true, timeoutSeconds: LONG_TIMEOUT_SECONDS })
      .auth.user()
      .onDelete(({ uid, email }) => eraseMember(createContext(), uid, email)),

    runMaintenance: onSchedule(
      { ...options, schedule: 'every 15 minutes', timeoutSeconds: LONG_TIMEOUT_SECONDS },
      () => runMaintenance(createContext()),
    ),
  };
}
