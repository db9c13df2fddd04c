import { assertActive } from '../api/access.js';
import { readMemberSources } from './memberSources.js';

// Simultaneous uploads of one member all contend for the user document.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/**
 * Runs `updateFunction(transaction, sources)` on the caller's own documents. The status is checked
 * again inside the transaction, so nothing is written after a suspension or erasure has begun.
 */
export function runCallerTransaction({ firestore, caller }, updateFunction) {
  return firestore.runTransaction(async (transaction) => {
    const sources = await readMemberSources(firestore, transaction, caller.uid);
    assertActive(sources);
    return updateFunction(transaction, sources);
  }, TRANSACTION_OPTIONS);
}
