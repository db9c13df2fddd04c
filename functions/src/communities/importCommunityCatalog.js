import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

export async function readCommunityCatalog() {
  const catalogUrl = new URL('../../data/communities.json', import.meta.url);
  return JSON.parse(await readFile(catalogUrl, 'utf8'));
}

/**
 * Creates or updates a document per entry of `catalog`, by default the production catalog. Member
 * counts and other communities stay as they are. Unchanged entries are not written, because every
 * phone downloads each document whose updatedAt has advanced.
 */
export async function importCommunityCatalog(firestore, catalog) {
  const entries = catalog ?? (await readCommunityCatalog());
  const snapshots = await firestore.getAll(
    ...entries.map(({ id }) => firestore.doc(`communities/${id}`)),
  );
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
  const batch = firestore.batch();

  snapshots.forEach((snapshot, index) => {
    const fields = Object.entries(entries[index]).filter(([fieldName]) => fieldName !== 'id');
    if (fields.every(([fieldName, value]) => isDeepStrictEqual(snapshot.get(fieldName), value))) {
      counts.unchangedCount += 1;
      return;
    }
    counts[snapshot.exists ? 'updatedCount' : 'createdCount'] += 1;
    batch.set(
      snapshot.ref,
      {
        ...Object.fromEntries(fields),
        // Sets a missing count to 0 and leaves an existing one alone, even during a join.
        memberCount: FieldValue.increment(0),
        updatedAt: FieldValue.serverTimestamp(),
      },
      { merge: true },
    );
  });
  await batch.commit();
  return counts;
}
