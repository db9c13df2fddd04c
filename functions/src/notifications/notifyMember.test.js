import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { NOTIFICATION_TEXTS } from './notificationTexts.js';
import { notifyMember } from './notifyMember.js';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const server = setUpTestServer();
const ALL_TYPES = Object.keys(NOTIFICATION_TEXTS.ja);

async function listDeliveredTypes(memberId) {
  for (const type of ALL_TYPES) await notifyMember(server.createContext(), memberId, { type });
  return server.pushService.listSent(memberId).map(({ payload }) => payload.type);
}

test.each(['ja', 'en'])("sends every type in the recipient's language, %s", async (language) => {
  const { uid } = await server.createTestMember({ settings: { language } });
  await listDeliveredTypes(uid);

  expect(server.pushService.listSent(uid).map(({ payload }) => payload)).toEqual(
    ALL_TYPES.map((type) => {
      const { title, body } = NOTIFICATION_TEXTS[language][type];
      return { type, title, body };
    }),
  );
});

test.each([
  ['likes', ['like']],
  ['matches', ['match']],
  ['messages', ['message']],
  ['reviews', ['photoReview', 'idReview', 'proposalReview']],
])('turning off %s stops %j only', async (toggle, stoppedTypes) => {
  const { uid } = await server.createTestMember();
  await server.firestore.doc(`settings/${uid}`).update({ [`notifications.${toggle}`]: false });

  expect(await listDeliveredTypes(uid)).toEqual(
    ALL_TYPES.filter((type) => !stoppedTypes.includes(type)),
  );
});

test.each(['suspended', 'removed', 'deleting'])('sends nothing to a %s member', async (status) => {
  const { uid } = await server.createTestMember({ status });

  expect(await listDeliveredTypes(uid)).toEqual([]);
});

test('resolves when the PushService fails', async () => {
  const { uid } = await server.createTestMember();
  const pushService = { send: jest.fn().mockRejectedValue(new Error('unavailable')) };

  await notifyMember({ ...server.createContext(), pushService }, uid, { type: 'like' });

  expect(pushService.send).toHaveBeenCalledTimes(1);
});
