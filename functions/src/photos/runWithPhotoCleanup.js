import { runWithFileCleanup } from '../media/fileCleanup.js';
import { createPhotoStorageKey, listPhotoKeys } from '../media/photoFiles.js';

/** Runs `action` and removes the files of the caller's photo `photoId` if it was deleted. */
export function runWithPhotoCleanup(context, photoId, action) {
  const keys = listPhotoKeys(createPhotoStorageKey(context.caller.uid, photoId));
  const documentReference = context.firestore.doc(`photos/${photoId}`);
  return runWithFileCleanup(context, { keys, documentReference }, action);
}
