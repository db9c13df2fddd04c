import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';

const RETENTION_DAY_COUNT = 7;

/** The production PushService: writes to the inbox that the member's open app listens to. */
export function createInboxPushService({ firestore }) {
  async function sendNotification(userId, payload) {
    await firestore.collection('notifications').add({
      userId,
      payload,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: addDays(new Date(), RETENTION_DAY_COUNT),
    });
  }

  return { send: sendNotification };
}
