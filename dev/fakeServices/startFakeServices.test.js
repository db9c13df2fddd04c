import { randomUUID } from 'node:crypto';
import { createFakeBillingService, fakeReceiptVerifier } from '../billing.fake.js';
import { createFakeState } from '../fakeState.js';
import { createFakeMediaStore } from '../mediaStore.fake.js';
import { createFakeServicesClient } from './createFakeServicesClient.js';
import { startFakeServices } from './startFakeServices.js';

const IMAGE = Buffer.from('image bytes');
let server;
let fakeServicesClient;

beforeAll(async () => {
  server = await startFakeServices({ port: 0 });
  fakeServicesClient = createFakeServicesClient({ ports: { fakeServices: server.port } });
});

afterAll(() => server.stop());

describe('media', () => {
  test('serves an uploaded file until it is removed', async () => {
    const mediaStore = createFakeMediaStore(fakeServicesClient);
    const url = await mediaStore.getUrl('photos/owner/photo');

    await mediaStore.upload('photos/owner/photo', IMAGE);
    expect(await (await fetch(url)).text()).toBe('image bytes');

    await mediaStore.remove('photos/owner/photo');
    expect((await fetch(url)).status).toBe(404);
  });

  test('fails uploads only for the commanded member', async () => {
    const mediaStore = createFakeMediaStore(fakeServicesClient);
    await fakeServicesClient.setFakeState({ shouldFailUploads: true }, 'failing');

    await expect(mediaStore.upload('photos/failing/photo', IMAGE)).rejects.toThrow('503');
    await expect(mediaStore.upload('photos/other/photo', IMAGE)).resolves.toBeUndefined();
  });
});

describe('events', () => {
  test("delivers only the member's own pushes sent after the cursor", async () => {
    const userId = randomUUID();
    await fakeServicesClient.sendPush(userId, { type: 'like' });
    const { cursor } = await fakeServicesClient.pollEvents({ userId });

    const nextEvent = fakeServicesClient.pollEvents({ userId, cursor });
    await fakeServicesClient.sendPush('other', { type: 'message' });
    await fakeServicesClient.sendPush(userId, { type: 'match' });

    expect((await nextEvent).pushes.map(({ payload }) => payload.type)).toEqual(['match']);
  });

  test('rejects an unknown state key', async () => {
    await expect(fakeServicesClient.setFakeState({ offline: true })).rejects.toThrow('offline');
  });
});

describe('billing', () => {
  function createBillingService(billingOutcome) {
    const userId = randomUUID();
    const fakeState = createFakeState({ billingOutcome });
    return createFakeBillingService({ fakeState, fakeServicesClient, getUserId: () => userId });
  }

  test('issues a receipt that verifies as the purchased plan', async () => {
    const { receipt } = await createBillingService('purchased').purchase('m6');

    expect(await fakeReceiptVerifier.verifyReceipt(receipt)).toMatchObject({ plan: 'm6' });
  });

  test.each(['cancelled', 'failed', 'unavailable'])('records no %s purchase', async (status) => {
    const billingService = createBillingService(status);

    expect(await billingService.purchase('m1')).toEqual({ status });
    expect(await billingService.restore()).toEqual([]);
  });

  test('keeps an interrupted purchase as the current entitlement', async () => {
    const billingService = createBillingService('interrupted');

    expect(await billingService.purchase('m1')).toEqual({ status: 'failed' });
    expect(await billingService.currentEntitlement()).toMatchObject({ plan: 'm1' });
  });

  test.each(['forged', 'fake-receipt:m2:id'])('does not verify the receipt %s', async (receipt) => {
    expect(await fakeReceiptVerifier.verifyReceipt(receipt)).toBeNull();
  });
});
