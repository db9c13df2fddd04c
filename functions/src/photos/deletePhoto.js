import { OperationError } from '../../domain/errors.js';
import { createPhotoStorageKey, removePhotoFiles } from '../media/photoFiles.js';
import { writeMemberSearchIndex } from '../members/memberSearchIndex.js';
import { runCallerTransaction } from '../members/runCallerTransaction.js';

export async function deletePhoto(context, { photoId }) {
  const { firestore, mediaStore, caller } = context;
  await runCallerTransaction(context, (transaction, sources) => {
    const photos = sources.photos.filter(({ id }) => id !== photoId);
    if (photos.length === sources.photos.length) return;
    if (photos.length === 0) {
      throw new OperationError('photoRequired', 'the last photo cannot be deleted');
    }
    transaction.delete(firestore.doc(`photos/${photoId}`));
    writeMemberSearchIndex(firestore, transaction, { ...sources, photos });
  });

  // The key is derived from the caller, so a retry removes the files even without the document.
  await removePhotoFiles(mediaStore, createPhotoStorageKey(caller.uid, photoId));
}
