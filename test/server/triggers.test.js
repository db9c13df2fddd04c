import { CONTACT_MASK } from '@hidamari/functions/domain/contactMasking.js';

import { connectBackend } from '../../dev/backend/connectBackend.js';
import { createMemberFactory } from '../../dev/backend/memberFactory.js';
import { buildPendingMessage } from '../support/server/chatFixtures.js';

// These run on the Functions emulator, to check that the deployed triggers reach their handlers.
let backend, factory;

beforeAll(async () => {
  backend = await connectBackend();
  factory = createMemberFactory(backend);
});
afterAll(() => backend.close());

function waitForSnapshot(reference, isExpected) {
  return new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot((snapshot) => {
      if (!isExpected(snapshot)) return;
      unsubscribe();
      resolve(snapshot);
    }, reject);
  });
}

test('creating a message triggers its masked delivery', async () => {
  const sender = await factory.createMember({ gender: 'female', visibility: 'all' });
  const recipient = await factory.createMember({ gender: 'male', visibility: 'all' });
  const matchId = await factory.createMatch(sender.uid, recipient.uid);
  const reference = await backend.firestore.collection(`matches/${matchId}/messages`).add(
    buildPendingMessage({
      matchId,
      senderId: sender.uid,
      body: '090-1234-5678',
      sentAt: new Date(),
    }),
  );

  const message = await waitForSnapshot(
    reference,
    (snapshot) => snapshot.get('deliveryStatus') !== 'pending',
  );

  expect(message.data()).toMatchObject({
    body: CONTACT_MASK,
    readerIds: [sender.uid, recipient.uid],
  });
});

test("deleting the Auth record triggers the member's erasure", async () => {
  const { uid } = await factory.createMember();
  await backend.auth.deleteUser(uid);

  await waitForSnapshot(backend.firestore.doc(`users/${uid}`), ({ exists }) => !exists);

  expect((await backend.firestore.collection('photos').where('userId', '==', uid).get()).size).toBe(
    0,
  );
});
