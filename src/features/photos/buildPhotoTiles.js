const createUploadTile = (upload) => ({
  id: upload.photoId,
  state: upload.error ? 'failed' : 'uploading',
  upload,
});

/**
 * Merges stored photos and unfinished uploads into the grid's `[{ id, state, photo | upload }]`.
 * A replacement takes the index of the photo that it replaces; other uploads follow the photos.
 */
export function buildPhotoTiles(photos, uploads) {
  const isStored = (photoId) => photos.some(({ id }) => id === photoId);
  // An upload whose response was lost can be stored nevertheless.
  const unstoredUploads = uploads.filter(({ photoId }) => !isStored(photoId));

  const photoTiles = photos.map((photo) => {
    const replacement = unstoredUploads.find(({ replacedPhotoId }) => replacedPhotoId === photo.id);
    return replacement
      ? createUploadTile(replacement)
      : { id: photo.id, state: photo.review, photo };
  });
  const additions = unstoredUploads.filter(({ replacedPhotoId }) => !isStored(replacedPhotoId));
  return [...photoTiles, ...additions.map(createUploadTile)];
}
