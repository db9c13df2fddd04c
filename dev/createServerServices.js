import { fakeReceiptVerifier } from './billing.fake.js';
import { createFakeMediaStore } from './mediaStore.fake.js';
import { createFakePushSender } from './push.fake.js';
import { APP_SECRET } from './settings.js';

export function createServerServices(fakeServicesClient) {
  return {
    appSecret: APP_SECRET,
    mediaStore: createFakeMediaStore(fakeServicesClient),
    pushService: createFakePushSender(fakeServicesClient),
    receiptVerifier: fakeReceiptVerifier,
  };
}
