import pMap from 'p-map';

import { countDocumentReads } from '../support/server/countDocumentReads.js';
import { setUpTestServer } from '../support/server/createTestServer.js';

const server = setUpTestServer();
let viewer;
let members;

beforeEach(async () => {
  viewer = await server.createTestMember();
  members = await pMap(Array(40).keys(), (memberIndex) =>
    server.createTestMember({
      gender: 'male',
      lastActiveAt: new Date(server.getNow() - memberIndex),
    }),
  );
  await pMap(members, (member) => server.sendLike(member, viewer));
});

function countPageReads(operation) {
  return countDocumentReads(async () => {
    expect((await server.callOperation(viewer, operation)).items).toHaveLength(20);
  });
}

test.each([
  ['searchMembers', 30],
  ['listReceivedLikes', 50],
])('a page of %s reads at most %i documents', async (operation, maxReadCount) => {
  const readCount = await countPageReads(operation);

  expect(readCount).toBeGreaterThan(20);
  expect(readCount).toBeLessThanOrEqual(maxReadCount);
});

test('a search page reads at most 2 more documents per blocked or liked candidate', async () => {
  for (const { uid } of members.slice(0, 5)) {
    await server.callOperation(viewer, 'blockMember', { memberId: uid });
  }
  for (const member of members.slice(5, 10)) await server.sendLike(viewer, member);

  expect(await countPageReads('searchMembers')).toBeLessThanOrEqual(30 + 2 * 10);
});
