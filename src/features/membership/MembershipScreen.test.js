import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

async function renderMembership({ endsAt, ...memberOptions } = {}, fakeState) {
  const member = await fixtures.createMember({ gender: 'male', ...memberOptions });
  if (endsAt) await fixtures.writeDocument(`subscriptions/${member.uid}`, { endsAt });
  const app = await renderApp({ member, fakeState });
  await app.pressControl('Me');
  await app.pressControl('Membership');
  const readSubscription = () => fixtures.readDocument(`subscriptions/${member.uid}`);
  return { app, readSubscription };
}

const buyDefaultPlan = (app) => app.pressControl('Buy 3 months for ¥8,700');

test('lists the four plans with the total, the monthly price and the saving', async () => {
  await renderMembership();
  const plans = await screen.findAllByRole('radio');
  expect(plans.map(({ props }) => props.accessibilityLabel)).toEqual([
    '1 month · ¥3,400 · ¥3,400 a month',
    '3 months · ¥8,700 · ¥2,900 a month · Save 14%',
    '6 months · ¥14,400 · ¥2,400 a month · Save 29%',
    '12 months · ¥19,800 · ¥1,650 a month · Save 51%',
  ]);
});

test('shows the current end date, and extends from it to the date that it announced', async () => {
  const { app } = await renderMembership({ plan: 'm1', endsAt: new Date('2099-01-31T03:00:00Z') });
  await app.waitForText('Active until 31 January 2099');

  await app.pressControl(/^1 month · /);
  await app.waitForText('This would extend your plan to 28 February 2099.');
  await app.pressControl('Add 1 month for ¥3,400');

  await app.waitForText(/^It runs until 28 February 2099/);
});

test('says when the plan has ended', async () => {
  const { app } = await renderMembership({ plan: 'm1', endsAt: new Date('2026-01-31T03:00:00Z') });
  await app.waitForText(/^It ended on 31 January 2026/);
});

test('tells an unverified man before he pays that messaging needs an approved ID', async () => {
  const { app } = await renderMembership({ idStatus: 'none' });
  await app.waitForText('Messaging also needs your ID');
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
  ['unavailable', 'Purchases are unavailable'],
])('a purchase that is %s says so and stores nothing', async (billingOutcome, expectedText) => {
  const { app, readSubscription } = await renderMembership({}, { billingOutcome });
  await buyDefaultPlan(app);
  await app.waitForText(expectedText);
  expect(await readSubscription()).toBeNull();
});

test('Restore without a purchase says that there is nothing to restore', async () => {
  const { app } = await renderMembership();
  await app.pressControl('Restore purchase');
  await app.waitForText('Nothing to restore');
});

test('Restore completes an interrupted purchase, and a second Restore extends nothing', async () => {
  const { app, readSubscription } = await renderMembership({}, { billingOutcome: 'interrupted' });
  await buyDefaultPlan(app);
  await app.waitForText('The purchase didn’t go through');
  await app.pressControl('Restore purchase');
  await app.pressControl('Done');
  const subscription = await readSubscription();

  await app.pressControl('Membership');
  await app.pressControl('Restore purchase');

  await app.waitForText('Already up to date');
  expect(subscription).toMatchObject({ plan: 'm3' });
  expect(await readSubscription()).toEqual(subscription);
});

test('the next start completes an interrupted purchase', async () => {
  const { app, readSubscription } = await renderMembership({}, { billingOutcome: 'interrupted' });
  await buyDefaultPlan(app);
  await app.waitForText('The purchase didn’t go through');

  await app.restart();

  await app.waitForText('Your membership is active');
  expect(await readSubscription()).toMatchObject({ plan: 'm3', active: true });
});

test.each(['failOperation', 'dropOperationResponse'])(
  'a paid purchase that is unconfirmed (%s) offers to finish it, not to pay again',
  async (faultName) => {
    const { app } = await renderMembership();
    const endFault = app[faultName]('applyReceipt');
    await buyDefaultPlan(app);
    await app.waitForText('Paid, but not active yet');
    expect(screen.queryByRole('button', { name: /^(Buy|Add) / })).toBeNull();

    endFault();
    await app.pressControl('Finish activating');

    await app.waitForText(/^It runs until/);
  },
);

test('buying and restoring are disabled offline', async () => {
  const { app } = await renderMembership();
  const buyButton = await screen.findByRole('button', { name: /^Buy / });
  await app.goOffline();
  await app.waitForText(/^Offline/);
  expect(buyButton).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});
