/** Returns the same id for either order of the two member ids. It is also the id of their match. */
export function createPairId(firstMemberId, secondMemberId) {
  return [firstMemberId, secondMemberId].sort().join('_');
}
