function toOrderedPhotos(snapshots) {
  return snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .sort((first, second) => first.order - second.order);
}

/**
 * Reads the documents that a member's search index entry is built from. `user` and `profile` are
 * null when they do not exist; `photos` has every review state, in display order, each with `id`.
 *
 * Photos are read by the user's `photoIds`: a query would lock a range of the collection, and
 * different members' transactions would wait for each other.
 */
export async function readMemberSources(firestore, transaction, memberId) {
  const [user, profile, reportCase] = await transaction.getAll(
    ...['users', 'profiles', 'reportCases'].map((name) => firestore.doc(`${name}/${memberId}`)),
  );
  const photoReferences = (user.get('photoIds') ?? []).map((id) => firestore.doc(`photos/${id}`));
  const photos = photoReferences.length > 0 ? await transaction.getAll(...photoReferences) : [];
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
  const photos = await firestore.collection('photos').where('userId', '==', memberId).get();
  return toOrderedPhotos(photos.docs);
}
