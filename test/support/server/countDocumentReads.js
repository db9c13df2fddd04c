import { startUsageMeter } from './startUsageMeter.js';

/** Returns the document reads that Firestore bills for `action`. */
export async function countDocumentReads(action) {
  const usageMeter = startUsageMeter();
  try {
    await action();
    return usageMeter.takeUsage().readCount;
  } finally {
    usageMeter.stop();
  }
}
