import * as logger from 'firebase-functions/logger';

import { OperationError } from '../../domain/errors.js';
import { runWithFileCleanup } from './fileCleanup.js';

async function uploadFiles(mediaStore, buffersByKey) {
  // Waits for every upload, so that none can finish after the clean-up.
  const results = await Promise.allSettled(
    Object.entries(buffersByKey).map(([key, buffer]) => mediaStore.upload(key, buffer)),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (!failure) return;
  logger.warn('MediaStore upload failed', failure.reason);
  throw new OperationError('uploadFailed', 'MediaStore upload failed');
}

/**
 * Uploads the files, then calls `createDocument`, which writes `documentReference`. If either
 * fails, the files are removed, unless a simultaneous retry has created that document.
 */
export function storeFiles(context, { buffersByKey, documentReference, createDocument }) {
  const keys = Object.keys(buffersByKey);
  return runWithFileCleanup(context, { keys, documentReference }, async () => {
    await uploadFiles(context.mediaStore, buffersByKey);
    return createDocument();
  });
}
