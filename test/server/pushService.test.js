import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { createInboxPushService } from '@hidamari/functions/src/notifications/inboxPushService.js';

import { createEventFeed } from '../../dev/fakeServices/createEventFeed.js';
import { createFakeServicesClient } from '../../dev/fakeServices/createFakeServicesClient.js';
import { startFakeServices } from '../../dev/fakeServices/startFakeServices.js';
import { createFakeState } from '../../dev/fakeState.js';
import { createFakePushSender, createFakePushService } from '../../dev/push.fake.js';
import { createPushService } from '../../src/services/pushService.js';
import { setUpRulesEnvironment } from '../support/rules/setUpRulesEnvironment.js';
import { createTestServer } from '../support/server/createTestServer.js';

const PROBE_INTERVAL_MS = 100;
const PROBE_PAYLOAD = { type: 'like', title: 'Probe', body: 'Probe' };

const server = createTestServer();
const { getFirestoreAs } = setUpRulesEnvironment(server.projectId);
const disposers = [];
let fakeServer;

beforeAll(async () => {
  fakeServer = await startFakeServices({ port: 0 });
});
afterEach(() => disposers.splice(0).forEach((dispose) => dispose()));
afterAll(() => Promise.all([fakeServer.stop(), server.close()]));

/** Each factory returns both halves of a PushService, with the app half signed in as `uid`. */
const IMPLEMENTATIONS = {
  production: (uid) => ({
    ...createInboxPushService(server),
    ...createPushService({ firestore: getFirestoreAs(uid), auth: { currentUser: { uid } } }),
  }),
  fake(uid) {
    const client = createFakeServicesClient({ ports: { fakeServices: fakeServer.port } });
    const eventFeed = createEventFeed(client);
    eventFeed.startPolling(uid);
    disposers.push(eventFeed.stopPolling);
    return {
      ...createFakePushSender(client),
      ...createFakePushService({ fakeState: createFakeState(), eventFeed }),
    };
  },
};

const createPayload = (title) => ({
  type: 'message',
  title,
  body: '本文',
  matchId: 'first_second',
});

describe.each(Object.entries(IMPLEMENTATIONS))('the %s PushService', (_name, createService) => {
  let uid, pushService;

  beforeEach(() => {
    uid = randomUUID();
    pushService = createService(uid);
  });

  /** Subscribes, and sends probes until one arrives: `onReceive` does not signal readiness. */
  async function startListening() {
    const emitter = new EventEmitter();
    const payloads = [];
    let isListening = false;
    const unsubscribe = pushService.onReceive((payload) => {
      isListening = true;
      if (payload.title !== PROBE_PAYLOAD.title) payloads.push(payload);
      emitter.emit('payload');
    });
    disposers.push(unsubscribe);
    while (!isListening) {
      await pushService.send(uid, PROBE_PAYLOAD);
      await delay(PROBE_INTERVAL_MS);
    }

    async function waitForPayloads(count) {
      while (payloads.length < count) await once(emitter, 'payload');
      return payloads;
    }
    return { payloads, waitForPayloads, unsubscribe };
  }

  test('register resolves to granted', async () => {
    expect(await pushService.register()).toBe('granted');
  });

  test('delivers each payload unchanged, once and in order', async () => {
    const { waitForPayloads } = await startListening();
    const sentPayloads = ['First', 'Second', 'Third'].map(createPayload);
    for (const payload of sentPayloads) await pushService.send(uid, payload);

    expect(await waitForPayloads(3)).toEqual(sentPayloads);
  });

  test("does not deliver another member's payload", async () => {
    const { waitForPayloads } = await startListening();
    await pushService.send(randomUUID(), createPayload('Other'));
    await pushService.send(uid, createPayload('Own'));

    expect(await waitForPayloads(1)).toEqual([createPayload('Own')]);
  });

  test('does not replay a payload from before the app started', async () => {
    await pushService.send(uid, createPayload('Earlier'));
    pushService = createService(uid);
    const { waitForPayloads } = await startListening();
    await pushService.send(uid, createPayload('Later'));

    expect(await waitForPayloads(1)).toEqual([createPayload('Later')]);
  });

  test('stops calling a listener after it unsubscribes', async () => {
    const formerListener = await startListening();
    const currentListener = await startListening();
    formerListener.unsubscribe();
    await pushService.send(uid, createPayload('Later'));
    await currentListener.waitForPayloads(1);

    expect(formerListener.payloads).toEqual([]);
  });
});
