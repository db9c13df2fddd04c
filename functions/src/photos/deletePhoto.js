import { OperationError } from '../../domain/errors.js';
import { deleteUploadDocument } from '../media/uploadDocuments.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { runCallerTransaction } from '../members/runCallerTransaction.js';
import { runWithPhotoCleanup } from './runWithPhotoCleanup.js';

function deletePhotoDocument(context, photoId) {
  const { firestore } = context;
  return runCallerTransaction(context, (transaction, sources) => {
    const photos = sources.photos.filter(({ id }) => id !== photoId);
    if (photos.length === sources.photos.length) return;
    if (photos.length === 0) {
      throw new OperationError('photoRequired', 'the last photo cannot be deleted');
    }
    deleteUploadDocument(context, transaction, firestore.doc(`photos/${photoId}`));
    const photoIds = photos.map(({ id }) => id);
    writeUserChanges(firestore, transaction, { ...sources, photos }, { photoIds });
  });
}

export async function deletePhoto(context, { photoId }) {
  await runWithPhotoCleanup(context, photoId, () => deletePhotoDocument(context, photoId));
}
