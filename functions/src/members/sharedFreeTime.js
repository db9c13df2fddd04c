import { findSharedFreeTimeSlots } from '../../domain/freeTime.js';

/** Only the overlap of two matched members' free time ever leaves the server. */
export async function readSharedFreeTimeSlots({ firestore, caller }, memberId) {
  const profiles = await firestore.getAll(
    firestore.doc(`profiles/${caller.uid}`),
    firestore.doc(`profiles/${memberId}`),
  );
  return findSharedFreeTimeSlots(...profiles.map((profile) => profile.get('freeTimeSlots') ?? []));
}
