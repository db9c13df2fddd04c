import { createFunctions } from '@hidamari/functions/src/createFunctions.js';
import { createServerServices } from '../createServerServices.js';
import { createFakeServicesClient } from '../fakeServices/createFakeServicesClient.js';

// The emulator reloads on changes inside this directory only, hence the watched-source symlink.

function createServices() {
  const host = process.env.HIDAMARI_HOST;
  const ports = { fakeServices: process.env.HIDAMARI_FAKE_SERVICES_PORT };
  return createServerServices(createFakeServicesClient({ host, ports }));
}

export const {
  handleApiRequest,
  handleUploadRequest,
  deliverMessage,
  syncMemberSearchIndex,
  handleAuthUserDeleted,
} = createFunctions({ createServices });
