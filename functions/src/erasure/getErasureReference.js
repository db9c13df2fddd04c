/**
 * The record of an unfinished erasure. It outlasts the user document, so maintenance also finds
 * an erasure that stopped at the last step.
 */
export function getErasureReference(firestore, memberId) {
  return firestore.doc(`erasures/${memberId}`);
}
