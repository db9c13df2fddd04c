import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { MAX_JOINED_COMMUNITY_COUNT } from '../../domain/limits.js';
import { importCommunityCatalog } from './importCommunityCatalog.js';
import { leaveAllCommunities } from './memberships.js';

const server = setUpTestServer();

beforeEach(() => importCommunityCatalog(server.firestore));

const joinCommunity = (member, communityId) =>
  server.callOperation(member, 'joinCommunity', { communityId });
const leaveCommunity = (member, communityId) =>
  server.callOperation(member, 'leaveCommunity', { communityId });
const pinCommunities = (member, communityIds) =>
  server.callOperation(member, 'setPinnedCommunities', { communityIds });
const readMemberCount = async (communityId) =>
  (await server.readDocument(`communities/${communityId}`)).memberCount;

async function createJoinedMember(communityIds) {
  const member = await server.createTestMember();
  for (const communityId of communityIds) await joinCommunity(member, communityId);
  return member;
}

describe('joinCommunity', () => {
  test('stores the membership, the count and the search index entry', async () => {
    const member = await server.createTestMember();

    expect(await joinCommunity(member, 'picnics')).toEqual({
      communityIds: ['picnics'],
      pinnedCommunityIds: [],
      memberCount: 1,
    });
    expect(await server.readCollection('communityMemberships')).toMatchObject([
      { id: `picnics_${member.uid}`, communityId: 'picnics', userId: member.uid },
    ]);
    expect(await server.readDocument(`memberSearchIndex/${member.uid}`)).toMatchObject({
      communityIds: ['picnics'],
    });
  });

  test('counts a member once when two phones join at the same time and one retries', async () => {
    const member = await server.createTestMember();

    await Promise.all([joinCommunity(member, 'picnics'), joinCommunity(member, 'picnics')]);
    await joinCommunity(member, 'picnics');

    expect(await readMemberCount('picnics')).toBe(1);
  });

  test('counts 50 simultaneous joins exactly', async () => {
    const members = await Promise.all(Array.from({ length: 50 }, () => server.createTestMember()));

    await Promise.all(members.map((member) => joinCommunity(member, 'picnics')));

    expect(await readMemberCount('picnics')).toBe(50);
  });

  test('advances updatedAt, so that phones fetch the new count', async () => {
    const { updatedAt: importedAt } = await server.readDocument('communities/picnics');

    await createJoinedMember(['picnics']);

    const { updatedAt } = await server.readDocument('communities/picnics');
    expect(updatedAt.toMillis()).toBeGreaterThan(importedAt.toMillis());
  });

  test('rejects an unknown community', async () => {
    await expect(joinCommunity(await server.createTestMember(), 'unknown')).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  });

  test('rejects the 101st community', async () => {
    const communityIds = Array.from(
      { length: MAX_JOINED_COMMUNITY_COUNT },
      (_, index) => `c${index}`,
    );
    const member = await server.createTestMember({ communityIds });

    await expect(joinCommunity(member, 'picnics')).rejects.toMatchObject({
      errorCode: 'communityLimitReached',
    });
    expect(await readMemberCount('picnics')).toBe(0);
  });

  test('does not list a member who is still signing up', async () => {
    const member = await server.createTestMember({ onboardingStep: 'communities' });

    await joinCommunity(member, 'picnics');

    expect(await server.readDocument(`memberSearchIndex/${member.uid}`)).toBeNull();
  });
});

describe('leaveCommunity', () => {
  test('removes the membership and its pin, and counts a repeat once', async () => {
    const member = await createJoinedMember(['picnics', 'baking']);
    await createJoinedMember(['picnics']);
    await pinCommunities(member, ['picnics', 'baking']);

    await leaveCommunity(member, 'picnics');

    expect(await leaveCommunity(member, 'picnics')).toEqual({
      communityIds: ['baking'],
      pinnedCommunityIds: ['baking'],
      memberCount: 1,
    });
    expect(await server.readDocument(`communityMemberships/picnics_${member.uid}`)).toBeNull();
  });
});

describe('setPinnedCommunities', () => {
  test('keeps the given order and drops duplicates', async () => {
    const member = await createJoinedMember(['picnics', 'baking']);

    await pinCommunities(member, ['baking', 'picnics', 'baking']);

    expect(await server.readDocument(`users/${member.uid}`)).toMatchObject({
      pinnedCommunityIds: ['baking', 'picnics'],
    });
  });

  test.each([
    ['a community that is not joined', ['cats'], 'communityNotJoined'],
    ['a fourth pin', ['picnics', 'baking', 'ramen', 'yoga'], 'invalidInput'],
  ])('rejects %s', async (caseName, communityIds, errorCode) => {
    const member = await createJoinedMember(['picnics', 'baking', 'ramen', 'yoga']);

    await expect(pinCommunities(member, communityIds)).rejects.toMatchObject({ errorCode });
  });
});

describe('leaveAllCommunities', () => {
  test('lowers each count once when it is repeated', async () => {
    const member = await createJoinedMember(['picnics', 'baking']);
    await createJoinedMember(['picnics']);

    await leaveAllCommunities(server.createContext(), member.uid);
    await leaveAllCommunities(server.createContext(), member.uid);

    expect([await readMemberCount('picnics'), await readMemberCount('baking')]).toEqual([1, 0]);
    expect((await server.readDocument(`users/${member.uid}`)).communityIds).toEqual([]);
  });

  test('does not recreate an erased user document', async () => {
    const member = await createJoinedMember(['picnics']);
    await server.firestore.doc(`users/${member.uid}`).delete();

    await leaveAllCommunities(server.createContext(), member.uid);

    expect(await readMemberCount('picnics')).toBe(0);
    expect(await server.readDocument(`users/${member.uid}`)).toBeNull();
  });
});
