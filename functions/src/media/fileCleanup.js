import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../../domain/durations.js';

// Longer than any function can run, so that maintenance never removes an upload in progress.
const ABANDONED_AFTER_MS = 15 * MINUTE_MS;

export function createAbandonedCleanupsQuery({ firestore, now }) {
  return firestore
    .collection('fileCleanups')
    .where('createdAt', '<=', new Date(now.getTime() - ABANDONED_AFTER_MS));
}

/** Removes the files unless the document that refers to them exists, then deletes the record. */
export async function finishFileCleanup({ firestore, mediaStore }, reference, cleanup) {
  const { keys, documentPath } = cleanup;
  if (!(await firestore.doc(documentPath).get()).exists) {
    await Promise.all(keys.map((key) => mediaStore.remove(key)));
  }
  await reference.delete();
}

/**
 * Runs `action`, which may create or delete `documentReference`, and then removes the files of
 * `keys` if that document does not exist. The intent is stored first, so that maintenance removes
 * the files when this process stops or the MediaStore fails in between.
 */
export async function runWithFileCleanup(context, { keys, documentReference }, action) {
  const cleanup = { keys, documentPath: documentReference.path };
  const reference = await context.firestore
    .collection('fileCleanups')
    .add({ ...cleanup, createdAt: FieldValue.serverTimestamp() });
  try {
    return await action();
  } finally {
    await finishFileCleanup(context, reference, cleanup);
  }
}
