import { OperationError } from '../../domain/errors.js';
import { MAX_PHOTO_COUNT } from '../../domain/limits.js';
import { normalizeBase64Image } from '../media/normalizeImage.js';
import { createPhotoStorageKey, createThumbnailKey } from '../media/photoFiles.js';
import { storeFiles } from '../media/storeFiles.js';
import { deleteUploadDocument, readEarlierUpload } from '../media/uploadDocuments.js';
import { writeUserChanges } from '../members/memberSearchIndex.js';
import { runCallerTransaction } from '../members/runCallerTransaction.js';
import { buildOwnPhoto } from './listOwnPhotos.js';
import { runWithPhotoCleanup } from './runWithPhotoCleanup.js';

function assertPhotoCount(photoCount) {
  if (photoCount <= MAX_PHOTO_COUNT) return;
  throw new OperationError(
    'photoLimitReached',
    `photoCount must be at most ${MAX_PHOTO_COUNT}, got ${photoCount}`,
    { limit: MAX_PHOTO_COUNT },
  );
}

function createPhotoDocument(context, { photoId, replacedPhotoId, storageKey, thumbhash }) {
  const { firestore, caller, now } = context;
  return runCallerTransaction(context, (transaction, sources) => {
    const existingPhoto = sources.photos.find(({ id }) => id === photoId);
    if (existingPhoto) return existingPhoto;

    const replacedPhoto = sources.photos.find(({ id }) => id === replacedPhotoId);
    const otherPhotos = sources.photos.filter((photo) => photo !== replacedPhoto);
    assertPhotoCount(otherPhotos.length + 1);

    const photo = {
      userId: caller.uid,
      storageKey,
      order: replacedPhoto?.order ?? (otherPhotos.at(-1)?.order ?? -1) + 1,
      review: 'pending',
      rejectReason: null,
      thumbhash,
      createdAt: now,
    };
    transaction.create(firestore.doc(`photos/${photoId}`), photo);
    if (replacedPhoto) {
      deleteUploadDocument(context, transaction, firestore.doc(`photos/${replacedPhotoId}`));
    }
    // The index entry has approved photos only, so the pending one is not among its sources.
    const photoIds = [...otherPhotos.map(({ id }) => id), photoId];
    writeUserChanges(firestore, transaction, { ...sources, photos: otherPhotos }, { photoIds });
    return photo;
  });
}

async function storePhoto(context, documentReference, { photoId, imageBase64, replacedPhotoId }) {
  const { imageBuffer, thumbnailBuffer, thumbhash } = await normalizeBase64Image(imageBase64);
  const storageKey = createPhotoStorageKey(context.caller.uid, photoId);
  return storeFiles(context, {
    buffersByKey: { [storageKey]: imageBuffer, [createThumbnailKey(storageKey)]: thumbnailBuffer },
    documentReference,
    createDocument: () =>
      createPhotoDocument(context, { photoId, replacedPhotoId, storageKey, thumbhash }),
  });
}

/** Adds a pending photo, last or at the position of `replacedPhotoId`, and returns its tile. */
export async function createPhoto(context, input) {
  const { firestore, mediaStore } = context;
  const { photoId, replacedPhotoId } = input;
  const reference = firestore.doc(`photos/${photoId}`);
  const storeOnce = async () =>
    (await readEarlierUpload(context, reference)) ?? storePhoto(context, reference, input);

  const photo = await (replacedPhotoId
    ? runWithPhotoCleanup(context, replacedPhotoId, storeOnce)
    : storeOnce());
  return buildOwnPhoto(mediaStore, { ...photo, id: photoId });
}
