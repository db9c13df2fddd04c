import { getErrorCode } from '../../api/errorCodes.js';

const REFUSED_RECEIPT_CODES = ['receiptInvalid', 'receiptAlreadyUsed'];

/**
 * Each function takes `{ billingService, applyReceipt }` and resolves to `{ status }`. The status
 * 'unconfirmed' means that the store has charged the member but the server has not applied it.
 */
export async function purchasePlan({ billingService, applyReceipt }, plan) {
  const purchase = await billingService.purchase(plan);
  if (purchase.status !== 'purchased') return { status: purchase.status };
  try {
    await applyReceipt(purchase.receipt);
    return { status: 'purchased' };
  } catch (error) {
    if (REFUSED_RECEIPT_CODES.includes(getErrorCode(error))) throw error;
    return { status: 'unconfirmed' };
  }
}

/** Applies every receipt of the store account. One refused receipt does not stop the others. */
export async function restorePurchases({ billingService, applyReceipt }) {
  const results = [];
  let refusal = null;
  for (const receipt of await billingService.restore()) {
    try {
      results.push(await applyReceipt(receipt));
    } catch (error) {
      if (!REFUSED_RECEIPT_CODES.includes(getErrorCode(error))) throw error;
      refusal = error;
    }
  }
  if (results.some(({ wasAlreadyApplied }) => !wasAlreadyApplied)) return { status: 'restored' };
  if (results.some(({ endsAt }) => endsAt > Date.now())) return { status: 'upToDate' };
  if (refusal) throw refusal;
  return { status: 'nothingToRestore' };
}

/** Applies the store's latest purchase, in case the app stopped before the server received it. */
export async function completeInterruptedPurchase({ billingService, applyReceipt }) {
  const entitlement = await billingService.currentEntitlement();
  const result = entitlement && (await applyReceipt(entitlement.receipt));
  return { status: result && !result.wasAlreadyApplied ? 'restored' : 'nothingToRestore' };
}
