import { Firestore, Query } from 'firebase-admin/firestore';

/** Returns the document reads that Firestore bills for `action`, outside transactions. */
export async function countDocumentReads(action) {
  const querySpy = jest.spyOn(Query.prototype, 'get');
  // DocumentReference.get delegates to getAll.
  const getAllSpy = jest.spyOn(Firestore.prototype, 'getAll');
  const readResults = (spy) => Promise.all(spy.mock.results.map(({ value }) => value));
  try {
    await action();
    const queryCounts = (await readResults(querySpy)).map(({ size }) => Math.max(1, size));
    const documentCount = (await readResults(getAllSpy)).flat().length;
    return queryCounts.reduce((total, count) => total + count, documentCount);
  } finally {
    querySpy.mockRestore();
    getAllSpy.mockRestore();
  }
}
