/**
 * The production receipt verifier. `verifyReceipt(receipt)` resolves to `{ receiptId, plan }` for a
 * receipt that a store confirms, else null. No store is connected, so no receipt is confirmed.
 */
export function createReceiptVerifier() {
  return { verifyReceipt: async () => null };
}
