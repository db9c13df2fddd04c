export function createPhotoStorageKey(memberId, photoId) {
  return `photos/${memberId}/${photoId}`;
}

export function createThumbnailKey(storageKey) {
  return `${storageKey}-thumbnail`;
}

/** Builds the Image of a response from a photo document. */
export async function buildPhotoImage(mediaStore, { storageKey, thumbhash }) {
  const [url, thumbnailUrl] = await Promise.all([
    mediaStore.getUrl(storageKey),
    mediaStore.getUrl(createThumbnailKey(storageKey)),
  ]);
  return { key: storageKey, url, thumbnailUrl, thumbhash };
}

export function listPhotoKeys(storageKey) {
  return [storageKey, createThumbnailKey(storageKey)];
}

/** Invalidates every URL issued so far. The files stay, and later URLs work. */
export async function revokePhotoUrls(mediaStore, storageKey) {
  await Promise.all(listPhotoKeys(storageKey).map((key) => mediaStore.revokeUrls(key)));
}

export async function removePhotoFiles(mediaStore, storageKey) {
  await Promise.all(listPhotoKeys(storageKey).map((key) => mediaStore.remove(key)));
}
