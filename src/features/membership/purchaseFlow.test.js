import { completeInterruptedPurchase, purchasePlan, restorePurchases } from './purchaseFlow.js';

const FUTURE = Date.now() + 86_400_000;

// Each receipt is named after the server's response to it.
const RESPONSE_BY_RECEIPT = {
  new: async () => ({ wasAlreadyApplied: false, endsAt: FUTURE }),
  applied: async () => ({ wasAlreadyApplied: true, endsAt: FUTURE }),
  expired: async () => ({ wasAlreadyApplied: true, endsAt: 1 }),
  foreign: () => Promise.reject({ errorCode: 'receiptAlreadyUsed' }),
  unreachable: () => Promise.reject({ code: 'functions/unavailable' }),
};

function createDependencies(billingService) {
  return { billingService, applyReceipt: (receipt) => RESPONSE_BY_RECEIPT[receipt]() };
}

test.each([
  [{ status: 'purchased', receipt: 'new' }, 'purchased'],
  [{ status: 'purchased', receipt: 'unreachable' }, 'unconfirmed'],
  [{ status: 'cancelled' }, 'cancelled'],
  [{ status: 'failed' }, 'failed'],
  [{ status: 'unavailable' }, 'unavailable'],
])('a purchase with the store result %j ends as %s', async (storeResult, status) => {
  const dependencies = createDependencies({ purchase: async () => storeResult });
  expect(await purchasePlan(dependencies, 'm1')).toEqual({ status });
});

test.each([
  [[], 'nothingToRestore'],
  [['expired'], 'nothingToRestore'],
  [['applied'], 'upToDate'],
  [['applied', 'new'], 'restored'],
  [['foreign', 'new'], 'restored'],
])('restoring the receipts %j ends as %s', async (receipts, status) => {
  const dependencies = createDependencies({ restore: async () => receipts });
  expect(await restorePurchases(dependencies)).toEqual({ status });
});

test("restoring only another account's receipt rejects with the cause", async () => {
  const dependencies = createDependencies({ restore: async () => ['foreign'] });
  await expect(restorePurchases(dependencies)).rejects.toEqual({ errorCode: 'receiptAlreadyUsed' });
});

test.each([
  [null, 'nothingToRestore'],
  [{ receipt: 'applied' }, 'nothingToRestore'],
  [{ receipt: 'new' }, 'restored'],
])('the entitlement %j at start ends as %s', async (entitlement, status) => {
  const dependencies = createDependencies({ currentEntitlement: async () => entitlement });
  expect(await completeInterruptedPurchase(dependencies)).toEqual({ status });
});
