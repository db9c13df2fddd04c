import { countDocumentReads } from '../../../test/support/server/countDocumentReads.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { PAGE_SIZE, REPORT_COUNT_TO_HIDE } from '../../domain/limits.js';
import { syncMemberSearchIndex } from '../members/memberSearchIndex.js';
import { importCommunityCatalog } from './importCommunityCatalog.js';

const server = setUpTestServer();

beforeEach(() => importCommunityCatalog(server.firestore));

async function createJoinedMember(overrides, communityIds = ['picnics']) {
  const member = await server.createTestMember(overrides);
  for (const communityId of communityIds) {
    server.advanceClock(1000);
    await server.callOperation(member, 'joinCommunity', { communityId });
  }
  return member;
}

const listMembers = (viewer) =>
  server.listAllItems(viewer, 'listCommunityMembers', { communityId: 'picnics' });
const listMemberIds = async (viewer) => (await listMembers(viewer)).map(({ id }) => id);

test('pages through both genders and the viewer, newest first', async () => {
  const members = [];
  for (let index = 0; index <= PAGE_SIZE; index++) {
    members.unshift(await createJoinedMember({ gender: index % 2 ? 'male' : 'female' }));
  }

  const firstPage = await server.callOperation(members[0], 'listCommunityMembers', {
    communityId: 'picnics',
  });

  expect(firstPage.items).toHaveLength(PAGE_SIZE);
  expect(await listMemberIds(members[0])).toEqual(members.map(({ uid }) => uid));
});

test('reads at most 50 documents for a page, plus 2 per blocked member', async () => {
  const blockedCount = 12;
  const viewer = await server.createTestMember();
  for (let index = 0; index < PAGE_SIZE + blockedCount; index++) {
    const { uid: memberId } = await createJoinedMember();
    if (index >= PAGE_SIZE) await server.callOperation(viewer, 'blockMember', { memberId });
  }

  const readCount = await countDocumentReads(() =>
    server.callOperation(viewer, 'listCommunityMembers', { communityId: 'picnics' }),
  );

  expect(readCount).toBeLessThanOrEqual(50 + 2 * blockedCount);
});

test('counts the communities that each member shares with the viewer', async () => {
  await createJoinedMember({}, ['picnics', 'baking', 'cats']);
  const viewer = await createJoinedMember({}, ['picnics', 'baking', 'dogs']);

  expect(await listMembers(viewer)).toMatchObject([
    { isSelf: true },
    { isSelf: false, sharedCommunityCount: 2 },
  ]);
});

test('hides both members of a block from each other', async () => {
  const blocker = await createJoinedMember();
  const blockedMember = await createJoinedMember({ gender: 'male' });

  await server.callOperation(blocker, 'blockMember', { memberId: blockedMember.uid });

  expect(await listMemberIds(blocker)).toEqual([blocker.uid]);
  expect(await listMemberIds(blockedMember)).toEqual([blockedMember.uid]);
});

test('shows a private member only to that member', async () => {
  const privateMember = await createJoinedMember({ visibility: 'private' });

  expect(await listMemberIds(privateMember)).toEqual([privateMember.uid]);
  expect(await listMemberIds(await server.createTestMember())).toEqual([]);
});

test('shows a verified-only member only to verified viewers', async () => {
  const member = await createJoinedMember({ visibility: 'verified' });

  expect(await listMemberIds(await server.createTestMember())).toEqual([member.uid]);
  expect(await listMemberIds(await server.createTestMember({ idStatus: 'none' }))).toEqual([]);
});

test.each([
  ['suspended', 'users', { status: 'suspended' }],
  ['still signing up', 'users', { onboardingStep: 'verification' }],
  ['hidden by open reports', 'reportCases', { openReportCount: REPORT_COUNT_TO_HIDE }],
])('hides a member who is %s', async (caseName, collectionName, changes) => {
  const member = await createJoinedMember();
  await server.firestore.doc(`${collectionName}/${member.uid}`).set(changes, { merge: true });
  await syncMemberSearchIndex(server.createContext(), member.uid);

  expect(await listMemberIds(await server.createTestMember())).toEqual([]);
});
