import { randomUUID } from 'node:crypto';

import { createInboxPushService } from '@hidamari/functions/src/notifications/inboxPushService.js';
import { collection, getDocs, query, where } from 'firebase/firestore';
import sharp from 'sharp';

import { setUpRulesEnvironment } from '../support/rules/setUpRulesEnvironment.js';
import { purchasePlan, sendMessage } from '../support/server/chatFixtures.js';
import { TEST_REGISTRATION } from '../support/server/createTestMember.js';
import { createTestServer } from '../support/server/createTestServer.js';
import { createModerator, joinNewCommunity, submitId } from '../support/server/safetyFixtures.js';
import { startProductionMediaStore } from '../support/server/startProductionMediaStore.js';
import { createJpegBase64 } from '../support/server/testImages.js';

const server = createTestServer();
const { getFirestoreAs } = setUpRulesEnvironment(server.projectId);
let stopMediaServer;

beforeAll(async () => {
  const { mediaStore, stop } = await startProductionMediaStore(server);
  stopMediaServer = stop;
  Object.assign(server.mediaStore, mediaStore);
  Object.assign(server.pushService, createInboxPushService(server));
});
afterAll(() => {
  stopMediaServer();
  return server.close();
});

const fetchStatus = async (url) => (await fetch(url)).status;

async function fetchImageFormat(url) {
  return (await sharp(await (await fetch(url)).arrayBuffer()).metadata()).format;
}

async function readInboxTypes({ uid }) {
  const inbox = collection(getFirestoreAs(uid), 'notifications');
  const { docs: notifications } = await getDocs(query(inbox, where('userId', '==', uid)));
  return notifications.map((notification) => notification.get('payload.type')).sort();
}

async function signUp(gender) {
  const member = await server.createAuthUser();
  const photoInput = { photoId: randomUUID(), imageBase64: await createJpegBase64() };
  await server.callOperation(member, 'createMember', { ...TEST_REGISTRATION, gender });
  await server.callOperation(member, 'createPhoto', photoInput);
  await server.callOperation(member, 'updatePrivacySettings', { visibility: 'all' });
  await submitId(server, member);
  await server.callOperation(member, 'completeOnboardingStep', { step: 'verification' });
  return member;
}

async function approveQueues(moderator) {
  const decision = 'approved';
  for (const { photos } of await server.listAllItems(moderator, 'listPendingPhotos')) {
    await server.callOperation(moderator, 'decidePhoto', { photoId: photos[0].id, decision });
  }
  for (const { id } of await server.listAllItems(moderator, 'listIdSubmissions')) {
    await server.callOperation(moderator, 'decideIdSubmission', { submissionId: id, decision });
  }
}

test('the main path runs on the production MediaStore and PushService', async () => {
  const [woman, man] = [await signUp('female'), await signUp('male')];
  const moderator = await createModerator(server);
  const [{ documentUrl }] = await server.listAllItems(moderator, 'listIdSubmissions');
  expect(await fetchImageFormat(documentUrl)).toBe('jpeg');

  await approveQueues(moderator);
  expect(await fetchStatus(documentUrl)).toBe(404);

  const communityId = await joinNewCommunity(server, woman, man);
  const [card] = await server.listAllItems(man, 'searchMembers', { filters: { communityId } });
  expect(card.id).toBe(woman.uid);
  expect(await fetchImageFormat(card.photo.url)).toBe('jpeg');
  expect(await fetchImageFormat(card.photo.thumbnailUrl)).toBe('jpeg');

  const matchId = await server.createMatch(man, woman);
  await purchasePlan(server, man);
  await sendMessage(server, matchId, man);
  await sendMessage(server, matchId, woman);
  const sharedTypes = ['idReview', 'match', 'message', 'photoReview'];
  expect(await readInboxTypes(man)).toEqual(sharedTypes);
  expect(await readInboxTypes(woman)).toEqual([...sharedTypes, 'like'].sort());

  await server.callOperation(woman, 'eraseMemberData');
  expect(await fetchStatus(card.photo.url)).toBe(404);
  expect(await readInboxTypes(man)).toEqual(['idReview', 'photoReview']);
});
