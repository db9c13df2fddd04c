import { createFakeReceipt } from '../../../dev/billing.fake.js';
import { purchasePlan } from '../../../test/support/server/chatFixtures.js';
import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { applyReceipt } from './applyReceipt.js';
import { createReceiptVerifier } from './receiptVerifier.js';

const server = setUpTestServer();
const parseJst = (localTime) => new Date(`${localTime}+09:00`);
let member;

beforeEach(async () => {
  server.setNow(parseJst('2027-01-31T12:00'));
  member = await server.createTestMember({ gender: 'male' });
});

const submitReceipt = (caller, receipt) =>
  server.callOperation(caller, 'applyReceipt', { receipt });

async function readPeriod({ uid }) {
  const { startsAt, endsAt } = await server.readDocument(`subscriptions/${uid}`);
  return [startsAt.toDate(), endsAt.toDate()];
}

test('one month from 31 January 2027 ends on 28 February', async () => {
  const result = await purchasePlan(server, member, 'm1');

  const endsAt = parseJst('2027-02-28T12:00');
  expect(result).toEqual({ plan: 'm1', endsAt: endsAt.getTime(), wasAlreadyApplied: false });
  expect(await readPeriod(member)).toEqual([server.getNow(), endsAt]);
});

test('a renewal extends from the current endsAt', async () => {
  await purchasePlan(server, member, 'm1');
  await purchasePlan(server, member, 'm3');

  expect(await readPeriod(member)).toEqual([
    parseJst('2027-02-28T12:00'),
    parseJst('2027-05-28T12:00'),
  ]);
});

test('a purchase after expiry starts now', async () => {
  await purchasePlan(server, member, 'm1');
  server.setNow(parseJst('2027-04-10T08:00'));
  await purchasePlan(server, member, 'm1');

  expect(await readPeriod(member)).toEqual([server.getNow(), parseJst('2027-05-10T08:00')]);
});

test('the same receipt twice at once extends once', async () => {
  const receipt = createFakeReceipt('m1');
  const results = await Promise.all([
    submitReceipt(member, receipt),
    submitReceipt(member, receipt),
  ]);

  expect(results.map(({ wasAlreadyApplied }) => wasAlreadyApplied).sort()).toEqual([false, true]);
  expect((await readPeriod(member))[1]).toEqual(parseJst('2027-02-28T12:00'));
});

test('a second account cannot use an applied receipt', async () => {
  const receipt = createFakeReceipt('m1');
  const otherMember = await server.createTestMember({ gender: 'male' });
  await submitReceipt(member, receipt);

  await expect(submitReceipt(otherMember, receipt)).rejects.toMatchObject({
    errorCode: 'receiptAlreadyUsed',
  });
  expect(await server.readDocument(`subscriptions/${otherMember.uid}`)).toBeNull();
});

test('a receipt stays used after its account is erased', async () => {
  const receipt = createFakeReceipt('m12');
  await submitReceipt(member, receipt);
  await server.callOperation(member, 'eraseMemberData');
  const newMember = await server.createTestMember({ gender: 'male' });

  await expect(submitReceipt(newMember, receipt)).rejects.toMatchObject({
    errorCode: 'receiptAlreadyUsed',
  });
});

test('the plan comes from the receipt, not from the input', async () => {
  const input = { receipt: createFakeReceipt('m1'), plan: 'm12' };

  expect(await server.callOperation(member, 'applyReceipt', input)).toMatchObject({ plan: 'm1' });
});

test.each(['forged', createFakeReceipt('m99')])('refuses invalid receipt %#', async (receipt) => {
  await expect(submitReceipt(member, receipt)).rejects.toMatchObject({
    errorCode: 'receiptInvalid',
  });
  expect(await server.readCollection('subscriptions')).toEqual([]);
});

test('the production verifier refuses a receipt of the fake store', async () => {
  const context = {
    ...server.createContext(),
    caller: member,
    receiptVerifier: createReceiptVerifier(),
  };

  await expect(applyReceipt(context, { receipt: createFakeReceipt('m1') })).rejects.toMatchObject({
    errorCode: 'receiptInvalid',
  });
});
