import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH } from '@hidamari/functions/domain/limits.js';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createPendingMessage } from '../support/rules/createPendingMessage.js';
import { getRulesVerdict, setUpRulesEnvironment } from '../support/rules/setUpRulesEnvironment.js';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

const matchId = 'recipient_sender';
const MESSAGES_PATH = `matches/${matchId}/messages`;
const ENTITLED_USER = { status: 'active', idStatus: 'approved', gender: 'female' };

const createMessage = (overrides) =>
  createPendingMessage({ matchId, senderId: 'sender', ...overrides });
const getMessageRef = (callerId, messageId) =>
  doc(getFirestoreAs(callerId), MESSAGES_PATH, messageId);
const getCreateVerdict = (callerId, overrides) =>
  getRulesVerdict(setDoc(getMessageRef(callerId, randomUUID()), createMessage(overrides)));

beforeAll(() =>
  seedDocuments({
    'users/sender': ENTITLED_USER,
    'users/recipient': { status: 'suspended', idStatus: 'approved', gender: 'male' },
    'users/other': ENTITLED_USER,
    [`matches/${matchId}`]: { userA: 'recipient', userB: 'sender', state: 'active' },
    [`${MESSAGES_PATH}/pending`]: createMessage(),
    [`${MESSAGES_PATH}/delivered`]: createMessage({
      deliveryStatus: 'delivered',
      readerIds: ['sender', 'recipient'],
    }),
  }),
);

describe('creating a message', () => {
  test.each([1, MAX_MESSAGE_LENGTH])('allows a body of %i characters', async (length) => {
    expect(await getCreateVerdict('sender', { body: 'あ'.repeat(length) })).toBe('allowed');
  });

  test('denies a body over the limit', async () => {
    const body = `${'😊'.repeat(MAX_MESSAGE_LENGTH / 2)}a`;
    expect(await getCreateVerdict('sender', { body })).toBe('denied');
  });

  test.each([
    { body: '' },
    { body: ' \n\u3000\u200b' },
    { body: 1 },
    { senderId: 'recipient', readerIds: ['sender'] },
    { matchId: 'other_sender' },
    { sentAt: new Date(0) },
    { readAt: new Date(0) },
    { deliveryStatus: 'delivered' },
    { readerIds: ['sender', 'recipient'] },
    { isMasked: false },
  ])('denies %j', async (overrides) => {
    expect(await getCreateVerdict('sender', overrides)).toBe('denied');
  });

  test.each(['090-1234-5678', 'LINE-aoi-00000000-0000-4000-8000-000000000000'])(
    'denies the id %s',
    async (messageId) => {
      const request = setDoc(getMessageRef('sender', messageId), createMessage());
      expect(await getRulesVerdict(request)).toBe('denied');
    },
  );

  test('denies an entitled member outside the match', async () => {
    expect(await getCreateVerdict('other', { senderId: 'other' })).toBe('denied');
  });

  test('denies a signed-out caller', async () => {
    expect(await getCreateVerdict(null)).toBe('denied');
  });
});

describe('reading messages', () => {
  test.each([
    ['sender', 'pending', 'allowed'],
    ['recipient', 'pending', 'denied'],
    ['recipient', 'delivered', 'allowed'],
    ['other', 'delivered', 'denied'],
    ['moderator', 'delivered', 'denied'],
    [null, 'delivered', 'denied'],
    ['sender', 'missing', 'allowed'],
    ['other', 'missing', 'denied'],
  ])('a get by %s of a %s message is %s', async (callerId, messageId, expectedVerdict) => {
    expect(await getRulesVerdict(getDoc(getMessageRef(callerId, messageId)))).toBe(expectedVerdict);
  });

  test('a suspended recipient without a plan lists the delivered messages only', async () => {
    const messages = collection(getFirestoreAs('recipient'), MESSAGES_PATH);
    const snapshot = await getDocs(
      query(messages, where('readerIds', 'array-contains', 'recipient'), orderBy('sentAt', 'desc')),
    );
    expect(snapshot.docs.map(({ id }) => id)).toEqual(['delivered']);
  });

  test('a list without the readerIds filter is denied', async () => {
    const request = getDocs(collection(getFirestoreAs('recipient'), MESSAGES_PATH));
    expect(await getRulesVerdict(request)).toBe('denied');
  });
});

describe.each(['sender', 'recipient'])('the %s', (callerId) => {
  test('cannot update a message', async () => {
    const request = updateDoc(getMessageRef(callerId, 'delivered'), { body: 'edited' });
    expect(await getRulesVerdict(request)).toBe('denied');
  });

  test('cannot delete a message', async () => {
    expect(await getRulesVerdict(deleteDoc(getMessageRef(callerId, 'delivered')))).toBe('denied');
  });
});
