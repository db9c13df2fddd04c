import { DAILY_LIKE_LIMIT } from '@hidamari/functions/domain/limits.js';
import { createPairId } from '@hidamari/functions/domain/pairId.js';
import { listPhotoKeys } from '@hidamari/functions/src/media/photoFiles.js';
import { syncMemberSearchIndex } from '@hidamari/functions/src/members/memberSearchIndex.js';
import pMap from 'p-map';

import { PHONE_NUMBER } from '../support/load/createLoadActions.js';
import { COMMUNITY_IDS } from '../support/load/createLoadPlan.js';
import { runLoad } from '../support/load/runLoad.js';
import { listPushPayloads } from '../support/server/chatFixtures.js';
import { createTestServer } from '../support/server/createTestServer.js';
import { findTraces } from '../support/server/findTraces.js';

const LOAD_TIMEOUT_MS = 480_000;

const server = createTestServer();
let members, acceptedMessages, errorCodes, matches, messages;

beforeAll(async () => {
  ({ members, acceptedMessages, errorCodes } = await runLoad(server));
  matches = await server.readCollection('matches');
  const { docs: snapshots } = await server.firestore.collectionGroup('messages').get();
  messages = snapshots
    .map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }))
    .sort((first, second) => first.sentAt.toMillis() - second.sentAt.toMillis());
}, LOAD_TIMEOUT_MS);
afterAll(() => server.close());

const listSortedIds = (documents) => documents.map(({ id }) => id).sort();
const findMember = (uid) => members.find((member) => member.uid === uid);
const findMatch = (matchId) => matches.find(({ id }) => id === matchId);
const listDelivered = (matchId) =>
  messages.filter(
    (message) => message.matchId === matchId && message.deliveryStatus === 'delivered',
  );

async function listVisibleIds(viewer, partnerId) {
  const cardLists = await Promise.all([
    ...['searchMembers', 'listReceivedLikes', 'listSentLikes'].map((operation) =>
      server.listAllItems(viewer, operation),
    ),
    ...COMMUNITY_IDS.map((communityId) =>
      server.listAllItems(viewer, 'listCommunityMembers', { communityId }),
    ),
    server.listAllItems(viewer, 'getChatPartners', { memberIds: [partnerId] }),
  ]);
  return listSortedIds(cardLists.flat());
}

