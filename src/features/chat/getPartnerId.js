/** Returns the other member's id in `matchId`, which is the pairId of the two members. */
export function getPartnerId(matchId, memberId) {
  return matchId.startsWith(`${memberId}_`)
    ? matchId.slice(memberId.length + 1)
    : matchId.slice(0, -memberId.length - 1);
}
