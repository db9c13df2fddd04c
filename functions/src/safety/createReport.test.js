import {
  createMatchedPair,
  sendMessage,
  writeDeliveredMessages,
  writePendingMessage,
} from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import {
  listSearchedIds,
  reportFromNewMembers,
  reportMember,
} from '../../../test/support/server/safetyFixtures.js';
import { MAX_REPORT_NOTE_LENGTH, REPORTS_PER_DAY } from '../../domain/limits.js';

const server = setUpTestServer();
let reporter, target, matchId;

beforeEach(async () => {
  ({ woman: reporter, man: target, matchId } = await createMatchedPair(server));
});

const reportTarget = (overrides) => reportMember(server, reporter, target, overrides);
const readReports = () => server.readCollection('reports');

test('stores an open report and leaves the match open', async () => {
  await reportTarget({ reason: 'fake', note: ' Stolen photos ' });

  expect(await readReports()).toMatchObject([
    {
      reporterId: reporter.uid,
      targetId: target.uid,
      reason: 'fake',
      note: 'Stolen photos',
      state: 'open',
    },
  ]);
  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'active' });
});

test('shouldBlock also blocks the target and closes the match', async () => {
  await reportTarget({ shouldBlock: true });

  expect(await server.readCollection('blocks')).toMatchObject([{ blockedId: target.uid }]);
  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'closed' });
});

test('attaches the last 20 delivered messages of a closed chat, oldest first', async () => {
  await writeDeliveredMessages(server, {
    matchId,
    sender: target,
    recipient: reporter,
    count: 25,
    bodyPrefix: 'Text',
  });
  await sendMessage(server, matchId, reporter, 'Stop');
  await writePendingMessage(server, matchId, target, 'Undelivered');
  await server.callOperation(target, 'blockMember', { memberId: reporter.uid });
  await reportTarget({ matchId });

  const [{ messages }] = await readReports();
  expect(messages).toHaveLength(20);
  expect(messages[0]).toMatchObject({ body: 'Text 6', isFromTarget: true });
  expect(messages[19]).toMatchObject({ body: 'Stop', isFromTarget: false });
});

test("refuses to attach another pair's chat", async () => {
  const otherMember = await server.createTestMember();

  await expect(reportMember(server, otherMember, target, { matchId })).rejects.toMatchObject({
    errorCode: 'notFound',
  });
});

test('the third reporter hides the target from search', async () => {
  const viewer = await server.createTestMember();
  await reportFromNewMembers(server, target, 2);
  const idsAfterTwoReports = await listSearchedIds(server, viewer);
  await reportTarget();

  expect(idsAfterTwoReports).toEqual([target.uid]);
  expect(await listSearchedIds(server, viewer)).toEqual([]);
});

test('three simultaneous reporters are all counted', async () => {
  const otherReporters = await Promise.all([server.createTestMember(), server.createTestMember()]);
  await Promise.all(
    [reporter, ...otherReporters].map((member) => reportMember(server, member, target)),
  );

  expect(await server.readDocument(`reportCases/${target.uid}`)).toMatchObject({
    openReportCount: 3,
  });
});

test("a member's further reports merge into their one open report", async () => {
  await sendMessage(server, matchId, target, 'First');
  await reportTarget({ note: 'Rude', matchId });
  await sendMessage(server, matchId, target, 'Second');
  await reportTarget({ reason: 'minor', note: 'Asked about my child', matchId });
  await reportTarget({ reason: 'other', note: 'Asked about my child' });

  expect(await readReports()).toMatchObject([
    {
      reason: 'minor',
      note: 'Rude\n\nAsked about my child',
      messages: [{ body: 'First' }, { body: 'Second' }],
    },
  ]);
  expect(await server.readDocument(`reportCases/${target.uid}`)).toMatchObject({
    openReportCount: 1,
    hasChildSafetyReport: true,
  });
});

test("a report changes nothing in the target's own user document", async () => {
  const earlierUser = await server.readDocument(`users/${target.uid}`);
  await reportFromNewMembers(server, target, 3);

  expect(await server.readDocument(`users/${target.uid}`)).toEqual(earlierUser);
});

test('refuses the 11th report of a day but accepts a retry of an earlier one', async () => {
  const reportId = await reportTarget();
  for (let count = 1; count < REPORTS_PER_DAY; count++) await reportTarget();

  await expect(reportTarget()).rejects.toMatchObject({
    errorCode: 'reportRateLimited',
    details: { limit: REPORTS_PER_DAY },
  });
  await expect(reportTarget({ reportId })).resolves.toBe(reportId);
});

test.each([
  ['reportReasonRequired', { reason: 'unknown' }],
  ['reportNoteTooLong', { note: 'あ'.repeat(MAX_REPORT_NOTE_LENGTH + 1) }],
])('refuses input with the issue %s', async (code, overrides) => {
  await expect(reportTarget(overrides)).rejects.toMatchObject({ details: { issues: [{ code }] } });
  expect(await readReports()).toEqual([]);
});

test('a retry of a stored report applies a block that was ticked in between', async () => {
  const reportId = await reportTarget();
  await reportTarget({ reportId, shouldBlock: true });

  expect(await server.readCollection('blocks')).toMatchObject([{ blockedId: target.uid }]);
});
