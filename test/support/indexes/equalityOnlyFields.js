/**
 * By collection, the fields that queries only compare for equality. A query on these fields alone
 * needs no composite index, but the emulator reports it like one that sorts ascending.
 */
export const EQUALITY_ONLY_FIELDS = {
  likes: ['fromId', 'toId', 'state', 'isSkipped'],
  chatSummaries: ['ownerId', 'partnerId', 'state'],
  communityProposals: ['proposerId', 'state'],
  matches: ['userA', 'userB', 'state'],
  messages: ['senderId', 'deliveryStatus', 'readAt'],
  photos: ['userId', 'review'],
  reports: ['targetId', 'state'],
  idSubmissions: ['decision', 'userId'],
};
