import { DAY_MS } from '../../domain/durations.js';
import { OperationError } from '../../domain/errors.js';

// Longer than a signed URL lasts, and than a phone retries an upload.
const RETIREMENT_MS = 30 * DAY_MS;

function getRetiredIdReference({ firestore, id }) {
  return firestore.doc(`retiredUploadIds/${id}`);
}

/**
 * Deletes a photo or ID submission through `writer` and retires its id. With the id reused, a
 * moderator's decision or a signed URL would apply to an image that nobody has reviewed.
 */
export function deleteUploadDocument({ now }, writer, documentReference) {
  const expiresAt = new Date(now.getTime() + RETIREMENT_MS);
  return writer
    .delete(documentReference)
    .set(getRetiredIdReference(documentReference), { expiresAt });
}

/** Returns the document that an earlier attempt of the same upload created, or null. */
export async function readEarlierUpload({ firestore, caller }, documentReference) {
  const [upload, retiredId] = await firestore.getAll(
    documentReference,
    getRetiredIdReference(documentReference),
  );
  if (retiredId.exists || (upload.exists && upload.get('userId') !== caller.uid)) {
    throw new OperationError(
      'permissionDenied',
      `${documentReference.path} was deleted or belongs to another member`,
    );
  }
  return upload.data() ?? null;
}
