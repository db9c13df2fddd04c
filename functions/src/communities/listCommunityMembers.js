import { buildMemberCards } from '../members/memberCard.js';
import { readVisibleMembers } from '../members/visibility.js';
import { readPage } from '../paging/readPage.js';

/** Newest first. The cards have no likeState: the list leads to the profile, which has the button. */
export function listCommunityMembers(context, { communityId, cursor }) {
  const { firestore, caller } = context;
  return readPage(context, {
    listName: `communityMembers:${communityId}`,
    query: firestore.collection('communityMemberships').where('communityId', '==', communityId),
    orderBy: [['joinedAt', 'desc']],
    cursor,
    selectItems: async (memberships) => {
      const memberIds = memberships.map((membership) => membership.get('userId'));
      const entries = await readVisibleMembers(context, memberIds);
      // This list is another way to find people, so the report threshold of search applies too.
      const searchableEntries = entries.filter(
        ({ memberId, searchSegment }) => searchSegment !== null || memberId === caller.uid,
      );
      return buildMemberCards(context, searchableEntries);
    },
  });
}
