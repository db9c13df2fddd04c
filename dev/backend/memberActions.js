import { randomUUID } from 'node:crypto';
import { createPairId } from '@hidamari/functions/domain/pairId.js';
import { deliverMessage } from '@hidamari/functions/src/chat/deliverMessage.js';
import { createFakeReceipt } from '../billing.fake.js';

/** What existing members do. Each `now` is an optional Date, for backdating. */
export function createMemberActions({ firestore, callOperation, createContext }) {
  const sendLike = (fromId, toId, now) =>
    callOperation(fromId, 'createLike', { memberId: toId }, now);

  async function createMatch(firstId, secondId, now) {
    await sendLike(firstId, secondId, now);
    await sendLike(secondId, firstId, now);
    return createPairId(firstId, secondId);
  }

  /** Resolves to the message's id once it is delivered, whether or not triggers are enabled. */
  async function sendMessage(senderId, recipientId, body, now = new Date()) {
    const matchId = createPairId(senderId, recipientId);
    const messageId = randomUUID();
    const reference = firestore.doc(`matches/${matchId}/messages/${messageId}`);
    await reference.create({
      matchId,
      senderId,
      body,
      sentAt: now,
      readAt: null,
      deliveryStatus: 'pending',
      readerIds: [senderId],
    });
    await deliverMessage(createContext(now), { matchId, messageId });
    const { errorCode } = (await reference.get()).data();
    if (errorCode) throw new Error(`The message from ${senderId} was rejected with ${errorCode}`);
    return messageId;
  }

  return {
    sendLike,
    createMatch,
    sendMessage,
    purchasePlan: (uid, plan, now) =>
      callOperation(uid, 'applyReceipt', { receipt: createFakeReceipt(plan) }, now),
    // Leaves `active` true, as it is between the end of a plan and the next maintenance run.
    async expirePlan(uid) {
      await firestore.doc(`subscriptions/${uid}`).update({ endsAt: new Date(Date.now() - 1000) });
    },
  };
}
