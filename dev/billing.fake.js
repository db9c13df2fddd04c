import {
  findSubscriptionPlan,
  SUBSCRIPTION_PLANS,
} from '@hidamari/functions/domain/subscription.js';

const RECEIPT_PATTERN = /^fake-receipt:(\w+):([\w-]+)$/;

/** The receipt carries its own plan and id, so the verifier needs no shared memory. */
export function createFakeReceipt(plan) {
  return `fake-receipt:${plan}:${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

export const fakeReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, plan, receiptId] = RECEIPT_PATTERN.exec(receipt) ?? [];
    return findSubscriptionPlan(plan) ? { receiptId, plan } : null;
  },
};

/**
 * The app half of BillingService. With the outcome 'interrupted' the store records the purchase
 * but the app gets no receipt, which leaves it for Restore or the next start.
 */
export function createFakeBillingService({ fakeState, fakeServicesClient, getUserId }) {
  const listPurchases = () => fakeServicesClient.listPurchases(getUserId());

  async function purchasePlan(plan) {
    const { billingOutcome, isOffline } = fakeState.getState();
    if (isOffline) return { status: 'failed' };
    if (!['purchased', 'interrupted'].includes(billingOutcome)) return { status: billingOutcome };

    const receipt = createFakeReceipt(plan);
    await fakeServicesClient.recordPurchase(getUserId(), { plan, receipt });
    return billingOutcome === 'purchased' ? { status: 'purchased', receipt } : { status: 'failed' };
  }

  return {
    getPlans: async () => SUBSCRIPTION_PLANS,
    purchase: purchasePlan,
    restore: async () => (await listPurchases()).map(({ receipt }) => receipt),
    currentEntitlement: async () => (await listPurchases()).at(-1) ?? null,
  };
}
