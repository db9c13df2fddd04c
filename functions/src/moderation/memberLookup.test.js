import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import {
  createModerator,
  reportMember,
  SANCTION_REASON,
  submitId,
} from '../../../test/support/server/safetyFixtures.js';

const server = setUpTestServer();
let moderator, member;

beforeEach(async () => {
  moderator = await createModerator(server, 'Mori');
  member = await server.createTestMember({
    nickname: 'アオイ Sato',
    idStatus: 'none',
    photoReviews: ['pending'],
    profile: { intro: 'Call 090-1234-5678' },
  });
});

async function findMemberIds(query) {
  return (await server.listAllItems(moderator, 'findMembers', { query })).map(({ id }) => id);
}

describe('findMembers', () => {
  test('includes the profile photo', async () => {
    expect(await server.listAllItems(moderator, 'findMembers', { query: 'あお' })).toMatchObject([
      { profilePhoto: { key: expect.stringContaining(member.photoIds[0]) } },
    ]);
  });

  test.each(['あお', 'ｱｵｲ', ' あおい　ＳＡＴＯ '])('finds a nickname by %j', async (query) => {
    expect(await findMemberIds(query)).toEqual([member.uid]);
  });

  test('finds an e-mail address in any case and width', async () => {
    const query = ` ${member.email.toUpperCase().replace('@', '＠')} `;

    expect(await findMemberIds(query)).toEqual([member.uid]);
  });

  test.each(['', ' ', 'kenji', 'unknown@example.com', '@'])(
    'finds no one for %j',
    async (query) => {
      expect(await findMemberIds(query)).toEqual([]);
    },
  );
});

test('getModeratedMember returns the unmasked profile, every photo and the past actions', async () => {
  const memberId = member.uid;
  await server.callOperation(moderator, 'suspendMember', { memberId, reason: SANCTION_REASON });

  expect(await server.callOperation(moderator, 'getModeratedMember', { memberId })).toMatchObject({
    member: { id: memberId, status: 'suspended' },
    email: member.email,
    profile: { intro: 'Call 090-1234-5678' },
    photos: [{ review: 'pending' }],
    auditEntries: [{ action: 'suspendMember', reason: SANCTION_REASON }],
  });
});

test('listAuditLog has every action, newest first, with both nicknames', async () => {
  const memberId = member.uid;
  const [photoId] = member.photoIds;
  const submissionId = await submitId(server, member);
  await reportMember(server, await server.createTestMember(), member);
  const reason = { code: 'other', note: 'Checked' };
  const steps = [
    ['approveId', 'decideIdSubmission', { submissionId, decision: 'approved' }],
    ['revokeIdApproval', 'revokeIdApproval', { memberId, reason }],
    ['approvePhoto', 'decidePhoto', { photoId, decision: 'approved' }],
    ['takeDownPhoto', 'takeDownPhoto', { photoId, reason }],
    ['clearProfileText', 'clearProfileText', { memberId }],
    ['dismissReports', 'decideReportCase', { memberId, decision: 'dismissed' }],
    ['grantModerator', 'setModeratorRole', { memberId, isModerator: true }],
    ['revokeModerator', 'setModeratorRole', { memberId, isModerator: false }],
    ['suspendMember', 'suspendMember', { memberId, reason }],
    ['reinstateMember', 'reinstateMember', { memberId }],
    ['removeMember', 'removeMember', { memberId, reason }],
  ];
  for (const [, operation, input] of steps) {
    server.advanceClock(1);
    await server.callOperation(moderator, operation, input);
  }

  expect(await server.listAllItems(moderator, 'listAuditLog')).toMatchObject(
    steps
      .reverse()
      .map(([action]) => ({ action, moderatorNickname: 'Mori', targetNickname: 'アオイ Sato' })),
  );
});
