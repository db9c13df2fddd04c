import * as logger from 'firebase-functions/logger';
import { NOTIFICATION_TEXTS } from './notificationTexts.js';

// planExpiring has no toggle: it concerns something the member paid for.
const TOGGLE_BY_TYPE = {
  like: 'likes',
  match: 'matches',
  message: 'messages',
  photoReview: 'reviews',
  idReview: 'reviews',
  proposalReview: 'reviews',
};

/** Sends one push in the member's language unless its toggle is off. Never rejects. */
export async function notifyMember({ firestore, pushService }, userId, { type, matchId }) {
  try {
    const [userSnapshot, settingsSnapshot] = await firestore.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`settings/${userId}`),
    );
    if (userSnapshot.get('status') !== 'active' || !settingsSnapshot.exists) return;
    const { language, notifications } = settingsSnapshot.data();
    if (notifications[TOGGLE_BY_TYPE[type]] === false) return;
    await pushService.send(userId, {
      type,
      ...NOTIFICATION_TEXTS[language][type],
      ...(matchId && { matchId }),
    });
  } catch (error) {
    logger.warn(`Push of type ${type} failed`, error);
  }
}
