import {
  createMatchedPair,
  readChatSummary,
  readMessage,
  sendMessage,
  writeDeliveredMessages,
  writePendingMessage,
} from '../../../test/support/server/chatFixtures.js';
import { countDocumentReads } from '../../../test/support/server/countDocumentReads.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { createModerator, SANCTION_REASON } from '../../../test/support/server/safetyFixtures.js';

const server = setUpTestServer();
let woman, man, matchId;

beforeEach(async () => {
  ({ woman, man, matchId } = await createMatchedPair(server, {
    womanFields: { visibility: 'verified' },
  }));
});

const readMessages = () => server.readCollection(`matches/${matchId}/messages`);

async function suspendMember({ uid }) {
  const input = { memberId: uid, reason: SANCTION_REASON };
  await server.callOperation(await createModerator(server), 'suspendMember', input);
}

async function listPartnerIds(viewer, members) {
  const memberIds = members.map(({ uid }) => uid);
  const { items } = await server.callOperation(viewer, 'getChatPartners', { memberIds });
  return items.map(({ id }) => id);
}

describe('markMessagesRead', () => {
  test("marks the partner's messages only and resets the caller's count", async () => {
    await sendMessage(server, matchId, woman, 'received');
    await sendMessage(server, matchId, man, 'sent');
    await server.callOperation(man, 'markMessagesRead', { matchId });

    const readBodies = (await readMessages())
      .filter(({ readAt }) => readAt)
      .map(({ body }) => body);
    expect(readBodies).toEqual(['received']);
    expect(await readChatSummary(server, man, woman)).toMatchObject({ unreadCount: 0 });
    expect(await readChatSummary(server, woman, man)).toMatchObject({ unreadCount: 1 });
  });

  test('leaves a pending message unread', async () => {
    const params = await writePendingMessage(server, matchId, woman);
    await server.callOperation(man, 'markMessagesRead', { matchId });

    expect(await readMessage(server, params)).toMatchObject({ readAt: null });
  });

  test('marks more messages than one batch holds', async () => {
    await writeDeliveredMessages(server, {
      matchId,
      sender: woman,
      recipient: man,
      count: 450,
      bodyPrefix: 'Hi',
    });
    await server.callOperation(man, 'markMessagesRead', { matchId });

    expect((await readMessages()).filter(({ readAt }) => readAt)).toHaveLength(450);
  });
});

describe('closeMatch', () => {
  test('closes both summaries, clears the badges and keeps the messages', async () => {
    await sendMessage(server, matchId, woman);
    await server.callOperation(woman, 'closeMatch', { matchId });
    await server.callOperation(man, 'closeMatch', { matchId });

    const closedSummary = { state: 'closed', unreadCount: 0 };
    expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'closed' });
    expect(await readChatSummary(server, woman, man)).toMatchObject(closedSummary);
    expect(await readChatSummary(server, man, woman)).toMatchObject(closedSummary);
    expect(await readMessages()).toHaveLength(1);
  });
});

test.each(['markMessagesRead', 'setChatMuted', 'closeMatch'])(
  '%s refuses a member outside the match',
  async (operation) => {
    const otherMember = await server.createTestMember();

    await expect(
      server.callOperation(otherMember, operation, { matchId, isMuted: true }),
    ).rejects.toMatchObject({ errorCode: 'notFound' });
  },
);

describe('getChatPartners', () => {
  test('returns the partner once and no unmatched member', async () => {
    const unmatchedMember = await server.createTestMember();

    expect(await listPartnerIds(man, [unmatchedMember, woman, woman])).toEqual([woman.uid]);
  });

  test('reads one document per partner, plus a constant', async () => {
    const partners = [woman];
    while (partners.length < 20) {
      partners.push(await server.createTestMember());
      await server.createMatch(man, partners.at(-1));
    }
    const readCount = await countDocumentReads(() => listPartnerIds(man, partners));

    expect(readCount).toBeLessThanOrEqual(25);
  });

  test('returns a partner whose visibility is private', async () => {
    await server.callOperation(woman, 'updatePrivacySettings', { visibility: 'private' });

    expect(await listPartnerIds(man, [woman])).toEqual([woman.uid]);
  });

  test('leaves out the partner of a closed match', async () => {
    await server.callOperation(woman, 'closeMatch', { matchId });

    expect(await listPartnerIds(man, [woman])).toEqual([]);
  });

  test('hides a suspended member and their partner from each other', async () => {
    await suspendMember(man);

    expect(await listPartnerIds(woman, [man])).toEqual([]);
    expect(await listPartnerIds(man, [woman])).toEqual([]);
  });
});
