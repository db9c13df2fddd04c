import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { syncMemberSearchIndex } from '../members/memberSearchIndex.js';

const server = setUpTestServer();

const createMan = (overrides) => server.createTestMember({ gender: 'male', ...overrides });
const searchAll = (viewer, filters) => server.listAllItems(viewer, 'searchMembers', { filters });
const createMen = (count) => Promise.all(Array.from({ length: count }, () => createMan()));

test('returns 20 members a page', async () => {
  const viewer = await server.createTestMember();
  await createMen(21);

  const firstPage = await server.callOperation(viewer, 'searchMembers');
  const cursor = firstPage.nextCursor;
  const secondPage = await server.callOperation(viewer, 'searchMembers', { cursor });

  expect(firstPage.items).toHaveLength(20);
  expect(secondPage).toMatchObject({ items: [expect.anything()], nextCursor: null });
});

test("refuses another member's cursor", async () => {
  const [viewer, otherViewer] = [await server.createTestMember(), await server.createTestMember()];
  await createMen(20);
  const { nextCursor: cursor } = await server.callOperation(viewer, 'searchMembers');

  const result = server.callOperation(otherViewer, 'searchMembers', { cursor });

  await expect(result).rejects.toMatchObject({ errorCode: 'invalidCursor' });
});

test('moves a member into an age range at midnight in Japan', async () => {
  const viewer = await server.createTestMember();
  await createMan({ birthDate: '1987-01-16' });
  server.setNow('2027-01-15T23:59:59+09:00');
  expect(await searchAll(viewer, { minAge: 40 })).toEqual([]);

  server.advanceClock(1000);

  expect(await searchAll(viewer, { minAge: 40, maxAge: 40 })).toMatchObject([{ age: 40 }]);
});

test('applies a visibility change as soon as the call returns', async () => {
  const [viewer, member] = [await server.createTestMember(), await createMan()];

  await server.callOperation(member, 'updatePrivacySettings', { visibility: 'private' });

  expect(await searchAll(viewer)).toEqual([]);
});

test.each([
  [2, 1],
  [3, 0],
])('with %i open reports against a member returns %i results', async (openReportCount, count) => {
  const [viewer, member] = [await server.createTestMember(), await createMan()];
  await server.firestore.doc(`reportCases/${member.uid}`).set({ openReportCount });
  await syncMemberSearchIndex(server.createContext(), member.uid);

  expect(await searchAll(viewer)).toHaveLength(count);
});

test("gives each card the state of the viewer's like", async () => {
  const viewer = await server.createTestMember();
  const [unrelated, liked, matched, closed] = await createMen(4);
  await server.sendLike(viewer, liked);
  await server.createMatch(viewer, matched);
  const matchId = await server.createMatch(viewer, closed);
  await server.callOperation(viewer, 'closeMatch', { matchId });

  const cards = await searchAll(viewer);

  expect(Object.fromEntries(cards.map(({ id, likeState }) => [id, likeState]))).toEqual({
    [unrelated.uid]: 'none',
    [liked.uid]: 'sent',
    [matched.uid]: 'matched',
    [closed.uid]: 'closed',
  });
});
