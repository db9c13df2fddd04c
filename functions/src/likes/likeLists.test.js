import { setUpTestServer } from '../../../test/support/server/createTestServer.js';

const server = setUpTestServer();

const createMan = (overrides) => server.createTestMember({ gender: 'male', ...overrides });
const readSummary = (member) => server.callOperation(member, 'getLikeSummary');

async function listMemberIds(member, operation) {
  return (await server.listAllItems(member, operation)).map(({ id }) => id);
}

async function receiveLikes(recipient, likeCount) {
  const senders = await Promise.all(Array.from({ length: likeCount }, () => createMan()));
  for (const sender of senders) {
    server.advanceClock(1000);
    await server.sendLike(sender, recipient);
  }
  return senders;
}

test('lists and counts received likes across pages, newest first', async () => {
  const recipient = await server.createTestMember();
  const senders = await receiveLikes(recipient, 23);

  expect(await listMemberIds(recipient, 'listReceivedLikes')).toEqual(
    senders.map(({ uid }) => uid).reverse(),
  );
  expect(await readSummary(recipient)).toEqual({ receivedCount: 23, remainingLikeCount: 30 });
});

test('lists a sent like and counts it against the daily limit', async () => {
  const recipient = await server.createTestMember();
  const [sender] = await receiveLikes(recipient, 1);

  expect(await server.listAllItems(sender, 'listSentLikes')).toMatchObject([
    { id: recipient.uid, likeState: 'sent' },
  ]);
  expect(await readSummary(sender)).toEqual({ receivedCount: 0, remainingLikeCount: 29 });
});

test.each([
  ['matched', (recipient, sender) => server.sendLike(recipient, sender)],
  [
    'blocked',
    (recipient, sender) => server.callOperation(recipient, 'blockMember', { memberId: sender.uid }),
  ],
])('drops a %s pair from both lists and the badge', async (_, changeRelationship) => {
  const recipient = await server.createTestMember();
  const [sender] = await receiveLikes(recipient, 1);

  await changeRelationship(recipient, sender);

  expect(await listMemberIds(recipient, 'listReceivedLikes')).toEqual([]);
  expect(await listMemberIds(sender, 'listSentLikes')).toEqual([]);
  expect((await readSummary(recipient)).receivedCount).toBe(0);
});

test('shows a private member to someone they have liked', async () => {
  const recipient = await server.createTestMember();
  const sender = await createMan({ visibility: 'private' });
  await server.sendLike(sender, recipient);

  expect(await listMemberIds(recipient, 'listReceivedLikes')).toEqual([sender.uid]);
});

test('drops a recipient who turned private from the sent list', async () => {
  const recipient = await server.createTestMember();
  const [sender] = await receiveLikes(recipient, 1);

  await server.callOperation(recipient, 'updatePrivacySettings', { visibility: 'private' });

  expect(await listMemberIds(sender, 'listSentLikes')).toEqual([]);
});

describe('skipLike', () => {
  test('hides the like from its recipient and tells the sender nothing', async () => {
    const recipient = await server.createTestMember();
    const [sender] = await receiveLikes(recipient, 1);

    await server.callOperation(recipient, 'skipLike', { memberId: sender.uid });

    expect(await listMemberIds(recipient, 'listReceivedLikes')).toEqual([]);
    expect(await listMemberIds(sender, 'listSentLikes')).toEqual([recipient.uid]);
    expect(server.pushService.listSent(sender.uid)).toEqual([]);
  });

  test('still allows a later match', async () => {
    const recipient = await server.createTestMember();
    const [sender] = await receiveLikes(recipient, 1);
    await server.callOperation(recipient, 'skipLike', { memberId: sender.uid });

    expect((await server.sendLike(recipient, sender)).match).not.toBeNull();
  });

  test('stores nothing when there is no like', async () => {
    await server.callOperation(await createMan(), 'skipLike', { memberId: 'unknown' });

    expect(await server.readCollection('likes')).toEqual([]);
  });
});
