import { createMatchedPair, readChatSummary } from '../../../test/support/server/chatFixtures.js';
import { TEST_REGISTRATION } from '../../../test/support/server/createTestMember.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { joinNewCommunity, listSearchedIds } from '../../../test/support/server/safetyFixtures.js';
import { CONTACT_MASK } from '../../domain/contactMasking.js';

const server = setUpTestServer();

const blockMember = (blocker, { uid }) =>
  server.callOperation(blocker, 'blockMember', { memberId: uid });
const unblockMember = (blocker, { uid }) =>
  server.callOperation(blocker, 'unblockMember', { memberId: uid });

function createUnmatchedPair(manFields) {
  return Promise.all([
    server.createTestMember(),
    server.createTestMember({ gender: 'male', ...manFields }),
  ]);
}

test('a block closes the match and hides each member from the other in search', async () => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await blockMember(woman, man);

  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'closed' });
  expect(await listSearchedIds(server, woman)).toEqual([]);
  expect(await listSearchedIds(server, man)).toEqual([]);
});

test('a block hides both members in likes and communities', async () => {
  const [woman, man] = await createUnmatchedPair();
  const communityId = await joinNewCommunity(server, woman, man);
  await server.sendLike(man, woman);
  await blockMember(woman, man);

  expect(await server.listAllItems(woman, 'listReceivedLikes')).toEqual([]);
  expect(await server.listAllItems(man, 'listSentLikes')).toEqual([]);
  for (const viewer of [woman, man]) {
    const cards = await server.listAllItems(viewer, 'listCommunityMembers', { communityId });
    expect(cards.map(({ id }) => id)).toEqual([viewer.uid]);
  }
});

test('the blocked member gets no push and sees the same summary as after an unmatch', async () => {
  const { woman, man } = await createMatchedPair(server);
  const openSummary = await readChatSummary(server, man, woman);
  const earlierPushes = server.pushService.listSent(man.uid);
  await blockMember(woman, man);

  expect(await readChatSummary(server, man, woman)).toEqual({ ...openSummary, state: 'closed' });
  expect(server.pushService.listSent(man.uid)).toEqual(earlierPushes);
});

test('a block at the same instant as the answering like leaves no active match', async () => {
  const [woman, man] = await createUnmatchedPair();
  await server.sendLike(woman, man);
  await Promise.allSettled([server.sendLike(man, woman), blockMember(woman, man)]);

  expect(await server.readCollection('blocks')).toHaveLength(1);
  expect(
    (await server.readCollection('matches')).filter(({ state }) => state === 'active'),
  ).toEqual([]);
});

test('a repeated block keeps one document, with the nickname masked', async () => {
  const [woman, man] = await createUnmatchedPair({ nickname: 'K 090-1234-5678' });
  await blockMember(woman, man);
  await blockMember(woman, man);

  expect(await server.readCollection('blocks')).toMatchObject([
    { blockerId: woman.uid, blockedId: man.uid, blockedNickname: `K ${CONTACT_MASK}` },
  ]);
});

test('unblocking shows the member again', async () => {
  const [woman, man] = await createUnmatchedPair();
  await blockMember(woman, man);
  await unblockMember(woman, man);

  expect(await listSearchedIds(server, woman)).toEqual([man.uid]);
});

test('unblocking does not reopen the match', async () => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await blockMember(woman, man);
  await unblockMember(woman, man);

  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'closed' });
});

test('the blocked member cannot lift the block', async () => {
  const [woman, man] = await createUnmatchedPair();
  await blockMember(woman, man);
  await unblockMember(man, woman);

  expect(await listSearchedIds(server, man)).toEqual([]);
});

test('refuses the caller, an unknown id and a member being erased as the target', async () => {
  const [woman, deletingMember] = await createUnmatchedPair({ status: 'deleting' });

  for (const target of [woman, { uid: 'unknown' }, deletingMember]) {
    await expect(blockMember(woman, target)).rejects.toMatchObject({
      errorCode: 'memberUnavailable',
    });
  }
});

test.each([
  ['a former match', true, 'Aoi'],
  ['a member who never matched', false, '—'],
])(
  "blocking back does not tell %s the blocker's new nickname",
  async (_, hasMatched, expectedNickname) => {
    const [woman, man] = await createUnmatchedPair();
    if (hasMatched) await server.createMatch(woman, man);
    await blockMember(woman, man);
    await server.callOperation(woman, 'updateBasicInfo', { ...TEST_REGISTRATION, nickname: 'Mio' });

    await blockMember(man, woman);

    expect(await server.readDocument(`blocks/${man.uid}_${woman.uid}`)).toMatchObject({
      blockedNickname: expectedNickname,
    });
  },
);
