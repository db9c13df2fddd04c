import { createMatchedPair, sendMessage } from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import {
  createModerator,
  listSearchedIds,
  reportFromNewMembers,
  reportMember,
  SANCTION_REASON,
  signUpAgain,
} from '../../../test/support/server/safetyFixtures.js';

const server = setUpTestServer();
let moderator, reporter, target, matchId;

beforeEach(async () => {
  moderator = await createModerator(server);
  ({
    woman: reporter,
    man: target,
    matchId,
  } = await createMatchedPair(server, {
    manFields: { profile: { intro: 'Reported intro' } },
  }));
});

const listCases = () => server.listAllItems(moderator, 'listReportCases');

function decideCase(decision, overrides) {
  const input = { memberId: target.uid, decision, reason: SANCTION_REASON, ...overrides };
  return server.callOperation(moderator, 'decideReportCase', input);
}

test('orders child-safety cases first, then hidden members, then the oldest', async () => {
  const [older, newer, hidden, childSafety] = await Promise.all(
    Array.from({ length: 4 }, () => server.createTestMember({ gender: 'male' })),
  );
  await reportMember(server, reporter, older);
  await reportMember(server, reporter, newer);
  await reportFromNewMembers(server, hidden, 3);
  await reportMember(server, reporter, childSafety, { reason: 'minor' });

  expect((await listCases()).map(({ memberId }) => memberId)).toEqual(
    [childSafety, hidden, older, newer].map(({ uid }) => uid),
  );
});

test("a case has the profile, evidence, history and each reporter's verification", async () => {
  await reportMember(server, reporter, target);
  await decideCase('dismissed');
  await sendMessage(server, matchId, target, 'Evidence');
  await reportMember(server, reporter, target, { reason: 'harassment', matchId });
  await reportMember(server, await server.createTestMember({ idStatus: 'none' }), target);

  expect(await listCases()).toMatchObject([
    {
      member: { id: target.uid, nickname: 'Kenji' },
      profile: { intro: 'Reported intro' },
      photos: [{ review: 'approved' }],
      openReportCount: 2,
      reports: [
        { isReporterVerified: true, messages: [{ body: 'Evidence', sentAt: expect.any(Number) }] },
        { isReporterVerified: false, messages: [] },
      ],
      history: [{ reason: 'spam', state: 'dismissed' }],
    },
  ]);
});

test('dismissing returns a hidden member to search', async () => {
  const viewer = await server.createTestMember();
  await reportFromNewMembers(server, target, 3);
  await decideCase('dismissed');

  expect(await listSearchedIds(server, viewer)).toEqual([target.uid]);
  expect(await listCases()).toEqual([]);
});

test.each([
  ['dismissed', 'dismissed', 'active', 'active'],
  ['actioned', 'actioned', 'active', 'active'],
  ['suspended', 'actioned', 'suspended', 'active'],
  ['removed', 'actioned', 'removed', 'closed'],
])(
  '%s leaves the report %s, the member %s and the match %s',
  async (decision, state, status, matchState) => {
    await reportMember(server, reporter, target);
    await decideCase(decision);

    expect(await server.readCollection('reports')).toMatchObject([{ state }]);
    expect(await server.readDocument(`users/${target.uid}`)).toMatchObject({ status });
    expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: matchState });
  },
);

test('suspending from a case does not downgrade a removal', async () => {
  await reportMember(server, reporter, target);
  await server.callOperation(moderator, 'removeMember', {
    memberId: target.uid,
    reason: SANCTION_REASON,
  });
  await decideCase('suspended');

  expect(await server.readDocument(`users/${target.uid}`)).toMatchObject({ status: 'removed' });
});

test('a sanction requires a reason', async () => {
  await expect(decideCase('removed', { reason: null })).rejects.toMatchObject({
    details: { issues: [{ path: 'reason', code: 'reasonRequired' }] },
  });
});

test('a second decision gets alreadyDecided and applies no sanction', async () => {
  await reportMember(server, reporter, target);
  await decideCase('dismissed');

  await expect(decideCase('removed')).rejects.toMatchObject({ errorCode: 'alreadyDecided' });
  expect(await server.readDocument(`users/${target.uid}`)).toMatchObject({ status: 'active' });
});

test('a report that is not in reportIds stays open', async () => {
  const [seenReportId, laterReportId] = await reportFromNewMembers(server, target, 2);
  await decideCase('dismissed', { reportIds: [seenReportId] });

  expect(await listCases()).toMatchObject([
    { openReportCount: 1, reports: [{ id: laterReportId }] },
  ]);
});

describe('after the target deletes their account', () => {
  beforeEach(async () => {
    await sendMessage(server, matchId, target, 'Evidence');
    await reportMember(server, reporter, target, { matchId });
    await server.callOperation(target, 'eraseMemberData');
  });

  test('the open case keeps its evidence', async () => {
    expect(await listCases()).toMatchObject([
      {
        nickname: 'Kenji',
        member: null,
        profile: null,
        reports: [{ reportedIntro: 'Reported intro', messages: [{ body: 'Evidence' }] }],
      },
    ]);
  });

  test('the decision strips the report to its reason, state and date', async () => {
    await decideCase('dismissed');

    expect(await server.readCollection('reports')).toEqual([
      { id: expect.any(String), reason: 'spam', state: 'dismissed', createdAt: expect.anything() },
    ]);
    expect(await server.readCollection('reportCases')).toEqual([]);
    expect(await server.readCollection('auditLog')).toMatchObject([{ targetId: null }]);
  });

  test('a dismissal leaves the address free', async () => {
    await decideCase('dismissed');

    await expect(signUpAgain(server, target.email)).resolves.toMatchObject({ email: target.email });
  });

  test('a removal still bans the address', async () => {
    await decideCase('removed');

    await expect(signUpAgain(server, target.email)).rejects.toMatchObject({
      errorCode: 'accountUnavailable',
    });
  });
});

test('evidence added after the moderator loaded the case is not dismissed with it', async () => {
  const [reporter, reportedMember] = [
    await server.createTestMember(),
    await server.createTestMember(),
  ];
  const loadedReportId = await reportMember(server, reporter, reportedMember);
  await reportMember(server, reporter, reportedMember, { reason: 'minor' });

  const decision = server.callOperation(await createModerator(server), 'decideReportCase', {
    memberId: reportedMember.uid,
    decision: 'dismissed',
    reportIds: [loadedReportId],
  });

  await expect(decision).rejects.toMatchObject({ errorCode: 'alreadyDecided' });
  expect(await server.readCollection('reports')).toMatchObject([
    { reason: 'minor', state: 'open' },
  ]);
});
