import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { createTestProjectId } from '../createTestProjectId.js';

/** Loads firestore.rules into an emulator project of its own for the calling test file. */
export function setUpRulesEnvironment(projectId = createTestProjectId()) {
  let environment;
  const firestoreByUid = new Map();

  beforeAll(async () => {
    // The SDK logs each denied write, which these tests expect.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  afterAll(() => environment.cleanup());

  /** Returns a client signed in as `uid`, or signed out if `uid` is null. */
  function getFirestoreAs(uid) {
    if (!firestoreByUid.has(uid)) {
      const client = uid
        ? environment.authenticatedContext(uid, { moderator: uid === 'moderator' })
        : environment.unauthenticatedContext();
      firestoreByUid.set(uid, client.firestore());
    }
    return firestoreByUid.get(uid);
  }

  function seedDocuments(dataByPath) {
    return environment.withSecurityRulesDisabled((adminClient) => {
      const firestore = adminClient.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(dataByPath)) batch.set(doc(firestore, path), data);
      return batch.commit();
    });
  }

  return { getFirestoreAs, seedDocuments };
}

/** Resolves to 'allowed' or 'denied'; rethrows any failure that is not a rules denial. */
export async function getRulesVerdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}
