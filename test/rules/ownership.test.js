import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getRulesVerdict, setUpRulesEnvironment } from '../support/rules/setUpRulesEnvironment.js';

const { getFirestoreAs, seedDocuments } = setUpRulesEnvironment();

const CALLER_IDS = ['owner', 'other', 'moderator', null];
const OWNER_READABLE_DOCUMENTS = {
  'users/owner': { status: 'active', role: 'member', idStatus: 'none' },
  'profiles/owner': { userId: 'owner' },
  'settings/owner': { language: 'ja' },
  'subscriptions/owner': { userId: 'owner', active: false },
  'photos/photo': { userId: 'owner', review: 'pending' },
  'notifications/notification': { userId: 'owner' },
  'chatSummaries/owner_other': { ownerId: 'owner', partnerId: 'other' },
  'blocks/owner_other': { blockerId: 'owner', blockedId: 'other' },
  'communityMemberships/camping_owner': { communityId: 'camping', userId: 'owner' },
  'matches/owner_partner': { userA: 'owner', userB: 'partner', state: 'active' },
};
const SERVER_ONLY_DOCUMENTS = Object.fromEntries(
  [
    'likes',
    'reports',
    'reportCases',
    'idSubmissions',
    'communityProposals',
    'adSlots',
    'adRotation',
    'memberSearchIndex',
    'media',
    'receipts',
    'rateLimits',
    'auditLog',
    'bannedEmails',
    'erasures',
    'fileCleanups',
    'retiredUploadIds',
  ].map((collectionName) => [`${collectionName}/owner`, { userId: 'owner', fromId: 'owner' }]),
);
const ALL_DOCUMENTS = {
  ...OWNER_READABLE_DOCUMENTS,
  ...SERVER_ONLY_DOCUMENTS,
  'communities/camping': { memberCount: 1 },
};

async function listAllowedCallers(sendRequest, callerIds = CALLER_IDS) {
  const verdicts = await Promise.all(
    callerIds.map((callerId) => getRulesVerdict(sendRequest(getFirestoreAs(callerId)))),
  );
  return callerIds.filter((_, callerIndex) => verdicts[callerIndex] === 'allowed');
}

beforeAll(() =>
  seedDocuments({
    ...ALL_DOCUMENTS,
    'users/other': { status: 'active', role: 'member' },
    'users/moderator': { status: 'active', role: 'moderator' },
    'users/suspended': { status: 'suspended' },
    'users/removed': { status: 'removed' },
    'users/deleting': { status: 'deleting' },
  }),
);

describe('reads', () => {
  test.each(Object.keys(OWNER_READABLE_DOCUMENTS))('only the owner gets %s', async (path) => {
    expect(await listAllowedCallers((client) => getDoc(doc(client, path)))).toEqual(['owner']);
  });

  test.each(Object.keys(SERVER_ONLY_DOCUMENTS))('no client gets %s', async (path) => {
    expect(await listAllowedCallers((client) => getDoc(doc(client, path)))).toEqual([]);
  });

  test.each([
    ['photos', 'userId'],
    ['notifications', 'userId'],
    ['chatSummaries', 'ownerId'],
    ['blocks', 'blockerId'],
    ['communityMemberships', 'userId'],
  ])('only the owner lists %s by %s', async (collectionName, ownerField) => {
    const allowedCallers = await listAllowedCallers((client) =>
      getDocs(query(collection(client, collectionName), where(ownerField, '==', 'owner'))),
    );
    expect(allowedCallers).toEqual(['owner']);
  });

  test.each(Object.keys({ ...OWNER_READABLE_DOCUMENTS, ...SERVER_ONLY_DOCUMENTS }))(
    'no client lists the whole collection of %s',
    async (path) => {
      const collectionName = path.split('/')[0];
      const allowedCallers = await listAllowedCallers((client) =>
        getDocs(collection(client, collectionName)),
      );
      expect(allowedCallers).toEqual([]);
    },
  );

  test('a blocked member cannot query for blocks against them', async () => {
    const blocks = collection(getFirestoreAs('other'), 'blocks');
    const request = getDocs(query(blocks, where('blockedId', '==', 'other')));
    expect(await getRulesVerdict(request)).toBe('denied');
  });

  test.each([
    'users/unregistered',
    'profiles/unregistered',
    'settings/unregistered',
    'subscriptions/unregistered',
    'chatSummaries/unregistered_other',
  ])('only the owner gets the missing document %s', async (path) => {
    const allowedCallers = await listAllowedCallers(
      (client) => getDoc(doc(client, path)),
      ['unregistered', 'other', null],
    );
    expect(allowedCallers).toEqual(['unregistered']);
  });

  test.each(['suspended', 'removed', 'deleting'])('a %s member gets their user', async (uid) => {
    const userSnapshot = await getDoc(doc(getFirestoreAs(uid), 'users', uid));
    expect(userSnapshot.get('status')).toBe(uid);
  });

  test('both members get their match', async () => {
    const allowedCallers = await listAllowedCallers(
      (client) => getDoc(doc(client, 'matches/owner_partner')),
      ['owner', 'partner', 'other'],
    );
    expect(allowedCallers).toEqual(['owner', 'partner']);
  });

  test('only active members list communities', async () => {
    const allowedCallers = await listAllowedCallers(
      (client) => getDocs(collection(client, 'communities')),
      ['owner', 'suspended', 'removed', 'unregistered', null],
    );
    expect(allowedCallers).toEqual(['owner']);
  });
});

describe('writes', () => {
  test.each(Object.entries(ALL_DOCUMENTS))('no client overwrites %s', async (path, data) => {
    const allowedCallers = await listAllowedCallers((client) =>
      setDoc(doc(client, path), { ...data, addedField: true }),
    );
    expect(allowedCallers).toEqual([]);
  });

  test.each(Object.keys(ALL_DOCUMENTS))('no client deletes %s', async (path) => {
    expect(await listAllowedCallers((client) => deleteDoc(doc(client, path)))).toEqual([]);
  });

  test.each(Object.entries(ALL_DOCUMENTS))('no client creates a copy of %s', async (path, data) => {
    const allowedCallers = await listAllowedCallers(
      (client) => setDoc(doc(client, path.split('/')[0], 'unregistered'), data),
      [...CALLER_IDS, 'unregistered'],
    );
    expect(allowedCallers).toEqual([]);
  });

  test.each([
    ['users/owner', { role: 'moderator' }],
    ['users/owner', { status: 'suspended' }],
    ['users/owner', { idStatus: 'approved' }],
    ['users/owner', { gender: 'female' }],
    ['subscriptions/owner', { active: true, endsAt: new Date('2099-01-01') }],
    ['photos/photo', { review: 'approved' }],
    ['communities/camping', { memberCount: 2 }],
  ])('no client updates %s with %j', async (path, changes) => {
    expect(await listAllowedCallers((client) => updateDoc(doc(client, path), changes))).toEqual([]);
  });
});
