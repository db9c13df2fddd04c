import {
  createMatchedPair,
  listPushPayloads,
  readChatSummary,
  readMessage,
  sendMessage,
  writePendingMessage,
} from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { CONTACT_MASK } from '../../domain/contactMasking.js';
import { MESSAGES_PER_MINUTE } from '../../domain/limits.js';
import { deliverMessage } from './deliverMessage.js';

const server = setUpTestServer();
let woman, man, matchId;

beforeEach(async () => {
  ({ woman, man, matchId } = await createMatchedPair(server));
});

const runTrigger = (params) => deliverMessage(server.createContext(), params);

function setSentCount(owner, partner, sentCount) {
  return server.firestore.doc(`chatSummaries/${owner.uid}_${partner.uid}`).update({ sentCount });
}

test('adds the recipient as a reader and updates both summaries', async () => {
  const message = await sendMessage(server, matchId, woman, 'Hello');

  const preview = { hasMessages: true, lastMessage: { body: 'Hello', senderId: woman.uid } };
  expect(message).toMatchObject({
    deliveryStatus: 'delivered',
    isMasked: false,
    readerIds: [woman.uid, man.uid],
  });
  expect(await readChatSummary(server, woman, man)).toMatchObject({
    ...preview,
    sentCount: 1,
    unreadCount: 0,
  });
  expect(await readChatSummary(server, man, woman)).toMatchObject({
    ...preview,
    sentCount: 0,
    unreadCount: 1,
  });
});

test('pushes to the recipient without a name or the text', async () => {
  await sendMessage(server, matchId, woman, 'Lunch on Sunday?');

  expect(listPushPayloads(server, man, 'message')).toEqual([
    { type: 'message', matchId, title: 'New message', body: 'Open the chat to read it.' },
  ]);
});

test('counts but does not push a message in a muted chat', async () => {
  await server.callOperation(man, 'setChatMuted', { matchId, isMuted: true });
  await sendMessage(server, matchId, woman);

  expect(listPushPayloads(server, man, 'message')).toEqual([]);
  expect(await readChatSummary(server, man, woman)).toMatchObject({ unreadCount: 1 });
});

test('a repeated or simultaneous trigger delivers once', async () => {
  const params = await writePendingMessage(server, matchId, woman);
  await Promise.all([runTrigger(params), runTrigger(params)]);
  await runTrigger(params);

  expect(await readChatSummary(server, man, woman)).toMatchObject({ unreadCount: 1 });
  expect(await readChatSummary(server, woman, man)).toMatchObject({ sentCount: 1 });
  expect(listPushPayloads(server, man, 'message')).toHaveLength(1);
});

test('triggers in reverse order leave the newest message as the preview', async () => {
  const olderParams = await writePendingMessage(server, matchId, woman, 'older');
  const newerParams = await writePendingMessage(server, matchId, woman, 'newer');
  await runTrigger(newerParams);
  await runTrigger(olderParams);

  expect(await readChatSummary(server, man, woman)).toMatchObject({
    lastMessage: { body: 'newer' },
    updatedAt: (await readMessage(server, newerParams)).sentAt,
    unreadCount: 2,
  });
});

test('simultaneous deliveries from both members keep exact counts and the newest preview', async () => {
  const allParams = [];
  for (const [index, sender] of [woman, man, woman, man, woman, woman].entries()) {
    allParams.unshift(await writePendingMessage(server, matchId, sender, `message ${index}`));
  }
  await Promise.all(allParams.map(runTrigger));

  const lastMessage = { body: 'message 5' };
  expect(await readChatSummary(server, woman, man)).toMatchObject({
    lastMessage,
    sentCount: 4,
    unreadCount: 2,
  });
  expect(await readChatSummary(server, man, woman)).toMatchObject({
    lastMessage,
    sentCount: 2,
    unreadCount: 4,
  });
});

test.each([
  [0, 0, `Call ${CONTACT_MASK}`],
  [20, 9, `Call ${CONTACT_MASK}`],
  [9, 20, `Call ${CONTACT_MASK}`],
  [10, 10, 'Call 090-1234-5678'],
])(
  'after %i sent and %i received, the body is %j',
  async (sentCount, receivedCount, expectedBody) => {
    await Promise.all([
      setSentCount(woman, man, sentCount),
      setSentCount(man, woman, receivedCount),
    ]);
    const message = await sendMessage(server, matchId, woman, 'Call 090-1234-5678');

    expect(message).toMatchObject({
      body: expectedBody,
      isMasked: expectedBody.includes(CONTACT_MASK),
    });
    expect((await readChatSummary(server, man, woman)).lastMessage.body).toBe(expectedBody);
  },
);

test('a message written just before a block is rejected and never reaches the recipient', async () => {
  const params = await writePendingMessage(server, matchId, man);
  await server.callOperation(woman, 'blockMember', { memberId: man.uid });
  await runTrigger(params);

  expect(await readMessage(server, params)).toMatchObject({
    deliveryStatus: 'rejected',
    errorCode: 'matchClosed',
    readerIds: [man.uid],
  });
  expect(await readChatSummary(server, woman, man)).toMatchObject({
    lastMessage: null,
    unreadCount: 0,
  });
  expect(listPushPayloads(server, woman, 'message')).toEqual([]);
});

test('rejects the 61st message of a minute and accepts one in the next minute', async () => {
  for (let count = 1; count < MESSAGES_PER_MINUTE; count++)
    await sendMessage(server, matchId, woman);
  const lastAllowedMessage = await sendMessage(server, matchId, woman);
  const excessMessage = await sendMessage(server, matchId, woman);
  server.advanceClock(60_000);
  const nextMinuteMessage = await sendMessage(server, matchId, woman);

  expect(lastAllowedMessage.deliveryStatus).toBe('delivered');
  expect(excessMessage).toMatchObject({
    deliveryStatus: 'rejected',
    errorCode: 'messageRateLimited',
  });
  expect(nextMinuteMessage.deliveryStatus).toBe('delivered');
});
