import * as fixtures from '../support/fixtures/index.js';

async function openMembership({ openApp, t, language }, memberOptions) {
  const member = await fixtures.createMember({ gender: 'male', language, ...memberOptions });
  const app = await openApp({ member });
  await app.pressControl(t('common.tabs.Me'));
  await app.pressControl(t('membership.title'));
  await app.waitForText(t('membership.restore'));
  const buyLabel = t('membership.buy', {
    period: t('membership.months', { count: 3 }),
    price: '¥8,700',
  });
  return { app, member, buyPlan: () => app.pressControl(buyLabel) };
}

export default [
  {
    name: 'purchase',
    async run(context) {
      const { t } = context;
      const { app, member, buyPlan } = await openMembership(context);
      const captureOutcome = async (status) => {
        await app.waitForText(t(`membership.outcomes.${status}.title`));
        await app.capture(status);
      };
      await app.capture('plans');
      await app.pressControl(t('membership.restore'));
      await captureOutcome('nothingToRestore');
      for (const billingOutcome of ['cancelled', 'failed', 'unavailable']) {
        await app.setFakeState({ billingOutcome });
        await buyPlan();
        await captureOutcome(billingOutcome);
      }
      await app.setFakeState({ billingOutcome: 'purchased' });
      const endFault = app.failOperation('applyReceipt');
      await buyPlan();
      await captureOutcome('unconfirmed');
      endFault();
      await app.pressControl(t('membership.finishPurchase'));
      await app.waitForText(t('membership.successTitle'));
      await app.capture('success');
      await app.pressControl(t('common.done'));
      await app.pressControl(t('membership.title'));
      await app.capture('active');
      await fixtures.expirePlan(member);
      await app.waitForText(t('membership.hero.expired.title'));
      await app.capture('expired');
    },
  },
  {
    name: 'unverified',
    async run(context) {
      const { app, buyPlan } = await openMembership(context, { idStatus: 'none' });
      app.holdOperation('applyReceipt');
      await buyPlan();
      await app.capture('unverified-purchasing');
    },
  },
];
