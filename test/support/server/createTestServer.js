import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { fakeReceiptVerifier } from '../../../dev/billing.fake.js';
import { createInMemoryMediaStore } from '../../../dev/mediaStore.fake.js';
import { createInMemoryPushService } from '../../../dev/push.fake.js';
import { APP_SECRET } from '../../../dev/settings.js';
import { apiOperations } from '../../../functions/src/api/apiOperations.js';
import { runOperation } from '../../../functions/src/api/runOperation.js';
import { uploadOperations } from '../../../functions/src/api/uploadOperations.js';
import { createTestProjectId } from '../createTestProjectId.js';
import { createTestIdentity, createTestMember } from './createTestMember.js';

export const TEST_START_TIME = new Date('2027-01-15T12:00:00+09:00');

/**
 * The server in this process, on an empty emulator project in which no triggers run.
 * `services` replaces individual dependencies, such as `mediaStore`.
 */
export function createTestServer(services = {}) {
  const projectId = createTestProjectId();
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const dependencies = {
    firestore,
    auth: getAuth(app),
    appSecret: APP_SECRET,
    mediaStore: createInMemoryMediaStore(),
    pushService: createInMemoryPushService(),
    receiptVerifier: fakeReceiptVerifier,
    ...services,
  };
  let now = TEST_START_TIME;
  const createContext = () => ({ ...dependencies, now });

  /** Calls through the guard as `member`, or signed out for null. `member.claims` join the token. */
  function callOperation(member, operation, input) {
    const authData = member && {
      uid: member.uid,
      token: { email: member.email, auth_time: Math.floor(now / 1000), ...member.claims },
    };
    const operations = { ...apiOperations, ...uploadOperations };
    return runOperation({ operations, dependencies, authData, operation, input, now });
  }

  const sendLike = (sender, recipient) =>
    callOperation(sender, 'createLike', { memberId: recipient.uid });

  return {
    ...dependencies,
    projectId,
    createContext,
    callOperation,
    sendLike,
    getNow: () => now,
    setNow(instant) {
      now = new Date(instant);
    },
    advanceClock(durationMs) {
      now = new Date(now.getTime() + durationMs);
    },
    createTestMember: (overrides) => createTestMember(createContext(), overrides),
    async createAuthUser() {
      const identity = createTestIdentity();
      await dependencies.auth.createUser(identity);
      return identity;
    },
    async createMatch(firstMember, secondMember) {
      await sendLike(firstMember, secondMember);
      return (await sendLike(secondMember, firstMember)).match.matchId;
    },
    async listAllItems(member, operation, input = {}) {
      const items = [];
      let cursor = null;
      do {
        const page = await callOperation(member, operation, { ...input, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    readDocument: async (path) => (await firestore.doc(path).get()).data() ?? null,
    readCollection: async (path) =>
      (await firestore.collection(path).get()).docs.map((doc) => ({ id: doc.id, ...doc.data() })),
    close: () => deleteApp(app),
  };
}

/** Returns an object that holds a new `createTestServer()` during each test of the file. */
export function setUpTestServer() {
  const server = {};
  beforeEach(() => {
    Object.assign(server, createTestServer());
  });
  afterEach(() => server.close());
  return server;
}
