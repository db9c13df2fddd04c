import { createMatchedPair, readChatSummary } from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import {
  createModerator,
  joinNewCommunity,
  listSearchedIds,
  SANCTION_REASON,
  signUpAgain,
  submitId,
} from '../../../test/support/server/safetyFixtures.js';
import { eraseRemovedMember } from '../erasure/eraseRemovedMember.js';

const server = setUpTestServer();
const ACCOUNT_UNAVAILABLE = { errorCode: 'accountUnavailable' };
let moderator, woman, man;

beforeEach(async () => {
  moderator = await createModerator(server);
  ({ woman, man } = await createMatchedPair(server));
});

function applySanction(operation, { uid } = man) {
  return server.callOperation(moderator, operation, { memberId: uid, reason: SANCTION_REASON });
}

describe('suspension', () => {
  test('hides the member and records the reason for them to read', async () => {
    await applySanction('suspendMember');

    expect(await listSearchedIds(server, woman)).toEqual([]);
    expect(await server.readDocument(`users/${man.uid}`)).toMatchObject({
      status: 'suspended',
      statusReason: SANCTION_REASON,
    });
  });

  test('cannot be escaped by deleting the account', async () => {
    await applySanction('suspendMember');
    await server.callOperation(man, 'eraseMemberData');

    await expect(signUpAgain(server, man.email)).rejects.toMatchObject(ACCOUNT_UNAVAILABLE);
    expect(await server.readCollection('bannedEmails')).toEqual([
      { id: expect.stringMatching(/^[0-9a-f]{64}$/), userId: null },
    ]);
  });

  test('cannot be escaped by changing the address first', async () => {
    await applySanction('suspendMember');
    await server.auth.updateUser(man.uid, { email: 'changed@example.com' });
    await server.callOperation(man, 'eraseMemberData');

    for (const email of [man.email, 'changed@example.com']) {
      await expect(signUpAgain(server, email)).rejects.toMatchObject(ACCOUNT_UNAVAILABLE);
    }
  });

  test('ends with reinstatement, which also lifts the ban', async () => {
    await applySanction('suspendMember');
    await applySanction('reinstateMember');

    expect(await listSearchedIds(server, woman)).toEqual([man.uid]);
    expect(await server.readCollection('bannedEmails')).toEqual([]);
  });
});

describe('removal', () => {
  test('disables sign-in, closes the matches and leaves the communities', async () => {
    const communityId = await joinNewCommunity(server, woman, man);
    await applySanction('removeMember');

    expect(await server.auth.getUser(man.uid)).toMatchObject({ disabled: true });
    expect(await readChatSummary(server, woman, man)).toMatchObject({ state: 'closed' });
    expect(await server.readDocument(`communities/${communityId}`)).toMatchObject({
      memberCount: 1,
    });
    expect(await listSearchedIds(server, woman)).toEqual([]);
  });

  test('takes pending items out of the queues and erases the ID images', async () => {
    const applicant = await server.createTestMember({
      idStatus: 'none',
      photoReviews: ['pending'],
    });
    await submitId(server, applicant);
    await applySanction('removeMember', applicant);

    expect(await server.callOperation(moderator, 'getModerationCounts')).toMatchObject({
      idSubmissionCount: 0,
      photoCount: 0,
    });
    expect(server.mediaStore.listKeys().filter((key) => key.startsWith('id/'))).toEqual([]);
  });

  test("keeps the address banned after the operator erases the member's data", async () => {
    await applySanction('removeMember');
    await eraseRemovedMember(server.createContext(), man.uid);

    expect(await server.readDocument(`users/${man.uid}`)).toBeNull();
    await expect(signUpAgain(server, man.email)).rejects.toMatchObject(ACCOUNT_UNAVAILABLE);
  });

  test('must precede an erasure by the operator', async () => {
    await expect(eraseRemovedMember(server.createContext(), man.uid)).rejects.toThrow(
      "got 'active'",
    );
  });
});

test.each([
  ['suspendMember', 'suspendMember'],
  ['removeMember', 'removeMember'],
  ['removeMember', 'suspendMember'],
  ['removeMember', 'reinstateMember'],
])('after %s, %s gets alreadyDecided', async (firstOperation, secondOperation) => {
  await applySanction(firstOperation);

  await expect(applySanction(secondOperation)).rejects.toMatchObject({
    errorCode: 'alreadyDecided',
  });
});

test('a moderator cannot sanction themselves', async () => {
  await expect(applySanction('removeMember', moderator)).rejects.toMatchObject({
    errorCode: 'permissionDenied',
  });
});

test('an unknown member gets notFound', async () => {
  await expect(applySanction('suspendMember', { uid: 'unknown' })).rejects.toMatchObject({
    errorCode: 'notFound',
  });
});
