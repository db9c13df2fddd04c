import { buildPhotoImage } from '../media/photoFiles.js';
import { readMemberPhotos } from '../members/memberSources.js';

export async function buildOwnPhoto(mediaStore, photo) {
  const { id, review, rejectReason } = photo;
  return { id, image: await buildPhotoImage(mediaStore, photo), review, rejectReason };
}

export async function listOwnPhotos({ firestore, mediaStore, caller }) {
  const photos = await readMemberPhotos(firestore, caller.uid);
  return { items: await Promise.all(photos.map((photo) => buildOwnPhoto(mediaStore, photo))) };
}
