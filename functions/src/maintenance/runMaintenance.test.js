import {
  createMatchedPair,
  listPushPayloads,
  purchasePlan,
  readMessage,
  writePendingMessage,
} from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import {
  createModerator,
  SANCTION_REASON,
  submitId,
} from '../../../test/support/server/safetyFixtures.js';
import { DAY_MS } from '../../domain/durations.js';
import { expireSubscription } from '../billing/subscriptionExpiry.js';
import { runMaintenance } from './runMaintenance.js';

const server = setUpTestServer();

function runMaintenanceAt(instant = server.getNow()) {
  server.setNow(instant);
  return runMaintenance(server.createContext());
}

describe('subscriptions', () => {
  let member, endsAt;

  beforeEach(async () => {
    member = await server.createTestMember({ gender: 'male' });
    ({ endsAt } = await purchasePlan(server, member));
  });

  const readSubscription = () => server.readDocument(`subscriptions/${member.uid}`);
  const countReminders = () => listPushPayloads(server, member, 'planExpiring').length;

  test.each([
    [-1, true],
    [0, false],
  ])('%i ms from endsAt, active is %s', async (offsetMs, active) => {
    await runMaintenanceAt(endsAt + offsetMs);

    expect(await readSubscription()).toMatchObject({ active });
  });

  test('sends one reminder, three days before the end', async () => {
    const reminderCounts = [];
    for (const remainingMs of [3 * DAY_MS + 1, 3 * DAY_MS, DAY_MS]) {
      await runMaintenanceAt(endsAt - remainingMs);
      reminderCounts.push(countReminders());
    }

    expect(reminderCounts).toEqual([0, 1, 1]);
  });

  test('sends no reminder for a plan that has already ended', async () => {
    await runMaintenanceAt(endsAt + 1);

    expect(countReminders()).toBe(0);
  });

  test('a renewal moves the reminder to the new end', async () => {
    const renewal = await purchasePlan(server, member);
    await runMaintenanceAt(endsAt - DAY_MS);
    const countBeforeOldEnd = countReminders();
    await runMaintenanceAt(renewal.endsAt - DAY_MS);

    expect([countBeforeOldEnd, countReminders()]).toEqual([0, 1]);
  });

  test('a purchase made after the query is not expired', async () => {
    server.setNow(endsAt);
    const staleSnapshot = await server.firestore.doc(`subscriptions/${member.uid}`).get();
    await purchasePlan(server, member);
    await Promise.allSettled([expireSubscription(staleSnapshot)]);

    expect(await readSubscription()).toMatchObject({ active: true });
  });
});

test('delivers a message that has been pending for a minute and leaves a newer one', async () => {
  const { woman, matchId } = await createMatchedPair(server);
  const stuckParams = await writePendingMessage(server, matchId, woman);
  server.advanceClock(60_000);
  const recentParams = await writePendingMessage(server, matchId, woman);
  await runMaintenanceAt();

  expect(await readMessage(server, stuckParams)).toMatchObject({ deliveryStatus: 'delivered' });
  expect(await readMessage(server, recentParams)).toMatchObject({ deliveryStatus: 'pending' });
});

test('removes the ID images that a decision failed to remove', async () => {
  const applicant = await server.createTestMember({ idStatus: 'none', photoReviews: [] });
  const input = { submissionId: await submitId(server, applicant), decision: 'approved' };
  jest.spyOn(server.mediaStore, 'remove').mockRejectedValueOnce(new Error('store is down'));
  await expect(
    server.callOperation(await createModerator(server), 'decideIdSubmission', input),
  ).rejects.toThrow('store is down');
  await runMaintenanceAt();

  expect(server.mediaStore.listKeys()).toEqual([]);
});

test('finishes an interrupted removal', async () => {
  const { man, matchId } = await createMatchedPair(server);
  const input = { memberId: man.uid, reason: SANCTION_REASON };
  jest.spyOn(server.auth, 'updateUser').mockRejectedValueOnce(new Error('Auth is down'));
  await expect(
    server.callOperation(await createModerator(server), 'removeMember', input),
  ).rejects.toThrow('Auth is down');
  await runMaintenanceAt();

  expect(await server.auth.getUser(man.uid)).toMatchObject({ disabled: true });
  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ state: 'closed' });
});

test('a failing document does not stop the others, and the run reports it', async () => {
  const members = await Promise.all([server.createTestMember(), server.createTestMember()]);
  await Promise.all(members.map(({ uid }) => server.firestore.doc(`erasures/${uid}`).set({})));
  jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));

  await expect(runMaintenanceAt()).rejects.toThrow('maintenance failed for 1 documents');
  expect((await server.auth.listUsers()).users).toHaveLength(1);
});
