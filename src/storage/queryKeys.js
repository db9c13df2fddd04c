/**
 * Every key of the query cache. Entries under 'memberLists' are infinite queries whose pages hold
 * MemberCards, which lets `memberCache.js` change one member in all lists at once.
 */
export const queryKeys = {
  ownDocument: (collectionName, memberId) => ['ownDocument', collectionName, memberId],
  ownEmail: ['ownEmail'],
  ownPhotos: ['ownPhotos'],
  ownPhotoDocuments: ['ownPhotoDocuments'],

  memberLists: ['memberLists'],
  search: (filters) => ['memberLists', 'search', filters],
  receivedLikes: ['memberLists', 'receivedLikes'],
  sentLikes: ['memberLists', 'sentLikes'],
  communityMembers: (communityId) => ['memberLists', 'communityMembers', communityId],
  memberProfiles: ['memberProfile'],
  memberProfile: (memberId) => ['memberProfile', memberId],

  likeSummary: ['likeSummary'],

  communities: ['communities'],
  ownProposals: ['ownProposals'],

  chats: ['chats'],
  chatList: (listName) => ['chats', 'lists', listName],
  chatSummary: (partnerId) => ['chats', 'summary', partnerId],
  chatPartners: ['chatPartner'],
  chatPartner: (partnerId) => ['chatPartner', partnerId],
  messages: (matchId) => ['messages', matchId],

  billingPlans: ['billingPlans'],
  notificationPermission: ['notificationPermission'],

  blockedMembers: ['blockedMembers'],

  moderation: ['moderation'],
  moderatorClaim: ['moderation', 'claim'],
  moderationCounts: ['moderation', 'counts'],
  moderationQueue: (queueName) => ['moderation', 'queue', queueName],
  memberLookup: (query) => ['moderation', 'lookup', query],
  moderatedMember: (memberId) => ['moderation', 'member', memberId],
  auditLog: ['moderation', 'auditLog'],
};
