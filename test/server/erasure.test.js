import { randomUUID } from 'node:crypto';

import { PROPOSAL_COVER_ART_NAMES } from '@hidamari/functions/domain/communityCovers.js';
import { deliverMessage } from '@hidamari/functions/src/chat/deliverMessage.js';
import { eraseMember } from '@hidamari/functions/src/erasure/eraseMember.js';
import { runMaintenance } from '@hidamari/functions/src/maintenance/runMaintenance.js';
import { syncMemberSearchIndex } from '@hidamari/functions/src/members/memberSearchIndex.js';
import { createInboxPushService } from '@hidamari/functions/src/notifications/inboxPushService.js';
import { WriteBatch } from 'firebase-admin/firestore';

import {
  createMatchedPair,
  purchasePlan,
  sendMessage,
  writeDeliveredMessages,
  writePendingMessage,
} from '../support/server/chatFixtures.js';
import { TEST_REGISTRATION } from '../support/server/createTestMember.js';
import { setUpTestServer } from '../support/server/createTestServer.js';
import { findTraces } from '../support/server/findTraces.js';
import {
  createModerator,
  joinNewCommunity,
  reportMember,
  SANCTION_REASON,
  signUpAgain,
  submitId,
} from '../support/server/safetyFixtures.js';
import { createJpegBase64 } from '../support/server/testImages.js';

const server = setUpTestServer();
const NICKNAME = 'ErasedNickname';
const TEXT = 'ErasedText';

afterEach(() => jest.restoreAllMocks());

const deleteAccount = (member) => server.callOperation(member, 'eraseMemberData');
const findMemberTraces = ({ uid, email }) => findTraces(server, [uid, email, NICKNAME, TEXT]);

async function createReviewedMember(moderator) {
  const member = await server.createTestMember({
    gender: 'male',
    nickname: NICKNAME,
    idStatus: 'none',
    profile: { intro: TEXT, occupation: TEXT, childPersonality: TEXT },
  });
  const photoId = randomUUID();
  await server.callOperation(member, 'createPhoto', {
    photoId,
    imageBase64: await createJpegBase64(),
  });
  await server.callOperation(moderator, 'decidePhoto', { photoId, decision: 'approved' });
  const submissionId = await submitId(server, member);
  await server.callOperation(moderator, 'decideIdSubmission', {
    submissionId,
    decision: 'approved',
  });
  return member;
}

/** A member in good standing who has used every feature, with the production inbox for pushes. */
async function createLongTimeMember() {
  const inbox = createInboxPushService(server);
  jest.spyOn(server.pushService, 'send').mockImplementation(inbox.send);
  const moderator = await createModerator(server);
  const member = await createReviewedMember(moderator);
  const [partner, formerPartner, likedMember, likingMember] = await Promise.all(
    Array.from({ length: 4 }, () => server.createTestMember()),
  );

  await purchasePlan(server, member);
  const communityId = await joinNewCommunity(server, member, partner);
  await server.callOperation(member, 'createCommunityProposal', {
    proposalId: randomUUID(),
    name: TEXT,
    description: TEXT,
    category: 'hobby',
    cover: { art: PROPOSAL_COVER_ART_NAMES[0], gradientIndex: 0 },
  });
  await server.sendLike(member, likedMember);
  await server.sendLike(likingMember, member);

  const matchId = await server.createMatch(member, partner);
  await sendMessage(server, matchId, partner);
  await sendMessage(server, matchId, member, TEXT);

  const closedMatchId = await server.createMatch(member, formerPartner);
  await sendMessage(server, closedMatchId, formerPartner, 'Evidence');
  await sendMessage(server, closedMatchId, member, TEXT);
  const reportFields = { matchId: closedMatchId, shouldBlock: true };
  await reportMember(server, member, formerPartner, {
    ...reportFields,
    reason: 'harassment',
    note: TEXT,
  });
  await reportMember(server, formerPartner, member, {
    ...reportFields,
    reason: 'fake',
    note: NICKNAME,
  });
  await server.callOperation(moderator, 'decideReportCase', {
    memberId: member.uid,
    decision: 'dismissed',
  });
  return { member, partner, formerPartner, matchId, communityId };
}

