import { waitFor } from '@testing-library/react-native';
import { fixtures } from './fixtures.js';
import { renderApp } from './renderApp.js';

/** Creates Aoi and Kenji and matches them. Without `man.plan`, Kenji has no subscription. */
export async function createMatchedMembers(options = {}) {
  const [woman, man] = await Promise.all([
    fixtures.createMember({ nickname: 'Aoi', ...options.woman }),
    fixtures.createMember({ nickname: 'Kenji', gender: 'male', ...options.man }),
  ]);
  return { woman, man, matchId: await fixtures.createMatch(woman, man) };
}

export async function openChat(app, partner) {
  await app.pressControl('Chats');
  await app.pressControl(new RegExp(`^${partner.nickname}(, new match| · )`));
}

export async function renderChat(member, partner, options) {
  const app = await renderApp({ member, ...options });
  await openChat(app, partner);
  return app;
}

export async function sendMessage(app, body) {
  await app.fillField('Message', body);
  await app.pressControl('Send');
}

export async function listMessages(matchId) {
  const messages = await fixtures.listDocuments(`matches/${matchId}/messages`);
  return messages.sort((first, second) => first.sentAt - second.sentAt);
}

/** Waits until the match holds exactly `expectedBodies`, all delivered, in that order. */
export function expectDeliveredMessages(matchId, expectedBodies) {
  return waitFor(async () =>
    expect(await listMessages(matchId)).toMatchObject(
      expectedBodies.map((body) => ({ body, deliveryStatus: 'delivered' })),
    ),
  );
}

export function readChatSummary(owner, partner) {
  return fixtures.readDocument(`chatSummaries/${owner.uid}_${partner.uid}`);
}
