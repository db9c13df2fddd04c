import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { OperationError } from '../../domain/errors.js';
import { computeDayIndexInJst } from '../../domain/japanTime.js';
import { DAILY_LIKE_LIMIT } from '../../domain/limits.js';

function getQuotaReference({ firestore, caller }) {
  return firestore.collection('rateLimits').doc(`${caller.uid}_likes`);
}

async function readReservationsByDay(context) {
  return (await getQuotaReference(context).get()).get('reservationsByDay') ?? {};
}

const countRemaining = (reservations) => Math.max(0, DAILY_LIKE_LIMIT - reservations.length);

export async function readRemainingLikeCount(context) {
  const reservationsByDay = await readReservationsByDay(context);
  return countRemaining(reservationsByDay[computeDayIndexInJst(context.now)] ?? []);
}

/**
 * Takes one of the caller's likes of today for `memberId` and returns how many remain, or throws.
 *
 * An atomic append ranks simultaneous likes, and the first DAILY_LIKE_LIMIT win. That is exact and
 * idempotent without a transaction, in which all of a member's likes would contend for one lock.
 */
export async function reserveDailyLike(context, memberId) {
  const dayIndex = computeDayIndexInJst(context.now);
  // Hashed, so that the recipient's id does not outlive their account here.
  const reservation = createHash('sha256').update(memberId).digest('base64url');

  let reservationsByDay = await readReservationsByDay(context);
  if (countRemaining(reservationsByDay[dayIndex] ?? []) > 0) {
    const changes = { [dayIndex]: FieldValue.arrayUnion(reservation) };
    for (const storedIndex of Object.keys(reservationsByDay)) {
      // Yesterday stays for requests that began before midnight.
      if (Number(storedIndex) < dayIndex - 1) changes[storedIndex] = FieldValue.delete();
    }
    await getQuotaReference(context).set(
      { userId: context.caller.uid, reservationsByDay: changes },
      { merge: true },
    );
    reservationsByDay = await readReservationsByDay(context);
  }

  const reservations = reservationsByDay[dayIndex];
  if (!reservations.slice(0, DAILY_LIKE_LIMIT).includes(reservation)) {
    throw new OperationError(
      'likeLimitReached',
      `likeCount must be at most ${DAILY_LIKE_LIMIT} per JST day`,
      { limit: DAILY_LIKE_LIMIT },
    );
  }
  return countRemaining(reservations);
}