describe('deleting an account', () => {
  test('leaves no trace of a member with over 1,000 messages', async () => {
    const { member, partner, matchId } = await createLongTimeMember();
    await writeDeliveredMessages(server, {
      matchId,
      sender: member,
      recipient: partner,
      count: 1050,
      bodyPrefix: TEXT,
    });
    expect((await findMemberTraces(member)).length).toBeGreaterThan(1050);
    await deleteAccount(member);

    expect(await findMemberTraces(member)).toEqual([]);
    expect((await server.firestore.collectionGroup('messages').get()).size).toBe(0);
  });

  test("corrects the community count and the partner's badge, and keeps the partner's own data", async () => {
    const { member, partner, communityId } = await createLongTimeMember();
    await deleteAccount(member);

    expect(await server.readDocument(`communities/${communityId}`)).toMatchObject({
      memberCount: 1,
    });
    expect(await server.readCollection('chatSummaries')).toEqual([]);
    expect(
      await server.callOperation(partner, 'getMemberProfile', { memberId: partner.uid }),
    ).toMatchObject({
      communityIds: [communityId],
      photos: [expect.anything()],
    });
  });

  test('anonymises the reports they filed and strips the decided ones against them', async () => {
    const { member, formerPartner } = await createLongTimeMember();
    await deleteAccount(member);

    const reports = await server.readCollection('reports');
    expect(reports.find(({ reason }) => reason === 'harassment')).toMatchObject({
      reporterId: null,
      targetId: formerPartner.uid,
      state: 'open',
      messages: [{ body: 'Evidence' }],
    });
    expect(Object.keys(reports.find(({ reason }) => reason === 'fake')).sort()).toEqual([
      'createdAt',
      'id',
      'reason',
      'state',
    ]);
  });

  test('erases ID images that are still in review', async () => {
    const member = await server.createTestMember({ idStatus: 'none' });
    await submitId(server, member);
    await deleteAccount(member);

    expect(await findMemberTraces(member)).toEqual([]);
  });

  test("keeps a moderator's audit entries without their id", async () => {
    const moderator = await createModerator(server, 'Mori');
    const { uid } = await server.createTestMember();
    await server.callOperation(moderator, 'clearProfileText', { memberId: uid });
    await deleteAccount(moderator);

    expect(await server.readCollection('auditLog')).toMatchObject([
      { moderatorId: null, targetId: uid },
    ]);
  });

  test('frees the address for a fresh sign-up', async () => {
    const member = await server.createTestMember();
    await deleteAccount(member);
    const { uid } = await signUpAgain(server, member.email);

    expect(await server.readDocument(`users/${uid}`)).toMatchObject({ onboardingStep: 'photos' });
  });

  test('needs a sign-in within five minutes', async () => {
    const member = await server.createTestMember();
    const claims = { auth_time: server.getNow() / 1000 - 301 };

    await expect(deleteAccount({ ...member, claims })).rejects.toMatchObject({
      errorCode: 'recentSignInRequired',
    });
    expect(await server.readDocument(`users/${member.uid}`)).toMatchObject({ status: 'active' });
  });
});

test('the Auth trigger erases a member whose Auth record is already gone', async () => {
  const { member } = await createLongTimeMember();
  await server.auth.deleteUser(member.uid);
  await eraseMember(server.createContext(), member.uid);

  expect(await findMemberTraces(member)).toEqual([]);
});

test('deleting the Auth record does not escape the ban that an open report leads to', async () => {
  const member = await server.createTestMember();
  await reportMember(server, await server.createTestMember(), member);
  await server.auth.deleteUser(member.uid);
  await eraseMember(server.createContext(), member.uid, member.email);

  await server.callOperation(await createModerator(server), 'decideReportCase', {
    memberId: member.uid,
    decision: 'removed',
    reason: SANCTION_REASON,
  });

  await expect(signUpAgain(server, member.email)).rejects.toMatchObject({
    errorCode: 'accountUnavailable',
  });
});

test('late triggers and an old token recreate nothing', async () => {
  const { woman, man, matchId } = await createMatchedPair(server, {
    manFields: { nickname: NICKNAME },
  });
  const params = await writePendingMessage(server, matchId, man, TEXT);
  await deleteAccount(man);

  await deliverMessage(server.createContext(), params);
  await syncMemberSearchIndex(server.createContext(), man.uid);
  await eraseMember(server.createContext(), man.uid);
  await Promise.allSettled([
    server.callOperation(man, 'createMember', TEST_REGISTRATION),
    purchasePlan(server, man),
    server.callOperation(woman, 'markMessagesRead', { matchId }),
    server.callOperation(woman, 'blockMember', { memberId: man.uid }),
    reportMember(server, woman, man),
  ]);

  expect(await findMemberTraces(man)).toEqual([]);
});

describe('an interrupted deletion', () => {
  const FAILURE = new Error('interrupted');

  test.each([
    ['the media store', () => jest.spyOn(server.mediaStore, 'remove')],
    ['the deletion of the Auth record', () => jest.spyOn(server.auth, 'deleteUser')],
  ])(
    'at %s hides the member, keeps the sign-in and ends in maintenance',
    async (_step, createSpy) => {
      const { member } = await createLongTimeMember();
      createSpy().mockRejectedValueOnce(FAILURE);
      await expect(deleteAccount(member)).rejects.toBe(FAILURE);

      expect(await server.readDocument(`memberSearchIndex/${member.uid}`)).toBeNull();
      expect(await server.auth.getUser(member.uid)).toMatchObject({ email: member.email });
      await runMaintenance(server.createContext());
      expect(await findMemberTraces(member)).toEqual([]);
    },
  );

  test('refuses a new sign-up on the same Auth record, which maintenance would erase', async () => {
    const member = await server.createTestMember();
    jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(FAILURE);
    await expect(deleteAccount(member)).rejects.toBe(FAILURE);

    const signUp = server.callOperation(member, 'createMember', TEST_REGISTRATION);

    await expect(signUp).rejects.toMatchObject({ errorCode: 'accountUnavailable' });
  });

  test('after every second batch ends on retries, with exact counts', async () => {
    const { member, communityId } = await createLongTimeMember();
    const commitBatch = WriteBatch.prototype.commit;
    let remainingCommitCount;
    jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function commitOrFail() {
      return remainingCommitCount-- > 0 ? commitBatch.call(this) : Promise.reject(FAILURE);
    });

    // Two commits an attempt: removing an ID submission and the final step each take two.
    let attemptCount = 0;
    let result;
    do {
      remainingCommitCount = 2;
      [result] = await Promise.allSettled([deleteAccount(member)]);
      attemptCount += 1;
    } while (result.reason === FAILURE);

    expect(result.status).toBe('fulfilled');
    expect(attemptCount).toBeGreaterThan(5);
    expect(await findMemberTraces(member)).toEqual([]);
    expect(await server.readDocument(`communities/${communityId}`)).toMatchObject({
      memberCount: 1,
    });
  });
});
