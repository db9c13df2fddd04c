import { applyPendingChanges } from './membershipChanges.js';

const STORED_LISTS = { communityIds: ['picnics', 'baking'], pinnedCommunityIds: ['picnics'] };

const createChange = (operation, communityId, expectedMemberCount) => ({
  operation,
  input: { communityId },
  expectedMemberCount,
});

test('does not add a pending join twice once the listener has delivered it', () => {
  expect(applyPendingChanges(STORED_LISTS, [createChange('joinCommunity', 'baking', 8)])).toEqual({
    joinedIds: ['picnics', 'baking'],
    pinnedIds: ['picnics'],
    memberCountsById: { baking: 8 },
  });
});

test('drops the pin of a community that is being left', () => {
  expect(
    applyPendingChanges(STORED_LISTS, [createChange('leaveCommunity', 'picnics', 0)]),
  ).toMatchObject({ joinedIds: ['baking'], pinnedIds: [] });
});
