import { defineSecret, projectID } from 'firebase-functions/params';

import { FUNCTIONS_REGION } from './domain/region.js';
import { createReceiptVerifier } from './src/billing/receiptVerifier.js';
import { createFunctions } from './src/createFunctions.js';
import { createFirestoreMediaStore } from './src/media/firestoreMediaStore.js';
import { createInboxPushService } from './src/notifications/inboxPushService.js';

const appSecretParameter = defineSecret('APP_SECRET');

function createServices({ firestore }) {
  const appSecret = appSecretParameter.value();
  const baseUrl = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net/serveMedia`;
  return {
    appSecret,
    mediaStore: createFirestoreMediaStore({ firestore, appSecret, baseUrl }),
    pushService: createInboxPushService({ firestore }),
    receiptVerifier: createReceiptVerifier(),
  };
}

export const {
  handleApiRequest,
  handleUploadRequest,
  serveMedia,
  deliverMessage,
  syncMemberSearchIndex,
  handleAuthUserDeleted,
  runMaintenance,
} = createFunctions({ createServices, secrets: [appSecretParameter] });
