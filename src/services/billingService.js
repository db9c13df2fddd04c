import { SUBSCRIPTION_PLANS } from '@hidamari/functions/domain/subscription.js';

/** The BillingService of a build without a store adapter: it lists the plans and sells none. */
export function createBillingService() {
  return {
    getPlans: async () => SUBSCRIPTION_PLANS,
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => [],
    currentEntitlement: async () => null,
  };
}
