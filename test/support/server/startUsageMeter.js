import {
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

const INDEX_ENTRIES_PER_READ = 1000;

function listDocuments(result) {
  if (result instanceof DocumentSnapshot) return [result];
  return result instanceof QuerySnapshot ? result.docs : result;
}

function countBilledReads(result) {
  // A query with two range fields also pays for its index entries, and only search has two.
  const isSearchQuery = result.docs?.[0]?.ref.parent.id === 'memberSearchIndex';
  return Math.max(1, listDocuments(result).length) + (isSearchQuery ? 1 : 0);
}

/** Passes each result of the method through `mapResult`. Returns a function that undoes this. */
function observeMethod(target, methodName, mapResult) {
  const originalMethod = target[methodName];
  target[methodName] = function callObservedMethod(...parameters) {
    return mapResult(originalMethod.apply(this, parameters));
  };
  return () => {
    target[methodName] = originalMethod;
  };
}

/**
 * Counts what Firestore bills for this process's admin SDK calls until `stop()`. `takeUsage()`
 * returns `{ readCount, writeCount, readPaths }` since its previous call.
 */
export function startUsageMeter() {
  const createUsage = () => ({ readCount: 0, writeCount: 0, readPaths: [] });
  let usage = createUsage();

  async function recordRead(pendingResult) {
    const result = await pendingResult;
    usage.readCount += countBilledReads(result);
    usage.readPaths.push(...listDocuments(result).map(({ ref }) => ref.path));
    return result;
  }

  async function recordCount(pendingResult) {
    const result = await pendingResult;
    usage.readCount += Math.max(1, Math.ceil(result.data().count / INDEX_ENTRIES_PER_READ));
    return result;
  }

  function observeCountQuery(countQuery) {
    observeMethod(countQuery, 'get', recordCount);
    return countQuery;
  }

  function recordWrite(batch) {
    usage.writeCount += 1;
    return batch;
  }

  // DocumentReference's methods and a transaction's writes delegate to these.
  const restoreFunctions = [
    observeMethod(Query.prototype, 'get', recordRead),
    observeMethod(Query.prototype, 'count', observeCountQuery),
    observeMethod(Firestore.prototype, 'getAll', recordRead),
    observeMethod(Transaction.prototype, 'get', recordRead),
    observeMethod(Transaction.prototype, 'getAll', recordRead),
    ...['create', 'set', 'update', 'delete'].map((methodName) =>
      observeMethod(WriteBatch.prototype, methodName, recordWrite),
    ),
  ];

  return {
    takeUsage() {
      const takenUsage = usage;
      usage = createUsage();
      return takenUsage;
    },
    stop: () => restoreFunctions.forEach((restoreMethod) => restoreMethod()),
  };
}
