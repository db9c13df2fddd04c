import { randomUUID } from 'node:crypto';

import { createFakeReceipt } from '../../../dev/billing.fake.js';
import { deliverMessage } from '../../../functions/src/chat/deliverMessage.js';

export function purchasePlan(server, member, plan = 'm1') {
  return server.callOperation(member, 'applyReceipt', { receipt: createFakeReceipt(plan) });
}

/** A verified woman and a verified man with a plan, matched. */
export async function createMatchedPair(server, { womanFields, manFields } = {}) {
  const [woman, man] = await Promise.all([
    server.createTestMember(womanFields),
    server.createTestMember({ gender: 'male', nickname: 'Kenji', ...manFields }),
  ]);
  await purchasePlan(server, man);
  return { woman, man, matchId: await server.createMatch(woman, man) };
}

export function buildPendingMessage({ matchId, senderId, body, sentAt }) {
  const deliveryFields = { readAt: null, deliveryStatus: 'pending', readerIds: [senderId] };
  return { matchId, senderId, body, sentAt, ...deliveryFields };
}

/** Writes a message as a client would, 1 ms after the previous one, and returns its trigger params. */
export async function writePendingMessage(server, matchId, sender, body = 'Hello') {
  server.advanceClock(1);
  const messageId = randomUUID();
  await server.firestore
    .doc(`matches/${matchId}/messages/${messageId}`)
    .set(buildPendingMessage({ matchId, senderId: sender.uid, body, sentAt: server.getNow() }));
  return { matchId, messageId };
}

export function readMessage(server, { matchId, messageId }) {
  return server.readDocument(`matches/${matchId}/messages/${messageId}`);
}

/** Writes a message, runs its trigger and returns the resulting document. */
export async function sendMessage(server, matchId, sender, body) {
  const params = await writePendingMessage(server, matchId, sender, body);
  await deliverMessage(server.createContext(), params);
  return readMessage(server, params);
}

/** Writes `count` delivered messages without running their triggers; the bodies end in an index. */
export async function writeDeliveredMessages(
  server,
  { matchId, sender, recipient, count, bodyPrefix },
) {
  const batch = server.firestore.batch();
  for (let index = 0; index < count; index++) {
    server.advanceClock(1);
    const body = `${bodyPrefix} ${index}`;
    batch.set(server.firestore.collection(`matches/${matchId}/messages`).doc(), {
      ...buildPendingMessage({ matchId, senderId: sender.uid, body, sentAt: server.getNow() }),
      deliveryStatus: 'delivered',
      readerIds: [sender.uid, recipient.uid],
    });
  }
  await batch.commit();
}

export function readChatSummary(server, owner, partner) {
  return server.readDocument(`chatSummaries/${owner.uid}_${partner.uid}`);
}

export function listPushPayloads(server, member, type) {
  const payloads = server.pushService.listSent(member.uid).map(({ payload }) => payload);
  return payloads.filter((payload) => payload.type === type);
}
