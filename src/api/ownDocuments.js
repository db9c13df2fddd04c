import { doc, runTransaction } from 'firebase/firestore';
import pTimeout from 'p-timeout';

const WRITE_TIMEOUT_MS = 15_000;

/**
 * Updates the signed-in member's document in `collectionName` ('profiles' or 'settings').
 * A transaction fails offline; `updateDoc` would stay pending and commit after a reported failure.
 */
export function updateOwnDocument(apiClient, collectionName, changes) {
  const reference = doc(apiClient.firestore, collectionName, apiClient.auth.currentUser.uid);
  const write = runTransaction(
    apiClient.firestore,
    async (transaction) => transaction.update(reference, changes),
    { maxAttempts: 1 },
  );
  return pTimeout(write, { milliseconds: WRITE_TIMEOUT_MS });
}
