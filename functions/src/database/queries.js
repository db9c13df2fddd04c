const BATCH_SIZE = 200;

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/**
 * Calls `write(batch, snapshot)` for each result of `query`, a batch at a time, until there is
 * none. Each write must take its document out of the results.
 */
export async function drainQuery(query, write) {
  for (;;) {
    const { docs: snapshots } = await query.limit(BATCH_SIZE).get();
    if (snapshots.length === 0) return;
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) write(batch, snapshot);
    await batch.commit();
  }
}

export function deleteQueryResults(query) {
  return drainQuery(query.select(), (batch, snapshot) => batch.delete(snapshot.ref));
}

/** Yields each result of `query`, reading a batch at a time. The caller may change or delete it. */
export async function* iterateQuery(query) {
  let remainingQuery = query;
  for (;;) {
    const { docs: snapshots } = await remainingQuery.limit(BATCH_SIZE).get();
    yield* snapshots;
    if (snapshots.length < BATCH_SIZE) return;
    remainingQuery = query.startAfter(snapshots.at(-1));
  }
}
