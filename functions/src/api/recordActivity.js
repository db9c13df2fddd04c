import { MINUTE_MS } from '../../domain/durations.js';
import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { getMemberIndexReference, isMemberListed } from '../members/memberSearchIndex.js';

const ACTIVITY_INTERVAL_MS = 10 * MINUTE_MS;

/** Updates the caller's `lastActiveAt`, at most once per ACTIVITY_INTERVAL_MS. */
export async function recordActivity({ firestore, now, caller: { uid, user } }) {
  if (user?.status !== 'active') return;
  if (now.getTime() - user.lastActiveAt.toMillis() < ACTIVITY_INTERVAL_MS) return;

  const changes = { lastActiveAt: now };
  const batch = firestore.batch().update(firestore.collection('users').doc(uid), changes);
  if (isMemberListed(user)) batch.update(getMemberIndexReference(firestore, uid), changes);
  await ignoreNotFound(batch.commit());
}
