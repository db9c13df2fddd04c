import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@hidamari/functions/domain/durations.js';
import { doc, setDoc } from 'firebase/firestore';

import { createPendingMessage } from '../support/rules/createPendingMessage.js';
import { getRulesVerdict, setUpRulesEnvironment } from '../support/rules/setUpRulesEnvironment.js';
import { createMatchedPair, sendMessage } from '../support/server/chatFixtures.js';
import { createTestServer } from '../support/server/createTestServer.js';

const server = createTestServer();
const { getFirestoreAs } = setUpRulesEnvironment(server.projectId);
afterAll(() => server.close());

const CURRENT_PLAN = { active: true, remainingMs: DAY_MS };

// [title, sender state, expected errorCode]
const ENTITLEMENT_CASES = [
  ['a woman without a plan', { user: { gender: 'female' }, plan: null }, null],
  ['a man with a current plan', {}, null],
  ['a man without a plan', { plan: null }, 'subscriptionRequired'],
  [
    'a man whose endsAt has passed',
    { plan: { active: true, remainingMs: -DAY_MS } },
    'subscriptionRequired',
  ],
  [
    'a man whose plan is not active',
    { plan: { active: false, remainingMs: DAY_MS } },
    'subscriptionRequired',
  ],
  ['a man with a plan and no ID', { user: { idStatus: 'none' } }, 'idVerificationRequired'],
  [
    'a woman with a pending ID',
    { user: { gender: 'female', idStatus: 'pending' } },
    'idVerificationRequired',
  ],
  [
    'a woman with a rejected ID',
    { user: { gender: 'female', idStatus: 'rejected' } },
    'idVerificationRequired',
  ],
  ['a member of a closed match', { matchState: 'closed' }, 'matchClosed'],
  ['a suspended member', { user: { status: 'suspended' } }, 'accountSuspended'],
  ['a removed member', { user: { status: 'removed' } }, 'accountUnavailable'],
  ['a member being erased', { user: { status: 'deleting' } }, 'accountUnavailable'],
  ['a member without a user document', { user: null }, 'accountUnavailable'],
];

async function createSender({
  user = { gender: 'male' },
  plan = CURRENT_PLAN,
  matchState = 'active',
}) {
  // The rules compare endsAt with the emulator's clock, which cannot be set.
  server.setNow(Date.now());
  const { man: sender, matchId } = await createMatchedPair(server);
  const userReference = server.firestore.doc(`users/${sender.uid}`);
  const planReference = server.firestore.doc(`subscriptions/${sender.uid}`);
  await Promise.all([
    user ? userReference.update(user) : userReference.delete(),
    plan
      ? planReference.update({
          active: plan.active,
          endsAt: new Date(Date.now() + plan.remainingMs),
        })
      : planReference.delete(),
    server.firestore.doc(`matches/${matchId}`).update({ state: matchState }),
  ]);
  return { sender, matchId };
}

describe.each(ENTITLEMENT_CASES)('a message from %s', (_title, senderState, expectedErrorCode) => {
  const expectedVerdict = expectedErrorCode ? 'denied' : 'allowed';
  const expectedStatus = expectedErrorCode ? 'rejected' : 'delivered';
  let sender, matchId;

  beforeAll(async () => {
    ({ sender, matchId } = await createSender(senderState));
  });

  test(`is ${expectedVerdict} by the rules`, async () => {
    const reference = doc(getFirestoreAs(sender.uid), `matches/${matchId}/messages`, randomUUID());
    const request = setDoc(reference, createPendingMessage({ matchId, senderId: sender.uid }));

    expect(await getRulesVerdict(request)).toBe(expectedVerdict);
  });

  test(`is ${expectedStatus} by deliverMessage`, async () => {
    const { deliveryStatus, errorCode = null } = await sendMessage(server, matchId, sender);

    expect([deliveryStatus, errorCode]).toEqual([expectedStatus, expectedErrorCode]);
  });
});
