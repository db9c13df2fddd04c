/**
 * Reads the documents that a member's search index entry is built from. `user` and `profile` are
 * null when they do not exist; `photos` has every review state, in display order, each with `id`.
 */
export async function readMemberSources(firestore, transaction, memberId) {
  const [[user, profile, reportCase], photos] = await Promise.all([
    transaction.getAll(
      ...['users', 'profiles', 'reportCases'].map((name) => firestore.doc(`${name}/${memberId}`)),
    ),
    transaction.get(createPhotosQuery(firestore, memberId)),
  ]);
  return {
    memberId,
    user: user.data() ?? null,
    profile: profile.data() ?? null,
    photos: toOrderedPhotos(photos),
    openReportCount: reportCase.get('openReportCount') ?? 0,
  };
}

/** Reads a member's photos outside a transaction, in the shape of `readMemberSources`. */
export async function readMemberPhotos(firestore, memberId) {
  return toOrderedPhotos(await createPhotosQuery(firestore, memberId).get());
}

function createPhotosQuery(firestore, memberId) {
  return firestore.collection('photos').where('userId', '==', memberId);
}

function toOrderedPhotos(querySnapshot) {
  return querySnapshot.docs
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .sort((first, second) => first.order - second.order);
}
