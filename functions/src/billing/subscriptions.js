export function getSubscriptionReference(firestore, memberId) {
  return firestore.doc(`subscriptions/${memberId}`);
}

/** Converts a snapshot to the shape that the domain functions take, or null if it is missing. */
export function toSubscription(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), endsAt: snapshot.get('endsAt').toDate() } : null;
}
