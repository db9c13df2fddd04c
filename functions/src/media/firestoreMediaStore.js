import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { createSignedMediaUrl } from './mediaUrls.js';

export function getMediaReference(firestore, key) {
  return firestore.collection('media').doc(encodeURIComponent(key));
}

/** The production MediaStore: one document per file, served by `serveMedia` at `baseUrl`. */
export function createFirestoreMediaStore({
  firestore,
  appSecret,
  baseUrl,
  getNow = () => new Date(),
}) {
  return {
    async upload(key, buffer) {
      await getMediaReference(firestore, key).set({ bytes: buffer });
    },
    async getUrl(key) {
      return createSignedMediaUrl({ appSecret, baseUrl, now: getNow() }, key);
    },
    async revokeUrls(key) {
      await ignoreNotFound(getMediaReference(firestore, key).update({ urlsRevokedAt: getNow() }));
    },
    async remove(key) {
      await getMediaReference(firestore, key).delete();
    },
  };
}