describe('after 50 members act at once, with repeated requests and triggers', () => {
  test('every accepted message of a remaining match is stored once', () => {
    const expectedIds = [...acceptedMessages]
      .filter(([, matchId]) => findMatch(matchId))
      .map(([messageId]) => messageId);

    expect(listSortedIds(messages)).toEqual(expectedIds.sort());
    expect(messages.length).toBeGreaterThan(50);
  });

  test('a message is undelivered only if its match closed first', () => {
    const undeliveredMessages = messages.filter(
      (message) => message.deliveryStatus !== 'delivered',
    );

    for (const { matchId, errorCode, readerIds, senderId } of undeliveredMessages) {
      expect([findMatch(matchId).state, errorCode]).toEqual(['closed', 'matchClosed']);
      expect(readerIds).toEqual([senderId]);
    }
    expect(undeliveredMessages.length).toBeLessThan(messages.length);
  });

  test('no recipient can read a phone number', async () => {
    const readableDocuments = [
      ...messages.filter(({ readerIds }) => readerIds.length > 1),
      ...(await server.readCollection('chatSummaries')),
    ];

    expect(JSON.stringify(readableDocuments)).not.toContain(PHONE_NUMBER);
  });

  test('each chat summary has the counts and preview of its messages', async () => {
    const summaries = await server.readCollection('chatSummaries');

    expect(summaries).toHaveLength(2 * matches.length);
    for (const { matchId, ownerId, ...summary } of summaries) {
      const { state } = findMatch(matchId);
      const delivered = listDelivered(matchId);
      const received = delivered.filter(({ senderId }) => senderId !== ownerId);
      const unread = received.filter(({ readAt }) => state === 'active' && readAt === null);
      expect(summary).toMatchObject({
        state,
        sentCount: delivered.length - received.length,
        unreadCount: unread.length,
      });
      expect(summary.lastMessage?.sentAt).toEqual(delivered.at(-1)?.sentAt);
    }
  });

  test('each delivered message caused one push', () => {
    for (const { id, userA, userB } of matches) {
      const payloads = [userA, userB].flatMap((uid) =>
        listPushPayloads(server, { uid }, 'message'),
      );
      expect(payloads.filter(({ matchId }) => matchId === id)).toHaveLength(
        listDelivered(id).length,
      );
    }
  });

  test('exactly the pairs with two likes have a match', async () => {
    const pairIds = (await server.readCollection('likes')).map(({ pairId }) => pairId);
    const mutualPairIds = pairIds.filter((pairId, index) => pairIds.indexOf(pairId) !== index);

    expect(listSortedIds(matches)).toEqual(mutualPairIds.sort());
    expect(matches.length).toBeGreaterThan(40);
  });

  test('each member got one push per match', () => {
    for (const { id, userA, userB } of matches) {
      const pushCounts = [userA, userB].map(
        (uid) =>
          listPushPayloads(server, { uid }, 'match').filter(({ matchId }) => matchId === id).length,
      );
      expect(pushCounts).toEqual([1, 1]);
    }
  });

  test('nobody has more likes than the daily limit', async () => {
    const likes = await server.readCollection('likes');
    const likeCounts = members.map(
      ({ uid }) => likes.filter(({ fromId }) => fromId === uid).length,
    );

    expect(errorCodes).toContain('likeLimitReached');
    expect(Math.max(...likeCounts)).toBeLessThanOrEqual(DAILY_LIKE_LIMIT);
  });

  test.each(COMMUNITY_IDS)('the count and members of %s agree', async (communityId) => {
    const memberIds = (await server.readCollection('communityMemberships'))
      .filter((membership) => membership.communityId === communityId)
      .map(({ userId }) => userId);
    const joinedUsers = (await server.readCollection('users')).filter(({ communityIds }) =>
      communityIds.includes(communityId),
    );

    expect(memberIds.sort()).toEqual(listSortedIds(joinedUsers));
    expect(await server.readDocument(`communities/${communityId}`)).toMatchObject({
      memberCount: memberIds.length,
    });
  });

  test('the stored files are exactly those of the photo documents', async () => {
    const photos = await server.readCollection('photos');
    const expectedKeys = photos.flatMap(({ storageKey }) => listPhotoKeys(storageKey));

    expect(server.mediaStore.listKeys().sort()).toEqual(expectedKeys.sort());
  });

  test('the search index equals one rebuilt from its sources', async () => {
    const entries = await server.readCollection('memberSearchIndex');

    await pMap(members, ({ uid }) => syncMemberSearchIndex(server.createContext(), uid), {
      concurrency: 5,
    });

    expect(await server.readCollection('memberSearchIndex')).toEqual(entries);
  });

  test('nothing is visible across a block, in either direction', async () => {
    const blocks = await server.readCollection('blocks');
    const directions = blocks.flatMap(({ blockerId, blockedId }) => [
      [findMember(blockerId), blockedId],
      [findMember(blockedId), blockerId],
    ]);

    expect(blocks.length).toBeGreaterThan(3);
    for (const [viewer, memberId] of directions) {
      expect(findMatch(createPairId(viewer.uid, memberId)).state).toBe('closed');
      expect(await listVisibleIds(viewer, memberId)).not.toContain(memberId);
      await expect(
        server.callOperation(viewer, 'getMemberProfile', { memberId }),
      ).rejects.toMatchObject({ errorCode: 'memberUnavailable' });
    }
  });

  test('erased members leave no trace', async () => {
    const erasedIds = members
      .filter(({ steps }) => steps.some(({ action }) => action === 'eraseMemberData'))
      .map(({ uid }) => uid);

    expect(erasedIds).toHaveLength(6);
    expect(await findTraces(server, erasedIds)).toEqual([]);
  });
});
